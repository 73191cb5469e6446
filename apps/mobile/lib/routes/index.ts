import type { RouteProp } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { CompetitionRoutes } from "./competitions";
import type { CoreRoutes } from "./core";
import type { FeedbackRoutes } from "./feedback";
import type { MessageRoutes } from "./messages";
import type { ProgressRoutes } from "./progress";
import type { SettingsRoutes } from "./settings";
import type { TransferRoutes } from "./transfer";
import type { VideoRoutes } from "./video";

/** Every screen of the root stack, with its parameters. Parameters go in the browser's address, so they are strings. */
export type Routes = CoreRoutes &
  CompetitionRoutes &
  FeedbackRoutes &
  MessageRoutes &
  ProgressRoutes &
  SettingsRoutes &
  TransferRoutes &
  VideoRoutes;

export type Navigation = NativeStackNavigationProp<Routes>;

export interface ScreenProps<Name extends keyof Routes> {
  route: RouteProp<Routes, Name>;
}

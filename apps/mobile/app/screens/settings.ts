import type { SettingsRoutes } from "../../lib/routes/settings";
import { Settings } from "../../roles/shared/screens/Settings";
import { type ScreenEntries, SIGNED_IN } from "./screenEntry";

export const settingsScreens: ScreenEntries<SettingsRoutes> = {
  Settings: { component: Settings, path: "app/settings", for: SIGNED_IN },
};

import type { ProgressRoutes } from "../../lib/routes/progress";
import type { ScreenEntries } from "./screenEntry";

export const progressScreens = {} as ScreenEntries<ProgressRoutes>;

import type { VideoRoutes } from "../../lib/routes/video";
import type { ScreenEntries } from "./screenEntry";

export const videoScreens = {} as ScreenEntries<VideoRoutes>;

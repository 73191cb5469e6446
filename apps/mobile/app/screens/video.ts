import { ROLES, STAFF } from "@rollaway/contracts";
import type { VideoRoutes } from "../../lib/routes/video";
import { RecordClip } from "../../roles/coach/screens/RecordClip";
import { VideoLibrary } from "../../roles/shared/screens/Videos";
import type { ScreenEntries } from "./screenEntry";

export const videoScreens: ScreenEntries<VideoRoutes> = {
  Record: { component: RecordClip, path: "app/record", for: STAFF },
  VideoLibrary: { component: VideoLibrary, path: "app/clips", for: ROLES },
};

import type { VideoFilter } from "@rollaway/contracts";

export type VideoRoutes = {
  Record: VideoFilter | undefined;
  VideoLibrary: VideoFilter | undefined;
};

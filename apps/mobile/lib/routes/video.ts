export type VideoRoutes = {
  Record: { athleteId?: string; skillId?: string; sessionId?: string } | undefined;
  VideoLibrary: { athleteId?: string; skillId?: string } | undefined;
};

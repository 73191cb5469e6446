export type FeedbackRoutes = {
  Review: { videoId: string };
  Watch: { videoId: string; feedbackId?: string };
  Compare: { athleteId: string; skillId: string };
};

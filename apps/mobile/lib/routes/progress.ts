export type ProgressRoutes = {
  Athlete: { athleteId: string };
  SkillProgress: { athleteId: string; skillId: string; sessionId?: string };
};

export type ProgressRoutes = {
  Athlete: { athleteId: string };
  AthleteSessions: { athleteId: string };
  SkillProgress: { athleteId: string; skillId: string; sessionId?: string };
};

export type CompetitionRoutes = {
  Competitions: undefined;
  Competition: { competitionId: string };
  Dashboard: undefined;
  TermReport: { athleteId?: string } | undefined;
  AcademySettings: undefined;
};

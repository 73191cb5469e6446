export type CompetitionRoutes = {
  Competitions: undefined;
  Competition: { competitionId: string };
  CompetitionForm: { competitionId?: string } | undefined;
  EntryForm: { competitionId: string; athleteId: string };
  Dashboard: undefined;
  TermReport: { athleteId?: string } | undefined;
  AcademySettings: undefined;
};

export function AthleteCompetitions(_props: { athleteId: string }): null {
  return null;
}

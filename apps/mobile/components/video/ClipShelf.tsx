export function ClipShelf(_filter: { athleteId?: string; skillId?: string; sessionId?: string }): null {
  return null;
}

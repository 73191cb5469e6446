import type { RootState } from "../store";
import { selectCache, selectMembership } from "../store/selectors";
import { screens } from "./screens";
import type { Audience } from "./screens/screenEntry";

export function selectAudience(state: RootState): Audience {
  const membership = selectMembership(state);
  if (!membership) return state.account.account ? "newcomer" : "visitor";
  return selectCache(state) ? membership.role : "waiting";
}

export function canOpenScreen(audience: Audience, screenName: string): boolean {
  return screens.some(([name, entry]) => name === screenName && entry.for.includes(audience));
}

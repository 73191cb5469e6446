import type { Audience } from "../lib/routeTable";
import type { RootState } from "../store";
import { selectCache, selectMembership } from "../store/selectors";

export function selectAudience(state: RootState): Audience {
  const membership = selectMembership(state);
  if (!membership) return state.account.account ? "noAcademy" : "signedOut";
  return selectCache(state) ? membership.role : "firstSync";
}

import { isStaff } from "@rollaway/contracts";
import type { RootState } from "..";
import { selectMembership } from "../selectors";
import { selectAwaitingFeedback, selectUnseenFeedback } from "./worklists";

export function selectVideosBadge(state: RootState): number {
  const role = selectMembership(state)?.role;
  return (role && isStaff(role) ? selectAwaitingFeedback(state) : selectUnseenFeedback(state)).length;
}

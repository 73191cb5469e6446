import type { Notice } from "@rollaway/contracts";
import type { RootState } from "..";
import { selectTables } from "../selectors";
import { rowsOf } from "../tables";

export function isAboutSession({ kind }: Pick<Notice, "kind">): boolean {
  return kind === "result" || kind === "cancellation";
}

export function selectMessagesBadge(state: RootState): number {
  return rowsOf(selectTables(state), "threads").reduce((sum, thread) => sum + thread.unread, 0);
}

export function selectSessionsBadge(state: RootState): number {
  return rowsOf(selectTables(state), "notices").filter((notice) => !notice.readAt && isAboutSession(notice)).length;
}

export function selectOpenConcernCount(state: RootState): number {
  return rowsOf(selectTables(state), "concerns").filter((concern) => !concern.outcome).length;
}

export function selectBellBadge(state: RootState): number {
  return (
    rowsOf(selectTables(state), "notices").filter((notice) => !notice.readAt).length + selectOpenConcernCount(state)
  );
}

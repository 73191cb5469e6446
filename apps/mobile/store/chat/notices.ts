import { MAX_BATCH, type Notice } from "@rollaway/contracts";
import type { Thunk } from "..";
import { enqueue } from "../queue";

export function markNoticesRead(notices: readonly Notice[]): Thunk {
  return (dispatch) => {
    const ids = notices.filter((notice) => !notice.readAt).map((notice) => notice.id);
    while (ids.length > 0) dispatch(enqueue("readNotices", { body: { ids: ids.splice(0, MAX_BATCH) } }));
  };
}

export function sortNewestFirst<Row extends { createdAt: string }>(rows: readonly Row[]): Row[] {
  return [...rows].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}

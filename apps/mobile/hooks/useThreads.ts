import { createSelector } from "@reduxjs/toolkit";
import type { Message, Thread } from "@rollaway/contracts";
import type { RootState } from "../store";
import { selectTables } from "../store/selectors";
import { rowsOf } from "../store/tables";
import { useAppSelector } from "./useStore";

export type StartedThread = Thread & { lastMessage: Message };

const selectThreads = createSelector(
  (state: RootState) => rowsOf(selectTables(state), "threads"),
  (threads) =>
    threads
      .filter((thread): thread is StartedThread => thread.lastMessage !== null)
      .sort((a, b) => Date.parse(b.lastMessage.sentAt) - Date.parse(a.lastMessage.sentAt)),
);

/** The threads that have a message, latest first. */
export function useThreads(): StartedThread[] {
  return useAppSelector(selectThreads);
}

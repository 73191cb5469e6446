import { createSelector } from "@reduxjs/toolkit";
import type { Session } from "@rollaway/contracts";
import { closedReason } from "@rollaway/progress";
import type { RootState } from "../store";
import { selectCache, selectTables } from "../store/selectors";
import { rowsOf } from "../store/tables";
import { useAppSelector } from "./useStore";

const selectSessions = createSelector(
  (state: RootState) => rowsOf(selectTables(state), "sessions"),
  (sessions) => [...sessions].sort((a, b) => (a.startsAt + a.id < b.startsAt + b.id ? -1 : 1)),
);

/** The sessions on this device, earliest first. */
export function useSessions(): Session[] {
  return useAppSelector(selectSessions);
}

/** Judged by the server's clock at the last sync, so a wrong clock on the phone never locks a coach out. */
export function useClosedReason(session: Session | undefined): ReturnType<typeof closedReason> {
  return useAppSelector((state) => {
    const cache = selectCache(state);
    return session && cache ? closedReason(session, Date.parse(cache.serverTime)) : null;
  });
}

import type { DayRange } from "@rollaway/progress";
import type { Services } from "../services";
import { Unreachable } from "../services/sync/syncService";
import type { BackgroundTask, Thunk } from ".";
import { call, syncNow } from "./calls";

export type ReportSubject = { athleteId: string } | { group: string };

/** Resolves with the report's HTML, fonts included. */
export function fetchReport(subject: ReportSubject, { from, to }: DayRange): Thunk<Promise<string>> {
  return async (dispatch, getState, { printer }) => {
    // The server renders the report, so queued writes must reach it first.
    if (getState().replica.queue.length > 0) await dispatch(syncNow());
    const response = await dispatch(
      "group" in subject
        ? call("getGroupReport", { query: { from, to, group: subject.group } })
        : call("getAthleteReport", { params: { id: subject.athleteId }, query: { from, to } }),
    );
    const html = await response.text();
    // On Android, expo/fetch resolves with the partial body when the connection drops.
    if (!html.includes("</html>")) throw new Unreachable();
    return printer.embedFonts(html);
  };
}

/** Deletes the last shared PDF on sign-out. */
export function createReportTask({ printer }: Services): BackgroundTask {
  return { start() {}, stop() {}, wipe: () => printer.deleteFiles() };
}

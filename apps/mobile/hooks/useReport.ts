import type { DayRange } from "@rollaway/progress";
import { useEffect, useReducer, useState } from "react";
import type { Thunk } from "../store";
import { call, syncNow } from "../store/calls";
import type { Remote } from "./useRemote";
import { useAppDispatch } from "./useStore";

export type ReportSubject = { athleteId: string; group?: never } | { group: string; athleteId?: never };

function readReport(
  { athleteId, group = "" }: Partial<Record<keyof ReportSubject, string>>,
  range: DayRange,
): Thunk<Promise<string>> {
  return async (dispatch, getState, { printer }) => {
    // The server writes the report, so it must first have what this device logged.
    if (getState().replica.queue.length > 0) await dispatch(syncNow());
    const reply = await dispatch(
      athleteId
        ? call("getAthleteReport", { params: { id: athleteId }, query: range })
        : call("getGroupReport", { query: { ...range, group } }),
    );
    return printer.typeset(await reply.text());
  };
}

/** A term report as a page of HTML, ready to show or print. */
export function useReport({ athleteId, group }: ReportSubject, { from, to }: DayRange): Remote<string> {
  const dispatch = useAppDispatch();
  const [tries, retry] = useReducer((count: number) => count + 1, 0);
  const [result, setResult] = useState<{ request: string; data?: string; error?: unknown }>();
  const request = JSON.stringify([athleteId, group, from, to, tries]);
  useEffect(() => {
    let isCurrent = true;
    dispatch(readReport({ athleteId, group }, { from, to })).then(
      (data) => isCurrent && setResult({ request, data }),
      (error: unknown) => isCurrent && setResult({ request, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, request, athleteId, group, from, to]);
  return result?.request === request ? { ...result, retry } : { retry };
}

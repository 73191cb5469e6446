import { type Day, dayOf } from "@rollaway/progress";
import { useCallback, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { timezoneOf } from "../store/queries";
import { selectCache, selectTables } from "../store/selectors";
import { useServices } from "./useServices";
import { useAppSelector } from "./useStore";

const MINUTE_MS = 60_000;

export interface Calendar {
  timezone: string;
  /** In the academy's time zone, wherever the viewer is. */
  today: Day;
  /** The device holds every session, tally and state change from this day on. Earlier ones are read with `useRemote`. */
  horizon: Day;
}

function watchTime(onChange: () => void): () => void {
  const timer = setInterval(onChange, MINUTE_MS);
  const foreground = AppState.addEventListener("change", onChange);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

// Every row of a list asks on every draw, and a zone conversion is slow.
let lastAnswer = { question: "", day: "" };

function todayIn(timezone: string, now: number): Day {
  const question = `${timezone} ${Math.floor(now / MINUTE_MS)}`;
  if (lastAnswer.question !== question) lastAnswer = { question, day: dayOf(now, timezone) };
  return lastAnswer.day;
}

export function useCalendar(): Calendar {
  const { clock } = useServices();
  const timezone = useAppSelector((state) => timezoneOf(selectTables(state)));
  const today = useSyncExternalStore(
    watchTime,
    useCallback(() => todayIn(timezone, clock.now()), [timezone, clock]),
  );
  const horizon = useAppSelector((state) => selectCache(state)?.horizon) ?? today;
  return { timezone, today, horizon };
}

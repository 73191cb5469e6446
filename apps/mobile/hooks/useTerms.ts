import { pastTerms, type Term, termOn } from "@rollaway/progress";
import { useMemo } from "react";
import { useCalendar } from "./useCalendar";
import { useRows } from "./useRows";

export function useTerms(): { current: Term; past: Term[] } {
  const { today } = useCalendar();
  const terms = useRows("academies")[0]?.terms;
  return useMemo(() => ({ current: termOn(today, terms ?? []), past: pastTerms(today, terms ?? []) }), [today, terms]);
}

import type { AthleteHistory, SkillHistory } from "@rollaway/contracts";
import { useMemo } from "react";
import { athleteHistory, skillHistory } from "../store/history";
import type { AthleteSkill } from "../store/queries";
import { useCalendar } from "./useCalendar";
import { useFocusedTables } from "./useFocusedTables";
import { type Remote, useRemote } from "./useRemote";

export interface HistoryStatus extends Omit<Remote<unknown>, "data"> {
  /** False while only the days from the sync horizon on are there. */
  isWhole: boolean;
}

export function useAthleteHistory(athleteId: string): AthleteHistory & HistoryStatus {
  const tables = useFocusedTables();
  const query = { before: useCalendar().horizon };
  const { data, ...read } = useRemote("getAthleteHistory", { params: { id: athleteId }, query });
  const history = useMemo(() => athleteHistory(tables, athleteId, data?.item), [tables, athleteId, data]);
  return { ...history, ...read, isWhole: data !== undefined };
}

export function useSkillHistory({ athleteId, skillId }: AthleteSkill): SkillHistory & HistoryStatus {
  const tables = useFocusedTables();
  const query = { before: useCalendar().horizon };
  const { data, ...read } = useRemote("getSkillHistory", { params: { id: athleteId, skillId }, query });
  const history = useMemo(
    () => skillHistory(tables, { athleteId, skillId }, data?.item),
    [tables, athleteId, skillId, data],
  );
  return { ...history, ...read, isWhole: data !== undefined };
}

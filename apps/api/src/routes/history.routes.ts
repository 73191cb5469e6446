import { getAthleteHistory, getSkillHistory } from "../services/history.service";
import type { Router } from "./router";

export function historyRoutes({ on }: Router): void {
  on("getAthleteHistory", async (scope, { params: { id }, query }) => ({
    item: { id, ...(await getAthleteHistory(scope, id, query.before)) },
  }));
  on("getSkillHistory", async (scope, { params: { id, skillId }, query }) => ({
    item: { id: `${id}:${skillId}`, ...(await getSkillHistory(scope, { athleteId: id, skillId }, query.before)) },
  }));
}

import { getSkillStatus, setSkillState } from "../services/mastery.service";
import type { Router } from "./router";

export function masteryRoutes({ write }: Router): void {
  write(
    "setSkillState",
    (tx, { params, body }) => setSkillState(tx, { athleteId: params.id, skillId: params.skillId }, body),
    async (scope, { params }) => {
      const status = await getSkillStatus(scope, { athleteId: params.id, skillId: params.skillId });
      return { id: `${status.athleteId}:${status.skillId}`, ...status };
    },
  );
}

import { evidenceFor } from "@rollaway/progress";
import { statusOf } from "../queries";
import { findRow } from "../tables";
import type { Effects } from "./effect";

export const masteryEffects: Effects = {
  setSkillState(draft, { params, body }, { id, memberId, madeAt }) {
    const pair = { athleteId: params.id, skillId: params.skillId };
    const skill = findRow(draft.tables, "skills", pair.skillId);
    const status = statusOf(draft.tables, pair);
    if (!skill || status.state !== body.from || status.state === body.to) return;
    draft.put("skillStatuses", { ...status, state: body.to });
    draft.put("stateChanges", {
      sessionId: null,
      at: madeAt,
      ...pair,
      ...body,
      id,
      changedBy: memberId,
      evidence: evidenceFor(body.to, body.evidence ?? status.recent, skill),
    });
  },
};

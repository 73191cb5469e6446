import { withPresence } from "@rollaway/contracts";
import { findRow } from "../tables";
import type { Effects } from "./effect";

export const noticeEffects: Effects = {
  readNotices(draft, { body }, { madeAt }) {
    for (const id of body.ids) draft.patch("notices", id, { readAt: madeAt });
  },
  setPushPreference(draft, { params, body }, { memberId }) {
    const muted = findRow(draft.tables, "pushPreferences", memberId)?.muted ?? [];
    draft.put("pushPreferences", { id: memberId, muted: withPresence(muted, params.kind, !body.enabled) });
  },
};

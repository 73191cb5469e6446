import type { Effects } from "./effect";

export const memberEffects: Effects = {
  updateMember: (draft, { params, body }) => draft.patch("members", params.id, body),
};

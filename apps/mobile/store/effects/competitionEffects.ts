import { findRow, rowsOf } from "../tables";
import type { Effects } from "./effect";

export const competitionEffects: Effects = {
  createCompetition: (draft, { body }, { id }) => draft.put("competitions", { ...body, id }),
  updateCompetition: (draft, { params, body }) => draft.patch("competitions", params.id, body),
  deleteCompetition(draft, { params }) {
    const entries = rowsOf(draft.tables, "competitionEntries").filter((entry) => entry.competitionId === params.id);
    for (const { athleteId } of entries) draft.remove("competitionEntries", params.id, athleteId);
    draft.remove("competitions", params.id);
  },
  saveEntry(draft, { params, body }) {
    if (findRow(draft.tables, "competitions", params.id))
      draft.put("competitionEntries", { ...body, competitionId: params.id, athleteId: params.athleteId });
  },
  deleteEntry: (draft, { params }) => draft.remove("competitionEntries", params.id, params.athleteId),
};

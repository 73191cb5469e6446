import { createCompetition } from "../../../../dev/harness/program";
import { ACADEMY, ANY_ADMIN, ANY_MEMBER, OWN_FAMILY, STAFF, uniqueName } from "./callers";

async function createEntryInput(world, body?) {
  const athleteId = world.athlete.id;
  const { id } = await createCompetition(world, {}, { [athleteId]: { placing: 2, notes: "Ava Stone's best run" } });
  return { params: { id, athleteId }, body };
}

export default {
  listCompetitions: { allowed: ANY_MEMBER },
  getCompetition: { allowed: ACADEMY, input: (world) => createEntryInput(world) },
  createCompetition: {
    allowed: STAFF,
    input: ({ discipline }) => ({ body: { name: "Spring Jam", date: "2024-04-13", disciplineId: discipline.id } }),
  },
  updateCompetition: { allowed: STAFF, input: (world) => createEntryInput(world, { fieldSize: 40 }) },
  deleteCompetition: { allowed: STAFF, input: (world) => createEntryInput(world) },
  saveEntry: { allowed: STAFF, input: (world) => createEntryInput(world, { placing: 1 }) },
  deleteEntry: { allowed: STAFF, input: (world) => createEntryInput(world) },
  listAthleteCompetitions: { allowed: OWN_FAMILY, input: ({ athlete }) => ({ params: athlete }) },

  getDashboard: { allowed: ANY_ADMIN },

  getAthleteReport: { allowed: OWN_FAMILY, input: ({ athlete }) => ({ params: athlete }) },
  getGroupReport: {
    allowed: STAFF,
    async input({ admin, athlete }) {
      const group = uniqueName();
      await admin.call("updateMember", { params: athlete, body: { groups: [group] } });
      return { query: { group } };
    },
  },
};

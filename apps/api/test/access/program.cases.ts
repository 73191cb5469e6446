import { ACADEMY, ANY_ADMIN, ANY_MEMBER, OWN_FAMILY, STAFF, uniqueName } from "./callers";

const fields = ({ discipline }) => ({ name: "Spring Jam", date: "2026-04-11", disciplineId: discipline.id });

async function avasEntry(world) {
  const { item } = await world.coach.call("createCompetition", { body: fields(world) });
  const params = { id: item.id, athleteId: world.athlete.id };
  await world.coach.call("saveEntry", { params, body: { placing: 2, notes: "Ava Stone's best run" } });
  return { params };
}

const changing = (body) => async (world) => ({ ...(await avasEntry(world)), body });

export default {
  listCompetitions: { allowed: ANY_MEMBER },
  getCompetition: { allowed: ACADEMY, input: avasEntry },
  createCompetition: { allowed: STAFF, input: (world) => ({ body: fields(world) }) },
  updateCompetition: { allowed: STAFF, input: changing({ fieldSize: 40 }) },
  deleteCompetition: { allowed: STAFF, input: avasEntry },
  saveEntry: { allowed: STAFF, input: changing({ placing: 1 }) },
  deleteEntry: { allowed: STAFF, input: avasEntry },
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

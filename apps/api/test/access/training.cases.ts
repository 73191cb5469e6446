import { ANY_ADMIN, ANY_MEMBER, OWN_FAMILY, STAFF, uniqueName } from "./callers";

const add = async ({ admin }, call, body?) => (await admin.call(call, { body: { name: uniqueName(), ...body } })).item;
const rename = (row) => ({ params: row, body: { name: uniqueName() } });
const avasSession = (world) => world.plan({ athleteIds: [world.athlete.id] });
const namingSession = async (world) => ({ params: await avasSession(world) });
const avaInGroup = async (world) => ({ id: (await world.plan()).id, athleteId: world.athlete.id });
const adminOnly = (input) => ({ allowed: ["admin"], input });

export default {
  pull: { allowed: ANY_MEMBER },

  listDisciplines: { allowed: ANY_MEMBER },
  createDiscipline: { allowed: ANY_ADMIN, input: () => ({ body: { name: uniqueName() } }) },
  renameDiscipline: adminOnly(async (world) => rename(await add(world, "createDiscipline"))),
  deleteDiscipline: adminOnly(async (world) => ({ params: await add(world, "createDiscipline") })),
  orderLevels: adminOnly(({ discipline, level }) => ({ params: discipline, body: { ids: [level.id] } })),
  listLevels: { allowed: ANY_MEMBER },
  createLevel: adminOnly(({ discipline }) => ({ body: { disciplineId: discipline.id, name: uniqueName() } })),
  renameLevel: adminOnly(async (world) =>
    rename(await add(world, "createLevel", { disciplineId: world.discipline.id })),
  ),
  deleteLevel: adminOnly(async (world) => ({
    params: await add(world, "createLevel", { disciplineId: world.discipline.id }),
  })),
  orderSkills: adminOnly(({ level, skill }) => ({ params: level, body: { ids: [skill.id] } })),
  listSkills: { allowed: ANY_MEMBER },
  createSkill: adminOnly(({ level }) => ({ body: { levelId: level.id, name: uniqueName() } })),
  updateSkill: adminOnly(({ skill }) => ({ params: skill, body: { description: "Both wheels up" } })),
  deleteSkill: adminOnly(async (world) => ({ params: await add(world, "createSkill", { levelId: world.level.id }) })),

  listSessions: { allowed: OWN_FAMILY, input: ({ athlete }) => ({ query: { athleteId: athlete.id } }) },
  getSession: { allowed: OWN_FAMILY, input: namingSession },
  getSessionResults: { allowed: OWN_FAMILY, input: namingSession },
  getSessionResult: { allowed: OWN_FAMILY, input: async (world) => ({ params: await avaInGroup(world) }) },
  createSession: {
    allowed: STAFF,
    input: ({ athlete, skill }) => ({
      body: {
        title: "Plan",
        startsAt: new Date().toISOString(),
        durationMin: 60,
        athleteIds: [athlete.id],
        blocks: [{ skillIds: [skill.id], targetAttempts: 5 }],
      },
    }),
  },
  updateSession: {
    allowed: STAFF,
    input: async (world) => ({ params: await avasSession(world), body: { title: "Renamed" } }),
  },
  updateRosterEntry: {
    allowed: STAFF,
    input: async (world) => ({ params: await avaInGroup(world), body: { coachNote: "Well done, Ava Stone" } }),
  },
  cancelSession: { allowed: STAFF, input: namingSession },
  finishSession: {
    allowed: STAFF,
    async input(world) {
      const session = await world.plan();
      await world.log("10", { sessionId: session.id });
      return { params: session };
    },
  },
  logAttempts: {
    allowed: STAFF,
    input: async (world) => ({ body: { attempts: world.attempts("1", { sessionId: (await world.plan()).id }) } }),
  },
  setSkillState: {
    allowed: STAFF,
    input: async (world) => ({
      params: { id: world.athlete.id, skillId: (await add(world, "createSkill", { levelId: world.level.id })).id },
      body: { from: "not_started", to: "mastered" },
    }),
  },
};

import assert from "node:assert/strict";
import { markRestored } from "../../../api/src/services/restore.service";
import { startSignIn } from "../../../api/src/services/sign-in.service";
import { createHttpSync } from "../../services/sync/httpSync";
import { asResponse } from "./server";

const BACKED_UP =
  `users academies members athlete_profiles parent_links disciplines levels skills sessions session_blocks
  session_athletes tallies attempts skill_statuses state_changes idempotency_keys`.split(/\s+/);
const EMPTY_DATABASE = "delete from academies; delete from users; delete from idempotency_keys";

const READ_TRUTH = `select (select epoch::text || version from academies) as version,
  array(select json_build_object('id', id, 'sessionId', session_id, 'athleteId', athlete_id, 'skillId', skill_id,
    'landed', landed, 'deleted', deleted) from attempts order by at, arrival) as attempts,
  array(select title || ' ' || id from sessions) as titles,
  array(select id::text from members where status = 'removed') as "removedIds",
  array(select parent_id || ' ' || athlete_id from parent_links) as links`;

function insertRows(server, tables: Record<string, object[]>) {
  const filled = Object.entries(tables).filter(([, rows]) => rows.length > 0);
  const inserts = filled.map(([table, rows], index) => {
    const columns = Object.keys(rows[0]).map((column) => `"${column}"`);
    return `t${index} as (insert into ${table} (${columns})
      select ${columns} from json_populate_recordset(null::${table}, $${index + 1}))`;
  });
  return server.query(
    `with ${inserts} select`,
    filled.map(([, rows]) => JSON.stringify(rows)),
  );
}

function firstRows(dice, created_at) {
  const stamp = { academy_id: dice.id(), version: 1 };
  const users = ["owner", "coach", "colleague", "parent"].map((name) => ({
    id: dice.id(),
    email: `${name}@rollaway.test`,
    password_hash: "",
    display_name: name,
    created_at,
  }));
  const member = (role, display_name, user?) => ({
    ...stamp,
    id: dice.id(),
    role,
    display_name,
    status: "active",
    user_id: user?.id ?? null,
  });
  const named = (name, more?) => ({ ...stamp, id: dice.id(), name, name_key: name, ...more });
  const athletes = ["Ava Stone", "Ben Rivers"].map((name) => member("athlete", name));
  const staff = ["admin", "coach", "coach"].map((role, index) => member(role, users[index].display_name, users[index]));
  // Sometimes the coach is a parent too, so one phone holds two memberships.
  const parents = [users[3], ...(dice.chance(0.2) ? [users[1]] : [])].map((user) => member("parent", "parent", user));
  const discipline = named("bmx");
  const level = named("one", { discipline_id: discipline.id, order: 0 });
  return {
    users,
    academies: [{ id: stamp.academy_id, name: "Northside", timezone: "Europe/London", version: 1, created_at }],
    members: [...staff, ...parents, ...athletes],
    athlete_profiles: athletes.map((athlete) => ({ member_id: athlete.id })),
    parent_links: parents.map((parent, index) => ({ parent_id: parent.id, athlete_id: athletes[index].id })),
    disciplines: [discipline],
    levels: [level],
    skills: ["hop", "manual"].map((name, order) => named(name, { level_id: level.id, order })),
  };
}

/** One schedule's academy, alone in the server's database, with a record of what was true at each pull. */
export async function openAcademy(server, dice) {
  const rows = firstRows(dice, new Date(server.now));
  await server.query(EMPTY_DATABASE);
  await insertRows(server, rows);
  const idsOf = (role) => rows.members.filter((member) => member.role === role).map((member) => member.id);
  const readTruth = async () => (await server.query({ name: "read_truth", text: READ_TRUTH }))[0];
  const replacedTitles = new Set();
  let backup = rows;

  const academy = {
    userIds: Object.fromEntries(rows.users.map((user) => [user.display_name, user.id])),
    athletes: rows.members.filter((member) => member.role === "athlete"),
    athleteIds: idsOf("athlete"),
    parentIds: idsOf("parent"),
    coachIds: idsOf("coach"),
    skillIds: rows.skills.map((skill) => skill.id),
    truth: await readTruth(),
    truthAtCursor: new Map(),
    tokensFor: (userId) => startSignIn(server.context, userId),

    async receive(request) {
      const reply = await server.answer(request);
      assert.ok(reply.status < 500, `server fault: ${request.method} ${request.url}`);
      const cursor = /^{"cursor":"([^"]+)"/.exec(reply.text)?.[1];
      if (cursor) academy.truthAtCursor.set(cursor, academy.truth);
      if (request.method === "GET") return reply;
      const before = academy.truth;
      academy.truth = await readTruth();
      for (const title of academy.truth.titles) assert.ok(!replacedTitles.has(title), `edit applied twice: ${title}`);
      for (const title of before.titles) if (!academy.truth.titles.includes(title)) replacedTitles.add(title);
      return reply;
    },

    /** Calls the API with no phone or network in between. */
    async callAs(userId, name, input, memberId?) {
      const sync = createHttpSync(server.url, async (url, init) => asResponse(await academy.receive({ url, ...init })));
      return sync.send(name, input, { ...(await academy.tokensFor(userId)), memberId });
    },

    async backUp() {
      [backup] = await server.query(
        `select ${BACKED_UP.map((name) => `array(select to_json(t) from ${name} t) as ${name}`)}`,
      );
    },

    async restore() {
      await server.query(EMPTY_DATABASE);
      await insertRows(server, backup);
      await markRestored(server.context);
      replacedTitles.clear();
      academy.truth = await readTruth();
    },
  };
  return academy;
}

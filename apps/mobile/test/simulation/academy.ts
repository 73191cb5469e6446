import assert from "node:assert/strict";
import { markRestored } from "../../../api/src/services/restore.service";
import { startSignIn } from "../../../api/src/services/sign-in.service";
import { createHttpSync } from "../../services/sync/httpSync";
import { describeRequest } from "./network";
import { toFetchResponse } from "./server";

const BACKUP_TABLES =
  `users academies members athlete_profiles parent_links disciplines levels skills sessions session_blocks
  session_athletes tallies attempts skill_statuses state_changes threads messages notices idempotency_keys`.split(
    /\s+/,
  );

const DELETE_ALL_ROWS = "delete from academies; delete from users; delete from idempotency_keys";

const SELECT_SNAPSHOT = `select (select epoch::text || version from academies) as version,
  to_json(array(select json_build_object('id', id, 'sessionId', session_id, 'athleteId', athlete_id,
    'skillId', skill_id, 'landed', landed, 'deleted', deleted) from attempts order by at, arrival)) as attempts,
  to_json(array(select json_build_object('id', messages.id, 'threadId', thread_id, 'senderId', sender_id,
    'body', body, 'coachId', coach_id, 'parentId', parent_id, 'athleteId', athlete_id)
    from messages join threads on threads.id = thread_id order by position)) as messages,
  array(select id || ' ' || title from sessions) as "sessionTitles",
  array(select id::text from members where status = 'removed') as "removedMemberIds",
  array(select parent_id || ' ' || athlete_id from parent_links) as "parentLinks"`;

export function isParentLinked(snapshot, parentId, athleteId) {
  return snapshot.parentLinks.includes(`${parentId} ${athleteId}`);
}

/** Inserts all rows in one statement, so foreign keys are checked after every table is filled. */
function insertRows(server, rowsByTable: Record<string, object[]>) {
  const tables = Object.entries(rowsByTable).filter(([, rows]) => rows.length > 0);
  const inserts = tables.map(([table, rows], index) => {
    const columns = Object.keys(rows[0]).map((column) => `"${column}"`);
    return `insert_${table} as (insert into ${table} (${columns.join()})
      select ${columns.join()} from json_populate_recordset(null::${table}, $${index + 1}))`;
  });
  const values = tables.map(([, rows]) => JSON.stringify(rows));
  return server.queryRows({ text: `with ${inserts.join()} select` }, values);
}

function createSeedRows(random, createdAt) {
  const academyId = random.nextId();
  const createRow = (columns) => ({ id: random.nextId(), academy_id: academyId, version: 1, ...columns });
  const createNamedRow = (name, columns?) => createRow({ name, name_key: name, ...columns });
  const createMember = (role, { id = null, display_name }) =>
    createRow({ role, display_name, status: "active", user_id: id });

  const users = ["owner", "coach", "secondCoach", "parent"].map((name) => ({
    id: random.nextId(),
    email: `${name.toLowerCase()}@rollaway.test`,
    password_hash: "",
    display_name: name,
    created_at: createdAt,
  }));
  const [owner, coach, secondCoach, parent] = users;
  const staff = [createMember("admin", owner), createMember("coach", coach), createMember("coach", secondCoach)];
  const athletes = ["Ava Stone", "Ben Rivers"].map((name) => createMember("athlete", { display_name: name }));
  const parents = [createMember("parent", parent)];
  // In some schedules the coach is also a parent, so one phone syncs two memberships.
  if (random.nextBoolean(0.2)) parents.push(createMember("parent", coach));
  const discipline = createNamedRow("bmx");
  const level = createNamedRow("one", { discipline_id: discipline.id, order: 0 });
  return {
    users,
    academies: [{ id: academyId, name: "Northside", timezone: "Europe/London", version: 1, created_at: createdAt }],
    members: [...staff, ...parents, ...athletes],
    athlete_profiles: athletes.map(({ id }) => ({ member_id: id })),
    parent_links: parents.map(({ id }, index) => ({ parent_id: id, athlete_id: athletes[index].id })),
    disciplines: [discipline],
    levels: [level],
    skills: ["hop", "manual"].map((name, order) => createNamedRow(name, { level_id: level.id, order })),
  };
}

/** Replaces the database's contents with one academy, and records the server's state at each sync cursor. */
export async function createAcademy(server, random) {
  const seedRows = createSeedRows(random, new Date(server.now));
  await server.queryRows(DELETE_ALL_ROWS);
  await insertRows(server, seedRows);
  const getMemberIds = (role) => seedRows.members.filter((member) => member.role === role).map(({ id }) => id);
  const readSnapshot = async () => (await server.queryRows({ name: "select_snapshot", text: SELECT_SNAPSHOT }))[0];
  const appliedTitles = new Set();
  let backupRows = seedRows;

  /** Every rename uses a unique title. A session that is recreated after a restore does not count as renamed. */
  function assertRenamesAppliedOnce(before, after) {
    for (const title of after.sessionTitles) {
      const [sessionId] = title.split(" ");
      const previousTitle = before.sessionTitles.find((candidate) => candidate.startsWith(sessionId));
      if (!previousTitle || previousTitle === title) continue;
      assert.ok(!appliedTitles.has(title), `write applied twice: ${title}`);
      appliedTitles.add(title);
    }
  }

  const academy = {
    userIds: Object.fromEntries(seedRows.users.map((user) => [user.display_name, user.id])),
    athletes: seedRows.members.filter((member) => member.role === "athlete"),
    athleteIds: getMemberIds("athlete"),
    parentIds: getMemberIds("parent"),
    coachIds: getMemberIds("coach"),
    skillIds: seedRows.skills.map((skill) => skill.id),
    /** The server's current state, read by SQL rather than through the API. */
    snapshot: await readSnapshot(),
    snapshotsByCursor: new Map(),
    issueTokens: (userId) => startSignIn(server.context, userId),

    async handleRequest(request) {
      const response = await server.handleRequest(request);
      if (response.status >= 500) assert.fail(`server error: ${describeRequest(request)} returned ${response.status}`);
      const cursor = /^{"cursor":"([^"]+)"/.exec(response.text)?.[1];
      if (cursor) academy.snapshotsByCursor.set(cursor, academy.snapshot);
      if (request.method !== "GET" && response.status !== 401) {
        const previousSnapshot = academy.snapshot;
        academy.snapshot = await readSnapshot();
        assertRenamesAppliedOnce(previousSnapshot, academy.snapshot);
      }
      return response;
    },

    /** Calls the API directly, with no simulated phone or network. */
    async callAsUser(userId, callName, input, memberId?) {
      const fetchDirectly = async (url, init) => toFetchResponse(await academy.handleRequest({ url, ...init }));
      const { accessToken } = await academy.issueTokens(userId);
      return createHttpSync(server.url, fetchDirectly).send(callName, input, { accessToken, memberId });
    },

    callAsOwner: (callName, input) => academy.callAsUser(academy.userIds.owner, callName, input),

    async createBackup() {
      const selects = BACKUP_TABLES.map((table) => `(select coalesce(json_agg(t), '[]') from ${table} t) as ${table}`);
      [backupRows] = await server.queryRows({ name: "select_backup", text: `select ${selects.join()}` });
    },

    async restoreBackup() {
      await server.queryRows(DELETE_ALL_ROWS);
      await insertRows(server, backupRows);
      await markRestored(server.context);
      appliedTitles.clear();
      academy.snapshot = await readSnapshot();
    },
  };
  return academy;
}

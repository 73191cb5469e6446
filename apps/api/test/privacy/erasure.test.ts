import { beforeAll, describe, expect, test } from "vitest";
import { signUp } from "../../../../dev/harness/person";
import { createWorld } from "../../../../dev/harness/world";
import { pullAll, serverForFile } from "../support/server";
import { ERASURE_POLICY, listPolicyColumns } from "./support/erasure-policy";
import {
  createClip,
  createMarkerAcademy,
  deleteAcademy,
  deleteAccount,
  FIXTURE_TIMEOUT_MS,
  populateAcademy,
} from "./support/fixture";
import { findMissingTerms, findSources, runQuery, takeSnapshot } from "./support/snapshot";

const server = serverForFile();

async function createFixture(staffKey = "coach") {
  const academy = await createMarkerAcademy(server);
  return populateAcademy(server, academy, academy[staffKey]);
}

async function readTotals({ otherAdmin, session }) {
  const { item } = await otherAdmin.call("getDashboard", { query: { from: session.day, to: session.day } });
  const rows = await runQuery(server, "select id from attempts where session_id = $1", [session.id]);
  return { ...item, attemptRowCount: rows.length };
}

/** Erases `academy[personKey]`: by account deletion if they have an account, otherwise as an admin. */
async function runErasure(personKey) {
  const academy = await createFixture(personKey === "admin" ? "admin" : "coach");
  const person = academy[personKey];
  const viewers = [academy.otherAdmin, academy.secondParent, academy.otherParent];
  const firstPulls = await Promise.all(viewers.map((viewer) => pullAll(viewer)));
  const before = await takeSnapshot(server, academy.academyId);

  if (person.accountId) await deleteAccount(person);
  else await academy.admin.call("eraseMember", { params: { id: person.id } });

  const after = await takeSnapshot(server, academy.academyId);
  const nextPulls = await Promise.all(viewers.map((viewer, index) => pullAll(viewer, firstPulls[index].cursor)));
  return { academy, person, before, after, nextPulls };
}

/** Registers the erasure and the tests that hold for every role. The result is filled in before the first test. */
function setUpErasureTests(personKey) {
  const erasure = {};
  beforeAll(async () => void Object.assign(erasure, await runErasure(personKey)), FIXTURE_TIMEOUT_MS);

  test("the search finds each of their markers before the erasure", () => {
    expect(findMissingTerms(erasure.before.entries, erasure.person.markers)).toEqual([]);
  });

  test("no table, media file or log contains their name, e-mail address or text", () => {
    expect(findSources(erasure.after.entries, erasure.person.markers)).toEqual([]);
  });

  test("their ids remain only in columns that the policy retains", () => {
    const ids = [erasure.person.id, erasure.person.accountId].filter(Boolean);
    const retainedColumns = listPolicyColumns("retained");
    expect(findSources(erasure.after.entries, ids).filter((source) => !retainedColumns.includes(source))).toEqual([]);
  });

  test("the academy's totals are unchanged", async () => {
    const expected = { attemptRowCount: 8, attempts: 8, landings: 6, activeAthletes: 2, sessions: 1, mastered: 2 };
    expect(await readTotals(erasure.academy)).toMatchObject(expected);
  });

  test("other members' next pull replaces their cache", () => {
    expect(erasure.nextPulls.map(({ reset }) => reset)).toEqual([true, true, true]);
  });

  test("no audio file remains without its voice note", () => {
    const { mediaKeys, tables } = erasure.after;
    const referencedKeys = tables.voice_notes.map((note) => note.storage_key);
    expect(mediaKeys.filter((key) => key.endsWith(".m4a") && !referencedKeys.includes(key))).toEqual([]);
  });

  return erasure;
}

describe.each(["coach", "admin"])("after the %s deletes their account", (personKey) => {
  const erasure = setUpErasureTests(personKey);

  test("their sessions remain under Former coach", async () => {
    const { parent, session } = erasure.academy;
    const { members, sessions } = (await pullAll(parent)).changes;
    const { coachId } = sessions.find(({ id }) => id === session.id);
    expect(members.find(({ id }) => id === coachId).displayName).toBe("Former coach");
  });

  test("their feedback draft is deleted", () => {
    expect(erasure.after.tables.feedback.map(({ id }) => id)).not.toContain(erasure.academy.draftId);
  });

  test("their sent feedback keeps only its drawings", async () => {
    const { parent, groupFeedbackId } = erasure.academy;
    const { item } = await parent.call("getFeedback", { params: { id: groupFeedbackId } });
    expect(item).toMatchObject({ drawings: [{ shape: "arrow" }], voiceNotes: [] });
  });

  test("the parent's own message remains, with its mentions redacted", async () => {
    const { parent } = erasure.academy;
    const { items } = await parent.call("listMessages", { params: { id: parent.threadId }, query: {} });
    expect(items).toMatchObject([{ senderId: parent.id, body: expect.stringContaining("Dear […] ([…]), about") }]);
  });
});

describe("after the parent deletes their account", () => {
  const erasure = setUpErasureTests("parent");

  test("their child's records remain", () => {
    expect(findMissingTerms(erasure.after.entries, erasure.academy.athlete.markers)).toEqual([]);
  });

  test("the coach's own message remains", async () => {
    const { coach, parent } = erasure.academy;
    const { items } = await coach.call("listMessages", { params: { id: parent.threadId }, query: {} });
    expect(items).toMatchObject([{ senderId: coach.id }]);
  });
});

describe("after an admin erases an imported parent who never joined", () => {
  setUpErasureTests("importedParent");
});

describe.each([
  ["the athlete deletes their account", "athlete", "otherParent"],
  ["an admin erases an athlete with no login", "otherAthlete", "parent"],
])("after %s", (_title, personKey, unrelatedParentKey) => {
  const erasure = setUpErasureTests(personKey);

  test("their member row, solo clips and own feedback are deleted, files included", () => {
    const { id, clipId, incompleteClipId, feedbackId } = erasure.person;
    const sources = findSources(erasure.after.entries, [id, clipId, incompleteClipId, feedbackId]);
    expect(sources).toEqual(["idempotency_keys.result_id"]);
  });

  test("their attempts belong to Former athlete", async () => {
    const { coach, session } = erasure.academy;
    const { items } = await coach.call("listMembers", {});
    const athleteId = items.find(({ displayName }) => displayName === "Former athlete").id;
    const { item } = await coach.call("getSessionResult", { params: { id: session.id, athleteId } });
    expect(item).toMatchObject({ attempts: 4, landings: 3, coachNote: "" });
  });

  test("the other tagged family can still play the group clip", async () => {
    const { academy } = erasure;
    const { item } = await academy[unrelatedParentKey].call("getVideo", { params: { id: academy.groupClipId } });
    expect((await fetch(item.playbackUrl)).status).toBe(200);
  });

  test("the other tagged family keeps its feedback", async () => {
    const { academy } = erasure;
    const { items } = await academy[unrelatedParentKey].call("listFeedback", { params: { id: academy.groupClipId } });
    expect(items.map(({ voiceNotes }) => voiceNotes.length)).toEqual([1, 1]);
  });
});

describe("after an admin deletes the academy", () => {
  const ACCOUNT_AND_SYSTEM_TABLES =
    /^(users|sign_ins|refresh_tokens|password_resets|push_registrations|idempotency_keys|rate_limits|worker_|graphile_)/;
  let beforeCreation = null;
  let afterDeletion = null;
  let academyId = null;

  function listAcademyRows({ tables }) {
    const academyTables = Object.keys(tables).filter((name) => !ACCOUNT_AND_SYSTEM_TABLES.test(name));
    return academyTables.flatMap((name) => tables[name].map((row) => JSON.stringify(row))).sort();
  }

  beforeAll(async () => {
    const otherAcademy = await createWorld(server);
    await otherAcademy.log("10", { sessionId: (await otherAcademy.plan()).id });
    await createClip(otherAcademy.coach, [otherAcademy.athlete.id]);
    const otherAcademyId = (await otherAcademy.admin.call("getAcademy", {})).item.id;
    beforeCreation = await takeSnapshot(server, otherAcademyId);
    const academy = await createFixture();
    academyId = academy.academyId;
    await deleteAcademy(academy.admin);
    afterDeletion = await takeSnapshot(server, otherAcademyId);
  }, FIXTURE_TIMEOUT_MS);

  test("every academy table is as it was before the academy existed", () => {
    expect(listAcademyRows(afterDeletion)).toEqual(listAcademyRows(beforeCreation));
  });

  test("its media files are deleted", async () => {
    expect(await server.context.media.list(`${academyId}/`)).toEqual([]);
  });

  test("another academy's media files remain", () => {
    expect(afterDeletion.mediaKeys).toEqual(beforeCreation.mediaKeys);
  });
});

describe("the erasure policy", () => {
  let tables = null;
  let tableNames = null;

  beforeAll(async () => {
    const { academyId } = await createFixture();
    await deleteAccount(await signUp(server.url, "Deleted User"));
    ({ tables } = await takeSnapshot(server, academyId));
    // Only tables outside the public schema have qualified names.
    tableNames = Object.keys(tables).filter((name) => !name.includes("."));
  }, FIXTURE_TIMEOUT_MS);

  test("lists every table", () => {
    expect(Object.keys(ERASURE_POLICY).sort()).toEqual(tableNames.sort());
  });

  test("lists every foreign key to a member or a user", async () => {
    const foreignKeys = await runQuery(
      server,
      `select conrelid::regclass || '.' || attname as name from pg_constraint
       join pg_attribute on attrelid = conrelid and attnum = any(conkey)
       where confrelid in ('members'::regclass, 'users'::regclass)`,
    );
    expect(foreignKeys.filter(({ name }) => !listPolicyColumns().includes(name))).toEqual([]);
  });

  test("is tested on a fixture with rows in every table", () => {
    const emptyTables = tableNames.filter((name) => tables[name].length === 0);
    // Only a long-running job writes a heartbeat.
    expect(emptyTables.filter((name) => name !== "worker_heartbeats")).toEqual([]);
  });
});

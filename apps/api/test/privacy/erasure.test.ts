import { describe, expect, test } from "vitest";
import { logIn, signUp } from "../../../../dev/harness/person";
import { openSocket } from "../../../../dev/harness/socket";
import { createWorld } from "../../../../dev/harness/world";
import { pullAll, serverForFile } from "../support/server";
import { columnsThat, FATES } from "./fates";
import { film, gatherPeople, liveASeason } from "./season";
import { allRows, foundIn, query, searchServer, storedFiles, whenJobsDone } from "./traces";

const server = serverForFile();

async function season(staff = "coach") {
  const cast = await gatherPeople(server);
  return liveASeason(cast, cast[staff]);
}

async function totals({ otherAdmin, session }) {
  const { coaches: _, ...dashboard } = (
    await otherAdmin.call("getDashboard", { query: { from: session.day, to: session.day } })
  ).item;
  const [attempts] = await query(server, "select count(*), sum(landed::int) from attempts where session_id = $1", [
    session.id,
  ]);
  return { dashboard, attempts };
}

/** Erases `person`, and checks that nothing of them is left on the server or in the next pull of anyone else. */
async function expectForgotten(cast, person, erase) {
  const witnesses = [cast.otherAdmin, cast.secondParent, cast.otherParent];
  const cursors = await Promise.all(witnesses.map(async (witness) => (await pullAll(witness)).cursor));
  const before = { totals: await totals(cast), placesOf: await searchServer(server) };
  expect(person.words.filter((word) => before.placesOf(word).length === 0)).toEqual([]);

  await erase();

  const placesOf = await searchServer(server);
  expect(placesOf(...person.words, person.accountId ?? person.id)).toEqual([]);
  expect(columnsThat("stays")).toEqual(expect.arrayContaining(placesOf(person.id)));
  expect(before.totals.dashboard).toMatchObject({ attempts: 8, landings: 6, activeAthletes: 2, mastered: 2 });
  expect(await totals(cast)).toEqual(before.totals);
  for (const [index, witness] of witnesses.entries()) {
    const pulled = await pullAll(witness, cursors[index]);
    expect(pulled.reset).toBe(true);
    expect(foundIn(JSON.stringify(pulled), person.words)).toEqual([]);
  }
  const { voice_notes } = await allRows(server);
  const audioFiles = (await storedFiles(server)).filter((file) => file.endsWith(".m4a"));
  expect(audioFiles.sort()).toEqual(voice_notes.map((note) => note.storage_key).sort());
  return placesOf;
}

async function expectAccountDeleted(cast, person) {
  const socket = await openSocket(server.url, person);
  const placesOf = await expectForgotten(cast, person, () =>
    person.call("deleteAccount", { body: { password: person.password } }),
  );
  expect([4401, 4403]).toContain((await socket.closed).code);
  await expect(person.call("getAccount", {})).rejects.toMatchObject({ code: "signed_out" });
  await expect(logIn(server.url, person)).rejects.toMatchObject({ code: "wrong_password" });
  expect((await signUp(server.url, "Fresh Start", person.email)).id).toBe("");
  return placesOf;
}

async function expectAnonymous(cast, child, placesOf, otherFamily) {
  expect(placesOf(child.id, child.clipId, child.halfSentClipId, child.feedbackId)).toEqual([]);
  const { results } = (await cast.coach.call("getSessionResults", { params: cast.session })).item;
  const stranger = (await cast.coach.call("listMembers", {})).items.find(
    ({ displayName }) => displayName === "Former athlete",
  );
  expect(stranger).toMatchObject({ status: "removed", groups: [], hasLogin: false });
  expect(results.find(({ athleteId }) => athleteId === stranger.id)).toMatchObject({
    attempts: 4,
    landings: 3,
    coachNote: "",
  });

  const params = { id: cast.groupClipId };
  expect((await fetch((await otherFamily.call("getVideo", { params })).item.playbackUrl)).status).toBe(200);
  const { items } = await otherFamily.call("listFeedback", { params });
  expect(items.map((kept) => kept.voiceNotes.length)).toEqual([1, 1]);
}

describe("after a season in which every part of the app was used", { timeout: 180_000 }, () => {
  test.each(["coach", "admin"])("a deleted %s leaves their sessions and drawings, under Former coach", async (role) => {
    const cast = await season(role);
    const { parent, session, draftId, groupFeedbackId } = cast;
    const placesOf = await expectAccountDeleted(cast, cast[role]);

    expect(placesOf(draftId)).toEqual([]);
    const { members, sessions, messages } = (await pullAll(parent)).changes;
    const { coachId, title } = sessions.find(({ id }) => id === session.id);
    expect([title, members.find(({ id }) => id === coachId).displayName]).toEqual(["Clinic with […]", "Former coach"]);
    expect(messages).toMatchObject([{ senderId: parent.id, body: expect.stringContaining("Dear […] ([…]), about") }]);
    const { item } = await parent.call("getFeedback", { params: { id: groupFeedbackId } });
    expect(item).toMatchObject({ drawings: [{ shape: "arrow" }], voiceNotes: [] });
  });

  test("a deleted parent leaves their child's records and the coach's side of the thread", async () => {
    const cast = await season();
    const { coach, parent, athlete } = cast;
    const placesOf = await expectAccountDeleted(cast, parent);

    expect(athlete.words.filter((word) => placesOf(word).length === 0)).toEqual([]);
    const { items } = await coach.call("listMessages", { params: { id: parent.threadId }, query: {} });
    expect(items).toMatchObject([{ senderId: coach.id }]);
  });

  test("a deleted athlete leaves anonymous attempts, and the clips that others are in", async () => {
    const cast = await season();
    await expectAnonymous(cast, cast.athlete, await expectAccountDeleted(cast, cast.athlete), cast.otherParent);
  });

  test("an admin erases an athlete who has no login in the same way", async () => {
    const cast = await season();
    const { admin, otherAthlete } = cast;
    const placesOf = await expectForgotten(cast, otherAthlete, () =>
      admin.call("eraseAthlete", { params: otherAthlete }),
    );
    await expectAnonymous(cast, otherAthlete, placesOf, cast.parent);
  });

  test("a deleted academy leaves only its people's accounts, and other academies as they were", async () => {
    const neighbour = await createWorld(server);
    await neighbour.log("10", { sessionId: (await neighbour.plan()).id });
    await film(neighbour.coach, [neighbour.athlete.id]);
    const ACCOUNT_TABLES =
      /^(users|sign_ins|refresh_tokens|password_resets|push_registrations|idempotency_keys|rate_limits|worker_|graphile_)/;
    const academyRecords = async () => ({
      rows: Object.entries(await allRows(server))
        .flatMap(([table, rows]) => (ACCOUNT_TABLES.test(table) ? [] : rows.map((row) => JSON.stringify(row))))
        .sort(),
      files: (await storedFiles(server)).sort(),
    });
    await whenJobsDone(server);
    const before = await academyRecords();
    const { admin, parent, groupClipId } = await season();
    const { id } = (await admin.call("getAcademy", {})).item;
    const { playbackUrl } = (await parent.call("getVideo", { params: { id: groupClipId } })).item;
    const socket = await openSocket(server.url, parent);

    await admin.call("deleteAcademy", { body: { password: admin.password } });

    expect((await fetch(playbackUrl)).status).toBe(403);
    expect((await socket.closed).reason).toBe("not_a_member");
    expect((await parent.call("getAccount", {})).item.members).toEqual([]);
    expect((await searchServer(server))(id)).toEqual([]);
    expect(await academyRecords()).toEqual(before);
  });

  test("every table, and every reference to a person, has a stated fate that these tests exercise", async () => {
    await season();
    const { call, password } = await signUp(server.url, "Passer By");
    await call("deleteAccount", { body: { password } });
    const tables = Object.entries(await allRows(server)).filter(([name]) => !name.includes("."));
    expect(tables.map(([name]) => name).sort()).toEqual(Object.keys(FATES).sort());
    expect(tables.filter(([, rows]) => rows.length === 0).map(([name]) => name)).toEqual([]);
    const references = await query(
      server,
      `select conrelid::regclass || '.' || attname as name from pg_constraint
       join pg_attribute on attrelid = conrelid and attnum = any(conkey)
       where confrelid in ('members'::regclass, 'users'::regclass)`,
    );
    const stated = columnsThat("goes", "moves", "stays", "cleared");
    expect(references.map(({ name }) => name).filter((name) => !stated.includes(name))).toEqual([]);
  });
});

import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { IMPORT_FIELDS } from "@rollaway/contracts";
import Papa from "papaparse";
import { beforeAll, describe, expect, test, vi } from "vitest";
import { makeClip, uploadClip } from "../../../../dev/harness/clips";
import { draftFeedback, giveFeedback } from "../../../../dev/harness/feedback";
import { newEmail } from "../../../../dev/harness/person";
import { makeRoster, unzip } from "../../../../dev/harness/sheets";
import { createWorld } from "../../../../dev/harness/world";
import { zipStream } from "../../src/lib/zip";
import { pullAll, serverForFile } from "../support/server";
import { importerFor, newAcademy } from "./support";

const server = serverForFile();

const linkFor = async (person, contents = "tables") =>
  (await person.call("createExportLink", { body: { contents } })).item.url;
const exportOf = async (person, contents?) => unzip(await buffer((await fetch(await linkFor(person, contents))).body));
const rowsOf = (file) => Papa.parse(file.toString(), { header: true, skipEmptyLines: true }).data;
const namesIn = (files, folder) => Object.keys(files).filter((name) => name.startsWith(folder));
const textOf = (files) =>
  Object.entries(files)
    .map(([name, file]) => (name.endsWith(".csv") ? file : name))
    .join("\n");

/** What an academy holds, with every id replaced by what it stands for. */
async function contentsOf(admin) {
  const { changes } = await pullAll(admin);
  const rows = new Map(Object.values(changes).flatMap((all) => all.map((row) => [row.id, row])));
  const resolve = (value) => {
    if (Array.isArray(value)) return value.map((item) => JSON.stringify(resolve(item))).sort();
    if (typeof value === "string" && rows.has(value)) return resolve(rows.get(value));
    if (value === null || typeof value !== "object") return value;
    const { id: _id, hasLogin: _login, invitedAt: _invite, status, ...fields } = value;
    return [status === "removed", ...Object.entries(fields).map(([name, field]) => [name, resolve(field)])];
  };
  const { members, disciplines, levels, skills, skillStatuses, competitions, competitionEntries } = changes;
  const people = members.filter(({ role }) => role === "athlete" || role === "parent");
  return [people, disciplines, levels, skills, skillStatuses, competitions, competitionEntries].map(resolve);
}

test("an export imports into an empty academy as the same roster, links, curriculum, states and results", async () => {
  const { admin, level, discipline, athlete } = await createWorld(server);
  const add = async (name, body) => (await admin.call(name, { body })).item.id;
  const sam = {
    role: "athlete",
    displayName: "Sam Lee",
    birthYear: 2014,
    stance: "goofy",
    groups: ['Sat, "early"', "-A", "None"],
  };
  const sams = [await add("createMember", sam), await add("createMember", sam)];
  const gone = await add("createMember", { role: "athlete", displayName: "@Zoë Gone", doNotFilm: true });
  for (const displayName of ["Jo Lee", "Kim Na", "'=Gran"])
    await add("createMember", { role: "parent", displayName, email: newEmail(), athleteIds: [sams[0], gone] });
  const formula = await add("createSkill", {
    levelId: level.id,
    name: "=1+1",
    description: '+cmd|"x",\nand; more',
    masteryLandings: 3,
  });
  await add("createLevel", { disciplineId: discipline.id, name: "An empty level" });
  await add("createDiscipline", { name: "Scooter" });
  const jam = { name: "Jam", date: "2026-02-01", disciplineId: discipline.id, location: "Leeds, UK", fieldSize: 40 };
  const jams = [await add("createCompetition", jam), await add("createCompetition", { ...jam, location: "York" })];
  await add("createCompetition", { ...jam, name: "Next year's" });
  for (const [at, id] of [...sams, gone, athlete.id].entries()) {
    const to = ["mastered", "learning", "consistent"][at % 3];
    await admin.call("setSkillState", { params: { id, skillId: formula }, body: { from: "not_started", to } });
    const body = { placing: at || null, score: 31.422 + at, notes: at ? "" : "-fell" };
    await admin.call("saveEntry", { params: { id: jams[at < 2 ? 0 : 1], athleteId: id }, body });
  }
  await admin.call("deleteSkill", { params: { id: formula } });
  await admin.call("removeMember", { params: { id: gone } });

  const files = await exportOf(admin);
  const cells = Object.values(files).flatMap((file) => rowsOf(file).flatMap(Object.values));
  expect(cells).toContain("'=1+1");
  expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);

  const expected = await contentsOf(admin);
  expect(expected.map((rows) => rows.length)).toEqual([10, 2, 2, 3, 4, 3, 4]);
  const copy = await newAcademy(server);
  for (const academy of [copy, copy, importerFor(admin)]) {
    for (const kind of Object.keys(IMPORT_FIELDS)) await academy.save(kind, files[`${kind}.csv`]);
    expect(await contentsOf(academy.admin)).toEqual(expected);
  }
});

test("a table past the importer's limits comes in parts that are within them", async () => {
  const { admin, save } = await newAcademy(server);
  await save("roster", makeRoster(10_000), { columns: "athlete" });
  await save("roster", "Athlete\nOne More");
  const files = await exportOf(admin);
  expect(namesIn(files, "roster").map((name) => [name, rowsOf(files[name]).length])).toEqual([
    ["roster.csv", 10_000],
    ["roster-2.csv", 1],
  ]);
});

describe("who gets what", () => {
  let world = null;
  let hidden = null;

  beforeAll(async () => {
    world = await createWorld(server);
    const { admin, coach, parent, otherParent, athlete, otherAthleteId, skill, discipline } = world;
    await admin.call("createMember", {
      body: { role: "parent", displayName: "Ex Partner", email: "ex@example.com", athleteIds: [athlete.id] },
    });
    const session = await world.plan({
      note: "Staff only",
      blocks: [{ skillIds: [skill.id], targetAttempts: 5, notes: "Staff only" }],
    });
    const body = { name: "Jam", date: "2026-02-01", disciplineId: discipline.id };
    const { item: jam } = await coach.call("createCompetition", { body });
    for (const [athleteId, person, words] of [
      [athlete.id, parent, "About Ava"],
      [otherAthleteId, otherParent, "About Ben"],
    ]) {
      const [undone] = await world.log("1110", { sessionId: session.id, athleteId });
      await coach.call("logAttempts", { body: { attempts: [{ ...undone, deleted: true }] } });
      await coach.call("updateRosterEntry", {
        params: { id: session.id, athleteId },
        body: { coachNote: `Note: ${words}` },
      });
      await coach.call("setSkillState", {
        params: { id: athleteId, skillId: skill.id },
        body: { from: "not_started", to: "learning" },
      });
      await coach.call("saveEntry", { params: { id: jam.id, athleteId }, body: { placing: 2 } });
      const { item: thread } = await person.call("createThread", {
        body: { coachId: admin.id, parentId: person.id, athleteId },
      });
      await person.call("sendMessages", {
        body: { messages: [{ id: crypto.randomUUID(), threadId: thread.id, body: `Message: ${words}` }] },
      });
    }
    await coach.call("finishSession", { params: session });
    const path = await makeClip();
    const [shared] = await Promise.all(
      [[otherAthleteId, athlete.id], [otherAthleteId]].map((ids) =>
        uploadClip(coach, path, { tags: ids.map((athleteId) => ({ athleteId, skillId: skill.id })) }),
      ),
    );
    await giveFeedback(coach, shared.id, [athlete.id]);
    const forBen = await giveFeedback(coach, shared.id, [otherAthleteId]);
    hidden = { forBen, drafts: [await draftFeedback(coach, shared.id), await draftFeedback(admin, shared.id)] };
  });

  test("an admin gets every attempt, clip and sent feedback, and no thread or draft", async () => {
    const files = await exportOf(world.admin, "everything");
    const attempts = namesIn(files, "attempts-").flatMap((name) => rowsOf(files[name]));
    expect(attempts.filter((row) => row.Athlete === "Ava Stone")).toMatchObject(
      ["Yes", "Yes", "No"].map((Landed) => ({
        Landed,
        Skill: "Bunny hop",
        "Logged by": "Cal Coach",
        "Athlete ID": world.athlete.id,
      })),
    );
    expect(Math.abs(Date.parse(attempts[5].When) - Date.now())).toBeLessThan(600_000);
    expect(rowsOf(files["sessions.csv"])).toMatchObject([{ Note: "Staff only" }]);
    expect(namesIn(files, "clips/").sort()).toEqual(
      [...new Set(rowsOf(files["clips.csv"]).map((row) => row.File))].sort(),
    );
    const { rows } = await server.context.pool.query("select full_quality_key as key from videos");
    expect(namesIn(files, "clips/").map((name) => files[name].length)).toEqual(
      await Promise.all(rows.map(({ key }) => server.context.media.size(key))),
    );
    expect(namesIn(files, "voice-notes/")).toHaveLength(2);
    for (const secret of ["Message:", ...hidden.drafts]) expect(textOf(files)).not.toContain(secret);
    expect(Object.keys(await exportOf(world.admin)).filter((name) => !name.endsWith(".csv"))).toEqual([]);
  });

  test("a parent gets their own child's rows, clip, feedback and messages, and nothing of anyone else", async () => {
    const files = await exportOf(world.parent, "everything");
    const tables = Object.fromEntries(
      Object.entries(files).map(([name, file]) => [name, name.endsWith(".csv") && rowsOf(file)]),
    );
    expect(tables).toMatchObject({
      "roster.csv": [{ Athlete: "Ava Stone", Parent: "Pat Stone" }],
      "states.csv": [{ Skill: "Bunny hop", State: "Learning" }],
      "state-changes.csv": [{ To: "Learning", By: "Cal Coach" }],
      "results.csv": [{ Competition: "Jam", Placing: "2" }],
      "session-athletes.csv": [{ "Coach's note": "Note: About Ava" }],
      "session-results.csv": [{ Attempts: "3", Landings: "2" }],
      "clips.csv": [{ Athlete: "Ava Stone" }],
      "feedback.csv": [{ Kind: "arrow" }, { Kind: "voice note", File: namesIn(files, "voice-notes/").join() }],
      "messages.csv": [{ From: "Pat Stone", Message: "Message: About Ava" }],
    });
    expect(namesIn(files, "clips/")).toEqual([expect.stringMatching(/-Ava-Stone-Bunny-hop-.*\.mp4$/)]);
    const others = [
      "Ben",
      "Rivers",
      world.otherAthleteId,
      world.otherParent.email,
      world.coach.email,
      "Ex Partner",
      "ex@",
    ];
    for (const secret of [...others, "Staff only", hidden.forBen, ...hidden.drafts])
      expect(textOf(files)).not.toContain(secret);
  });

  test("a link holds no access token, can't be altered, and lasts ten minutes", async () => {
    const link = await linkFor(world.admin);
    const statusOf = async (url) => (await fetch(url, { method: "HEAD" })).status;
    expect(link).not.toContain(world.admin.tokens.accessToken);
    expect(await statusOf(link.replace("tables", "everything"))).toBe(403);
    expect(await statusOf(link.replace("exports/", "exports/9"))).toBe(403);
    expect(await statusOf(link)).toBe(200);
    server.travel(11 * 60_000);
    expect(await statusOf(link)).toBe(403);
  });

  test("removing a member ends their link, and breaks off the download that they had started", async () => {
    const { media } = server.context;
    const link = await linkFor(world.otherParent, "everything");
    vi.spyOn(media, "read").mockImplementationOnce(async (key) => {
      await world.admin.call("removeMember", { params: world.otherParent });
      return media.read(key);
    });
    await expect(buffer((await fetch(link)).body)).rejects.toThrow();
    expect((await fetch(link)).status).toBe(403);
  });
});

test("a zip reads no further ahead than its reader, and lets go of its source when the reader leaves", async () => {
  let megabytes = 0;
  const content = Readable.from(
    (function* () {
      for (; megabytes < 500; megabytes++) yield Buffer.alloc(1e6);
    })(),
  );
  const zip = zipStream(Readable.from([{ name: "clip.mp4", content, stored: true }]));
  let taken = 0;
  for await (const chunk of zip) {
    taken += chunk.length;
    if (taken > 3e6) break;
  }
  await expect.poll(() => content.destroyed).toBe(true);
  expect(megabytes).toBeLessThan(30);
});

import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { IMPORT_FIELDS, MAX_IMPORT_ROWS } from "@rollaway/contracts";
import Papa from "papaparse";
import { beforeAll, describe, expect, test, vi } from "vitest";
import { makeClip, uploadClip } from "../../../../dev/harness/clips";
import { draftFeedback, giveFeedback } from "../../../../dev/harness/feedback";
import { newEmail } from "../../../../dev/harness/person";
import { extractZip } from "../../../../dev/harness/sheets";
import { createWorld } from "../../../../dev/harness/world";
import { createZipStream } from "../../src/lib/zip";
import { buildImportableFiles } from "../../src/services/export/tables";
import { pullAll, serverForFile } from "../support/server";
import { createEmptyAcademy, createImportClient } from "./support";

const server = serverForFile();

const createLink = async (person, contents = "tables") =>
  (await person.call("createExportLink", { body: { contents } })).item.url;
const downloadExport = async (person, contents?) =>
  extractZip(await buffer((await fetch(await createLink(person, contents))).body));
const parseRows = (file) => Papa.parse(file.toString(), { header: true, skipEmptyLines: true }).data;
const listFileNames = (files, prefix) => Object.keys(files).filter((name) => name.startsWith(prefix));
const getSearchableText = (files) =>
  Object.entries(files)
    .map(([name, file]) => (name.endsWith(".csv") ? file : name))
    .join("\n");

/** An academy's records, with each id replaced by the record that it references, so that two academies compare equal. */
async function snapshotAcademy(admin) {
  const { changes } = await pullAll(admin);
  const rows = new Map(Object.values(changes).flatMap((all) => all.map((row) => [row.id, row])));
  const resolveIds = (value) => {
    if (Array.isArray(value)) return value.map((item) => JSON.stringify(resolveIds(item))).sort();
    if (typeof value === "string" && rows.has(value)) return resolveIds(rows.get(value));
    if (value === null || typeof value !== "object") return value;
    const { id: _id, hasLogin: _login, invitedAt: _invite, status, ...fields } = value;
    return [status === "removed", ...Object.entries(fields).map(([name, field]) => [name, resolveIds(field)])];
  };
  const { members, disciplines, levels, skills, skillStatuses, competitions, competitionEntries } = changes;
  const people = members.filter(({ role }) => role === "athlete" || role === "parent");
  return [people, disciplines, levels, skills, skillStatuses, competitions, competitionEntries].map(resolveIds);
}

/** Has namesakes, a third parent, a removed athlete, formula-like names and empty levels. Returns its admin. */
async function createEdgeCaseAcademy() {
  const { admin, level, discipline, athlete } = await createWorld(server);
  const createRecord = async (name, body) => (await admin.call(name, { body })).item.id;
  const sam = {
    role: "athlete",
    displayName: "Sam Lee",
    birthYear: 2014,
    stance: "goofy",
    groups: ['Sat, "early"', "-A", "None"],
  };
  const sams = [await createRecord("createMember", sam), await createRecord("createMember", sam)];
  const gone = await createRecord("createMember", { role: "athlete", displayName: "@Zoë Gone", doNotFilm: true });
  for (const displayName of ["Jo Lee", "Kim Na", "'=Gran"])
    await createRecord("createMember", { role: "parent", displayName, email: newEmail(), athleteIds: [sams[0], gone] });
  const formula = await createRecord("createSkill", {
    levelId: level.id,
    name: "=1+1",
    description: '+cmd|"x",\nand; more',
    masteryLandings: 3,
  });
  await createRecord("createLevel", { disciplineId: discipline.id, name: "An empty level" });
  await createRecord("createDiscipline", { name: "Scooter" });
  const jam = { name: "Jam", date: "2026-02-01", disciplineId: discipline.id, location: "Leeds, UK", fieldSize: 40 };
  const jams = [
    await createRecord("createCompetition", jam),
    await createRecord("createCompetition", { ...jam, location: "York" }),
  ];
  await createRecord("createCompetition", { ...jam, name: "Next year's" });
  for (const [index, id] of [...sams, gone, athlete.id].entries()) {
    const to = ["mastered", "learning", "consistent"][index % 3];
    await admin.call("setSkillState", { params: { id, skillId: formula }, body: { from: "not_started", to } });
    const body = { placing: index || null, score: 31.125 + index, notes: index ? "" : "-fell" };
    await admin.call("saveEntry", { params: { id: jams[index < 2 ? 0 : 1], athleteId: id }, body });
  }
  await admin.call("deleteSkill", { params: { id: formula } });
  await admin.call("removeMember", { params: { id: gone } });
  return admin;
}

describe("round trip", () => {
  let admin = null;
  let files = null;
  let expected = null;

  async function importExportedFiles({ commitFile }) {
    for (const kind of Object.keys(IMPORT_FIELDS)) await commitFile(kind, files[`${kind}.csv`]);
  }

  beforeAll(async () => {
    admin = await createEdgeCaseAcademy();
    files = await downloadExport(admin);
    expected = await snapshotAcademy(admin);
    expect(expected.map((rows) => rows.length)).toEqual([10, 2, 2, 3, 4, 3, 4]);
  });

  test("no exported cell is a formula", () => {
    const cells = Object.values(files).flatMap((file) => parseRows(file).flatMap(Object.values));
    expect(cells).toContain("'=1+1");
    expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
  });

  test("an empty academy gets the same roster, links, curriculum, states and results", async () => {
    const copy = await createEmptyAcademy(server);
    await importExportedFiles(copy);
    expect(await snapshotAcademy(copy.admin)).toEqual(expected);
  });

  test("a second import into the copy changes nothing", async () => {
    const copy = await createEmptyAcademy(server);
    await importExportedFiles(copy);
    await importExportedFiles(copy);
    expect(await snapshotAcademy(copy.admin)).toEqual(expected);
  });

  test("an import into the exporting academy changes nothing", async () => {
    await importExportedFiles(createImportClient(admin));
    expect(await snapshotAcademy(admin)).toEqual(expected);
  });
});

test.each([
  ["row", Array(MAX_IMPORT_ROWS + 1).fill("Ada"), [MAX_IMPORT_ROWS, 1]],
  ["size", Array(3).fill("a".repeat(2e6)), [2, 1]],
])("a table over the importer's %s limit is split into files within it", async (_, rows, expectedCounts) => {
  const entries = buildImportableFiles("roster", [rows], { Athlete: (name) => name, Stance: () => "Goofy" });
  const files = await extractZip(await buffer(createZipStream(entries)));
  expect(Object.keys(files)).toEqual(["roster.csv", "roster-2.csv"]);
  expect(Object.values(files).map((file) => parseRows(file).length)).toEqual(expectedCounts);
});

describe("visibility", () => {
  let world = null;
  let feedbackIds = null;
  let adminFiles = null;
  let parentFiles = null;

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
    for (const [athleteId, person, label] of [
      [athlete.id, parent, "About Ava"],
      [otherAthleteId, otherParent, "About Ben"],
    ]) {
      const [undone] = await world.log("1110", { sessionId: session.id, athleteId });
      await coach.call("logAttempts", { body: { attempts: [{ ...undone, deleted: true }] } });
      await coach.call("updateRosterEntry", {
        params: { id: session.id, athleteId },
        body: { coachNote: `Note: ${label}` },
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
        body: { messages: [{ id: crypto.randomUUID(), threadId: thread.id, body: `Message: ${label}` }] },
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
    feedbackIds = { forBen, drafts: [await draftFeedback(coach, shared.id), await draftFeedback(admin, shared.id)] };
    adminFiles = await downloadExport(admin, "everything");
    parentFiles = await downloadExport(parent, "everything");
  });

  test("an admin gets every attempt that wasn't undone", () => {
    const attempts = listFileNames(adminFiles, "attempts-").flatMap((name) => parseRows(adminFiles[name]));
    const shared = { Skill: "Bunny hop", "Logged by": "Cal Coach", When: expect.stringMatching(/^\d{4}-.+Z$/) };
    expect(attempts.filter((row) => row["Athlete ID"] === world.athlete.id)).toMatchObject(
      ["Yes", "Yes", "No"].map((Landed) => ({ ...shared, Landed })),
    );
  });

  test("an admin gets the staff's notes", () => {
    expect(parseRows(adminFiles["sessions.csv"])).toMatchObject([{ Note: "Staff only" }]);
  });

  test("clips.csv names each clip's file", () => {
    const paths = new Set(parseRows(adminFiles["clips.csv"]).map((row) => row.File));
    expect(paths).toEqual(new Set(listFileNames(adminFiles, "clips/")));
  });

  test("clips are exported at full quality", async () => {
    const { rows } = await server.context.pool.query("select full_quality_key as key from videos");
    const expectedSizes = await Promise.all(rows.map(({ key }) => server.context.media.size(key)));
    expect(listFileNames(adminFiles, "clips/").map((name) => adminFiles[name].length)).toEqual(expectedSizes);
  });

  test("an admin gets the voice notes of sent feedback", () => {
    expect(listFileNames(adminFiles, "voice-notes/")).toHaveLength(2);
  });

  test("an admin gets no message or draft", () => {
    for (const secret of ["Message:", ...feedbackIds.drafts])
      expect(getSearchableText(adminFiles)).not.toContain(secret);
  });

  test("contents=tables has only CSV files", async () => {
    const names = Object.keys(await downloadExport(world.admin, "tables"));
    expect(names.filter((name) => !name.endsWith(".csv"))).toEqual([]);
  });

  test("a parent gets their own child's rows, feedback and messages", () => {
    const tables = Object.fromEntries(
      Object.entries(parentFiles).map(([name, file]) => [name, name.endsWith(".csv") && parseRows(file)]),
    );
    expect(tables).toMatchObject({
      "roster.csv": [{ Athlete: "Ava Stone", Parent: "Pat Stone" }],
      "states.csv": [{ Skill: "Bunny hop", State: "Learning" }],
      "state-changes.csv": [{ To: "Learning", By: "Cal Coach" }],
      "results.csv": [{ Competition: "Jam", Placing: "2" }],
      "session-athletes.csv": [{ "Coach's note": "Note: About Ava" }],
      "session-results.csv": [{ Attempts: "3", Landings: "2" }],
      "clips.csv": [{ Athlete: "Ava Stone" }],
      "feedback.csv": [
        { Kind: "arrow" },
        { Kind: "voice note", File: listFileNames(parentFiles, "voice-notes/").join() },
      ],
      "messages.csv": [{ From: "Pat Stone", Message: "Message: About Ava" }],
    });
  });

  test("a shared clip's file is named after the parent's own child", () => {
    expect(listFileNames(parentFiles, "clips/")).toEqual([expect.stringMatching(/-Ava-Stone-Bunny-hop-.*\.mp4$/)]);
  });

  test("a parent gets nothing that the app hides from them", () => {
    const otherChild = ["Ben", "Rivers", world.otherAthleteId, feedbackIds.forBen];
    const otherAdults = [world.otherParent.email, world.coach.email, "Ex Partner", "ex@"];
    for (const secret of [...otherChild, ...otherAdults, "Staff only", ...feedbackIds.drafts]) {
      expect(getSearchableText(parentFiles)).not.toContain(secret);
    }
  });

  describe("a download link", () => {
    const getStatus = async (url) => (await fetch(url, { method: "HEAD" })).status;

    test("contains no access token", async () => {
      expect(await createLink(world.admin)).not.toContain(world.admin.tokens.accessToken);
    });

    test.each([
      ["contents", "tables", "everything"],
      ["expiry", "exports/", "exports/9"],
    ])("is refused if its %s parameter is altered", async (_, original, altered) => {
      const link = await createLink(world.admin);
      expect(await getStatus(link.replace(original, altered))).toBe(403);
    });

    test("expires after ten minutes", async () => {
      const link = await createLink(world.admin);
      expect(await getStatus(link)).toBe(200);
      server.travel(11 * 60_000);
      expect(await getStatus(link)).toBe(403);
    });
  });

  test("removing a member aborts their download in progress", async () => {
    const { media } = server.context;
    // `media` belongs to the first instance, so the download must go there.
    const link = (await createLink(world.otherParent, "everything")).replace(server.url, server.instanceUrls[0]);
    vi.spyOn(media, "read").mockImplementationOnce(async (key) => {
      await world.admin.call("removeMember", { params: world.otherParent });
      return media.read(key);
    });
    await expect(buffer((await fetch(link)).body)).rejects.toThrow();
    expect((await fetch(link)).status).toBe(403);
  });
});

describe("a zip stream whose consumer stops after 3 of 500 MB", () => {
  let generatedMb = 0;
  function* generateContent() {
    for (; generatedMb < 500; generatedMb++) yield Buffer.alloc(1e6);
  }
  const content = Readable.from(generateContent());

  beforeAll(async () => {
    let byteCount = 0;
    for await (const chunk of createZipStream(Readable.from([{ name: "clip.mp4", content, compress: false }]))) {
      byteCount += chunk.length;
      if (byteCount > 3e6) break;
    }
  });

  test("destroys its source", async () => {
    await expect.poll(() => content.destroyed).toBe(true);
  });

  test("applies backpressure to its source", () => {
    expect(generatedMb).toBeLessThan(30);
  });
});

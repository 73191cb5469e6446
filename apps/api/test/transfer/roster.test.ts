import fc from "fast-check";
import { beforeAll, describe, expect, test } from "vitest";
import { buildRosterCsv } from "../../../../dev/harness/sheets";
import { createWorld } from "../../../../dev/harness/world";
import { pullAll, serverForFile } from "../support/server";
import { createEmptyAcademy, createImportClient, getTotals } from "./support";

const server = serverForFile();

const buildCsv = (...rows) => ["Athlete,Birth year,Parent e-mail,Athlete ID", ...rows].join("\n");

async function listFamilies({ listMembers }) {
  const athletes = await listMembers("athlete");
  const parents = await listMembers("parent");
  return athletes
    .map(({ id, displayName, birthYear }) => {
      const emails = parents.filter(({ athleteIds }) => athleteIds.includes(id)).map(({ email }) => email);
      return [displayName, birthYear, ...emails.sort()].join();
    })
    .sort();
}

describe("a roster with two siblings", () => {
  const file = [
    "First name,Surname,Born,Stance,Groups,Parent,Parent email,Parent 2,Parent 2 email",
    "Ada,Berg,14/03/2016,G,Groms; Park team,Jo Berg,jo.berg@example.com,Kim Berg,Kim <kim.berg@example.com>",
    "Bo,Berg,2018,Regular.,groms,Jo Berg, JO.BERG@EXAMPLE.COM ,Gran Berg,",
  ].join("\n");
  let academy = null;
  let result = null;

  beforeAll(async () => {
    academy = await createEmptyAcademy(server);
    result = await academy.commitFile("roster", file);
  });

  test("links both to one parent with their shared e-mail address", async () => {
    expect(await academy.listMembers("parent")).toHaveLength(2);
    expect(await listFamilies(academy)).toEqual([
      "Ada Berg,2016,jo.berg@example.com,kim.berg@example.com",
      "Bo Berg,2018,jo.berg@example.com",
    ]);
  });

  test("normalizes stances and groups", async () => {
    expect(await academy.listMembers("athlete")).toMatchObject([
      { stance: "goofy", groups: ["Groms", "Park team"] },
      { stance: "regular", groups: ["Groms"] },
    ]);
  });

  test("reports a parent without an e-mail address as skipped", () => {
    expect(result.lines.filter(({ outcome }) => outcome === "skipped")).toMatchObject([{ title: "Gran Berg" }]);
  });

  test("invites nobody", async () => {
    expect(await academy.listMembers("parent")).toMatchObject([{ invitedAt: null }, { invitedAt: null }]);
  });
});

test("one call sends all the invites of an import", async () => {
  const { admin, commitFile } = await createEmptyAcademy(server);
  await commitFile("roster", buildCsv("Ada,,first@example.com,", "Bo,,second@example.com,"));
  await admin.call("sendWaitingInvites", {});
  expect((await server.inbox.take("first@example.com")).text).toContain("/invite/");
  expect((await server.inbox.take("second@example.com")).text).toContain("/invite/");
});

test.each([
  ["/imports/roster", 0],
  ["/imports/roster?commit=true", 4],
])("POST %s with a raw body saves %i athletes", async (path, expectedCount) => {
  const { admin, listMembers } = await createEmptyAcademy(server);
  const headers = { Authorization: `Bearer ${admin.tokens.accessToken}` };
  const response = await fetch(server.url + path, { method: "POST", headers, body: buildRosterCsv(4) });
  expect(response.status).toBe(200);
  expect(await listMembers("athlete")).toHaveLength(expectedCount);
});

test.each([
  ["First name,Last name", "John,Johnson"],
  ["First name,Name", "John,Johnson"],
  ["First name,Name", "John,John Johnson"],
  ["Name,Surname", "John,Johnson"],
  ["Name,Surname", "John Johnson,Johnson"],
])("the columns %s with %s give the full name", async (header, row) => {
  const { previewFile } = await createEmptyAcademy(server);
  expect((await previewFile("roster", `${header}\n${row}`)).lines).toMatchObject([{ title: "John Johnson" }]);
});

test("one bad row saves nothing, and every problem names its row and cause", async () => {
  const academy = await createEmptyAcademy(server);
  const { status, issues } = await academy.getCommitError(
    "roster",
    buildCsv("Ada,2016,,", "", "Bo,twelve,,", ",2015,,", "Cy,,cy@,"),
  );
  expect([status, issues.map(({ message }) => message)]).toEqual([
    400,
    [
      "Row 4: Birth year is “twelve”. Birth year must be a year like 2015.",
      "Row 5: Athlete is empty.",
      "Row 6: Parent e-mail is “cy@”. Enter an e-mail address like name@example.com.",
    ],
  ]);
  expect(await listFamilies(academy)).toEqual([]);
});

test("a second import of a file writes no member", async () => {
  const { admin, commitFile } = await createEmptyAcademy(server);
  await commitFile("roster", buildRosterCsv(120));
  const { cursor } = await pullAll(admin);
  await commitFile("roster", buildRosterCsv(120));
  expect((await pullAll(admin, cursor)).changes.members).toBeUndefined();
});

test("two concurrent imports of a file add its members once", async () => {
  const { commitFile } = await createEmptyAcademy(server);
  const file = buildRosterCsv(120);
  const results = await Promise.all([commitFile("roster", file), commitFile("roster", file)]);
  expect(results.map(getTotals).sort()).toEqual([
    ["120 athlete added", "60 parent added"],
    ["120 athlete unchanged", "60 parent unchanged"],
  ]);
});

describe("an import over saved members", () => {
  let result = null;
  let parentPull = null;
  const findMember = (name) => parentPull.changes.members.find(({ displayName }) => displayName === name);

  beforeAll(async () => {
    const { admin, athlete, parent } = await createWorld(server);
    await admin.call("updateMember", { params: athlete, body: { stance: "goofy", birthYear: 2012, doNotFilm: true } });
    const { cursor } = await pullAll(parent);
    const file = [
      "Name,Born,Stance,Do not film,Parent,Parent email",
      `ava  STONE,2013,,no,Mum,${parent.email}`,
      `Cy Stone,,,,,${parent.email}`,
    ].join("\n");
    result = await createImportClient(admin).commitFile("roster", file);
    parentPull = await pullAll(parent, cursor);
  });

  test("describes each change", () => {
    expect(result.lines).toMatchObject([
      { outcome: "added", title: "Cy Stone" },
      { outcome: "changed", title: "Ava Stone", detail: "Birth year: 2012 → 2013" },
      { outcome: "changed", title: "Pat Stone", detail: expect.stringContaining("linked to Cy Stone") },
    ]);
  });

  test("updates only the fields whose cells aren't empty", () => {
    expect(findMember("Ava Stone")).toMatchObject({ birthYear: 2013, stance: "goofy", hasLogin: true });
  });

  test("never clears Do not film", () => {
    expect(findMember("Ava Stone").doNotFilm).toBe(true);
  });

  test("syncs a newly linked child to the parent", () => {
    expect(parentPull.reset).toBe(true);
    expect(findMember("Cy Stone")).toBeDefined();
  });
});

test("an old file brings back nobody who was removed", async () => {
  const academy = await createEmptyAcademy(server);
  const file = buildCsv("Ada,2016,jo@example.com,", "Bo,2016,,");
  await academy.commitFile("roster", file);
  for (const params of [(await academy.listMembers("parent"))[0], (await academy.listMembers("athlete"))[1]])
    await academy.admin.call("removeMember", { params });
  expect(getTotals(await academy.commitFile("roster", file))).toEqual([
    "1 athlete skipped",
    "1 athlete unchanged",
    "1 parent skipped",
  ]);
});

describe("an athlete's e-mail address", () => {
  const header = "Athlete,Athlete e-mail,Parent e-mail\n";
  let academy = null;

  beforeAll(async () => {
    academy = await createEmptyAcademy(server);
    await academy.commitFile("roster", `${header}Ada,ada@example.com,\nBo,jo@example.com,jo@example.com`);
  });

  test("is dropped when the same row gives it for the parent", async () => {
    expect(await academy.listMembers("athlete")).toMatchObject([{ email: "ada@example.com" }, { email: null }]);
  });

  test.each([
    ["a new parent", "Ada,,ada@example.com", "Ada and their parent can't both use ada@example.com."],
    ["a saved parent", "Bo,jo@example.com,", "Bo and their parent can't both use jo@example.com."],
    ["another athlete", "Cy,ada@example.com,", "Ada already uses ada@example.com."],
  ])("can't be shared with %s", async (_, row, expectedCause) => {
    expect((await academy.getCommitError("roster", header + row)).message).toContain(expectedCause);
  });
});

test("a placeholder address doesn't become the parent of a whole club", async () => {
  const { getCommitError } = await createEmptyAcademy(server);
  const file = buildRosterCsv(60).replace(/family\d+/g, "none");
  expect((await getCommitError("roster", file)).message).toContain("would be the parent of 60 athletes");
});

describe("namesakes", () => {
  const [jo, kim] = ["jo@example.com", "kim@example.com"];

  test.each([
    ["birth year", ["Sam Lee,2014,,", "Sam Lee,2017,,"]],
    ["parents", [`Sam Lee,2014,${jo},`, `Sam Lee,2014,${kim},`]],
    ["ID", ["Sam Lee,,,17", "Sam Lee,,,18"]],
  ])("stay two when told apart by %s, in any order", async (_, rows) => {
    const academy = await createEmptyAcademy(server);
    expect(getTotals(await academy.commitFile("roster", buildCsv(...rows)))).toContain("2 athlete added");
    const before = await listFamilies(academy);
    expect(getTotals(await academy.commitFile("roster", buildCsv(...rows.toReversed())))).toContain(
      "2 athlete unchanged",
    );
    expect(await listFamilies(academy)).toEqual(before);
  });

  describe("an ambiguous row is rejected", () => {
    let academy = null;

    beforeAll(async () => {
      academy = await createEmptyAcademy(server);
      await academy.commitFile("roster", buildCsv(`Sam Lee,2014,${jo},`, "Sam Lee,2017,,", "Ada,,,7", "Bo,,,"));
    });

    test.each([
      ["Row 3: cy is in row 2 too", ["Cy,2014,,", "cy,,,"]],
      ["Row 2: The academy already has a Sam Lee, with other parents", [`Sam Lee,2014,${kim},`]],
      ["Row 2: 2 athletes are named Sam Lee", ["Sam Lee,,,"]],
      ["this row doesn't say which is meant", [`Sam Lee,,${kim},`]],
      ["Row 3: This row and row 2 both fit", ["Bo,2014,,", "Bo,2015,,"]],
      ["Row 2: This Athlete ID belongs to Ada, not Cy", [`Cy,,${kim},7`]],
      ["Row 2: Too many athletes are named Cy", Array(5000).fill("Cy,,,")],
    ])("%s", async (expectedCause, rows) => {
      expect((await academy.getCommitError("roster", buildCsv(...rows))).message).toContain(expectedCause);
    });
  });

  test("any file that commits is unchanged on a second import, whatever was saved before", async () => {
    const { previewFile, commitFile } = await createEmptyAcademy(server);
    const rowArbitrary = fc.tuple(
      fc.constantFrom("", 2014, 2015),
      fc.constantFrom("", "a", "b"),
      fc.constantFrom("", "", 1, 2),
    );
    const filesArbitrary = fc.array(fc.array(rowArbitrary, { minLength: 1, maxLength: 3 }), {
      minLength: 2,
      maxLength: 3,
    });
    let runIndex = 0;
    let commitCount = 0;
    const formatRow = ([year, parent, id]) =>
      [`Sam ${runIndex}`, year, parent && `${parent}${runIndex}@example.com`, id && `${runIndex}-${id}`].join();
    const property = fc.asyncProperty(filesArbitrary, async (files) => {
      runIndex++;
      for (const rows of files) {
        const file = buildCsv(...rows.map(formatRow));
        if ((await previewFile("roster", file)).problemCount > 0) continue;
        await commitFile("roster", file);
        commitCount++;
        const { lines } = await commitFile("roster", file);
        expect(lines.filter(({ outcome }) => outcome !== "unchanged")).toEqual([]);
      }
    });
    await fc.assert(property, { seed: 7, numRuns: 50 });
    expect(commitCount).toBeGreaterThan(30);
  });
});

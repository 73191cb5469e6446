import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { makeRoster } from "../../../../dev/harness/sheets";
import { createWorld } from "../../../../dev/harness/world";
import { pullAll, serverForFile } from "../support/server";
import { importerFor, newAcademy, problemsOf, totalsOf } from "./support";

const server = serverForFile();

const sheet = (...rows) => ["Athlete,Birth year,Parent e-mail,Athlete ID", ...rows].join("\n");

async function families({ members }) {
  const athletes = await members("athlete");
  const parents = await members("parent");
  return athletes
    .map(({ id, displayName, birthYear }) => {
      const emails = parents.filter(({ athleteIds }) => athleteIds.includes(id)).map(({ email }) => email);
      return [displayName, birthYear, ...emails.sort()].join();
    })
    .sort();
}

test("siblings share a parent, and nobody is mailed until the admin sends the invites", async () => {
  const academy = await newAcademy(server);
  const file = [
    "First name,Surname,Born,Stance,Groups,Parent,Parent email,Parent 2,Parent 2 email",
    "Ada,Berg,14/03/2016,G,Groms; Park team,Jo Berg,jo.berg@example.com,Kim Berg,kim.berg@example.com",
    "Bo,Berg,2018,Regular.,groms,Jo Berg, JO.BERG@EXAMPLE.COM ,Gran Berg,",
  ].join("\n");
  const totals = ["1 parent skipped", "2 athlete added", "2 parent added"];
  expect(totalsOf(await academy.preview("roster", file))).toEqual(totals);
  expect(await families(academy)).toEqual([]);

  expect(totalsOf(await academy.save("roster", file))).toEqual(totals);
  expect(await families(academy)).toEqual([
    "Ada Berg,2016,jo.berg@example.com,kim.berg@example.com",
    "Bo Berg,2018,jo.berg@example.com",
  ]);
  expect(await academy.members("athlete")).toMatchObject([
    { stance: "goofy", groups: ["Groms", "Park team"], status: "active" },
    { stance: "regular", groups: ["Groms"] },
  ]);
  expect(await academy.members("parent")).toMatchObject(Array(2).fill({ status: "invited", invitedAt: null }));
  await academy.admin.call("sendWaitingInvites", {});
  expect((await server.inbox.take("jo.berg@example.com")).text).toContain("Hi Jo Berg");
  expect((await server.inbox.take("kim.berg@example.com")).text).toContain("/invite/");
});

test("the bare call of an outside client previews, and saves with commit=true", async () => {
  const { admin, members } = await newAcademy(server);
  const headers = { Authorization: `Bearer ${admin.tokens.accessToken}` };
  for (const [query, athletes] of [
    ["", 0],
    ["?commit=true", 4],
  ]) {
    const reply = await fetch(`${server.url}/imports/roster${query}`, { method: "POST", headers, body: makeRoster(4) });
    expect([reply.status, (await members("athlete")).length]).toEqual([200, athletes]);
  }
});

test("one bad row saves nothing, and every problem names its row and cause", async () => {
  const academy = await newAcademy(server);
  const { status, issues } = await academy.refusal(
    "roster",
    sheet("Ada,2016,,", "", "Bo,twelve,,", ",2015,,", "Cy,,cy@,"),
  );
  expect([status, issues.map(({ message }) => message)]).toEqual([
    400,
    [
      "Row 4: Birth year is “twelve”. Birth year must be a whole number from 1900 to 2200.",
      "Row 5: Athlete is empty.",
      "Row 6: Parent e-mail is “cy@”. Enter an e-mail address like name@example.com.",
    ],
  ]);
  expect(await families(academy)).toEqual([]);
});

test("a file imported twice, even at once, changes nothing the second time", async () => {
  const academy = await newAcademy(server);
  const results = await Promise.all([1, 2].map(() => academy.save("roster", makeRoster(120))));
  expect(results.map(totalsOf).sort()).toEqual([
    ["120 athlete added", "60 parent added"],
    ["120 athlete unchanged", "60 parent unchanged"],
  ]);
  const { cursor, changes } = await pullAll(academy.admin);
  expect(changes.members).toHaveLength(181);
  await academy.save("roster", makeRoster(120));
  expect((await pullAll(academy.admin, cursor)).changes.members).toBeUndefined();
});

test("a later file fills in and corrects, erases nothing, and reaches a joined parent's phone", async () => {
  const world = await createWorld(server);
  const academy = importerFor(world.admin);
  await world.admin.call("updateMember", {
    params: world.athlete,
    body: { stance: "goofy", birthYear: 2012, doNotFilm: true },
  });
  const { cursor } = await pullAll(world.parent);
  const { lines } = await academy.save(
    "roster",
    `Name,Born,Stance,Do not film,Parent,Parent email\nava  STONE,2013,,no,Mum,${world.parent.email}\nCy Stone,,,,,${world.parent.email}`,
  );
  expect(lines).toMatchObject([
    { outcome: "added", title: "Cy Stone" },
    { outcome: "changed", title: "Ava Stone", detail: "Birth year: 2012 → 2013" },
    { outcome: "changed", title: "Pat Stone", detail: expect.stringContaining("linked to Cy Stone") },
  ]);
  const { reset, changes } = await pullAll(world.parent, cursor);
  expect(reset).toBe(true);
  expect(changes.members.filter(({ role }) => role === "athlete")).toMatchObject([
    { displayName: "Ava Stone", birthYear: 2013, stance: "goofy", doNotFilm: true, hasLogin: true },
    { displayName: "Cy Stone" },
  ]);
});

test("an old file brings back nobody who was removed", async () => {
  const academy = await newAcademy(server);
  const file = sheet("Ada,2016,jo@example.com,", "Bo,2016,,");
  await academy.save("roster", file);
  for (const params of [(await academy.members("parent"))[0], (await academy.members("athlete"))[1]])
    await academy.admin.call("removeMember", { params });
  expect(totalsOf(await academy.save("roster", file))).toEqual([
    "1 athlete skipped",
    "1 athlete unchanged",
    "1 parent skipped",
  ]);
});

test("an athlete's own address is theirs alone", async () => {
  const academy = await newAcademy(server);
  const header = "Athlete,Athlete e-mail,Parent e-mail\n";
  await academy.save("roster", `${header}Ada,ada@example.com,\nBo,jo@example.com,jo@example.com`);
  expect(await academy.members("athlete")).toMatchObject([
    { email: "ada@example.com", invitedAt: null },
    { email: null },
  ]);
  expect(
    problemsOf(
      await academy.preview("roster", `${header}Ada,,ada@example.com\nBo,jo@example.com,\nCy,ada@example.com,`),
    ),
  ).toEqual([
    "Row 2: Ada and their parent can't both use ada@example.com.",
    "Row 3: Bo and their parent can't both use jo@example.com.",
    expect.stringContaining("Row 4: Ada already uses ada@example.com."),
  ]);
});

test("a placeholder address doesn't become the parent of a whole club", async () => {
  const { refusal } = await newAcademy(server);
  const file = makeRoster(60).replace(/family\d+/g, "none");
  expect((await refusal("roster", file)).message).toContain("would be the parent of 60 athletes");
});

describe("namesakes", () => {
  const [jo, kim] = ["jo@example.com", "kim@example.com"];

  test.each([
    ["birth year", ["Sam Lee,2014,,", "Sam Lee,2017,,"]],
    ["parents", [`Sam Lee,2014,${jo},`, `Sam Lee,2014,${kim},`]],
    ["ID", ["Sam Lee,,,17", "Sam Lee,,,18"]],
  ])("stay two when told apart by %s, in any order", async (_, rows) => {
    const academy = await newAcademy(server);
    expect(totalsOf(await academy.save("roster", sheet(...rows)))).toContain("2 athlete added");
    const before = await families(academy);
    expect(totalsOf(await academy.save("roster", sheet(...rows.toReversed())))).toContain("2 athlete unchanged");
    expect(await families(academy)).toEqual(before);
  });

  test("are never guessed at", async () => {
    const academy = await newAcademy(server);
    await academy.save("roster", sheet(`Sam Lee,2014,${jo},`, "Sam Lee,2017,,", "Ada,,,7", "Bo,,,"));
    for (const [rows, cause] of [
      [["Cy,2014,,", "cy,,,"], /Row 3: cy is in row 2 too/],
      [[`Sam Lee,2014,${kim},`], /Row 2: The academy already has a Sam Lee, with other parents/],
      [["Sam Lee,,,"], /Row 2: 2 athletes are named Sam Lee/],
      [[`Sam Lee,,${kim},`], /Row 2: 2 athletes are named Sam Lee/],
      [["Bo,2014,,", "Bo,2015,,"], /Row 3: This row and row 2 both fit/],
      [[`Cy,,${kim},7`], /Row 2: This Athlete ID belongs to Ada, not Cy/],
      [Array(5000).fill("Cy,,,"), /Row 2: Too many athletes are named Cy/],
    ])
      expect((await academy.refusal("roster", sheet(...rows))).message).toMatch(cause);
  });

  test("whatever was saved before, a file that saves is found unchanged the next time", async () => {
    const { save } = await newAcademy(server);
    const row = fc.tuple(fc.constantFrom("", 2014, 2015), fc.constantFrom("", "a", "b"), fc.constantFrom("", "", 1, 2));
    let run = 0;
    let saves = 0;
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.array(row, { minLength: 1, maxLength: 3 }), { minLength: 2, maxLength: 3 }),
        async (files) => {
          run++;
          for (const rows of files) {
            const file = sheet(
              ...rows.map(([year, parent, id]) =>
                [`Sam ${run}`, year, parent && `${parent}${run}@example.com`, id && `${run}-${id}`].join(),
              ),
            );
            if (!(await save("roster", file).catch(({ status }) => void expect(status).toBe(400)))) continue;
            saves++;
            expect((await save("roster", file)).lines.filter(({ outcome }) => outcome !== "unchanged")).toEqual([]);
          }
        },
      ),
      { seed: 7, numRuns: Number(process.env.RUNS ?? 60) },
    );
    expect(saves).toBeGreaterThan(40);
  });
});

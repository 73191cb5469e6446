import { beforeAll, describe, expect, test, vi } from "vitest";
import { createCompetition } from "../../../dev/harness/program";
import { createWorld } from "../../../dev/harness/world";
import { signOut } from "../../mobile/store/account";
import { enqueue } from "../../mobile/store/queue";
import { fetchReport } from "../../mobile/store/reports";
import { openSignedInDevice } from "./support/device";
import { serverForFile } from "./support/server";

const server = serverForFile();
const SPRING = { name: "Spring 2024", from: "2024-04-01", to: "2024-06-30" };
const EMPTY_RANGE = { from: "2020-01-06", to: "2020-01-12" };
const world = {};

/** Completes a session with `marks` and `rosterEntry` for Ava, and an attempt and a coach note for Ben. */
async function completeSession(startsAt, marks, rosterEntry = {}) {
  const { coach, athlete, otherAthleteId } = world;
  const { id } = await world.plan({ startsAt, title: "With Ben", note: "Staff only" });
  const updateRoster = (athleteId, body) => coach.call("updateRosterEntry", { params: { id, athleteId }, body });
  await world.log("1", { sessionId: id, athleteId: otherAthleteId });
  await updateRoster(otherAthleteId, { coachNote: "Brave, Ben" });
  if (marks) await world.log(marks, { sessionId: id });
  await updateRoster(athlete.id, { coachNote: "", ...rosterEntry });
  await coach.call("finishSession", { params: { id } });
  return id;
}

function setSkillState(skillId, body) {
  return world.coach.call("setSkillState", { params: { id: world.athlete.id, skillId }, body });
}

async function getReportHtml(person, query = SPRING, athleteId = world.athlete.id) {
  return (await person.call("getAthleteReport", { params: { id: athleteId }, query })).text();
}

async function getReportText(query = SPRING) {
  const html = await getReportHtml(world.parent, query);
  return html.replace(/<style>.*?<\/style>|<[^>]*>/gs, " ").replace(/\s+/g, " ");
}

beforeAll(async () => {
  Object.assign(world, await createWorld(server));
  const { admin, coach, athlete, skill, otherSkill, otherAthleteId } = world;
  await admin.call("updateAcademy", { body: { terms: [SPRING] } });
  // London is at UTC+1 on both term boundaries, so 23:30Z falls on the next local day.
  await completeSession("2024-03-31T22:30:00Z", "000", { coachNote: "Before the term" });
  await completeSession("2024-03-31T23:30:00Z", "0001000101", { coachNote: "Look ahead" });
  await completeSession("2024-05-04T09:00:00Z", "", { absent: true });
  const sessionId = await completeSession("2024-06-30T22:30:00Z", "1101110111");
  const [undone] = await world.log("1001", { sessionId, skillId: otherSkill.id });
  await coach.call("logAttempts", { body: { attempts: [{ ...undone, deleted: true }] } });
  await completeSession("2024-06-30T23:30:00Z", "00000", { coachNote: "After the term" });
  await coach.call("cancelSession", { params: await world.plan({ startsAt: "2024-05-11T09:00:00Z" }) });
  await setSkillState(skill.id, { from: "not_started", to: "mastered", at: "2024-06-30T22:59:00Z" });
  await setSkillState(skill.id, { from: "mastered", to: "learning", at: "2024-06-30T23:59:00Z" });
  const entries = {
    [athlete.id]: { placing: 2, score: 87.5, notes: "Two clean runs" },
    [otherAthleteId]: { placing: 5, notes: "Ben's best" },
  };
  await createCompetition(world, { date: "2024-06-30", fieldSize: 40 }, entries);
  await createCompetition(world, { name: "Summer Open", date: "2024-07-01" }, entries);
});

test.each([
  ["header", "Northside Academy · Term report Ava Stone Spring 2024 · 1 Apr – 30 Jun 2024"],
  ["summary", "Newly mastered 1 Skills improving 1 First landings 2 Sessions attended 2 of 3"],
  ["level completion at the end of the term", "Level 1 BMX 1 of 2 mastered"],
  ["before-and-after rates", "Bunny hop Level 1 Mastered 55% 11 of 20 30% 3 of 10 80% 8 of 10 +50 pts"],
  ["overall rate of a skill with few attempts", "Manual Level 1 Not started 33% 1 of 3 Not enough to compare yet"],
  ["newly mastered skills", "Newly mastered Bunny hop 30 Jun 2024"],
  ["first landings", "Landed for the first time Manual 30 Jun 2024 Bunny hop 1 Apr 2024"],
  ["attendance", "Attendance Crossed-out sessions were missed 1 Apr 4 May 30 Jun"],
  ["competition results", "Spring Jam 30 Jun 2024 · Score 87.5 Two clean runs 2nd of 40"],
  ["coach notes", "Look ahead Cal Coach · 1 Apr 2024"],
])("the report contains the %s", async (_section, expected) => {
  expect(await getReportText()).toContain(expected);
});

test("the report excludes notes and competitions outside the term", async () => {
  expect(await getReportText()).not.toMatch(/Before the term|After the term|Summer Open/);
});

test("the report excludes a discipline started after the term", async () => {
  const { admin } = world;
  const { item: discipline } = await admin.call("createDiscipline", { body: { name: "Scooter" } });
  const { item: level } = await admin.call("createLevel", { body: { name: "Basics", disciplineId: discipline.id } });
  const { item: skill } = await admin.call("createSkill", { body: { name: "Tailwhip", levelId: level.id } });
  await setSkillState(skill.id, { from: "not_started", to: "learning", at: "2024-09-01T09:00:00Z" });
  expect(await getReportText()).not.toContain("Scooter");
});

test.each(["parent", "admin"])("the %s's report contains no other athlete or staff note", async (role) => {
  expect(await getReportHtml(world[role])).not.toMatch(/Ben|Rivers|Staff only/);
});

test("HTML in every name and note is escaped", async () => {
  const name = "</title><b id=x>";
  const fixture = await createWorld(server, { name });
  const { admin, coach, athlete, discipline, level, skill } = fixture;
  await admin.call("updateAcademy", { body: { terms: [{ ...SPRING, name }] } });
  await admin.call("updateMember", { params: athlete, body: { displayName: name, groups: [name] } });
  await admin.call("updateMember", { params: coach, body: { displayName: name } });
  await admin.call("renameDiscipline", { params: discipline, body: { name } });
  await admin.call("renameLevel", { params: level, body: { name } });
  await admin.call("updateSkill", { params: skill, body: { name } });
  const { id } = await fixture.plan({ startsAt: "2024-05-18T09:00:00Z" });
  await fixture.log("1", { sessionId: id });
  await coach.call("updateRosterEntry", { params: { id, athleteId: athlete.id }, body: { coachNote: name } });
  await coach.call("finishSession", { params: { id } });
  await createCompetition(fixture, { name, location: name }, { [athlete.id]: { notes: name } });

  const html = await getReportHtml(coach, SPRING, athlete.id);
  expect(html).not.toContain(name);
  expect(html.match(/&lt;\/title&gt;&lt;b id=x&gt;/g)).toHaveLength(17);
});

test("a range without attempts renders the empty state", async () => {
  expect(await getReportText(EMPTY_RANGE)).toContain("No attempts were logged in these dates.");
});

test("the response is uncacheable HTML", async () => {
  const { headers } = await world.parent.call("getAthleteReport", { params: world.athlete, query: {} });
  expect(Object.fromEntries(headers)).toMatchObject({
    "content-type": "text/html; charset=UTF-8",
    "cache-control": "no-store",
  });
});

test("a reversed range is rejected", async () => {
  await expect(getReportText({ from: SPRING.to, to: SPRING.from })).rejects.toMatchObject({ status: 400 });
});

describe("a group report", () => {
  test("concatenates the reports of the group's current athletes, sorted by name", async () => {
    const { admin, coach, athlete, otherAthleteId } = world;
    const { item: removed } = await admin.call("createMember", { body: { role: "athlete", displayName: "Lee Park" } });
    for (const id of [otherAthleteId, athlete.id, removed.id])
      await admin.call("updateMember", { params: { id }, body: { groups: ["Park & Street"] } });
    await admin.call("removeMember", { params: removed });
    const extractArticles = (html) => html.match(/<article>.*?<\/article>/gs);

    const response = await coach.call("getGroupReport", { query: { ...SPRING, group: "park & street" } });
    const expected = [await getReportHtml(coach), await getReportHtml(coach, SPRING, otherAthleteId)];
    expect(extractArticles(await response.text())).toEqual(expected.flatMap(extractArticles));
  });

  test("is not found for an unknown group", async () => {
    const request = world.coach.call("getGroupReport", { query: { group: "Unknown" } });
    await expect(request).rejects.toMatchObject({ status: 404 });
  });
});

describe("on a device", () => {
  test("the report includes a write that was still queued", async () => {
    const athleteId = world.athlete.id;
    const { id, date } = await createCompetition(world, { date: "2023-05-06", fieldSize: 16 });
    const device = await openSignedInDevice(server, world.coach);
    device.dispatch(enqueue("saveEntry", { params: { id, athleteId }, body: { placing: 7 } }));
    expect(await device.dispatch(fetchReport({ athleteId }, { from: date, to: date }))).toContain("7th of 16");
  });

  test("signing out deletes the shared PDF", async () => {
    const device = await openSignedInDevice(server, world.coach);
    const deleteFiles = vi.spyOn(device.services.printer, "deleteFiles");
    await device.dispatch(signOut());
    expect(deleteFiles).toHaveBeenCalled();
  });
});

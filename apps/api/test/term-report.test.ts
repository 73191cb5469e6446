import { beforeAll, expect, test } from "vitest";
import { createWorld } from "../../../dev/harness/world";
import { serverForFile } from "./support/server";

const server = serverForFile();
const SPRING = { name: "Spring 2024", from: "2024-04-01", to: "2024-06-30" };
const MARKUP = `<img src=x onerror="alert('hi')">`;
const world = {};

async function hold(startsAt, marks, entry?) {
  const { id } = await world.plan({ startsAt, title: "With Ben", note: "Staff only" });
  const { coach, athlete, otherAthleteId } = world;
  await world.log("1", { sessionId: id, athleteId: otherAthleteId });
  await coach.call("updateRosterEntry", {
    params: { id, athleteId: otherAthleteId },
    body: { coachNote: "Brave, Ben" },
  });
  if (marks) await world.log(marks, { sessionId: id });
  if (entry) await coach.call("updateRosterEntry", { params: { id, athleteId: athlete.id }, body: entry });
  await coach.call("finishSession", { params: { id } });
  return id;
}

async function compete(name, date, body, athleteId = world.athlete.id) {
  const fields = { name, date, location: name, fieldSize: 40, disciplineId: world.discipline.id };
  const { item } = await world.coach.call("createCompetition", { body: fields });
  await world.coach.call("saveEntry", { params: { id: item.id, athleteId }, body });
}

const setState = (body) =>
  world.coach.call("setSkillState", { params: { id: world.athlete.id, skillId: world.skill.id }, body });
const pageOf = async (person, query, params = world.athlete) =>
  (await person.call("getAthleteReport", { params, query })).text();
const wordsOf = (html) => html.replace(/<style>.*?<\/style>|<[^>]*>/gs, " ").replace(/\s+/g, " ");

beforeAll(async () => {
  Object.assign(world, await createWorld(server));
  await world.admin.call("updateAcademy", { body: { terms: [SPRING] } });
  await hold("2024-03-31T22:30:00Z", "000", { coachNote: "Before the term" });
  // Half past midnight on the term's first day, in London.
  await hold("2024-03-31T23:30:00Z", "0001000101", { coachNote: "Look ahead" });
  await hold("2024-05-04T09:00:00Z", "", { absent: true });
  const sessionId = await hold("2024-06-30T22:30:00Z", "1101110111");
  const [undone] = await world.log("1001", { sessionId, skillId: world.otherSkill.id });
  await world.coach.call("logAttempts", { body: { attempts: [{ ...undone, deleted: true }] } });
  await hold("2024-06-30T23:30:00Z", "00000", { coachNote: "After the term" });
  await world.coach.call("cancelSession", { params: await world.plan({ startsAt: "2024-05-11T09:00:00Z" }) });
  await setState({ from: "not_started", to: "mastered", at: "2024-06-30T22:59:00Z" });
  await setState({ from: "mastered", to: "learning", at: "2024-06-30T23:59:00Z" });
  await compete("Spring Jam", "2024-06-30", { placing: 2, score: 87.5, notes: "Two clean runs" });
  await compete("Summer Open", "2024-07-01", { placing: 9 });
});

test("a report holds the term's figures with their counts, as they stood when it ended", async () => {
  const words = wordsOf(await pageOf(world.parent, SPRING));
  for (const part of [
    "Northside Academy · Term report Ava Stone Spring 2024 · 1 Apr – 30 Jun 2024",
    "Skills mastered 1 Skills improving 1 First landings 2 Sessions attended 2 of 3",
    "Level 1 BMX 1 of 2 mastered",
    "Bunny hop Level 1 Mastered 55% 11 of 20 30% 3 of 10 80% 8 of 10 +50 pts",
    "Manual Level 1 Not started 33% 1 of 3 Too early to compare",
    "Mastered Bunny hop 30 Jun 2024",
    "Landed for the first time Manual 30 Jun 2024 Bunny hop 1 Apr 2024",
    "Score 87.5 Two clean runs 2nd of 40",
    "Look ahead Cal Coach · 1 Apr 2024",
  ])
    expect(words).toContain(part);
  expect(words).not.toMatch(/Before the term|After the term|Summer Open/);
});

test("no other child and no staff note is in it, whoever asks", async () => {
  const html = await pageOf(world.parent, SPRING);
  expect(html).not.toMatch(/Ben|Rivers|Staff only/);
  expect(await pageOf(world.admin, SPRING)).toBe(html);
});

test("names and notes that hold HTML stay text", async () => {
  const { admin, coach } = world;
  const add = async (call, body) => (await admin.call(call, { body: { name: MARKUP, ...body } })).item;
  const athlete = await add("createMember", { role: "athlete", displayName: `</title>${MARKUP}`, groups: [MARKUP] });
  const level = await add("createLevel", { disciplineId: (await add("createDiscipline", {})).id });
  const skill = await add("createSkill", { levelId: level.id });
  const { id } = await world.plan({ startsAt: "2024-05-18T09:00:00Z", athleteIds: [athlete.id] });
  await world.log("1", { sessionId: id, athleteId: athlete.id, skillId: skill.id });
  await coach.call("updateRosterEntry", { params: { id, athleteId: athlete.id }, body: { coachNote: MARKUP } });
  await coach.call("finishSession", { params: { id } });
  await compete(MARKUP, "2024-05-19", { notes: MARKUP }, athlete.id);

  const html = await pageOf(coach, SPRING, athlete);
  expect(html).not.toContain("<img");
  expect(html.match(/<\/title>/g)).toHaveLength(1);
  expect(html.match(/&lt;img src=x onerror=&quot;/g)).toHaveLength(13);
});

test("dates with nothing in them say so, in a page that no cache keeps", async () => {
  const reply = await world.parent.call("getAthleteReport", { params: world.athlete, query: {} });
  expect(Object.fromEntries(reply.headers)).toMatchObject({
    "content-type": "text/html; charset=UTF-8",
    "cache-control": "no-store",
  });
  expect(await reply.text()).toContain("No attempts were logged in these dates.");
  await expect(pageOf(world.parent, { from: SPRING.to, to: SPRING.from })).rejects.toMatchObject({ status: 400 });
});

test("a group's report is each current member's own sheet, by name", async () => {
  const { admin, coach, athlete, otherAthleteId } = world;
  const { item: leaver } = await admin.call("createMember", { body: { role: "athlete", displayName: "Lee Left" } });
  for (const id of [otherAthleteId, athlete.id, leaver.id])
    await admin.call("updateMember", { params: { id }, body: { groups: ["Park & Street"] } });
  await admin.call("removeMember", { params: leaver });
  const sheetsOf = (html) => html.match(/<article>.*?<\/article>/gs);

  const group = await coach.call("getGroupReport", { query: { ...SPRING, group: "park & street" } });
  const singles = [await pageOf(coach, SPRING), await pageOf(coach, SPRING, { id: otherAthleteId })];
  expect(sheetsOf(await group.text())).toEqual(singles.flatMap(sheetsOf));
  await expect(coach.call("getGroupReport", { query: { group: "Nobody" } })).rejects.toMatchObject({ status: 404 });
});

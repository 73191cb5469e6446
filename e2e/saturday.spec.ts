import { MASTERY_LABELS } from "@rollaway/progress";
import { join } from "../dev/harness/person";
import {
  button,
  chooseFromMenu,
  field,
  group,
  heading,
  openTab,
  reloadAfterWrites,
  sheet,
  tapMarks,
  whenInstalled,
} from "./support/app";
import { CAMERA, recordClip } from "./support/camera";
import { inspect } from "./support/inspect";
import { expect, getDay, getInstant, test } from "./support/midday";

/** Per group: `[athlete, the head coach's taps at Bunny hop, the state that those taps suggest]`. */
const GROUPS = {
  Groms: [
    ["Ada Abbott", "1101110111", "mastered"],
    ["Bo Baker", "11111", "consistent"],
    ["Cleo Chen", "0", "learning"],
    ["Dev Desai", "1", "learning"],
    ["Eli Evans", "01", "learning"],
    ["Faye Flores", "00", "learning"],
    ["Gus Grant", "11", "learning"],
    ["Hana Haddad", "100", "learning"],
  ],
  Juniors: [
    ["Ivo Ivanov", "10", "learning"],
    ["Jade Jones", "1", "learning"],
    ["Kai Kowalski", "0", "learning"],
    ["Lena Larsen", "011", "learning"],
    ["Milo Mensah", "11", "learning"],
    ["Nia Novak", "00", "learning"],
    ["Omar Osei", "1000", "learning"],
    ["Pia Patel", "", null],
  ],
  Seniors: [
    ["Quin Quigley", "11111111", "mastered"],
    ["Rae Rossi", "1", "learning"],
    ["Sol Sato", "0", "learning"],
    ["Tess Turner", "10", "learning"],
    ["Uma Usman", "111", "learning"],
    ["Vic Varga", "000", "learning"],
    ["Wes Walker", "01", "learning"],
    ["Xia Xu", "11", "learning"],
  ],
};
const ABSENTEE = "Pia Patel";
const WALK_IN = ["Zoë Zimmermann", "110", "learning"];
/** The second coach's taps at Bunny hop in the Juniors session. */
const ASSISTANT_TAPS = { "Ivo Ivanov": "110", "Jade Jones": "00" };
/** The head coach's taps at Manual, which is not in the Seniors' plan. */
const UNPLANNED_TAPS = { "Quin Quigley": "001" };
const FILMED_ATHLETES = ["Ada Abbott", "Ivo Ivanov"];

const ATHLETES = Object.entries({ ...GROUPS, Groms: [...GROUPS.Groms, WALK_IN] }).flatMap(([title, rows]) =>
  rows.map(([name, marks, state]) => ({ name, marks, state, title })),
);

const countMarks = (marks) => ({ attempts: marks.length, landings: marks.replaceAll("0", "").length });
const formatPercent = ({ attempts, landings }) => `${Math.round((100 * landings) / attempts)}%`;

/** What the athlete's family must see for each skill. `evidence` is what the head coach saw when confirming. */
function getExpectedSkills({ name, marks, state }) {
  const unplannedMarks = UNPLANNED_TAPS[name] ?? "";
  return [
    { skillName: "Bunny hop", state, evidence: marks, ...countMarks(marks + (ASSISTANT_TAPS[name] ?? "")) },
    { skillName: "Manual", state: "learning", evidence: unplannedMarks, ...countMarks(unplannedMarks) },
  ].filter((skill) => skill.attempts > 0);
}

async function createFamily(backend, admin, athlete) {
  const groups = athlete.name === WALK_IN[0] ? [] : [athlete.title];
  const { item } = await admin.call("createMember", { body: { role: "athlete", displayName: athlete.name, groups } });
  const parent = await join(backend, admin, { role: "parent", displayName: "Alex Parent", athleteIds: [item.id] });
  return { ...athlete, athleteId: item.id, parent };
}

async function logGroup(page, rows) {
  for (const [name, marks] of rows) await tapMarks(page, name, marks);
}

async function recordFromLogger(page, athleteName) {
  await button(page, `Film ${athleteName}`).click();
  await recordClip(page, 1);
  await expect(button(page, "Add a walk-in")).toBeVisible();
}

async function finishSession(page) {
  await button(page, "Finish").click();
  await button(page, "Confirm all").click();
  await button(page, "Finish session").click();
  await expect(heading(page, "Results")).toBeVisible();
  await button(page, "Back").click();
}

async function listSessions(person) {
  return (await person.call("listSessions", { query: {} })).items;
}

async function listReadyClips(person) {
  return (await person.call("listVideos", { query: {} })).items.filter((clip) => clip.status === "ready");
}

async function expectServedResult(family, skillIds) {
  const { name, title, athleteId, parent } = family;
  const skills = getExpectedSkills(family);
  const sessions = (await listSessions(parent)).filter((session) => session.day === getDay(0));
  expect(sessions, name).toMatchObject([{ title, state: "completed", roster: [{ athleteId }] }]);
  const { item } = await parent.call("getSessionResults", { params: sessions[0] });
  expect(item.results, name).toMatchObject([
    {
      athleteId,
      absent: name === ABSENTEE,
      skills: skills.map(({ skillName, attempts, landings }) => ({ skillId: skillIds[skillName], attempts, landings })),
    },
  ]);
  const expectedClip = { sessionId: item.id, tags: [{ athleteId, skillId: skillIds["Bunny hop"] }] };
  expect(await listReadyClips(parent), name).toMatchObject(FILMED_ATHLETES.includes(name) ? [expectedClip] : []);
}

async function expectServedProof(family, skillIds, coachId) {
  for (const [skillName, skillId] of Object.entries(skillIds)) {
    const params = { id: family.athleteId, skillId };
    const { item } = await family.parent.call("getSkillHistory", { params, query: {} });
    const expected = getExpectedSkills(family)
      .filter((skill) => skill.skillName === skillName)
      .map(({ state, evidence }) => ({ to: state, evidence, source: "suggested", changedBy: coachId }));
    expect(item.changes, `${family.name}, ${skillName}`).toMatchObject(expected);
  }
}

/** `report` is the `article` element of the family's term report. */
async function expectReport(report, family) {
  await expect(report.locator("h1")).toHaveText(family.name);
  await expect(report).toContainText(`Sessions attended${family.name === ABSENTEE ? 0 : 1} of 1`);
  await expect(report.locator("tbody tr")).toHaveText(
    getExpectedSkills(family).map((skill) => {
      const counts = `${formatPercent(skill)} ${skill.landings} of ${skill.attempts}`;
      return new RegExp(`${skill.skillName}.*${MASTERY_LABELS[skill.state]}\\s+${counts}\\s`, "s");
    }),
  );
  const content = await report.textContent();
  expect(ATHLETES.map(({ name }) => name).filter((name) => content.includes(name))).toEqual([family.name]);
}

async function expectProofOnScreen(page, family) {
  const [{ state, evidence }] = getExpectedSkills(family);
  const { attempts, landings } = countMarks(evidence);
  await button(group(page, `Result for ${family.name}`), /^Bunny hop/).click();
  await button(group(page, "Journey"), new RegExp(`^${MASTERY_LABELS[state]}`)).click();
  await expect(sheet(page)).toContainText("Confirmed by Cal Coach");
  await expect(sheet(page)).toContainText(`${landings} of the last ${attempts} landed, over 1 session`);
  await expect(group(page, "Nearest clip")).toBeVisible({ visible: FILMED_ATHLETES.includes(family.name) });
  await button(sheet(page), "Close").click();
  await button(page, "Back").click();
}

async function expectFamilyScreens(page, family) {
  for (const skill of getExpectedSkills(family)) {
    await expect(group(page, `Result for ${family.name}`)).toContainText(
      `${skill.skillName}${formatPercent(skill)} · ${skill.landings} of ${skill.attempts}`,
    );
  }
  await expectProofOnScreen(page, family);
  await openTab(page, "Progress");
  await button(page, "Term report").click();
  await expectReport(page.frameLocator("iframe").locator("article"), family);
}

test("a Saturday logged offline on two phones gives every family the right result, proof and report", async ({
  backend,
  world,
  phone,
  page: reportPage,
}) => {
  test.slow();
  const skillIds = { "Bunny hop": world.skill.id, Manual: world.otherSkill.id };
  const assistant = await join(backend, world.admin, { role: "coach", displayName: "Sky Second" });
  const families = await Promise.all(ATHLETES.map((athlete) => createFamily(backend, world.admin, athlete)));
  const findFamily = (name) => families.find((family) => family.name === name);
  for (const [title, time] of Object.entries({ Groms: "09:00", Juniors: "10:00" })) {
    await world.plan({
      title,
      startsAt: getInstant(0, time),
      athleteIds: GROUPS[title].map(([name]) => findFamily(name).athleteId),
      blocks: [{ skillIds: [world.skill.id], targetAttempts: 10 }],
    });
  }
  const [coachPage, assistantPage] = await Promise.all([phone(world.coach, CAMERA), phone(assistant, CAMERA)]);
  for (const page of [coachPage, assistantPage]) {
    await whenInstalled(page);
    await page.context().setOffline(true);
  }

  await test.step("Groms: a clip and a walk-in", async () => {
    await button(group(coachPage, "Groms"), "Start logging").click();
    await logGroup(coachPage, GROUPS.Groms);
    await recordFromLogger(coachPage, "Ada Abbott");
    await button(coachPage, "Add a walk-in").click();
    await field(coachPage, "Search").fill("zoe");
    await coachPage.getByRole("radio", { name: WALK_IN[0] }).click();
    await logGroup(coachPage, [WALK_IN]);
    await finishSession(coachPage);
  });

  await test.step("Juniors: an absence, a reload and a second coach's phone", async () => {
    await button(group(coachPage, "Juniors"), "Start logging").click();
    await chooseFromMenu(coachPage, ABSENTEE, "Mark absent");
    await logGroup(coachPage, GROUPS.Juniors.slice(0, 4));

    await button(assistantPage, /Juniors/).click();
    await button(assistantPage, "Start logging").click();
    await logGroup(assistantPage, Object.entries(ASSISTANT_TAPS));
    await recordFromLogger(assistantPage, "Ivo Ivanov");

    await reloadAfterWrites(coachPage);
    await logGroup(coachPage, GROUPS.Juniors.slice(4));
    await inspect(coachPage, "logger-group");
    await finishSession(coachPage);
  });

  await test.step("Seniors: planned on the spot for 4 weeks, with an unplanned skill", async () => {
    await button(coachPage, "Plan a session").click();
    await field(coachPage, "Title").fill("Seniors");
    await button(coachPage, "Seniors").click();
    await button(group(coachPage, "Ideas from the data"), "Add Bunny hop").click();
    await coachPage.getByRole("radio", { name: "4 weeks" }).click();
    await button(coachPage, "Save 4 sessions").click();
    await button(coachPage, "Start logging").click();
    await logGroup(coachPage, GROUPS.Seniors);
    await button(coachPage, "Add a skill").click();
    await sheet(coachPage).getByRole("radio", { name: "Manual" }).click();
    await logGroup(coachPage, Object.entries(UNPLANNED_TAPS));
    await finishSession(coachPage);
  });

  await test.step("next week's Seniors go to a substitute", async () => {
    await button(group(coachPage, "Your next session"), /Seniors/).click();
    await chooseFromMenu(coachPage, "Seniors", "Hand to another coach");
    await coachPage.getByRole("radio", { name: "Sky Second" }).click();
  });

  await test.step("the phones reconnect, the second after the session was finished", async () => {
    expect((await listSessions(world.admin)).map((session) => session.state)).toEqual(["planned", "planned"]);
    await coachPage.context().setOffline(false);
    const handedOver = expect.objectContaining({ title: "Seniors", day: getDay(-7), coachId: assistant.id });
    await expect.poll(() => listSessions(world.admin), { timeout: 60_000 }).toContainEqual(handedOver);
    await assistantPage.context().setOffline(false);
    await expect(button(assistantPage, "Sync status: All synced")).toBeVisible();
    await expect.poll(() => listReadyClips(world.admin), { timeout: 60_000 }).toHaveLength(FILMED_ATHLETES.length);
    await expect(button(coachPage, /^Sync status/)).toBeHidden();
    await Promise.all([coachPage.close(), assistantPage.close()]);
  });

  await test.step("all 25 families are served their own result, proof and report", async () => {
    for (const family of families) {
      await expectServedResult(family, skillIds);
      await expectServedProof(family, skillIds, world.coach.id);
      await reportPage.setExtraHTTPHeaders({ Authorization: `Bearer ${family.parent.tokens.accessToken}` });
      await reportPage.goto(`${backend.url}/athletes/${family.athleteId}/report`);
      await expectReport(reportPage.locator("article"), family);
    }
  });

  for (const name of ["Ada Abbott", "Ivo Ivanov", WALK_IN[0]]) {
    await test.step(`${name}'s family sees them on screen`, async () => {
      const family = findFamily(name);
      const page = await phone(family.parent);
      await expectFamilyScreens(page, family);
      await page.close();
    });
  }
});

/** Runs `performTask`, and returns the number of pointer presses that the page received meanwhile. */
async function countTaps(page, performTask) {
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener("pointerdown", () => window.tapCount++, { capture: true });
  });
  await performTask();
  return page.evaluate(() => window.tapCount);
}

test("from Home, the first attempt of today's session takes 2 taps", async ({ phone, world }) => {
  await world.plan();
  const page = await phone(world.coach);
  const tapCount = await countTaps(page, async () => {
    await button(page, "Start logging").click();
    await tapMarks(page, "Ava Stone", "1");
  });
  await expect(group(page, "Ava Stone")).toContainText("100% · 1 of 1");
  expect(tapCount).toBe(2);
});

test("from the logger, a clip tagged with athlete, skill and session takes 3 taps", async ({ phone, world }) => {
  const session = await world.plan();
  const page = await phone(world.coach, CAMERA);
  await button(page, "Start logging").click();
  const tapCount = await countTaps(page, () => recordFromLogger(page, "Ava Stone"));
  await expect
    .poll(() => listReadyClips(world.parent), { timeout: 60_000 })
    .toMatchObject([{ sessionId: session.id, tags: [{ athleteId: world.athlete.id, skillId: world.skill.id }] }]);
  expect(tapCount).toBe(3);
});

test("from Home, planning last week's session again takes 2 taps", async ({ phone, world }) => {
  const lastWeek = await world.plan({ startsAt: getInstant(7, "15:00") });
  await world.log("1", { sessionId: lastWeek.id });
  await world.coach.call("finishSession", { params: lastWeek });
  const page = await phone(world.coach);
  const tapCount = await countTaps(page, async () => {
    await button(page, `Plan again: ${lastWeek.title}`).click();
    await button(page, "Save session").click();
  });
  const { title, blocks, roster } = lastWeek;
  await expect
    .poll(() => listSessions(world.coach))
    .toMatchObject([
      { title, blocks, roster, state: "planned", startsAt: getInstant(0, "15:00") },
      { id: lastWeek.id },
    ]);
  expect(tapCount).toBe(2);
});

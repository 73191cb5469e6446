import { dayOf, formatDay, instantAt, shiftDay } from "@rollaway/progress";
import { makeClip, uploadClip } from "../dev/harness/clips";
import {
  button,
  chooseFromMenu,
  field,
  group,
  heading,
  openTab,
  sheet,
  tapMarks,
  text,
  whenInstalled,
} from "./support/app";
import { expect, test } from "./support/fixtures";
import { inspect } from "./support/inspect";

const ZONE = "Europe/London";
const EIGHT_DAYS = 8 * 86_400_000;

const dayAt = (daysAgo) => shiftDay(dayOf(Date.now(), ZONE), -daysAgo);
const timeAt = (daysAgo) => instantAt(dayAt(daysAgo), "10:00", ZONE);
const chart = (page, label) => page.getByRole("img", { name: label });
const radio = (scope, name) => scope.getByRole("radio", { name });
const skillAddress = ({ athlete, skill }) => `/app/athletes/${athlete.id}/skills/${skill.id}`;

/** Past sessions of Ava's at Bunny hop, each `[daysAgo, marks, confirmed state]`. Older ones have locked. */
async function train({ world, backend }, sessions, target = {}) {
  const { athleteId = world.athlete.id, skillId = world.skill.id } = target;
  let from = "not_started";
  for (const [daysAgo, marks, to] of sessions) {
    const back = daysAgo > 10 ? EIGHT_DAYS : 0;
    const at = timeAt(daysAgo);
    backend.travel(-back);
    const { id: sessionId } = await world.plan({ title: `Club ${daysAgo}`, startsAt: at, athleteIds: [athleteId] });
    const attempts = world.attempts(marks, { sessionId, ...target }).map((attempt) => ({ ...attempt, at }));
    await world.coach.call("logAttempts", { body: { attempts } });
    const body = { from, to, source: "suggested", sessionId, at };
    if (to) await world.coach.call("setSkillState", { params: { id: athleteId, skillId }, body });
    from = to ?? from;
    await world.coach.call("finishSession", { params: { id: sessionId } });
    backend.travel(back);
  }
}

const SEASON = [
  [200, "0000000000", "learning"],
  [100, "0000100001"],
  [40, "0100100101"],
  [3, "1010110101", "consistent"],
];

test("acceptance 5: 8 of 10 suggests mastered, and once confirmed it shows on the parent's skill grid", async ({
  phone,
  world,
}) => {
  await world.plan();
  const coach = await phone(world.coach);
  await button(coach, "Start logging").click();
  await tapMarks(coach, "Ava Stone", "1101110111");
  await button(coach, "Finish").click();
  await coach.getByRole("checkbox", { name: "Bunny hop: Mastered?" }).click();
  await button(coach, "Finish session").click();
  await expect
    .poll(async () => (await world.parent.call("listSessions", { query: {} })).items[0].state)
    .toBe("completed");

  const parent = await phone(world.parent);
  await expect(group(parent, "Moved level")).toContainText(/Bunny hop.*Mastered/);
  await openTab(parent, "Progress");
  const level = group(parent, "Level 1");
  await expect(level).toContainText("1 of 2 mastered");
  await expect(button(level, /^Bunny hop/)).toContainText("Mastered");
  await expect(button(level, /^Manual/)).toContainText("Not started");
  await inspect(parent, "progress-tab");

  await button(level, /^Bunny hop/).click();
  await button(group(parent, "Journey"), /^Mastered/).click();
  await expect(sheet(parent)).toContainText(
    /Confirmed by Cal Coach.*8 of the last 10 landed, over 1 session.*This rests on one good day/,
  );
});

test("a parent's Home says what is improving, and one tap switches child", async ({ phone, world, backend }) => {
  await train({ world, backend }, SEASON);
  await train({ world, backend }, [[5, "001"]], { skillId: world.otherSkill.id });
  await world.plan({ title: "Ava's next", startsAt: timeAt(-2), athleteIds: [world.athlete.id] });
  await world.plan({ title: "Ava's after that", startsAt: timeAt(-3), athleteIds: [world.athlete.id] });
  await world.plan({ title: "Ben's next", startsAt: timeAt(-4), athleteIds: [world.otherAthleteId] });
  const athleteIds = [world.athlete.id, world.otherAthleteId];
  await world.admin.call("updateMember", { params: world.parent, body: { athleteIds } });

  const page = await phone(world.parent, { timezoneId: "Pacific/Pago_Pago", viewport: { width: 360, height: 740 } });
  await expect(group(page, "Improving")).toContainText("No clear rise yet");
  await train({ world, backend }, [[2, "1111111111"]]);
  await page.reload();
  await expect(group(page, "Improving")).toContainText(/Bunny hop.*\+40 pts.*40%4 of 10 landed.*80%16 of 20 landed/);
  await expect(group(page, "Improving")).not.toContainText("Manual");
  await expect(group(page, "Coming up").getByRole("button")).toHaveText([/Ava's next/, /Ben's next/]);
  await expect(group(page, "Result for Ava Stone")).toContainText("100% · 10 of 10");
  await expect(group(page, "First landings").getByRole("button")).toHaveText([/Manual/]);
  await expect(group(page, "Moved level").getByRole("button")).toHaveText([/Bunny hop.*Up from learning.*Consistent/]);
  await inspect(page, "home-family");

  await radio(page, "Ben Rivers").click();
  await expect(heading(page, "No results yet")).toBeVisible();
  await openTab(page, "Progress");
  await expect(group(page, "About Ben Rivers")).toBeVisible();
  await expect(text(page, "No attempts in this time.")).toBeVisible();
  await radio(page, "Ava Stone").click();
  await expect(text(page, /^All skills together/)).toContainText("64% · 21 of 33");
  await radio(page, "All time").click();
  await expect(text(page, /^All skills together/)).toContainText("43% · 23 of 53");
  const months = chart(page, "Landing rate by month");
  await months.hover({ position: { x: 50, y: 80 } });
  await expect(text(page, `0 of 10 · ${formatDay(dayAt(200), "MMMM yyyy")}`)).toBeVisible();
  await months.hover({ position: { x: 85, y: 80 } });
  await expect(text(page, /^No attempts · /)).toBeVisible();
  await inspect(page, "progress-graph");
  await button(page, "All sessions").click();
  await expect(button(page, /Ava's after that/)).toBeVisible();
  await expect(button(page, /Ben's next/)).toBeHidden();
});

test("skill detail sets any session against its own 90 days, and opens each state's proof", async ({
  phone,
  world,
  backend,
}) => {
  await train({ world, backend }, SEASON);
  const tags = [{ athleteId: world.athlete.id, skillId: world.skill.id }];
  const clip = await makeClip({ seconds: 1 });
  const [early] = await Promise.all(
    [190, 20].map((daysAgo) => uploadClip(world.coach, clip, { tags, recordedAt: timeAt(daysAgo) })),
  );
  const page = await phone(world.parent, { hasTouch: true });
  await page.goto(skillAddress(world));
  await expect(group(page, "Current state")).toContainText(/Consistent.*Next: Mastered6 of the last 10; 8 needed/);
  await expect(button(page, "Set state")).toBeHidden();
  const panel = group(page, "Session vs long term");
  await expect(panel).toContainText(/60%6 of 10.*50%10 of 20.*\+10 pts.*Before this session: 40% · 4 of 10/);
  await inspect(page, "skill-detail");

  await button(panel, /^Session, /).click();
  await radio(sheet(page), /Club 40/).click();
  await expect(panel).toContainText(/40%4 of 10.*30%6 of 20.*Before this session: 20% · 2 of 10/);
  await chart(page, "Landings and attempts by session").tap({ position: { x: 60, y: 80 } });
  await expect(panel).toContainText(/Club 200.*0%0 of 10.*0 pts.*First session$/);

  await expect(group(page, "Journey").getByRole("listitem")).toHaveText([
    /First attempt.*0 of 10 landed/,
    /Learning.*Confirmed by Cal Coach/,
    /First landing.*2 of 10 landed/,
    /Consistent.*Confirmed by Cal Coach/,
  ]);
  await expect(button(page, /^Then and now/)).toBeVisible();
  await button(group(page, "Journey"), /^Learning/).click();
  await expect(sheet(page)).toContainText("0 of the last 10 landed, over 1 session");
  await inspect(page, "skill-proof");
  await group(page, "Nearest clip").getByRole("button").click();
  await expect(page).toHaveURL(new RegExp(early.id));
});

test("offline, a coach demotes a skill, and no rate is shown over days that the device lacks", async ({
  phone,
  world,
  backend,
}) => {
  await train({ world, backend }, SEASON);
  const page = await phone(world.coach);
  await whenInstalled(page);
  await page.context().setOffline(true);
  await openTab(page, "Athletes");
  await button(page, /Ava Stone/).click();
  await inspect(page, "athlete-staff");
  await button(group(page, "Level 1"), /^Bunny hop/).click();
  await expect(text(page, /isn't on this device yet/)).toBeVisible();
  await expect(group(page, "90-day rate")).toContainText("—");
  await button(page, "Set state").click();
  await radio(sheet(page), "Learning").click();
  await inspect(page, "skill-set-state");
  await button(page, "Move down").click();
  await expect(group(page, "Current state")).toContainText(/Learning.*The attempts suggest consistent/);
  await expect(group(page, "Journey")).toContainText("Set by hand by Cal Coach");
  await expect(group(page, "Journey")).not.toContainText("First attempt");

  await page.context().setOffline(false);
  await expect(group(page, "90-day rate")).toContainText("10 of 20");
  await button(page, "Confirm").click();
  const params = { id: world.athlete.id, skillId: world.skill.id };
  await expect
    .poll(async () => (await world.parent.call("getSkillHistory", { params, query: {} })).item.changes.slice(2))
    .toMatchObject([
      { from: "consistent", to: "learning", source: "manual" },
      { from: "learning", to: "consistent", source: "suggested" },
    ]);

  await page.context().setOffline(true);
  await page.reload();
  await expect(group(page, "Journey")).toContainText("First attempt");
  await expect(text(page, /^All time/)).toContainText("30% · 12 of 40, over 4 sessions");
});

test("an athlete edits their own details, and reaches no other athlete", async ({ phone, world }) => {
  const page = await phone(world.athlete);
  await openTab(page, "Progress");
  await chooseFromMenu(page, "Ava Stone", "Edit details");
  await field(page, "Birth year").fill("2014");
  await radio(page, "Goofy").click();
  await button(page, "Save details").click();
  await expect(group(page, "About Ava Stone")).toContainText("Born 2014 · Goofy");
  for (const rest of ["", `/skills/${world.skill.id}`]) {
    await page.goto(`/app/athletes/${world.otherAthleteId}${rest}`);
    await expect(heading(page, "We couldn't find that athlete")).toBeVisible();
  }
});

test("offline, the planner offers skills with their reasons, and one tap adds each", async ({
  phone,
  world,
  backend,
}) => {
  const addSkill = async (name) =>
    (await world.admin.call("createSkill", { body: { levelId: world.level.id, name } })).item.id;
  const stage = { world, backend };
  await train(stage, [[3, "1110110101"]]);
  await train(
    stage,
    [17, 10, 3].map((daysAgo) => [daysAgo, "1001000100"]),
    { skillId: world.otherSkill.id },
  );
  await train(stage, [[120, "1010"]], { skillId: await addSkill("Track stand") });
  await addSkill("Fakie");
  const page = await phone(world.coach);
  await page.context().setOffline(true);
  await button(page, "Plan a session").click();
  await button(page, "Choose athletes").click();
  await page.getByRole("checkbox", { name: "Ava Stone" }).click();
  await button(page, "Done").click();
  const ideas = group(page, "Ideas from the data");
  await expect(ideas).toContainText("Bunny hopClose to mastery7 of the last 10; 8 needed");
  await expect(ideas).toContainText("ManualStalled3 of 10, then 6 of 20");
  await expect(ideas).toContainText(/Track standNot practised lately2 of 4, 12[01] days ago/);
  await expect(ideas).toContainText("FakieNext in the level0 of 4 skills mastered");
  await button(ideas, "Add Manual").click();
  await button(ideas, "Add Fakie").click();
  await expect(group(page, "Block 1")).toContainText("Manual");
  await expect(group(page, "Block 2")).toContainText("Fakie");
  await expect(button(ideas, "Manual is in the plan")).toBeDisabled();
  await button(page, "Choose athletes").click();
  await page.getByRole("checkbox", { name: "Ben Rivers" }).click();
  await button(page, "Done").click();
  await expect(ideas).toContainText("ManualStalled · 1 of 2 athletesAva Stone: 3 of 10, then 6 of 20");
  await inspect(page, "planner-ideas");
});

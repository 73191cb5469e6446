import { EDIT_WINDOW_MS, formatDay } from "@rollaway/progress";
import { makeClip, uploadClip } from "../dev/harness/clips";
import {
  button,
  chooseFromMenu,
  field,
  group,
  heading,
  openTab,
  radio,
  reloadAfterWrites,
  sheet,
  tapMarks,
  text,
  whenInstalled,
} from "./support/app";
import { inspect } from "./support/inspect";
import { test as base, expect, getDay, getInstant } from "./support/midday";

const getChart = (page, label) => page.getByRole("img", { name: label });

/** Ava at Bunny hop. The first two sessions are older than the sync horizon. */
const HISTORY = [
  { daysAgo: 200, marks: "0000000000", change: { from: "not_started", to: "learning" } },
  { daysAgo: 100, marks: "0000100001" },
  { daysAgo: 40, marks: "0100100101" },
  { daysAgo: 3, marks: "1010110101", change: { from: "learning", to: "consistent" } },
];

const test = base.extend({
  /** Stores completed sessions of Ava's at one skill. Those over 10 days old are finished early enough to be locked. */
  seedSessions: ({ world, backend }, use) =>
    use(async (sessions, skillId = world.skill.id) => {
      const { coach, athlete } = world;
      for (const { daysAgo, marks, change } of sessions) {
        const clockOffsetMs = daysAgo > 10 ? EDIT_WINDOW_MS : 0;
        const at = getInstant(daysAgo);
        backend.travel(-clockOffsetMs);
        const { id: sessionId } = await world.plan({
          title: `Club ${daysAgo}`,
          startsAt: at,
          athleteIds: [athlete.id],
        });
        const attempts = world.attempts(marks, { sessionId, skillId }).map((attempt) => ({ ...attempt, at }));
        await coach.call("logAttempts", { body: { attempts } });
        if (change) {
          const body = { ...change, source: "suggested", sessionId, at };
          await coach.call("setSkillState", { params: { id: athlete.id, skillId }, body });
        }
        await coach.call("finishSession", { params: { id: sessionId } });
        backend.travel(clockOffsetMs);
      }
    }),
});

function linkBothChildren({ admin, parent, athlete, otherAthleteId }) {
  return admin.call("updateMember", { params: parent, body: { athleteIds: [athlete.id, otherAthleteId] } });
}

async function openSkillAsFamily(page) {
  await openTab(page, "Progress");
  await button(group(page, "Level 1"), /^Bunny hop/).click();
}

async function openProfileAsStaff(page) {
  await openTab(page, "Athletes");
  await button(page, /^Ava Stone/).click();
}

async function openSkillAsStaff(page) {
  await openProfileAsStaff(page);
  await button(group(page, "Level 1"), /^Bunny hop/).click();
}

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
  await openTab(parent, "Progress");
  const level = group(parent, "Level 1");
  await expect(level).toContainText("1 of 2 mastered");
  await expect(button(level, /^Bunny hop/)).toContainText("Mastered");
  await expect(button(level, /^Manual/)).toContainText("Not started");
});

test.describe("a family's Home", () => {
  test("summarises the last 30 days on the academy's calendar", async ({ phone, world, seedSessions }) => {
    await seedSessions([...HISTORY, { daysAgo: 2, marks: "1111111111" }]);
    await seedSessions([{ daysAgo: 5, marks: "001" }], world.otherSkill.id);
    const page = await phone(world.parent, { timezoneId: "Pacific/Pago_Pago", viewport: { width: 360, height: 740 } });
    const improving = group(page, "Improving");
    await expect(improving).toContainText(/Bunny hop.*\+40 pts.*40%4 of 10 landed.*80%16 of 20 landed/);
    await expect(improving).not.toContainText("Manual");
    await expect(group(page, "Result for Ava Stone")).toContainText("100% · 10 of 10");
    await expect(group(page, "First landings").getByRole("button")).toContainText([
      `Manual${formatDay(getDay(5), "EEE d MMM")}`,
    ]);
    await expect(group(page, "Moved level").getByRole("button")).toHaveText([
      /Bunny hop.*Up from learning.*Consistent/,
    ]);
    await inspect(page, "home-family");
  });

  test("lists the next session of each child", async ({ phone, world }) => {
    await linkBothChildren(world);
    await world.plan({ title: "Ava's next", startsAt: getInstant(-2), athleteIds: [world.athlete.id] });
    await world.plan({ title: "Ava's after that", startsAt: getInstant(-3), athleteIds: [world.athlete.id] });
    await world.plan({ title: "Ben's next", startsAt: getInstant(-4), athleteIds: [world.otherAthleteId] });
    const page = await phone(world.parent);
    await expect(group(page, "Coming up").getByRole("button")).toHaveText([/Ava's next/, /Ben's next/]);
    await inspect(page, "home-family-empty");
  });

  test("switches child in one tap, and the Progress tab follows", async ({ phone, world, seedSessions }) => {
    await linkBothChildren(world);
    await seedSessions([{ daysAgo: 3, marks: "101" }]);
    const page = await phone(world.parent);
    await expect(group(page, "Result for Ava Stone")).toBeVisible();
    await radio(page, /^Ben$/).click();
    await expect(heading(page, "No results yet")).toBeVisible();
    await openTab(page, "Progress");
    await expect(group(page, "About Ben Rivers")).toBeVisible();
    await expect(text(page, "No attempts in this time.")).toBeVisible();
  });
});

test.describe("the athlete profile", () => {
  test("graphs all time by month, with gaps where there were no attempts", async ({ phone, world, seedSessions }) => {
    await seedSessions(HISTORY);
    const page = await phone(world.coach);
    await openProfileAsStaff(page);
    await expect(text(page, /^All skills together/)).toContainText("50% · 10 of 20");
    await radio(page, "All time").click();
    await expect(text(page, /^All skills together/)).toContainText("30% · 12 of 40");
    const chart = getChart(page, "Landing rate by month");
    await chart.hover({ position: { x: 50, y: 80 } });
    await expect(text(page, `0 of 10 · ${formatDay(getDay(200), "MMMM yyyy")}`)).toBeVisible();
    await chart.hover({ position: { x: 85, y: 80 } });
    await expect(text(page, /^No attempts · /)).toBeVisible();
  });

  test("lists only that athlete's sessions", async ({ phone, world }) => {
    await world.plan({ title: "Ava's lesson", athleteIds: [world.athlete.id] });
    await world.plan({ title: "Ben's lesson", athleteIds: [world.otherAthleteId] });
    const page = await phone(world.coach);
    await openProfileAsStaff(page);
    await button(page, "All sessions").click();
    await expect(radio(page, "Upcoming")).toBeChecked();
    await expect(button(page, /lesson/)).toHaveText([/Ava's lesson/]);
  });

  test("lets an athlete edit their own details", async ({ phone, world }) => {
    const page = await phone(world.athlete);
    await openTab(page, "Progress");
    await chooseFromMenu(page, "Ava Stone", "Edit details");
    await field(page, "Birth year").fill("2014");
    await radio(page, "Goofy").click();
    await button(page, "Save details").click();
    await expect(group(page, "About Ava Stone")).toContainText("Born 2014 · Goofy");
  });

  test("of another family's child does not open by its URL", async ({ phone, world }) => {
    const page = await phone(world.parent);
    const profileUrl = `/app/athletes/${world.otherAthleteId}`;
    for (const url of [profileUrl, `${profileUrl}/skills/${world.skill.id}`]) {
      await page.goto(url);
      await expect(heading(page, "We couldn't find that athlete")).toBeVisible();
    }
  });
});

test.describe("skill detail", () => {
  test.beforeEach(({ seedSessions }) => seedSessions(HISTORY));

  test("shows a parent the state and the distance to the next, read-only", async ({ phone, world }) => {
    const page = await phone(world.parent);
    await openSkillAsFamily(page);
    await expect(group(page, "Current state")).toContainText(/Consistent.*Next: Mastered6 of the last 10; 8 needed/);
    await expect(button(page, "Set state")).toBeHidden();
  });

  test("compares any chosen session with the 90 days that end on its day", async ({ phone, world }) => {
    const page = await phone(world.parent, { hasTouch: true });
    await openSkillAsFamily(page);
    const panel = group(page, "Session vs long term");
    await expect(panel).toContainText(/60%6 of 10.*50%10 of 20.*\+10 pts.*Before this session: 40% · 4 of 10/);
    await button(panel, /^Session, /).click();
    await radio(sheet(page), /Club 40/).click();
    await expect(panel).toContainText(/40%4 of 10.*30%6 of 20.*Before this session: 20% · 2 of 10/);
    await getChart(page, "Landings and attempts by session").tap({ position: { x: 60, y: 80 } });
    await expect(panel).toContainText(/Club 200.*0%0 of 10.*0 pts.*First session$/);
  });

  test("lists the journey from the first attempt to each state", async ({ phone, world }) => {
    const page = await phone(world.parent);
    await openSkillAsFamily(page);
    await expect(group(page, "Journey").getByRole("listitem")).toHaveText([
      /First attempt.*0 of 10 landed/,
      /Learning.*Confirmed by Cal Coach/,
      /First landing.*2 of 10 landed/,
      /Consistent.*Confirmed by Cal Coach/,
    ]);
  });

  test("opens a state's proof, with its outcomes and the nearest clip", async ({ phone, world }) => {
    const tags = [{ athleteId: world.athlete.id, skillId: world.skill.id }];
    const clipPath = await makeClip({ seconds: 1 });
    const [nearestClip] = await Promise.all(
      [190, 20].map((daysAgo) => uploadClip(world.coach, clipPath, { tags, recordedAt: getInstant(daysAgo) })),
    );
    const page = await phone(world.parent);
    await openSkillAsFamily(page);
    await button(group(page, "Journey"), /^Learning/).click();
    await expect(sheet(page)).toContainText("0 of the last 10 landed, over 1 session");
    await expect(group(page, "Nearest clip")).toContainText(formatDay(getDay(190), "d MMM"));
    await inspect(page, "skill-proof");
    await group(page, "Nearest clip").getByRole("button").click();
    await expect(page).toHaveURL(new RegExp(nearestClip.id));
  });

  test("lets a coach demote a state offline, marked as set by hand", async ({ phone, world }) => {
    const page = await phone(world.coach);
    await openSkillAsStaff(page);
    await page.context().setOffline(true);
    await button(page, "Set state").click();
    await inspect(page, "skill-set-state");
    await radio(sheet(page), "Learning").click();
    await button(page, "Move down").click();
    await expect(group(page, "Journey")).toContainText(/Learning.*Set by hand by Cal Coach/);

    await page.context().setOffline(false);
    const params = { id: world.athlete.id, skillId: world.skill.id };
    await expect
      .poll(async () => (await world.parent.call("getSkillHistory", { params, query: {} })).item.changes.at(-1))
      .toMatchObject({ from: "consistent", to: "learning", source: "manual" });
  });

  test("lets a coach confirm a suggestion that was left at Finish", async ({ phone, world, seedSessions }) => {
    await seedSessions([{ daysAgo: 1, marks: "111111" }]);
    const page = await phone(world.coach);
    await openSkillAsStaff(page);
    await button(page, "Confirm").click();
    await button(group(page, "Journey"), /^Mastered/).click();
    await expect(sheet(page)).toContainText("8 of the last 10 landed, over 2 sessions");
    await expect(sheet(page)).not.toContainText("one good day");
  });

  test("shows no 90-day rate until the device has all of its days", async ({ phone, world }) => {
    const page = await phone(world.parent);
    await whenInstalled(page);
    await page.context().setOffline(true);
    await openSkillAsFamily(page);
    await expect(text(page, /isn't on this device yet/)).toBeVisible();
    await expect(group(page, "90-day rate")).toContainText("—");
    await inspect(page, "skill-offline");
    await page.context().setOffline(false);
    await expect(group(page, "90-day rate")).toContainText("10 of 20");
  });

  test("keeps older history for a restart offline", async ({ phone, world }) => {
    const expected = "All time: 30% · 12 of 40, over 4 sessions";
    const page = await phone(world.parent);
    await openSkillAsFamily(page);
    await expect(text(page, expected)).toBeVisible();
    await whenInstalled(page);
    await page.context().setOffline(true);
    await reloadAfterWrites(page);
    await expect(text(page, expected)).toBeVisible();
  });
});

test.describe("the planner's ideas", () => {
  async function createSkill({ admin, level }, name) {
    return (await admin.call("createSkill", { body: { levelId: level.id, name } })).item;
  }

  async function openIdeas(page, athleteNames) {
    await button(page, "Plan a session").click();
    await button(page, "Choose athletes").click();
    for (const name of athleteNames) await page.getByRole("checkbox", { name }).click();
    await button(page, "Done").click();
    return group(page, "Ideas from the data");
  }

  test.beforeEach(async ({ world, seedSessions }) => {
    const trackStand = await createSkill(world, "Track stand");
    await createSkill(world, "Fakie");
    const stalledSessions = [17, 10, 3].map((daysAgo) => ({ daysAgo, marks: "1001000100" }));
    await seedSessions([{ daysAgo: 3, marks: "1110110101" }]);
    await seedSessions(stalledSessions, world.otherSkill.id);
    await seedSessions([{ daysAgo: 120, marks: "1010" }], trackStand.id);
  });

  test("give each kind of reason in counts, offline", async ({ phone, world }) => {
    const page = await phone(world.coach);
    await whenInstalled(page);
    await page.context().setOffline(true);
    const ideas = await openIdeas(page, ["Ava Stone"]);
    await expect(ideas).toContainText(/Bunny hop\WClose to mastery7 of the last 10; 8 needed/);
    await expect(ideas).toContainText(/Manual\WStalled3 of 10, then 6 of 20/);
    await expect(ideas).toContainText(/Track stand\WNot practised lately2 of 4, 120 days ago/);
    await expect(ideas).toContainText(/Fakie\WNext in the level0 of 4 skills mastered/);
  });

  test("say how many of a group each holds for", async ({ phone, world }) => {
    const page = await phone(world.coach);
    const ideas = await openIdeas(page, ["Ava Stone", "Ben Rivers"]);
    await expect(ideas).toContainText(/Manual\WStalled · 1 of 2 athletesAva Stone: 3 of 10, then 6 of 20/);
  });

  test("go into the plan with one tap each", async ({ phone, world }) => {
    const page = await phone(world.coach);
    const ideas = await openIdeas(page, ["Ava Stone"]);
    await button(ideas, "Add Manual").click();
    await button(ideas, "Add Fakie").click();
    await expect(group(page, "Block 1")).toContainText("Manual");
    await expect(group(page, "Block 2")).toContainText("Fakie");
    await expect(button(ideas, "Manual is in the plan")).toBeDisabled();
    await inspect(page, "planner-ideas");
  });
});

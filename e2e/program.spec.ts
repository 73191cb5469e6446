import { button, field, group, heading, openTab, sheet, text } from "./support/app";
import { expect, test } from "./support/fixtures";
import { inspect } from "./support/inspect";
import { completeSession, getRelativeDay, pickOption, seedCurrentTerm } from "./support/program";

const getPanel = (page, name) => page.getByRole("region", { name });

/** Adds Ava's current term, 1 of 5 for Ben in a second discipline, and 3 of 4 for Ava in April 2024. */
async function seedProgram(world) {
  const { admin, otherAthleteId } = world;
  const { item: discipline } = await admin.call("createDiscipline", { body: { name: "Skateboarding" } });
  const { item: level } = await admin.call("createLevel", { body: { name: "Basics", disciplineId: discipline.id } });
  const { item: skill } = await admin.call("createSkill", { body: { name: "Ollie", levelId: level.id } });
  await seedCurrentTerm(world);
  await completeSession(world, getRelativeDay(-14), "10000", { athleteId: otherAthleteId, skillId: skill.id });
  await completeSession(world, "2024-04-13", "1110");
}

test("the admin's Home shows counts and trends", async ({ phone, world }) => {
  await seedProgram(world);
  const page = await phone(world.admin);
  await expect(group(page, "Active athletes")).toContainText("2Active athletes");
  await expect(group(page, "Mastered this term")).toContainText("1Mastered this term");
  await expect(page.getByRole("img", { name: /^Landing rate by week/ })).toHaveAccessibleName(
    /30%, 3 of 10.*20%, 1 of 5.*80%, 8 of 10/,
  );
  await inspect(page, "home-admin");
});

test.describe("the dashboard", () => {
  async function openDashboard(phone, world, options?) {
    await seedProgram(world);
    const page = await phone(world.admin, options);
    await expect(group(page, "Active athletes")).toBeVisible();
    await button(page, "Dashboard").click();
    await expect(getPanel(page, "Coach activity")).toBeVisible();
    return page;
  }

  test("shows the current term's figures by default", async ({ phone, world }) => {
    const page = await openDashboard(phone, world);
    await expect(group(page, "Landing rate")).toContainText("48%Landing rate12 of 25");
    await expect(getPanel(page, "Landing rate by level")).toContainText(/Level 155% · 11 of 20.*Basics20% · 1 of 5/);
    await expect(group(page, "Cal Coach")).toContainText("3Sessions25Attempts");
    await inspect(page, "dashboard");
  });

  test("lays panels out side by side on a laptop", async ({ phone, world }) => {
    const page = await openDashboard(phone, world, { viewport: { width: 1280, height: 900 } });
    await inspect(page, "dashboard-laptop");
    const left = await getPanel(page, "Sessions by week").boundingBox();
    const right = await getPanel(page, "Landing rate by week").boundingBox();
    expect(right.y).toBe(left.y);
    expect(left.width + right.width).toBeGreaterThan(1000);
  });

  test("keeps its discipline and period filters across a reload", async ({ phone, world }) => {
    const page = await openDashboard(phone, world);
    await page.getByRole("radio", { name: "BMX" }).click();
    await expect(group(page, "Landing rate")).toContainText("11 of 20");
    await pickOption(page, /^Period/, /^Last 30 days/);
    await expect(group(page, "Landing rate")).toContainText("8 of 10");
    await page.reload();
    await expect(group(page, "Landing rate")).toContainText("8 of 10");
  });

  test("filters by a custom range only once it is valid", async ({ phone, world }) => {
    const page = await openDashboard(phone, world);
    await pickOption(page, /^Period/, /^Other dates/);
    await field(page, "Last day").fill("2024-04-21");
    await button(page, "Show these dates").click();
    await expect(text(page, "The last day can't be before the first.")).toBeVisible();
    await inspect(page, "dashboard-custom-range");
    await field(page, "First day").fill("2024-04-08");
    await button(page, "Show these dates").click();
    await expect(group(page, "Sessions per week")).toContainText("0.5Sessions per week1 completed");
  });

  test("marks cached figures as stale while offline", async ({ phone, world }) => {
    const page = await openDashboard(phone, world);
    await page.context().setOffline(true);
    await expect(text(page, "These figures may be out of date")).toBeVisible();
    await expect(group(page, "Landing rate")).toContainText("12 of 25");
    await inspect(page, "dashboard-offline");
  });

  test("loads a filter selected offline on reconnection", async ({ phone, world }) => {
    const page = await openDashboard(phone, world);
    await page.context().setOffline(true);
    await page.getByRole("radio", { name: "Skateboarding" }).click();
    await expect(heading(page, "Can't connect")).toBeVisible();
    await page.context().setOffline(false);
    await expect(group(page, "Landing rate")).toContainText("1 of 5");
  });

  test("shows no rate for an academy without attempts", async ({ phone, world }) => {
    const page = await phone(world.admin);
    await openTab(page, "Academy");
    await inspect(page, "academy-hub");
    await button(page, /^Program dashboard/).click();
    await expect(group(page, "Landing rate")).toContainText("—Landing rateNo attempts");
    await inspect(page, "dashboard-empty");
  });
});

test.describe("academy settings", () => {
  const SPRING = { name: "Spring", from: "2024-01-08", to: "2024-03-28" };

  async function openSettings(phone, world) {
    const page = await phone(world.admin, { viewport: { width: 360, height: 800 } });
    await openTab(page, "Academy");
    await button(page, /^Academy settings/).click();
    return page;
  }

  async function addTerm(page, { name, from, to }) {
    await button(page, "Add a term").click();
    const card = page.getByRole("group", { name: /^Term \d/ }).last();
    await field(card, "Term name").fill(name);
    await field(card, "First day").fill(from);
    await field(card, "Last day").fill(to);
  }

  test("save the name, time zone and terms", async ({ phone, world }) => {
    const page = await openSettings(phone, world);
    await field(page, "Academy name").fill("Southside Academy");
    await button(page, /^Time zone/).click();
    await sheet(page).getByRole("searchbox").fill("auckland");
    await sheet(page).getByRole("radio", { name: "Pacific / Auckland" }).click();
    await addTerm(page, SPRING);
    await button(page, "Save settings").click();
    await expect(button(page, /^Academy settings/)).toBeVisible();
    await expect
      .poll(async () => (await world.admin.call("getAcademy", {})).item)
      .toMatchObject({
        name: "Southside Academy",
        timezone: "Pacific/Auckland",
        terms: [SPRING],
      });
  });

  test("reject overlapping terms", async ({ phone, world }) => {
    const page = await openSettings(phone, world);
    await addTerm(page, SPRING);
    await addTerm(page, { name: "Summer", from: SPRING.to, to: "2024-07-19" });
    await button(page, "Save settings").click();
    await expect(text(page, "Terms can't overlap.")).toBeVisible();
    await inspect(page, "academy-settings");
  });
});

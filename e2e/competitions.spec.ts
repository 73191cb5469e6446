import { createCompetition } from "../dev/harness/program";
import { button, chooseFromMenu, field, group, heading, openTab, sheet, text } from "./support/app";
import { expect, test } from "./support/fixtures";
import { inspect } from "./support/inspect";
import { pickOption } from "./support/program";

async function seedCompetitions(world) {
  const buildEntries = (avaPlacing, benPlacing) => ({
    [world.athlete.id]: { placing: avaPlacing },
    [world.otherAthleteId]: { placing: benPlacing },
  });
  await createCompetition(world, { name: "Autumn Open", date: "2023-10-14" }, buildEntries(12, 9));
  await createCompetition(world, { name: "Winter Cup", date: "2024-01-20" }, buildEntries(7, null));
  await createCompetition(world, { name: "Spring Jam", date: "2024-04-13", fieldSize: 20 }, buildEntries(1, 4));
}

async function listHistory({ parent, athlete }) {
  return (await parent.call("listAthleteCompetitions", { params: athlete })).items;
}

async function openCompetitionList(phone, world) {
  const page = await phone(world.admin);
  await openTab(page, "Academy");
  await button(page, /^Competitions/).click();
  return page;
}

async function openSpringJam(phone, world) {
  await seedCompetitions(world);
  const page = await openCompetitionList(phone, world);
  await button(page, /^Spring Jam/).click();
  return page;
}

const getTrendChart = (page) => page.getByRole("img", { name: /^Placings over time/ });

test("acceptance 10: placing 0 is blocked, and placing 2 saves and shows in the parent's history", async ({
  phone,
  world,
}) => {
  const page = await openCompetitionList(phone, world);
  await inspect(page, "competitions-empty");
  await button(page, "Add a competition").click();
  await field(page, "Name").fill("Spring Jam");
  await field(page, "Date").fill("2024-04-13");
  await field(page, "Location").fill("The Warehouse");
  await field(page, "Field size").fill("40");
  await inspect(page, "competition-form");
  await button(page, "Save competition").click();

  await pickOption(page, "Add an entry", "Ava Stone");
  await field(page, "Placing").fill("0");
  await button(page, "Save entry").click();
  await expect(text(page, "Placing must be 1 or more.")).toBeVisible();
  await inspect(page, "entry-form");
  expect(await listHistory(world)).toEqual([]);

  await field(page, "Placing").fill("2");
  await button(page, "Save entry").click();
  await expect.poll(() => listHistory(world)).toMatchObject([{ placing: 2 }]);
  const parentPage = await phone(world.parent, { timezoneId: "America/Los_Angeles" });
  await openTab(parentPage, "Progress");
  await expect(button(group(parentPage, "Competitions"), /^Spring Jam/)).toContainText(/13 Apr 2024.*2nd of 40/);
});

test("an entry saved offline shows at once and syncs on reconnection", async ({ phone, world }) => {
  const page = await openSpringJam(phone, world);
  await page.context().setOffline(true);
  await button(page, /^Ava Stone/).click();
  await field(page, "Notes").fill("Two clean runs");
  await button(page, "Save entry").click();
  await expect(button(page, /^Ava Stone/)).toContainText("Two clean runs");
  await inspect(page, "competition");

  await page.context().setOffline(false);
  await expect.poll(async () => (await listHistory(world))[0].notes).toBe("Two clean runs");
});

test("a score typed with a decimal comma is saved as a decimal", async ({ phone, world }) => {
  const page = await openSpringJam(phone, world);
  await button(page, /^Ava Stone/).click();
  await field(page, "Score").fill("87,5");
  await button(page, "Save entry").click();
  await expect.poll(async () => (await listHistory(world))[0].score).toBe(87.5);
});

test("removing an entry deletes it after confirmation", async ({ phone, world }) => {
  const page = await openSpringJam(phone, world);
  await button(page, /^Ava Stone/).click();
  await button(page, "Remove entry").click();
  await button(sheet(page), "Remove").click();
  await expect(heading(page, "Entries")).toBeVisible();
  await expect.poll(() => listHistory(world)).toMatchObject([{ name: "Winter Cup" }, { name: "Autumn Open" }]);
});

test("an edited field size saves only if it covers every placing", async ({ phone, world }) => {
  const page = await openSpringJam(phone, world);
  await chooseFromMenu(page, "Spring Jam", "Edit competition");
  await field(page, "Field size").fill("3");
  await button(page, "Save competition").click();
  await expect(text(page, "Field size must be at least 4")).toBeVisible();
  await field(page, "Field size").fill("4");
  await button(page, "Save competition").click();
  await expect(button(page, /^Ben Rivers/)).toContainText("4th of 4");
});

test("deleting a competition removes it after confirmation", async ({ phone, world }) => {
  const page = await openSpringJam(phone, world);
  await chooseFromMenu(page, "Spring Jam", "Delete competition");
  await button(sheet(page), "Delete").click();
  await expect(button(page, /entries/)).toContainText(["Winter Cup", "Autumn Open"]);
  await expect(button(page, /^Spring Jam/)).toBeHidden();
  await expect.poll(() => listHistory(world)).toHaveLength(2);
});

test("the trend chart has first place at the top", async ({ phone, world }) => {
  await seedCompetitions(world);
  const page = await openCompetitionList(phone, world);
  const firstTick = await getTrendChart(page).getByText("1st", { exact: true }).boundingBox();
  const tenthTick = await getTrendChart(page).getByText("10th", { exact: true }).boundingBox();
  expect(firstTick.y).toBeLessThan(tenthTick.y);
  await inspect(page, "competitions");
});

test("the trend chart plots a selected athlete's placings", async ({ phone, world }) => {
  await seedCompetitions(world);
  const page = await openCompetitionList(phone, world);
  await pickOption(page, "Follow an athlete", "Ava Stone");
  await expect(getTrendChart(page)).toHaveAccessibleName(/12th.*7th.*1st/);
});

test("a parent sees only their own child's entry in a competition", async ({ phone, world }) => {
  await seedCompetitions(world);
  const page = await phone(world.parent);
  await page.goto("/app/competitions");
  await expect(heading(page, "Ava Stone")).toBeVisible();
  await inspect(page, "competition-history");
  await button(page, /^Spring Jam/).click();
  await expect(heading(page, "Entries")).toBeVisible();
  await expect(text(page, "1st of 20")).toBeVisible();
  await expect(page.getByText("Ben Rivers")).toHaveCount(0);
});

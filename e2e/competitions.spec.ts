import { button, chooseFromMenu, field, group, heading, openTab, sheet, text } from "./support/app";
import { expect, test } from "./support/fixtures";
import { inspect } from "./support/inspect";

async function addCompetition(world, fields, [avas, bens]) {
  const { item } = await world.coach.call("createCompetition", {
    body: { disciplineId: world.discipline.id, ...fields },
  });
  const enter = (athleteId, placing) =>
    world.coach.call("saveEntry", { params: { id: item.id, athleteId }, body: { placing } });
  await Promise.all([enter(world.athlete.id, avas), enter(world.otherAthleteId, bens)]);
  return item;
}

const historyOf = async ({ parent, athlete }) =>
  (await parent.call("listAthleteCompetitions", { params: athlete })).items;

async function openCompetitions(page) {
  await openTab(page, "Academy");
  await button(page, /^Competitions/).click();
}

test("acceptance 10: placing 0 is blocked, and placing 2 saves and shows in the parent's history", async ({
  phone,
  world,
}) => {
  const page = await phone(world.admin);
  await openCompetitions(page);
  await inspect(page, "competitions-empty");
  await page.context().setOffline(true);
  await button(page, "Add a competition").click();
  await field(page, "Name").fill("Spring Jam");
  await field(page, "Date").fill("2024-04-13");
  await field(page, "Location").fill("The Warehouse");
  await field(page, "Field size").fill("40");
  await inspect(page, "competition-form");
  await button(page, "Save competition").click();

  await button(page, "Add an entry").click();
  await sheet(page).getByRole("radio", { name: "Ava Stone" }).click();
  await field(page, "Placing").fill("0");
  await field(page, "Score").fill("87,5");
  await field(page, "Notes").fill("Two clean runs");
  await button(page, "Save entry").click();
  await expect(text(page, "Placing must be 1 or more.")).toBeVisible();
  await inspect(page, "entry-form");
  await field(page, "Placing").fill("41");
  await button(page, "Save entry").click();
  await expect(text(page, "Placing can be at most 40, the size of the field.")).toBeVisible();
  await field(page, "Placing").fill("2");
  await button(page, "Save entry").click();
  await expect(button(page, /^Ava Stone/)).toContainText("2nd of 40");
  expect(await historyOf(world)).toEqual([]);

  await page.context().setOffline(false);
  await expect
    .poll(() => historyOf(world))
    .toMatchObject([{ name: "Spring Jam", date: "2024-04-13", placing: 2, score: 87.5 }]);
  await addCompetition(world, { name: "Winter Cup", date: "2024-01-20" }, [7, 3]);
  const parent = await phone(world.parent, { timezoneId: "America/Los_Angeles" });
  await openTab(parent, "Progress");
  const history = group(parent, "Competitions");
  await expect(history.getByRole("button")).toContainText([
    /Spring Jam13 Apr 2024 · Score 87\.5Two clean runs.*2nd of 40/,
    /Winter Cup.*7th/,
  ]);
  await history.scrollIntoViewIfNeeded();
  await inspect(parent, "competition-history");
  await button(history, /^Winter Cup/).click();
  await expect(heading(parent, "Entries")).toBeVisible();
  await expect(text(parent, "Ava Stone")).toBeVisible();
  await expect(parent.getByText("Ben Rivers")).toHaveCount(0);
});

test("the admin's trend has first place at the top, and follows edits and deletions", async ({ phone, world }) => {
  await addCompetition(world, { name: "Autumn Open", date: "2023-10-14" }, [12, 9]);
  await addCompetition(world, { name: "Winter Cup", date: "2024-01-20" }, [7, null]);
  await addCompetition(world, { name: "Spring Jam", date: "2024-04-13", fieldSize: 20 }, [1, 4]);
  const page = await phone(world.admin);
  await openCompetitions(page);
  const chart = page.getByRole("img", { name: /^Placings over time/ });
  await expect(chart).toHaveAccessibleName(/Best · Autumn Open · 14 Oct 2023: 9th/);
  const heightOf = async (tick) => (await chart.getByText(tick, { exact: true }).boundingBox()).y;
  expect(await heightOf("1st")).toBeLessThan(await heightOf("10th"));
  await inspect(page, "competitions");
  await button(page, "Follow an athlete").click();
  await sheet(page).getByRole("radio", { name: "Ava Stone" }).click();
  await expect(chart).toHaveAccessibleName(/12th.*7th.*1st/);

  await button(page, /^Spring Jam/).click();
  await inspect(page, "competition");
  await chooseFromMenu(page, "Spring Jam", "Edit competition");
  await field(page, "Name").fill("Spring Final");
  await field(page, "Field size").fill("3");
  await button(page, "Save competition").click();
  await expect(text(page, "Field size must be at least 4")).toBeVisible();
  await field(page, "Field size").fill("");
  await button(page, "Save competition").click();
  await button(page, /^Ben Rivers/).click();
  await button(page, "Remove entry").click();
  await button(sheet(page), "Remove").click();
  await expect(heading(page, "Spring Final")).toBeVisible();
  await button(page, "Back").click();
  await expect(button(page, /^Spring Final/)).toContainText("1 entry");

  await button(page, /^Winter Cup/).click();
  await chooseFromMenu(page, "Winter Cup", "Delete competition");
  await button(sheet(page), "Delete").click();
  await expect(chart).toHaveAccessibleName(/12th\. Spring Final/);
  await expect
    .poll(() => historyOf(world))
    .toMatchObject([{ name: "Spring Final", fieldSize: null }, { name: "Autumn Open" }]);
});

import { foundAcademy } from "../dev/harness/person";
import { button, chooseFromMenu, field, group, sheet, text } from "./support/app";
import { expect, test } from "./support/fixtures";
import { inspect } from "./support/inspect";

const sessionsOf = async (world) => (await world.admin.call("listSessions", { query: {} })).items;

test("the planner checks its fields, adds a whole group, orders blocks and repeats weekly", async ({
  phone,
  world,
}) => {
  for (const id of [world.athlete.id, world.otherAthleteId])
    await world.coach.call("updateMember", { params: { id }, body: { groups: ["Groms"] } });
  const page = await phone(world.coach);
  await button(page, "Plan a session").click();
  await field(page, "Minutes").fill("5");
  await button(page, "Save session").click();
  for (const error of ["Title is required.", /from 15 to 480/, "Choose at least one skill."])
    await expect(text(page, error)).toBeVisible();
  await inspect(page, "planner");

  await field(page, "Title").fill("Groms");
  await field(page, "Minutes").fill("90");
  await field(page, "Date").fill("2031-03-22");
  await field(page, "Start").fill("10:00");
  await button(page, "Groms").click();
  await button(page, "Add block").click();
  for (const [block, skill] of [
    ["Block 1", "Bunny hop"],
    ["Block 2", "Manual"],
  ]) {
    await button(group(page, block), "Choose skills").click();
    await page.getByRole("checkbox", { name: skill }).click();
    await button(page, "Done").click();
    await expect(sheet(page)).toBeHidden();
  }
  await chooseFromMenu(page, "Block 2", "Move up");
  await page.getByRole("radio", { name: "4 weeks" }).click();
  await button(page, "Save 4 sessions").click();
  await expect(group(page, "Plan")).toContainText(/Manual.*Bunny hop/);
  await inspect(page, "session-planned");
  await expect
    .poll(async () =>
      (await sessionsOf(world)).map((session) => `${session.startsAt.slice(5, 16)} ${session.roster.length}`),
    )
    .toEqual(["04-12T09:00 2", "04-05T09:00 2", "03-29T10:00 2", "03-22T10:00 2"]);
});

test("with many groups, the coach's own come first and the rest are found by search", async ({ phone, world }) => {
  const setGroups = (id, groups) => world.coach.call("updateMember", { params: { id }, body: { groups } });
  await setGroups(world.athlete.id, ["Vert"]);
  await setGroups(world.otherAthleteId, ["Adults", "Bowl", "Dirt", "Flatland", "Groms", "Juniors", "Park", "Street"]);
  await world.plan({ athleteIds: [world.athlete.id] });
  const page = await phone(world.coach);
  await button(page, "Plan a session").click();
  await expect(button(page, /^(Vert|Adults|Street)$/)).toContainText(["Vert", "Adults"]);
  await button(page, "All groups").click();
  await field(page, "Search").fill("str");
  await inspect(page, "planner-groups");
  await sheet(page).getByRole("radio").click();
  await expect(button(page, /Ben Rivers/)).toBeVisible();
});

test("a plan is edited, handed to a substitute and cancelled; leaving an edit asks first", async ({ phone, world }) => {
  const session = await world.plan();
  const page = await phone(world.coach);
  await page.goto(`/app/sessions/${session.id}`);
  await chooseFromMenu(page, session.title, "Edit plan");
  await field(page, "Location").fill("Indoors");
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await world.admin.call("updateSession", { params: session, body: { durationMin: 120 } });
  await button(page, "Save session").click();
  await chooseFromMenu(page, session.title, "Hand to another coach");
  await page.getByRole("radio", { name: "Olive Owner" }).click();
  await chooseFromMenu(page, session.title, "Cancel session");
  await button(page, "Cancel session").click();
  await expect
    .poll(() => sessionsOf(world))
    .toMatchObject([{ location: "Indoors", durationMin: 120, coachId: world.admin.id, state: "cancelled" }]);
});

test("a session locks after 7 days, and an old one opens from the server", async ({ phone, world, backend }) => {
  const session = await world.plan({ startsAt: "2024-05-04T09:00:00Z" });
  await world.log("1110", { sessionId: session.id });
  await world.coach.call("finishSession", { params: session });
  backend.travel(8 * 86_400_000);
  const page = await phone(world.coach);
  await page.goto("/app/sessions");
  await page.getByRole("radio", { name: "Past" }).click();
  await button(page, "Show earlier sessions").click();
  await button(page, /Saturday session/).click();
  await expect(group(page, "Result for Ava Stone")).toContainText("75% · 3 of 4");
  await expect(text(page, "Locked")).toBeVisible();
  await inspect(page, "session-locked");
  await button(page, `Options for ${session.title}`).click();
  await expect(button(sheet(page), /Edit|Duplicate/)).toHaveText([/Duplicate/]);
});

test("saving scrolls to a picker's error that is off the screen", async ({ phone, world }) => {
  const page = await phone(world.coach);
  await button(page, "Plan a session").click();
  await field(page, "Title").fill("Groms");
  await button(page, "Save session").click();
  await expect(text(page, "Choose at least one skill.")).toBeInViewport();
});

test("the planner asks for a first skill when the academy has none", async ({ backend, phone }) => {
  const page = await phone(await foundAcademy(backend.url));
  await page.goto("/app/plan");
  await expect(button(page, "Add a skill")).toBeVisible();
  await expect(button(page, "Save session")).toBeHidden();
});

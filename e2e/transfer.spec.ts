import { readFile } from "node:fs/promises";
import { foundAcademy, newEmail } from "../dev/harness/person";
import { buildRosterCsv, extractZip } from "../dev/harness/sheets";
import { button, field, group, heading, sheet, tapMarks, text } from "./support/app";
import { expect, test } from "./support/fixtures";
import { inspect } from "./support/inspect";

const radio = (scope, name) => scope.getByRole("radio", { name, exact: typeof name === "string" });

async function chooseFile(page, content, name = "Spring term.csv") {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    button(page, /^(Choose a|Change) file/).click(),
  ]);
  await chooser.setFiles({ name, mimeType: "text/csv", buffer: Buffer.from(content) });
}

async function downloadFile(page, label) {
  const [file] = await Promise.all([page.waitForEvent("download"), button(page, label).click()]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

test("from sign-up to a logged first attempt, by way of a starter curriculum and a 120-row roster", async ({
  phone,
  backend,
}) => {
  const page = await phone();
  await button(page, "Start an academy").click();
  for (const [label, value] of Object.entries({
    "Your name": "Olive Owner",
    "E-mail": newEmail(),
    Password: "a long password",
  }))
    await field(page, label).fill(value);
  await button(page, "Create account").click();
  await field(page, "Academy name").fill("Moving In Academy");
  await button(page, "Create academy").click();

  await expect(heading(page, "Add your first skill")).toBeVisible();
  await button(page, "Use a starter curriculum").click();
  await radio(page, "BMX").click();
  await expect(group(page, "Level 1: Safe start")).toContainText("Bike check");
  await inspect(page, "starter-curricula");
  await button(page, "Add BMX").click();

  await expect(heading(page, "Add your first athlete")).toBeVisible();
  await button(page, "Import a spreadsheet").click();
  await chooseFile(page, buildRosterCsv(120));
  await expect(text(page, "Adds 120 athletes, 60 parents.")).toBeVisible();
  await inspect(page, "import-preview");
  await button(page, "Save import").click();
  await expect(heading(page, "Roster imported")).toBeVisible();
  await expect(text(page, "60 invites not sent yet")).toBeVisible();
  await inspect(page, "import-done");
  await button(page, "Done").click();

  await button(page, "Plan a session").click();
  await field(page, "Title").fill("First Saturday");
  for (const [picker, search, title] of [
    ["Choose athletes", "Zoë Lund", "Athletes"],
    ["Choose skills", "Bike check", "Skills"],
  ]) {
    await button(page, picker).click();
    await field(sheet(page, title), "Search").fill(search);
    await sheet(page, title).getByRole("checkbox", { name: search }).click();
    await button(sheet(page, title), "Done").click();
  }
  await button(page, "Save session").click();
  await button(page, "Start logging").click();
  await tapMarks(page, "Zoë Lund", "1");
  const attemptsQuery = `select display_name, skills.name, landed from attempts join members on members.id = athlete_id
    join skills on skills.id = skill_id where display_name = 'Zoë Lund'`;
  await expect
    .poll(async () => (await backend.context.pool.query(attemptsQuery)).rows)
    .toEqual([{ display_name: "Zoë Lund", name: "Bike check", landed: true }]);
});

test("corrected columns and answered questions apply to the saved results", async ({ phone, world }) => {
  const page = await phone(world.admin, { viewport: { width: 1280, height: 900 }, isMobile: false });
  await page.goto("/app/import");
  await radio(page, /^Competition results/).click();
  await chooseFile(page, "Event;Date;Rider;Rang\nJam;01/02/2026;Ava Stone;2\nJam;01/02/2026;Rival Rider;1");
  await button(page, /^Rang/).click();
  await inspect(page, "import-column-picker");
  await field(sheet(page), "Search").fill("plac");
  await radio(sheet(page), "Placing").click();
  await expect(button(page, /^Rang/)).toContainText("Placing");
  await expect(button(page, "Save import")).toBeHidden();
  await radio(page, "1 February 2026").click();
  await radio(page, "Leave their rows out").click();
  await expect(text(page, "Adds 1 competition, 1 result. Leaves out 1 result.")).toBeVisible();
  await inspect(page, "import-laptop");
  await radio(page, "Left out · 1").click();
  await expect(text(page, "Rival Rider: Jam")).toBeVisible();
  await button(page, "Save import").click();
  await expect(heading(page, "Competition results imported")).toBeVisible();
  const { items } = await world.parent.call("listAthleteCompetitions", { params: world.athlete });
  expect(items).toMatchObject([{ date: "2026-02-01", placing: 2 }]);
});

test.describe("a curriculum import on a small phone", () => {
  const validFile = "Discipline,Level,Skill\nBMX,Level 1,Track stand";
  let page = null;

  test.beforeEach(async ({ phone, backend }) => {
    page = await phone(await foundAcademy(backend.url), { viewport: { width: 360, height: 740 } });
    await page.goto("/app/import/curriculum");
  });

  test("accepts its own downloaded template", async () => {
    const template = await downloadFile(page, "Download a template");
    await inspect(page, "import-start");
    await chooseFile(page, template.bytes, template.name);
    await expect(text(page, "Adds 1 discipline, 2 levels, 2 skills.")).toBeVisible();
  });

  test("refuses a file over 5 MB", async () => {
    await chooseFile(page, Buffer.alloc(5.3e6, "a"));
    await expect(text(page, /This file is over 5 MB/)).toBeVisible();
  });

  test("can't be saved while a row has a problem", async () => {
    await chooseFile(page, `${validFile}\nBMX,Level 1,Hop, high`, "Spring term (final, with Cal's changes).csv");
    await expect(group(page, "Problems")).toContainText("Row 3: There is an extra cell, “high”");
    await expect(button(page, "Save import")).toBeHidden();
    await inspect(page, "import-problem");
  });

  test("retries a save that failed offline", async () => {
    await chooseFile(page, validFile);
    await expect(text(page, "Ready to import")).toBeVisible();
    await page.context().setOffline(true);
    await button(page, "Save import").click();
    await expect(text(page, "Can't connect")).toBeVisible();
    await inspect(page, "import-offline");
    await page.context().setOffline(false);
    await button(page, "Retry").click();
    await expect(text(page, "Added 1 discipline, 1 level, 1 skill.")).toBeVisible();
  });

  test("asks before Back discards the preview", async () => {
    await chooseFile(page, validFile);
    await expect(text(page, "Ready to import")).toBeVisible();
    await button(page, "Back").click();
    await button(sheet(page, "Leave without importing?"), "Leave").click();
    await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
  });
});

test("a parent downloads their own family's data", async ({ phone, world }) => {
  const page = await phone(world.parent);
  await page.goto("/app/export");
  await page.getByRole("switch", { name: "Include clips" }).click();
  await inspect(page, "export");
  const { name, bytes } = await downloadFile(page, "Download");
  expect(name).toMatch(/^rollaway-\d{4}-\d\d-\d\d\.zip$/);
  const roster = (await extractZip(bytes))["roster.csv"].toString();
  expect(roster).toContain("Ava Stone");
  expect(roster).not.toContain("Rivers");
});

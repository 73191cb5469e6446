import { dayOf, instantAt, shiftDay } from "@rollaway/progress";
import { button, field, group, heading, openTab, sheet, text } from "./support/app";
import { expect, test } from "./support/fixtures";
import { inspect } from "./support/inspect";

const LAPTOP = { viewport: { width: 1366, height: 900 } };
const ZONE = "Europe/London";
const daysAgo = (days) => shiftDay(dayOf(Date.now(), ZONE), -days);
const region = (page, name) => page.getByRole("region", { name });

async function hold(world, day, marks, target = {}) {
  const params = await world.plan({ startsAt: instantAt(day, "12:00", ZONE) });
  await world.log(marks, { sessionId: params.id, ...target });
  await world.coach.call("finishSession", { params });
}

/** Ava goes from 3 of 10 to 8 of 10 this term, and masters the skill. */
async function trainAva(world) {
  const term = { name: "Summer term", from: daysAgo(40), to: daysAgo(-40) };
  await world.admin.call("updateAcademy", { body: { terms: [term] } });
  await hold(world, daysAgo(35), "0001000101");
  await hold(world, daysAgo(7), "1101110111");
  const params = { id: world.athlete.id, skillId: world.skill.id };
  await world.coach.call("setSkillState", { params, body: { from: "not_started", to: "mastered" } });
}

async function choose(page, chip, option) {
  await button(page, chip).click();
  await sheet(page).getByRole("radio", { name: option }).click();
}

test("the admin's Home leads to the dashboard, which filters by dates and discipline", async ({ phone, world }) => {
  const add = async (name, body) => (await world.admin.call(name, { body })).item;
  const level = await add("createLevel", {
    name: "Basics",
    disciplineId: (await add("createDiscipline", { name: "Skateboarding" })).id,
  });
  const ollie = await add("createSkill", { name: "Ollie", levelId: level.id });
  await trainAva(world);
  await hold(world, daysAgo(14), "10000", { athleteId: world.otherAthleteId, skillId: ollie.id });
  await hold(world, "2024-04-13", "1110");

  const page = await phone(world.admin);
  await expect(group(page, "Active athletes")).toContainText("2Active athletes");
  await expect(group(page, "Mastered this term")).toContainText("1Mastered this term");
  await expect(page.getByRole("img", { name: /^Landing rate by week/ })).toHaveAccessibleName(
    /30%, 3 of 10.*20%, 1 of 5.*80%, 8 of 10/,
  );
  await inspect(page, "home-admin");

  await button(page, "Dashboard").click();
  await expect(group(page, "Landing rate")).toContainText("48%Landing rate12 of 25");
  await expect(region(page, "Landing rate by level")).toContainText(/Level 155% · 11 of 20.*Basics20% · 1 of 5/);
  await expect(group(page, "Cal Coach")).toContainText("3Sessions25Attempts");
  await inspect(page, "dashboard");
  await page.setViewportSize(LAPTOP.viewport);
  await inspect(page, "dashboard-laptop");
  const [left, right] = [
    await region(page, "Sessions by week").boundingBox(),
    await region(page, "Landing rate by week").boundingBox(),
  ];
  expect([right.y, right.x + right.width - left.x > 1000]).toEqual([left.y, true]);

  await page.getByRole("radio", { name: "BMX" }).click();
  await expect(group(page, "Landing rate")).toContainText("11 of 20");
  await choose(page, /^Period/, /^Last 30 days/);
  await expect(group(page, "Landing rate")).toContainText("8 of 10");
  await choose(page, /^Period/, /^Other dates/);
  await field(page, "Last day").fill("2024-04-21");
  await button(page, "Show these dates").click();
  await expect(text(page, "The last day can't be before the first.")).toBeVisible();
  await field(page, "First day").fill("2024-04-08");
  await button(page, "Show these dates").click();
  await expect(group(page, "Sessions per week")).toContainText("0.5Sessions per week1 completed");

  await page.context().setOffline(true);
  await expect(text(page, "These figures may be out of date")).toBeVisible();
  await expect(group(page, "Landing rate")).toContainText("3 of 4");
  await page.getByRole("radio", { name: "Skateboarding" }).click();
  await expect(heading(page, "Can't connect")).toBeVisible();
  await page.context().setOffline(false);
  await expect(group(page, "Landing rate")).toContainText("—Landing rateNo attempts");
  await inspect(page, "dashboard-empty");
});

test("academy settings save the name, the time zone and terms that don't overlap", async ({ phone, world }) => {
  const page = await phone(world.admin, { viewport: { width: 360, height: 800 } });
  await openTab(page, "Academy");
  await button(page, /^Academy settings/).click();
  await field(page, "Academy name").fill("Southside Academy");
  await button(page, /^Time zone/).click();
  await sheet(page).getByRole("searchbox").fill("auckland");
  await sheet(page).getByRole("radio", { name: "Pacific / Auckland" }).click();
  const terms = [
    { name: "Spring", from: "2024-01-08", to: "2024-04-15" },
    { name: "Summer", from: "2024-04-15", to: "2024-07-19" },
  ];
  for (const [index, { name, from, to }] of terms.entries()) {
    await button(page, "Add a term").click();
    const card = group(page, `Term ${index + 1}`);
    await field(card, "Term name").fill(name);
    await field(card, "First day").fill(from);
    await field(card, "Last day").fill(to);
  }
  await button(page, "Save settings").click();
  await expect(text(page, "Terms can't overlap.")).toBeVisible();
  await inspect(page, "academy-settings");

  terms[0].to = "2024-03-28";
  await field(group(page, "Term 1"), "Last day").fill(terms[0].to);
  await button(page, "Save settings").click();
  await expect(text(page, "Settings saved")).toBeVisible();
  expect((await world.admin.call("getAcademy", {})).item).toMatchObject({
    name: "Southside Academy",
    timezone: "Pacific/Auckland",
    terms,
  });
});

/** Presses Print, and resolves with the page that the browser's dialog was opened on. */
async function print(page) {
  await page.evaluate(() => {
    window.printed = new Promise((resolve) => {
      const listen = ({ target: { contentWindow: frame } }) =>
        frame?.addEventListener("beforeprint", () => {
          const fonts = [...frame.document.fonts].map((font) => `${font.family} ${font.status}`);
          resolve({ fonts, html: `<!doctype html>${frame.document.documentElement.outerHTML}` });
        });
      document.addEventListener("load", listen, true);
    });
  });
  await button(page, "Print or save as PDF").click();
  return page.evaluate(() => window.printed);
}

test("one tap gives a parent their child's report, in the app's typeface, with HTML kept as text", async ({
  phone,
  world,
}) => {
  const displayName = "Ava <i>Stone</i>";
  await world.admin.call("updateMember", { params: world.athlete, body: { displayName } });
  await trainAva(world);
  const page = await phone(world.parent);
  await openTab(page, "Progress");
  await button(page, /report/i).click();
  const report = page.frameLocator("iframe").first();
  await expect(report.getByRole("heading", { level: 1 })).toHaveText(displayName);
  await expect(report.getByRole("row", { name: "Bunny hop" })).toContainText(
    /Mastered.*30% 3 of 10.*80% 8 of 10.*\+50 pts/s,
  );
  await expect(report.locator("body")).not.toContainText("Ben");
  // Axe is a script, which the frame's sandbox would stop.
  await page.locator("iframe[sandbox=allow-same-origin]").evaluate((frame) => {
    frame.removeAttribute("sandbox");
    frame.srcdoc += " ";
    return new Promise((loaded) => frame.addEventListener("load", loaded));
  });
  await inspect(page, "term-report");
  expect(await print(page)).toEqual({
    fonts: ["Outfit loaded", "Outfit loaded"],
    html: expect.stringContaining("+50 pts"),
  });
});

test("staff print a whole group, with each athlete on a sheet of their own", async ({ phone, world }) => {
  for (const id of [world.athlete.id, world.otherAthleteId])
    await world.admin.call("updateMember", { params: { id }, body: { groups: ["Groms"] } });
  await trainAva(world);
  const page = await phone(world.admin, LAPTOP);
  await openTab(page, "Academy");
  await button(page, /^Term reports/).click();
  await choose(page, /^Report for/, /^Groms/);
  await expect(page.frameLocator("iframe").getByRole("heading", { level: 1 })).toHaveText(["Ava Stone", "Ben Rivers"]);
  const { html } = await print(page);

  const paper = await page.context().newPage();
  await paper.goto("/health");
  await paper.setContent(html);
  for (const format of ["A4", "Letter"])
    expect(String(await paper.pdf({ format })).match(/\/Type \/Page\b/g), format).toHaveLength(2);
});

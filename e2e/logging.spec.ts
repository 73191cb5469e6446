import {
  button,
  chooseFromMenu,
  field,
  group,
  heading,
  openTab,
  sheet,
  signIn,
  tapMarks,
  text,
  whenInstalled,
} from "./support/app";
import { inspect } from "./support/inspect";
import { expect, test } from "./support/midday";

const countOf = (page, name) => group(page, name).getByTestId("attempt-count");

async function serverResult(world, session) {
  const { attempts, landings } = (
    await world.admin.call("getSessionResult", { params: { id: session.id, athleteId: world.athlete.id } })
  ).item;
  return { attempts, landings };
}

test("acceptance 4: ten attempts logged offline show 80%, and reach the server exactly once", async ({
  phone,
  world,
  backend,
}) => {
  const session = await world.plan();
  await world.log("1", { sessionId: session.id, athleteId: world.otherAthleteId });
  const page = await phone(world.coach);
  await inspect(page, "home-coach");
  await button(page, "Continue logging").click();
  await page.context().setOffline(true);
  await tapMarks(page, "Ava Stone", "1101110111");
  await inspect(page, "logger");
  await button(page, "Finish").click();
  await button(page, "Finish session").click();
  await expect(heading(page, "Results")).toBeVisible();
  await expect(group(page, "Result for Ava Stone")).toContainText("80% · 8 of 10");
  await inspect(page, "result-staff");
  expect(await serverResult(world, session)).toEqual({ attempts: 0, landings: 0 });

  await page.context().setOffline(false);
  await expect(text(page, "Everything is synced.")).toBeVisible();
  expect(await serverResult(world, session)).toEqual({ attempts: 10, landings: 8 });
  const { rowCount } = await backend.context.pool.query("select from attempts where athlete_id = $1", [
    world.athlete.id,
  ]);
  expect(rowCount).toBe(10);
  await expect(group(page, "Result for Ava Stone")).toContainText("80% · 8 of 10");
});

test("Finish makes only the suggested changes that the coach ticks, and keeps a note for the family", async ({
  phone,
  world,
}) => {
  await world.plan();
  const coach = await phone(world.coach);
  await button(coach, "Start logging").click();
  await tapMarks(coach, "Ava Stone", "0111101111");
  await tapMarks(coach, "Ben Rivers", "1");
  await button(coach, "Finish").click();
  await coach.getByRole("checkbox", { name: "Bunny hop: Mastered?" }).click();
  await expect(text(coach, "This rests on one good day.")).toBeVisible();
  await field(group(coach, "Result for Ava Stone"), "Note for the family").fill("Best session yet");
  await inspect(coach, "finish");
  await button(coach, "Finish session").click();
  await expect(group(coach, "Result for Ben Rivers")).not.toContainText("Learning");
  await expect
    .poll(async () => (await world.parent.call("listSessions", { query: {} })).items[0].state)
    .toBe("completed");

  const parent = await phone(world.parent);
  await openTab(parent, "Sessions");
  await button(parent, /Saturday session/).click();
  await expect(group(parent, "Result for Ava Stone")).toContainText(/Mastered.*Bunny hop.*Best session yet/);
});

test("acceptance 6: undo takes three attempts to two, and names what it removes", async ({ phone, world }) => {
  const session = await world.plan();
  const page = await phone(world.coach);
  await button(page, "Start logging").click();
  const landedButton = button(group(page, "Ben Rivers"), "+Landed");
  const place = await landedButton.boundingBox();
  await tapMarks(page, "Ava Stone", "001");
  await expect(countOf(page, "Ava Stone")).toHaveText("3 / 10");
  await button(page, "Undo Bunny hop, landed").click();
  await expect(countOf(page, "Ava Stone")).toHaveText("2 / 10");
  await expect(button(page, "Undo Bunny hop, missed")).toBeVisible();
  await expect(button(page, "Sync status: All synced")).toBeVisible();
  expect(await serverResult(world, session)).toEqual({ attempts: 2, landings: 0 });
  expect(await landedButton.boundingBox()).toEqual(place);
  expect(place.height).toBeGreaterThanOrEqual(64);
});

test("a tap changes nothing outside its own row, the screens beneath the logger included", async ({ phone, world }) => {
  await world.plan();
  const page = await phone(world.coach);
  await button(page, /^Saturday session/).click();
  await expect(heading(page, "Plan")).toBeVisible();
  await button(page, "Start logging").click();
  await page.context().setOffline(true);
  await tapMarks(page, "Ava Stone", "1");
  await expect(button(page, "Sync status: Offline")).toBeVisible();
  const outsideChanges = await group(page, "Ava Stone").evaluateHandle((row) => {
    const changes = [];
    const observer = new MutationObserver((mutations) => {
      for (const { target } of mutations) if (!row.contains(target)) changes.push(target.textContent);
    });
    for (const screen of document.querySelectorAll("[role=main]")) {
      observer.observe(screen, { subtree: true, childList: true, characterData: true });
    }
    return changes;
  });
  await tapMarks(page, "Ava Stone", "10");
  await expect(countOf(page, "Ava Stone")).toHaveText("3 / 10");
  expect(await outsideChanges.jsonValue()).toEqual([]);
});

test("the session screen shows the new taps on the way back from the logger", async ({ phone, world }) => {
  const session = await world.plan();
  const page = await phone(world.coach);
  await page.goto(`/app/sessions/${session.id}`);
  await button(page, "Start logging").click();
  await tapMarks(page, "Ava Stone", "110");
  await button(page, "Back").click();
  await expect(group(page, "Result for Ava Stone")).toContainText("67% · 2 of 3");
});

test("a suggestion ticked at Finish stays as it was when another coach's attempts arrive", async ({ phone, world }) => {
  const session = await world.plan();
  await world.log("1", { sessionId: session.id });
  const page = await phone(world.admin);
  await page.goto(`/app/sessions/${session.id}/finish`);
  await page.getByRole("checkbox", { name: "Bunny hop: Learning?" }).click();
  await page.context().setOffline(true);
  await world.log("1111111", { sessionId: session.id });
  await page.context().setOffline(false);
  await expect(group(page, "Result for Ava Stone")).toContainText("8 of 8");
  await expect(page.getByRole("checkbox", { checked: true })).toContainText("Bunny hop: Learning?");
});

test("acceptance 12: a parent is refused another athlete's result", async ({ phone, world }) => {
  const session = await world.plan({ athleteIds: [world.otherAthleteId] });
  await world.log("11", { sessionId: session.id, athleteId: world.otherAthleteId });
  const page = await phone(world.parent);
  const headers = { Authorization: `Bearer ${world.parent.tokens.accessToken}` };
  expect(
    (await page.request.get(`/sessions/${session.id}/results/${world.otherAthleteId}`, { headers })).status(),
  ).toBe(403);
  await page.goto(`/app/sessions/${session.id}`);
  await expect(heading(page, /Access refused/)).toBeVisible();
  await inspect(page, "access-refused");
  expect(await page.content()).not.toContain("Ben Rivers");
});

test("undo asks first when another coach logged the attempt", async ({ phone, world }) => {
  const session = await world.plan();
  await world.log("1", { sessionId: session.id });
  const page = await phone(world.admin);
  await page.goto(`/app/sessions/${session.id}/log`);
  await button(page, "Undo Bunny hop, landed").click();
  await expect(sheet(page)).toContainText("Cal Coach logged Bunny hop, landed.");
  await inspect(page, "confirm");
  await button(page, "Undo it").click();
  await expect(countOf(page, "Ava Stone")).toHaveText("0 / 10");
});

test("with no network, and after a restart, a coach plans, logs and finishes", async ({ phone, world }) => {
  const page = await phone(world.coach);
  await whenInstalled(page);
  await page.context().setOffline(true);
  await page.reload();
  await button(page, "Plan a session").click();
  await field(page, "Title").fill("No signal");
  await button(page, "Choose athletes").click();
  await page.getByRole("checkbox", { name: "Ava Stone" }).click();
  await button(page, "Done").click();
  await button(page, "Choose skills").click();
  await page.getByRole("checkbox", { name: "Bunny hop" }).click();
  await button(sheet(page, "Skills"), "Done").click();
  await button(page, "Save session").click();
  await button(page, "Start logging").click();
  await tapMarks(page, "Ava Stone", "11");

  await button(page, "Add a walk-in").click();
  await page.getByRole("radio", { name: "Ben Rivers" }).click();
  await chooseFromMenu(page, "Ben Rivers", "Mark absent");
  await button(page, "Add a skill").click();
  await sheet(page).getByRole("radio", { name: "Manual" }).click();
  await tapMarks(page, "Ava Stone", "0");
  await inspect(page, "logger-extra");
  await page.reload();
  await expect(heading(page, "Manual")).toBeVisible();
  await expect(countOf(page, "Ava Stone")).toHaveText("1");
  await button(page, "Finish").click();
  await button(page, "Confirm all").click();
  await button(page, "Finish session").click();
  await expect(group(page, "Result for Ben Rivers")).toContainText("Absent");

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await world.admin.call("listSessions", { query: {} })).items[0]?.state)
    .toBe("completed");
  const [session] = (await world.admin.call("listSessions", { query: {} })).items;
  const { results } = (await world.admin.call("getSessionResults", { params: session })).item;
  expect(results).toMatchObject([
    { attempts: 3, landings: 2, changes: [{ to: "learning" }, { to: "learning" }] },
    { absent: true },
  ]);
});

test("a tap survives a reload that starts in the same task", async ({ phone, world }) => {
  const session = await world.plan();
  const page = await phone(world.coach);
  await whenInstalled(page);
  await page.context().setOffline(true);
  await page.goto(`/app/sessions/${session.id}/log`);
  for (let tapCount = 1; tapCount <= 8; tapCount++) {
    const reloaded = page.waitForEvent("load");
    await button(group(page, "Ava Stone"), "+Landed").evaluate((element) => {
      element.click();
      location.reload();
    });
    await reloaded;
    await expect(countOf(page, "Ava Stone")).toHaveText(`${tapCount} / 10`);
  }
});

test("a tap on a toast reaches the button beneath it", async ({ phone, world }) => {
  await world.plan();
  const page = await phone(world.coach);
  await button(page, "Start logging").click();
  await page.context().setOffline(true);
  await tapMarks(page, "Ava Stone", "1");
  await expect(text(page, "You're offline")).toBeInViewport({ ratio: 1 });
  // Without `force`, Playwright would wait for a toast that intercepts the click to hide.
  await button(page, "Back").click({ force: true });
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
});

test("attempts for a cancelled session wait in Not saved, and move into a copy", async ({ phone, world }) => {
  const session = await world.plan();
  const page = await phone(world.coach);
  await button(page, "Start logging").click();
  await page.context().setOffline(true);
  await tapMarks(page, "Ava Stone", "1101");
  await button(page, "Undo Bunny hop, landed").click();
  await world.admin.call("cancelSession", { params: session });
  await page.context().setOffline(false);
  await button(page, "See what wasn't saved").click();
  await expect(group(page, "Not saved")).toContainText("This session was cancelled.");
  await inspect(page, "not-saved");
  await button(page, "Move into a copy of the session").click();
  await expect(group(page, "Result for Ava Stone")).toContainText("67% · 2 of 3");
  await expect(page).toHaveURL(/\/sessions\/[\w-]+$/);
  const copy = { id: page.url().split("/").at(-1) };
  await expect(async () => expect(await serverResult(world, copy)).toEqual({ attempts: 3, landings: 2 })).toPass();
});

test("a second tab takes over the queue, and no tap is lost or doubled", async ({ phone, world }) => {
  const session = await world.plan();
  const first = await phone(world.coach);
  await whenInstalled(first);
  await button(first, "Start logging").click();
  await first.context().setOffline(true);
  await tapMarks(first, "Ava Stone", "11");
  const second = await first.context().newPage();
  await second.goto(first.url());
  await expect(heading(first, "Rollaway is open in another tab")).toBeVisible();
  await inspect(first, "other-tab");
  await tapMarks(second, "Ava Stone", "0");
  await button(first, "Use it here").click();
  await expect(countOf(first, "Ava Stone")).toHaveText("3 / 10");
  await first.context().setOffline(false);
  await expect.poll(() => serverResult(world, session)).toEqual({ attempts: 3, landings: 2 });
});

test("an ended sign-in pauses the queue, and logging goes on until the coach is back", async ({ phone, world }) => {
  const session = await world.plan();
  const page = await phone(world.coach);
  await button(page, "Start logging").click();
  const { password } = world.coach;
  await world.coach.call("changePassword", { body: { currentPassword: password, password } });
  await tapMarks(page, "Ava Stone", "1");
  await expect(button(page, "Sync status: Needs attention")).toBeVisible();
  await tapMarks(page, "Ava Stone", "0");
  await button(page, "Back").click();
  await inspect(page, "home-expired");
  await button(page, "Sign in").click();
  await signIn(page, world.coach);
  await expect.poll(() => serverResult(world, session)).toEqual({ attempts: 2, landings: 1 });
});

test("the logger skips a planned skill that was deleted", async ({ phone, world }) => {
  await world.plan();
  await world.admin.call("deleteSkill", { params: world.skill });
  const page = await phone(world.coach);
  await button(page, "Start logging").click();
  await expect(heading(page, world.otherSkill.name)).toBeVisible();
  await expect(page.getByText("Deleted skill").filter({ visible: true })).toHaveCount(0);
});

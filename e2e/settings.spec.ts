import { join, logIn, signUp } from "../dev/harness/person";
import {
  button,
  field,
  heading,
  radio,
  readStorage,
  reloadAfterWrites,
  sheet,
  signIn,
  submitSignIn,
  text,
} from "./support/app";
import { expect, test } from "./support/fixtures";
import { inspect } from "./support/inspect";

const LONG_NAME = "Calliope Featherstonehaugh-Cholmondeley";

async function listMemberNames(admin) {
  return (await admin.call("listMembers", {})).items.map((member) => member.displayName);
}

async function openSettings(phone, person) {
  const page = await phone(person);
  await button(page, "Settings").click();
  return page;
}

async function saveName(page, name) {
  await button(page, "Edit profile").click();
  await field(page, "Your name").fill(name);
  await button(page, "Save profile").click();
}

test("a coach changes their name", async ({ phone, world }) => {
  const page = await openSettings(phone, world.coach);
  await saveName(page, LONG_NAME);
  await expect(heading(page, LONG_NAME)).toBeVisible();
  await inspect(page, "settings");
  await expect.poll(() => listMemberNames(world.admin)).toContain(LONG_NAME);
});

test("leaving an edited profile asks first", async ({ phone, world }) => {
  const page = await openSettings(phone, world.parent);
  await button(page, "Edit profile").click();
  await field(page, "Your name").fill("Unsaved Name");
  await inspect(page, "profile");
  await button(page, "Back").click();
  await expect(sheet(page)).toContainText("Discard your changes?");
});

test("an athlete's profile form has their athlete details", async ({ phone, world }) => {
  const page = await openSettings(phone, world.athlete);
  await button(page, "Edit profile").click();
  await expect(field(page, "Birth year")).toBeVisible();
});

test("the password changes only with the current password", async ({ phone, backend, world }) => {
  const page = await openSettings(phone, world.coach);
  await button(page, "Change password").click();
  await field(page, "Current password").fill("wrong password");
  await field(page, "New password").fill("a new password");
  await button(page, "Save password").click();
  await expect(text(page, "That password isn't right.")).toBeVisible();
  await inspect(page, "change-password");

  await field(page, "Current password").fill(world.coach.password);
  await button(page, "Save password").click();
  await expect(heading(page, "Settings")).toBeVisible();
  await expect(logIn(backend.url, { ...world.coach, password: "a new password" })).resolves.toBeDefined();
});

test("the chosen appearance overrides the system's until it is set to Automatic", async ({ phone, world }) => {
  const page = await openSettings(phone, world.coach);
  await radio(page, "Dark").click();
  await expect(page.locator("html")).toContainClass("dark");
  await reloadAfterWrites(page);
  await expect(radio(page, "Dark")).toBeChecked();
  await expect(page.locator("html")).toContainClass("dark");
  await radio(page, "Automatic").click();
  await expect(page.locator("html")).toContainClass("light");
});

test("a coach who switches to their parent membership sees only their own child", async ({ phone, backend, world }) => {
  const { admin, coach, athlete } = world;
  await join(backend, admin, {
    role: "parent",
    displayName: "Cal Coach",
    email: coach.email,
    athleteIds: [athlete.id],
  });
  const page = await phone(coach);
  await page.getByRole("tab", { name: "Athletes" }).click();
  await expect(button(page, /Ben Rivers/)).toBeVisible();
  await button(page, "Settings").click();
  await inspect(page, "settings-memberships");
  await radio(page, /^Parent/).click();
  await expect(page.getByRole("tab", { name: "Progress" })).toBeVisible();
  expect(await page.content()).not.toContain("Ben Rivers");
});

test("the privacy page opens without a sign-in", async ({ phone }) => {
  const page = await phone();
  await button(page, "Start an academy").click();
  await button(page, "What we store, and who sees it").click();
  await expect(heading(page, "Clips and feedback")).toBeVisible();
  await inspect(page, "privacy");
});

test("signing out names the unsent work that would be lost", async ({ phone, world }) => {
  const page = await openSettings(phone, world.parent);
  await page.context().setOffline(true);
  await saveName(page, "Patricia Stone");
  await button(page, "Sign out").click();
  await expect(sheet(page)).toContainText("1 unsent change");
  await inspect(page, "sign-out-unsent");
});

test("signing out wipes the browser's storage", async ({ phone, world }) => {
  const page = await openSettings(phone, world.parent);
  await button(page, "Sign out").click();
  await button(sheet(page), "Sign out").click();
  await expect(button(page, "Sign in")).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain("Stone");
});

test("an account deletion that failed offline succeeds on retry", async ({ phone, backend, world }) => {
  const page = await openSettings(phone, world.athlete);
  await button(page, "Delete account").click();
  await field(page, "Your password").fill(world.athlete.password);
  await page.context().setOffline(true);
  await button(page, "Delete my account").click();
  await expect(text(page, "Can't connect")).toBeVisible();
  await inspect(page, "delete-account");

  await page.context().setOffline(false);
  await button(page, "Retry").click();
  await expect(button(page, "Sign in")).toBeVisible();
  await expect(logIn(backend.url, world.athlete)).rejects.toThrow();
});

test("the deletion URL works for a signed-out account with no academy", async ({ phone, backend }) => {
  const person = await signUp(backend.url, "Nia Newcomer");
  const page = await phone();
  await page.goto("/app/settings/delete-account");
  await submitSignIn(page, person);
  await field(page, "Your password").fill(person.password);
  await button(page, "Delete my account").click();
  await expect(button(page, "Sign in")).toBeVisible();
  await expect(logIn(backend.url, person)).rejects.toThrow();
});

test("a link opened while signed out opens after sign-in, with the tabs behind it", async ({ phone, world }) => {
  const page = await phone();
  await page.goto(`/app/members/${world.coach.id}`);
  await submitSignIn(page, world.admin);
  await expect(heading(page, "Cal Coach")).toBeVisible();
  await button(page, "Back").click();
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
});

test("a link opened while signed out survives a reload of the sign-in page", async ({ phone, world }) => {
  const page = await phone();
  await page.goto(`/app/members/${world.coach.id}`);
  await expect(page).toHaveURL(/\/app\/sign-in/);
  await page.reload();
  await submitSignIn(page, world.admin);
  await expect(heading(page, "Cal Coach")).toBeVisible();
});

test("a link opened during a failing first sync opens once the sync succeeds", async ({ phone, world }) => {
  const page = await phone();
  const isPull = (url) => url.pathname === "/sync";
  await page.context().route(isPull, (route) => route.abort());
  await submitSignIn(page, world.coach);
  await expect(heading(page, "Dropping in")).toBeVisible();
  await page.goto("/app/athletes");
  await expect(heading(page, "Can't connect")).toBeVisible();
  await inspect(page, "first-sync-failed");

  await page.context().unroute(isPull);
  await expect(button(page, /Ben Rivers/)).toBeVisible({ timeout: 60_000 });
});

test("the only admin is asked to hand over before deleting their account", async ({ phone, world }) => {
  const page = await openSettings(phone, world.admin);
  await button(page, "Delete account").click();
  await expect(heading(page, "You're the only admin")).toBeVisible();
  await inspect(page, "last-admin");
  await button(page, "Choose a new admin").click();
  await expect(heading(page, "Members")).toBeVisible();
});

test("the academy is deleted only once its full name is typed", async ({ phone, world }) => {
  const page = await openSettings(phone, world.admin);
  await button(page, "Delete academy").click();
  await field(page, "Academy name").fill("Northside");
  await field(page, "Your password").fill(world.admin.password);
  await button(page, "Delete this academy").click();
  await expect(page.getByRole("alert")).toContainText("Type “Northside Academy” to confirm.");
  await inspect(page, "delete-academy");

  await field(page, "Academy name").fill("northside academy");
  await button(page, "Delete this academy").click();
  await expect(heading(page, "Name your academy")).toBeVisible();
});

// Uses `page` instead of `phone`, because React logs the render error to the console.
test("a retry after a render error restarts on Home with the queued change kept", async ({ page, backend, world }) => {
  await page.goto(backend.url);
  await signIn(page, world.parent);
  await button(page, "Settings").click();
  // Makes the avatar throw while it computes the initials "QQ".
  const restoreToUpperCase = await page.evaluateHandle(() => {
    const { toUpperCase } = String.prototype;
    String.prototype.toUpperCase = function () {
      if (String(this) === "QQ") throw new Error("Injected render error");
      return toUpperCase.call(this);
    };
    return () => Object.assign(String.prototype, { toUpperCase });
  });
  await saveName(page, "Quinn Quartz");
  await expect(heading(page, "Rollaway took a fall")).toBeVisible();
  await inspect(page, "crash");

  await restoreToUpperCase.evaluate((restore) => void restore());
  await button(page, "Try again").click();
  await expect(heading(page, "Hi, Quinn")).toBeVisible();
  await expect.poll(() => listMemberNames(world.admin)).toContain("Quinn Quartz");
});

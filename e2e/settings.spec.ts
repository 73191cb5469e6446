import { join, logIn, signUp } from "../dev/harness/person";
import { button, field, heading, openTab, sheet, signIn, text } from "./support/app";
import { expect, test } from "./support/fixtures";
import { inspect } from "./support/inspect";

const radio = (page, name) => page.getByRole("radio", { name });
const names = async (admin) => (await admin.call("listMembers", {})).items.map((member) => member.displayName);

async function rename(page, name) {
  await button(page, "Edit profile").click();
  await field(page, "Your name").fill(name);
  await button(page, "Save profile").click();
  await expect(heading(page, name)).toBeVisible();
}

test("a coach who is also a parent edits their profile, password and appearance, and switches membership", async ({
  phone,
  backend,
  world,
}) => {
  const { admin, coach, athlete } = world;
  await join(backend, admin, {
    role: "parent",
    displayName: "Cal Coach",
    email: coach.email,
    athleteIds: [athlete.id],
  });
  const page = await phone(coach);
  await button(page, "Settings").click();
  await rename(page, "Calliope Featherstonehaugh-Cholmondeley");
  await expect.poll(() => names(admin)).toContain("Calliope Featherstonehaugh-Cholmondeley");
  await expect(button(page, /^Export|^Delete academy/)).toHaveCount(0);
  await inspect(page, "settings");

  await button(page, /^Privacy/).click();
  await expect(button(page, /^Contact support/)).toContainText("hello@rollaway.test");
  await inspect(page, "privacy");
  await button(page, "Back").click();

  await button(page, "Change password").click();
  await field(page, "Current password").fill("a wrong guess");
  await field(page, "New password").fill("a brand new password");
  await button(page, "Save password").click();
  await expect(text(page, "That password isn't right.")).toBeVisible();
  await inspect(page, "change-password");
  await field(page, "Current password").fill(coach.password);
  await button(page, "Save password").click();
  await expect(heading(page, "Settings")).toBeVisible();
  await logIn(backend.url, { ...coach, password: "a brand new password" });

  await radio(page, "Dark").click();
  await expect(page.locator("html")).toContainClass("dark");
  await radio(page, /^Parent/).click();
  await expect(page.getByRole("tab", { name: "Progress" })).toBeVisible();
  await button(page, "Settings").click();
  await expect(button(page, "Export data")).toBeVisible();
  await page.reload();
  await expect(radio(page, "Dark")).toBeChecked();
  await expect(page.locator("html")).toContainClass("dark");
  await radio(page, "Automatic").click();
  await expect(page.locator("html")).toContainClass("light");
});

test("signing out asks first only when there is unsent work", async ({ phone, world }) => {
  const page = await phone(world.parent);
  await button(page, "Settings").click();
  await page.context().setOffline(true);
  await rename(page, "Patricia Stone");
  await button(page, "Sign out").click();
  await expect(sheet(page)).toContainText("1 unsent change");
  await inspect(page, "sign-out-unsent");
  await button(sheet(page), "Stay signed in").click();

  await page.context().setOffline(false);
  await expect(button(page, /^Sync status/)).toContainText("All synced");
  await button(page, "Sign out").click();
  await expect(button(page, "Sign in")).toBeVisible();
  expect(await names(world.admin)).toContain("Patricia Stone");
});

test("an athlete reaches their own details, and deletes their account in the browser", async ({
  phone,
  backend,
  world,
}) => {
  const page = await phone(world.athlete);
  await button(page, "Settings").click();
  await button(page, "Edit profile").click();
  await expect(field(page, "Birth year")).toBeVisible();
  await button(page, "Back").click();
  await button(page, "Delete account").click();
  await field(page, "Your password").fill(world.athlete.password);
  await inspect(page, "delete-account");
  await page.context().setOffline(true);
  await button(page, "Delete my account").click();
  await expect(text(page, "Can't connect")).toBeVisible();
  await page.context().setOffline(false);
  await button(page, "Retry").click();
  await expect(button(page, "Sign in")).toBeVisible();
  await expect(logIn(backend.url, world.athlete)).rejects.toThrow();
  expect(await names(world.admin)).not.toContain("Ava Stone");
});

test("an admin erases an athlete with no login, and one who was removed earlier", async ({ phone, world }) => {
  await world.admin.call("removeMember", { params: world.athlete });
  const page = await phone(world.admin);
  await openTab(page, "Academy");
  await button(page, /^Members/).click();
  for (const [filter, name] of [
    ["Athletes", /^Ben Rivers/],
    ["Removed", /^Ava Stone/],
  ]) {
    await radio(page, filter).click();
    await button(page, name).click();
    await button(page, "Erase athlete").click();
    if (filter === "Removed") await inspect(page, "erase-athlete");
    await button(sheet(page), "Erase for good").click();
    await expect(heading(page, "Nobody here")).toBeVisible();
  }
  expect((await names(world.admin)).join()).not.toMatch(/Ava|Ben/);
});

test("the last admin deletes the academy, and then their account", async ({ phone, backend, world }) => {
  const { admin } = world;
  const page = await phone(admin);
  await button(page, "Settings").click();
  await button(page, "Edit profile").click();
  await inspect(page, "profile");
  await button(page, "Back").click();
  await button(page, "Delete account").click();
  await expect(heading(page, "You're the only admin")).toBeVisible();
  await inspect(page, "last-admin");
  await button(page, "Delete the academy").click();
  await field(page, "Academy name").fill("Northside");
  await field(page, "Your password").fill(admin.password);
  await button(page, "Delete this academy").click();
  await expect(page.getByRole("alert")).toContainText("Type “Northside Academy” to confirm.");
  await inspect(page, "delete-academy");
  await field(page, "Academy name").fill("northside academy");
  await button(page, "Delete this academy").click();
  await expect(heading(page, "Name your academy")).toBeVisible();

  await button(page, "Settings").click();
  await expect(text(page, "No academy yet")).toBeVisible();
  await inspect(page, "settings-no-academy");
  await button(page, "Delete account").click();
  await field(page, "Your password").fill(admin.password);
  await button(page, "Delete my account").click();
  await expect(button(page, "Sign in")).toBeVisible();
  await signUp(backend.url, "Olive Again", admin.email);
});

test("a screen that crashes offers a retry, and the app goes on syncing afterwards", async ({
  page,
  backend,
  world,
}) => {
  await page.goto(backend.url);
  await signIn(page, world.parent);
  await button(page, "Settings").click();
  await button(page, "Edit profile").click();
  await field(page, "Your name").fill("Quinn Quartz");
  // The avatar's initials can't be drawn.
  await page.evaluate(() => {
    const { toUpperCase } = String.prototype;
    window.isBroken = true;
    String.prototype.toUpperCase = function () {
      if (window.isBroken && String(this) === "QQ") throw new Error("broken");
      return toUpperCase.call(this);
    };
  });
  await button(page, "Save profile").click();
  await expect(heading(page, "Rollaway took a fall")).toBeVisible();
  await inspect(page, "crash");
  await page.evaluate(() => delete window.isBroken);
  await button(page, "Try again").click();
  await button(page, "Settings").click();
  await expect(heading(page, "Quinn Quartz")).toBeVisible();
  await rename(page, "Quinn Stone");
  await expect.poll(() => names(world.admin)).toContain("Quinn Stone");
});

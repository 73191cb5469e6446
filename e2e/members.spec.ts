import { newEmail } from "../dev/harness/person";
import { button, field, heading, openTab, readStorage, sheet, text } from "./support/app";
import { expect, test } from "./support/fixtures";
import { inspect } from "./support/inspect";

test("an athlete is added with no login, put in a group, and found by search and filter", async ({ phone, world }) => {
  const page = await phone(world.admin);
  await openTab(page, "Athletes");
  await button(page, "Add an athlete").click();
  await field(page, "Name").fill("Zoë Müller");
  await field(page, "New group").fill("Groms");
  await button(page, "Add athlete").click();
  await expect(button(page, /Zoë Müller/)).toContainText("Groms");

  await page.goto(`/app/athletes/${world.otherAthleteId}/edit`);
  await field(page, "Birth year").fill("15");
  await button(page, "Save details").click();
  await expect(text(page, /Birth year must be/)).toBeVisible();
  await inspect(page, "athlete-form");
  await field(page, "Birth year").fill("2015");
  await page.getByRole("checkbox", { name: "Groms" }).click();
  await button(page, "Save details").click();

  await openTab(page, "Athletes");
  const listed = button(page, /Stone|Rivers|Müller/);
  await page.getByRole("radio", { name: "Groms" }).click();
  await expect(listed).toHaveText([/Ben Rivers.*Born 2015/, /Zoë/]);
  await inspect(page, "athletes");
  await field(page, "Search athletes").fill("zoe mul");
  await expect(listed).toHaveText([/Zoë/]);
});

test("an invite is resent and revoked", async ({ phone, world, backend }) => {
  const email = newEmail();
  await world.admin.call("createMember", { body: { role: "coach", displayName: "Ivy Invited", email } });
  const first = await backend.inbox.take(email);
  const page = await phone(world.admin);
  await page.goto("/app/members");
  await button(page, /Ivy Invited/).click();
  await inspect(page, "member");
  await button(page, "Resend invite").click();
  expect((await backend.inbox.take(email)).text).not.toBe(first.text);
  await button(page, "Revoke invite").click();
  await button(sheet(page), "Revoke").click();
  await expect(heading(page, "Members")).toBeVisible();
  await expect(button(page, /Ivy Invited/)).toBeHidden();
});

test("a removed parent's phone wipes its cache at next contact", async ({ phone, world }) => {
  const parent = await phone(world.parent);
  await expect.poll(() => readStorage(parent)).toContain("Ava Stone");
  const admin = await phone(world.admin);
  await admin.goto(`/app/members/${world.parent.id}`);
  await button(admin, "Remove from academy").click();
  await button(sheet(admin), "Remove").click();
  await expect(text(admin, "Member removed")).toBeVisible();
  await parent.reload();
  await expect(heading(parent, "Name your academy")).toBeVisible();
  await expect.poll(() => readStorage(parent)).not.toContain("Ava Stone");
});

test("an admin promotes a coach to admin", async ({ phone, world }) => {
  const page = await phone(world.admin);
  await page.goto(`/app/members/${world.coach.id}`);
  await button(page, "Make admin").click();
  await button(sheet(page), "Make admin").click();
  await expect(button(page, "Make coach")).toBeVisible();
  await expect
    .poll(async () => (await world.coach.call("getAccount", {})).item.members)
    .toMatchObject([{ role: "admin" }]);
});

test("an admin leaves an academy that has another admin", async ({ phone, world }) => {
  await world.admin.call("updateMember", { params: world.coach, body: { role: "admin" } });
  const page = await phone(world.admin);
  await page.goto(`/app/members/${world.admin.id}`);
  await button(page, "Leave academy").click();
  await button(sheet(page), "Leave").click();
  await expect(heading(page, "Name your academy")).toBeVisible();
});

test("an admin erases a removed athlete", async ({ phone, world }) => {
  await world.admin.call("removeMember", { params: world.athlete });
  const page = await phone(world.admin);
  await page.goto("/app/members");
  await page.getByRole("radio", { name: "Removed" }).click();
  await button(page, /^Ava Stone/).click();
  await button(page, "Erase athlete").click();
  await inspect(page, "erase-athlete");
  await button(sheet(page), "Erase for good").click();
  await expect(heading(page, "Nobody here")).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain("Ava Stone");
});

test("an admin erases a removed parent who never joined", async ({ phone, world }) => {
  const body = { role: "parent", displayName: "Ivy Invited", email: newEmail() };
  const { item: parent } = await world.admin.call("createMember", { body });
  await world.admin.call("removeMember", { params: parent });
  const page = await phone(world.admin);
  await page.goto(`/app/members/${parent.id}`);
  await button(page, "Erase parent").click();
  await button(sheet(page), "Erase for good").click();
  await expect(heading(page, "Members")).toBeVisible();
  expect(JSON.stringify(await world.admin.call("listMembers", {}))).not.toContain("Ivy");
});

test("an invalid athlete field doesn't block an invite once it is hidden", async ({ phone, world }) => {
  const page = await phone(world.admin);
  await page.goto("/app/add-member");
  await field(page, "Birth year").fill("15");
  await page.getByRole("radio", { name: "Coach" }).click();
  await field(page, "Name").fill("Nia Newcoach");
  await field(page, "E-mail").fill(newEmail());
  await button(page, "Send invite").click();
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
});

test("leaving a parent with an unsaved unlink asks first, until it is saved", async ({ phone, world }) => {
  const page = await phone(world.admin);
  await page.goto(`/app/members/${world.parent.id}`);
  await button(page, /Ava Stone/).click();
  await button(page, "Back").click();
  await button(sheet(page), "Keep editing").click();
  await inspect(page, "member-parent");

  await button(page, "Save children").click();
  await expect(text(page, "Children saved")).toBeVisible();
  await button(page, "Back").click();
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
});

import { inviteToken, newEmail, signUp } from "../dev/harness/person";
import { button, field, heading, openTab, sheet, signIn, text } from "./support/app";
import { expect, test } from "./support/fixtures";
import { inspect } from "./support/inspect";

async function startAcademy(page) {
  await button(page, "Start an academy").click();
  await field(page, "Your name").fill("Olive Owner");
  await field(page, "E-mail").fill(newEmail());
  await field(page, "Password").fill("a long password");
  await inspect(page, "sign-up");
  await button(page, "Create account").click();
  await field(page, "Academy name").fill("Northside Academy");
  await inspect(page, "create-academy");
  await button(page, "Create academy").click();
}

test("acceptance 1: a new account creates an academy and is asked for its first skill", async ({ phone }) => {
  const page = await phone();
  await inspect(page, "sign-in");
  await startAcademy(page);
  await expect(heading(page, "Add your first skill")).toBeVisible();
  await inspect(page, "home-empty");
  await openTab(page, "Academy");
  await inspect(page, "academy");
  await button(page, /^Members/).click();
  await expect(button(page, /Olive Owner/)).toContainText("Admin");
});

test("acceptance 2: a new skill shows in the curriculum and in the planner's picker", async ({ phone }) => {
  const page = await phone();
  await startAcademy(page);
  await button(page, "Add a skill").click();
  await field(page, "Skill name").fill("Bunny hop");
  await field(page, "Discipline").fill("BMX");
  await field(page, "Level").fill("Level 1");
  await inspect(page, "skill-form");
  await button(page, "Save skill").click();
  await expect(heading(page, "Add your first athlete")).toBeVisible();

  await openTab(page, "Academy");
  await button(page, /^Curriculum/).click();
  await expect(page.getByRole("radio", { name: "BMX" })).toBeChecked();
  await expect(page.getByRole("group", { name: "Level 1" })).toContainText("Bunny hop");
  await button(page, "Back").click();
  await openTab(page, "Sessions");
  await inspect(page, "sessions-empty");
  await button(page, "Plan a session").click();
  await button(page, "Choose skills").click();
  await expect(sheet(page).getByRole("checkbox", { name: "Bunny hop" })).toBeVisible();
  await inspect(page, "skill-picker");
});

test("acceptance 3: an invited parent joins and sees only their athlete", async ({ phone, world, backend }) => {
  const session = await world.plan();
  await world.log("110", { sessionId: session.id });
  await world.log("01", { sessionId: session.id, athleteId: world.otherAthleteId });
  await world.coach.call("finishSession", { params: session });

  const admin = await phone(world.admin);
  const email = newEmail();
  await admin.goto("/app/members");
  await button(admin, "Add member").click();
  await admin.getByRole("radio", { name: "Parent", exact: true }).click();
  await field(admin, "Name").fill("Sam Stone");
  await field(admin, "E-mail").fill(email);
  await button(admin, "Choose children").click();
  await admin.getByRole("checkbox", { name: "Ava Stone" }).click();
  await button(admin, "Done").click();
  await inspect(admin, "add-member");
  await button(admin, "Send invite").click();
  await expect(button(admin, /Sam Stone/)).toContainText("Invited");
  await inspect(admin, "members");

  const parent = await phone();
  await parent.goto(`/invite/${await inviteToken(backend, email)}`);
  await field(parent, "Password").fill("a long password");
  await inspect(parent, "accept-invite");
  await button(parent, "Join").click();
  await expect(heading(parent, "Hi, Sam")).toBeVisible();
  await openTab(parent, "Sessions");
  await button(parent, /Saturday session/).click();
  await expect(parent.getByRole("group", { name: "Result for Ava Stone" })).toContainText("67%");
  await inspect(parent, "result-family");
  expect(await parent.content()).not.toMatch(/Ben|Rivers|Pat Stone/);
});

test("sign-in shows a refusal inline, and an unreachable server with a retry", async ({ phone, world }) => {
  const page = await phone();
  await button(page, "Sign in").click();
  await expect(text(page, "Enter your password.")).toBeVisible();
  await field(page, "E-mail").fill(` ${world.coach.email.toUpperCase()} `);
  await field(page, "Password").fill("not the password");
  await button(page, "Sign in").click();
  await expect(text(page, "That e-mail and password don't match.")).toBeVisible();

  await field(page, "Password").fill(world.coach.password);
  await page.context().setOffline(true);
  await button(page, "Sign in").click();
  await expect(text(page, "Can't connect")).toBeVisible();
  await inspect(page, "sign-in-offline");
  await page.context().setOffline(false);
  await button(page, "Retry").click();
  await expect(heading(page, "Hi, Cal")).toBeVisible();
});

test("a forgotten password is reset with a mailed code", async ({ phone, backend }) => {
  const { email } = await signUp(backend.url, "Fran Forgetful");
  const page = await phone();
  await button(page, "Forgot password?").click();
  await field(page, "E-mail").fill(email);
  await button(page, "Send code").click();
  await field(page, "Code").fill(/\d{8}/.exec((await backend.inbox.take(email)).text)[0]);
  await field(page, "New password").fill("a newer password");
  await inspect(page, "reset-password");
  await button(page, "Set password").click();
  await expect(heading(page, "Name your academy")).toBeVisible();
});

test("a used invite says so and leads to sign-in", async ({ phone, world }) => {
  const page = await phone();
  await page.goto("/invite/0123456789abcdef");
  await expect(heading(page, /expired or was already used/)).toBeVisible();
  await button(page, "I've already joined").click();
  await signIn(page, world.parent);
});

test("Enter in the sign-in e-mail field focuses the password field", async ({ phone }) => {
  const page = await phone();
  await field(page, "E-mail").press("Enter");
  await expect(field(page, "Password")).toBeFocused();
});

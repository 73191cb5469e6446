import { bodiesIn, messageFor, say, sendAll, startThread } from "../apps/api/test/support/chat";
import { makeClip, uploadClip } from "../dev/harness/clips";
import { button, chooseFromMenu, field, group, heading, openTab, sheet, text, whenInstalled } from "./support/app";
import { expect, test } from "./support/fixtures";
import { inspect } from "./support/inspect";

const bubble = (page, hasText?) => page.getByRole("article").filter({ hasText });
const mark = (scope, name) => scope.getByRole("img", { name, exact: true });
const tab = (page, name) => page.getByRole("tab", { name, exact: true });

/** Exactly these messages show, in this order to the eye and to a screen reader. */
async function expectConversation(page, bodies) {
  const topToBottom = (nodes) =>
    nodes.sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y).map((node) => node.textContent);
  const expected = bodies.map((body) => expect.stringContaining(body));
  await expect.poll(() => bubble(page).evaluateAll(topToBottom)).toEqual(expected);
  const asRead = (list) =>
    list
      .getAttribute("aria-owns")
      .split(" ")
      .map((id) => document.getElementById(id).textContent);
  expect(await group(page, "Conversation").evaluate(asRead)).toEqual(expected);
}

async function send(page, words) {
  await field(page, "Message").fill(words);
  await button(page, "Send").click();
}

test("acceptance 9: a message sent offline is queued, and reaches the coach within 5 s of reconnecting", async ({
  phone,
  world,
}) => {
  const [parent, coach] = await Promise.all([phone(world.parent), phone(world.coach)]);
  await whenInstalled(parent);
  await openTab(parent, "Messages");
  await inspect(parent, "messages-empty");
  await parent.context().setOffline(true);
  await button(parent, "New message").click();
  await inspect(parent, "new-message");
  await button(parent, /^Cal Coach/).click();
  await inspect(parent, "thread-empty");
  const words = ["Ava will be ten minutes late today.", "Is that all right?"];
  for (const line of words) await send(parent, line);
  await parent.reload();
  await expectConversation(parent, words);
  await expect(mark(parent, "Queued")).toHaveCount(2);
  expect((await world.coach.call("listThreads", {})).items).toEqual([]);

  await parent.context().setOffline(false);
  await expect(group(coach, "Unread messages")).toContainText(words[1], { timeout: 5000 });
  await expect(tab(coach, "Messages, 2 new")).toBeVisible();
  await expect(mark(parent, "Sent")).toHaveCount(2);
  await openTab(coach, "Messages");
  await inspect(coach, "messages");

  await button(coach, /^Pat Stone/).click();
  await expect(mark(parent, "Read")).toHaveCount(2);
  await send(coach, "No problem at all.");
  for (const page of [parent, coach]) await expectConversation(page, [...words, "No problem at all."]);
  await expect(mark(bubble(coach), "Read")).toBeVisible();
  await button(coach, "Back").click();
  await expect(tab(coach, "Messages")).toBeVisible();
  await expect(button(coach, "Inbox")).toBeVisible();
});

test("a long thread opens at its end, pages back to its start, and holds still for a reader", async ({
  phone,
  world,
}) => {
  const thread = await startThread(world);
  await sendAll(
    world.coach,
    Array.from({ length: 100 }, (_, index) => messageFor(thread, `Line ${index + 1}.`)),
  );
  const page = await phone(world.parent);
  await button(page, /^Cal Coach/).click();
  await expect(bubble(page, "Line 100.")).toBeInViewport({ ratio: 0.9 });
  await say(world.coach, thread, "A long one. ".repeat(30));
  await expect(bubble(page, "A long one.")).toBeInViewport({ ratio: 0.9 });

  const toTop = async () => {
    const paged = page.waitForResponse(/\/messages\?before=/);
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, -20_000);
    await paged;
  };
  await toTop();
  await expect(bubble(page, "Line 70.")).toBeAttached();
  await expect(bubble(page, "Line 72.")).toBeInViewport();
  await toTop();
  await expect(bubble(page, "Line 20.")).toBeAttached();
  await page.mouse.wheel(0, -20_000);
  await expect(bubble(page, "Line 1.")).toBeInViewport();

  await say(world.coach, thread, "Meanwhile");
  await expect.poll(async () => (await world.parent.call("listThreads", {})).items[0].unread).toBe(0);
  await expect(bubble(page, "Line 1.")).toBeInViewport();
  await send(page, "Caught up");
  await expect(bubble(page, "Caught up")).toBeInViewport({ ratio: 0.9 });
});

test("the composer keeps a draft, holds to the limit, and attaches only the athlete's clips", async ({
  phone,
  world,
}) => {
  const file = await makeClip({ seconds: 1 });
  await uploadClip(world.coach, file, { tags: [{ athleteId: world.athlete.id, skillId: world.skill.id }] });
  await uploadClip(world.coach, file, { tags: [{ athleteId: world.otherAthleteId, skillId: world.otherSkill.id }] });
  await say(world.parent, await startThread(world), "How is her bunny hop coming along? She talks about nothing else.");
  const page = await phone(world.coach);
  await button(page, /^Pat Stone/).click();
  await field(page, "Message").fill("x".repeat(2003));
  await expect(text(page, "Remove 3 characters.")).toBeVisible();
  await expect(button(page, "Send")).toBeDisabled();

  await field(page, "Message").fill("See for yourself!");
  await button(page, "Back").click();
  await openTab(page, "Messages");
  await button(page, /^Pat Stone/).click();
  await expect(field(page, "Message")).toHaveValue("See for yourself!");
  await button(page, "Attach a clip").click();
  await expect(button(sheet(page), /^Bunny hop/)).toBeVisible();
  await expect(sheet(page)).not.toContainText("Manual");
  await inspect(page, "attach-clip");
  await button(sheet(page), /^Bunny hop/).click();
  await button(page, "Send").click();
  await expect(mark(bubble(page, "Bunny hop"), "Sent")).toBeVisible();
  await field(page, "Message").fill("Both wheels are leaving the ground now, and next week we raise the bar.");
  await inspect(page, "thread");

  await page.setViewportSize({ width: 1280, height: 800 });
  await inspect(page, "thread-wide");
  await field(page, "Message").press("Enter");
  await expect(bubble(page, "Both wheels")).toBeVisible();
});

test("a parent reports a message and blocks the thread, and an admin removes the message", async ({ phone, world }) => {
  const thread = await startThread(world);
  await sendAll(world.coach, [messageFor(thread, "An ordinary message"), messageFor(thread, "An unkind message")]);
  const [parent, admin] = await Promise.all([phone(world.parent), phone(world.admin)]);
  await button(parent, /^Cal Coach/).click();
  await chooseFromMenu(parent, "Cal Coach", "Report a message");
  await button(parent, "Report: An unkind message").click();
  await expect(sheet(parent)).toContainText("hello@rollaway.test");
  await button(parent, "Send report").click();
  await expect(text(parent, "Choose a reason.")).toBeVisible();
  await parent.getByRole("radio", { name: "Bullying or harassment" }).click();
  await field(parent, "Anything to add").fill("This upset Ava.");
  await inspect(parent, "report");
  await button(parent, "Send report").click();
  await chooseFromMenu(parent, "Cal Coach", "Block this conversation");
  await button(sheet(parent), "Block").click();
  await expect(field(parent, "Message")).toBeHidden();

  await button(admin, "Inbox, 1 new").click();
  await button(admin, "1 report to review").click();
  await expect(group(admin, "Message from Cal Coach")).toContainText("An unkind message");
  await expect(text(admin, "An ordinary message")).toBeHidden();
  await inspect(admin, "reported-content");
  await button(admin, "Remove it").click();
  await button(sheet(admin), "Remove").click();
  await expectConversation(parent, ["An ordinary message", "Removed by an admin"]);
  await inspect(parent, "thread-blocked");

  expect(await say(world.coach, thread)).toMatchObject({ status: "refused" });
  await button(parent, "Unblock").click();
  await send(parent, "Let's start again.");
  await expect.poll(() => bodiesIn(world.coach, thread)).toContain("Let's start again.");
});

test("with no push, news reaches the bell and the tabs without a refresh, and opens its screen", async ({
  phone,
  world,
}) => {
  const page = await phone(world.parent);
  const session = await world.plan();
  await world.log("1111111100", { sessionId: session.id });
  await world.coach.call("finishSession", { params: session });
  await world.coach.call("setSkillState", {
    params: { id: world.athlete.id, skillId: world.skill.id },
    body: { from: "not_started", to: "mastered" },
  });
  await world.coach.call("cancelSession", { params: await world.plan({ title: "Sunday jam" }) });
  await expect(tab(page, "Sessions, 2 new")).toBeVisible();
  await button(page, "Inbox, 3 new").click();
  await inspect(page, "inbox");
  await button(page, /^Ava Stone's result/).click();
  await expect(group(page, "Result for Ava Stone")).toContainText("80% · 8 of 10");
  await button(page, "Back").click();
  await button(page, "Back").click();
  await tab(page, "Sessions, 1 new").click();
  await button(page, "Inbox, 1 new").click();
  await button(page, "Mark all as read").click();
  await expect(mark(page, "New")).toHaveCount(0);

  await button(page, "Notification settings").click();
  await expect(heading(page, "Notifications")).toBeVisible();
  await page.getByRole("switch", { name: "Session results" }).click();
  await inspect(page, "notification-settings");
  const pulled = async () => (await world.parent.call("pull", { query: {} })).changes;
  await expect.poll(async () => (await pulled()).pushPreferences).toMatchObject([{ muted: ["result"] }]);
  expect((await pulled()).notices.filter((notice) => !notice.readAt)).toEqual([]);
});

import {
  buildMessage,
  buildNumberedMessages,
  createThread,
  listMessageBodies,
  listThreads,
  sendMessage,
  sendMessages,
} from "../apps/api/test/support/chat";
import { makeClip, uploadClip } from "../dev/harness/clips";
import { button, chooseFromMenu, field, group, openTab, sheet, text, whenInstalled } from "./support/app";
import { expect, test } from "./support/fixtures";
import { inspect } from "./support/inspect";

const FULLY_VISIBLE = { ratio: 0.95 };

const getBubbles = (page, hasText?) => page.getByRole("article").filter({ hasText });
const getIcons = (scope, name) => scope.getByRole("img", { name, exact: true });
const getTab = (page, name) => page.getByRole("tab", { name, exact: true });

/** Runs in the page. Recycled rows are in arbitrary DOM order. */
function listTextsTopToBottom(nodes) {
  return nodes
    .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
    .map((node) => node.textContent);
}

async function expectMessages(page, bodies) {
  const expected = bodies.map((body) => expect.stringContaining(body));
  await expect.poll(() => getBubbles(page).evaluateAll(listTextsTopToBottom)).toEqual(expected);
}

async function openThread(page, otherName) {
  await openTab(page, "Messages");
  await button(page, new RegExp(`^${otherName}`)).click();
}

async function submitMessage(page, body) {
  await field(page, "Message").fill(body);
  await button(page, "Send").click();
}

test("acceptance 9: a message sent offline is queued, and reaches the coach within 5 s of reconnecting", async ({
  phone,
  world,
}) => {
  const body = "Ava will be ten minutes late today.";
  const [parent, coach] = await Promise.all([phone(world.parent), phone(world.coach)]);
  await whenInstalled(parent);
  await openTab(parent, "Messages");
  await inspect(parent, "messages-empty");
  await parent.context().setOffline(true);
  await button(parent, "New message").click();
  await inspect(parent, "new-message");
  await button(parent, /^Cal Coach/).click();
  await inspect(parent, "thread-empty");
  await submitMessage(parent, body);
  await expect(getIcons(parent, "Queued")).toBeVisible();
  expect(await listThreads(world.coach)).toEqual([]);

  const syncResponse = parent.waitForResponse(/\/sync\/messages$/);
  await parent.context().setOffline(false);
  await syncResponse;
  await expect(group(coach, "Unread messages")).toContainText(body, { timeout: 5000 });
  await expect(getIcons(parent, "Sent")).toBeVisible();
});

test("queued messages keep their order after an offline reload", async ({ phone, world }) => {
  await sendMessage(world.coach, await createThread(world), "Are you on your way?");
  const page = await phone(world.parent);
  await whenInstalled(page);
  await page.context().setOffline(true);
  await openThread(page, "Cal Coach");
  await submitMessage(page, "Yes, just parking.");
  await submitMessage(page, "Two minutes.");
  await expect(getIcons(getBubbles(page), "Queued")).toHaveCount(2);
  await inspect(page, "thread-queued");
  await page.reload();
  await expectMessages(page, ["Are you on your way?", "Yes, just parking.", "Two minutes."]);
});

test("opening a thread clears its badges and shows the sender a read receipt", async ({ phone, world }) => {
  await sendMessage(world.parent, await createThread(world), "Is Saturday still on if it rains?");
  const [parent, coach] = await Promise.all([phone(world.parent), phone(world.coach)]);
  await openThread(parent, "Cal Coach");
  await expect(getIcons(parent, "Sent")).toBeVisible();
  await getTab(coach, "Messages, 1 new").click();
  await inspect(coach, "messages");

  await button(coach, /^Pat Stone/).click();
  await expect(getIcons(parent, "Read")).toBeVisible();
  await button(coach, "Back").click();
  await expect(getTab(coach, "Messages")).toBeVisible();
  await expect(button(coach, "Inbox")).toBeVisible();
});

test("unlinking a parent removes the thread from their open screen", async ({ phone, world }) => {
  await sendMessage(world.coach, await createThread(world), "Ava rode well today.");
  const page = await phone(world.parent);
  await openThread(page, "Cal Coach");
  await expectMessages(page, ["Ava rode well today."]);
  await world.admin.call("updateMember", { params: world.parent, body: { athleteIds: [] } });
  await expect(page.getByText("Ava")).toHaveCount(0);
});

test.describe("a thread of 100 messages", () => {
  /** The first sync brings messages 71 to 100. */
  async function openLongThread(phone, world) {
    const thread = await createThread(world);
    await sendMessages(world.coach, buildNumberedMessages(thread, 100));
    await world.parent.call("readThread", { params: thread, body: {} });
    const page = await phone(world.parent);
    await openThread(page, "Cal Coach");
    await expect(getBubbles(page, "Message 100.")).toBeInViewport(FULLY_VISIBLE);
    return { page, thread };
  }

  async function scrollUpTo(page, locator) {
    await page.mouse.move(200, 300);
    await expect(async () => {
      await page.mouse.wheel(0, -20_000);
      await expect(locator).toBeInViewport({ timeout: 500 });
    }).toPass({ timeout: 30_000 });
  }

  test("follows an incoming message", async ({ phone, world }) => {
    const { page, thread } = await openLongThread(phone, world);
    await sendMessage(world.coach, thread, "A long message. ".repeat(25));
    await expect(getBubbles(page, "A long message.")).toBeInViewport(FULLY_VISIBLE);
  });

  test("keeps the newest message above the composer when a keyboard shrinks the screen", async ({ phone, world }) => {
    const { page } = await openLongThread(phone, world);
    await page.setViewportSize({ width: 360, height: 380 });
    await field(page, "Message").fill("A draft that wraps over several lines. ".repeat(8));
    await expect(getBubbles(page, "Message 100.")).toBeInViewport(FULLY_VISIBLE);
    await expect(button(page, "Send")).toBeInViewport(FULLY_VISIBLE);
    await inspect(page, "thread-keyboard");
  });

  test("pages back to its first message", async ({ phone, world }) => {
    const { page } = await openLongThread(phone, world);
    await scrollUpTo(page, getBubbles(page, "Message 1."));
  });

  test("retries a failed page without moving the messages on screen", async ({ phone, world }) => {
    const { page } = await openLongThread(phone, world);
    await page.context().setOffline(true);
    await scrollUpTo(page, button(page, "Retry"));
    await inspect(page, "thread-offline");
    await page.context().setOffline(false);
    await button(page, "Retry").click();
    await expect(getBubbles(page, "Message 70.")).toBeAttached();
    await expect(getBubbles(page, "Message 73.")).toBeInViewport();
  });

  test("announces an incoming message without scrolling while the user reads older ones", async ({ phone, world }) => {
    const { page, thread } = await openLongThread(phone, world);
    await scrollUpTo(page, getBubbles(page, "Message 1."));
    await sendMessage(world.coach, thread, "The newest message");
    await expect(button(page, "Latest messages, 1 new")).toBeVisible();
    await expect(getBubbles(page, "Message 1.")).toBeInViewport();
    await button(page, "Latest messages, 1 new").click();
    await expect(getBubbles(page, "The newest message")).toBeInViewport(FULLY_VISIBLE);
  });

  test("scrolls to the end when the user sends a message", async ({ phone, world }) => {
    const { page } = await openLongThread(phone, world);
    await scrollUpTo(page, getBubbles(page, "Message 1."));
    await submitMessage(page, "My reply");
    await expect(getBubbles(page, "My reply")).toBeInViewport(FULLY_VISIBLE);
  });
});

test.describe("the composer", () => {
  async function openComposer(phone, world, options?) {
    const question = "How is her bunny hop coming along? She talks about nothing else.";
    await sendMessage(world.parent, await createThread(world), question);
    const page = await phone(world.coach, options);
    await openThread(page, "Pat Stone");
    return page;
  }

  test("restores a draft after leaving the thread", async ({ phone, world }) => {
    const page = await openComposer(phone, world);
    await field(page, "Message").fill("An unfinished reply");
    await button(page, "Back").click();
    await openThread(page, "Pat Stone");
    await expect(field(page, "Message")).toHaveValue("An unfinished reply");
  });

  test("blocks a message over 2,000 characters", async ({ phone, world }) => {
    const page = await openComposer(phone, world);
    await field(page, "Message").fill("x".repeat(2003));
    await expect(text(page, "Remove 3 characters.")).toBeVisible();
    await expect(button(page, "Send")).toBeDisabled();
  });

  test("attaches a clip chosen from those of the thread's athlete", async ({ phone, world }) => {
    const clipPath = await makeClip({ seconds: 1 });
    await uploadClip(world.coach, clipPath, { tags: [{ athleteId: world.athlete.id, skillId: world.skill.id }] });
    await uploadClip(world.coach, clipPath, {
      tags: [{ athleteId: world.otherAthleteId, skillId: world.otherSkill.id }],
    });
    const page = await openComposer(phone, world);
    await button(page, "Attach a clip").click();
    await expect(button(sheet(page), /^Bunny hop/)).toBeVisible();
    await expect(sheet(page)).not.toContainText("Manual");
    await inspect(page, "attach-clip");
    await button(sheet(page), /^Bunny hop/).click();
    await submitMessage(page, "See for yourself!");
    await expect(getIcons(getBubbles(page, /Bunny hop/), "Sent")).toBeVisible();
    await inspect(page, "thread");
  });

  test("sends on Enter in a desktop browser", async ({ phone, world }) => {
    const page = await openComposer(phone, world, { viewport: { width: 1280, height: 800 }, isMobile: false });
    await field(page, "Message").fill("Both wheels are leaving the ground now.");
    await field(page, "Message").press("Enter");
    await expect(getBubbles(page, "Both wheels")).toBeVisible();
    await inspect(page, "thread-wide");
  });
});

test.describe("moderation", () => {
  async function openReportSheet(page) {
    await openThread(page, "Cal Coach");
    await chooseFromMenu(page, "Cal Coach", "Report a message");
    await inspect(page, "thread-reporting");
    await button(page, "Report: An unkind message").click();
  }

  test("a parent reports a message, and an admin removes it", async ({ phone, world }) => {
    const thread = await createThread(world);
    await sendMessages(world.coach, [
      buildMessage(thread, "An ordinary message"),
      buildMessage(thread, "An unkind message"),
    ]);
    const [parent, admin] = await Promise.all([phone(world.parent), phone(world.admin)]);
    await openReportSheet(parent);
    await expect(sheet(parent)).toContainText("hello@rollaway.test");
    await parent.getByRole("radio", { name: "Bullying or harassment" }).click();
    await field(parent, "Anything to add").fill("This upset Ava.");
    await inspect(parent, "report-message");
    await button(parent, "Send report").click();

    await button(admin, "Inbox, 1 new").click();
    await button(admin, "1 report to review").click();
    await expect(group(admin, "Message from Cal Coach")).toContainText("An unkind message");
    await inspect(admin, "reported-content");
    await button(admin, "Remove it").click();
    await button(sheet(admin), "Remove").click();
    await expectMessages(parent, ["An ordinary message", "Removed by an admin"]);
  });

  test("closing a started report asks first, and keeps its note on Keep editing", async ({ phone, world }) => {
    await sendMessage(world.coach, await createThread(world), "An unkind message");
    const page = await phone(world.parent);
    await openReportSheet(page);
    await field(page, "Anything to add").fill("An unfinished note");
    await button(sheet(page), "Close").click();
    await expect(sheet(page, "Report this message")).toBeHidden();
    await button(page, "Keep editing").click();
    await expect(field(page, "Anything to add")).toHaveValue("An unfinished note");
  });

  test("blocking a thread replaces the composer until it is unblocked", async ({ phone, world }) => {
    const thread = await createThread(world);
    await sendMessage(world.coach, thread);
    const page = await phone(world.parent);
    await openThread(page, "Cal Coach");
    await chooseFromMenu(page, "Cal Coach", "Block this conversation");
    await button(sheet(page), "Block").click();
    await expect(field(page, "Message")).toBeHidden();
    await expect.poll(() => listThreads(world.coach)).toMatchObject([{ blockedBy: [world.parent.id] }]);
    await inspect(page, "thread-blocked");

    await button(page, "Unblock").click();
    await submitMessage(page, "Let's start again.");
    await expect.poll(() => listMessageBodies(world.coach, thread)).toContain("Let's start again.");
  });

  test("a queued message that a block refuses is shown as not sent", async ({ phone, world }) => {
    const thread = await createThread(world);
    await sendMessage(world.parent, thread);
    const page = await phone(world.coach);
    await openThread(page, "Pat Stone");
    await page.context().setOffline(true);
    await world.parent.call("blockThread", { params: thread, body: { blocked: true } });
    await submitMessage(page, "Written offline");
    await page.context().setOffline(false);
    await expect(text(page, "1 message not sent")).toBeVisible();
  });
});

test.describe("the inbox, without push", () => {
  /** Resolves to the parent's page once it shows a result, a mastered skill and a cancellation made after it opened. */
  async function openWithThreeNotices(phone, world) {
    const page = await phone(world.parent);
    const session = await world.plan();
    await world.log("1111111100", { sessionId: session.id });
    await world.coach.call("finishSession", { params: session });
    await world.coach.call("setSkillState", {
      params: { id: world.athlete.id, skillId: world.skill.id },
      body: { from: "not_started", to: "mastered" },
    });
    await world.coach.call("cancelSession", { params: await world.plan({ title: "Sunday jam" }) });
    await expect(button(page, "Inbox, 3 new")).toBeVisible();
    return page;
  }

  test("a notice opens its subject", async ({ phone, world }) => {
    const page = await openWithThreeNotices(phone, world);
    await button(page, "Inbox, 3 new").click();
    await inspect(page, "inbox");
    await button(page, /^Session result Ava Stone/).click();
    await expect(group(page, "Result for Ava Stone")).toContainText("80% · 8 of 10");
  });

  test("opening the Sessions tab clears the session notices", async ({ phone, world }) => {
    const page = await openWithThreeNotices(phone, world);
    await getTab(page, "Sessions, 2 new").click();
    await expect(getTab(page, "Sessions")).toBeVisible();
    await expect(button(page, "Inbox, 1 new")).toBeVisible();
  });

  test("Mark all as read clears the bell", async ({ phone, world }) => {
    const page = await openWithThreeNotices(phone, world);
    await button(page, "Inbox, 3 new").click();
    await button(page, "Mark all as read").click();
    await button(page, "Back").click();
    await expect(button(page, "Inbox")).toBeVisible();
  });

  test("a notification toggle is saved to the server", async ({ phone, world }) => {
    const page = await phone(world.parent);
    await button(page, "Inbox").click();
    await inspect(page, "inbox-empty");
    await button(page, "Notification settings").click();
    await page.getByRole("switch", { name: "Session results" }).click();
    await inspect(page, "notification-settings");
    const pullPreferences = async () => (await world.parent.call("pull", { query: {} })).changes.pushPreferences;
    await expect.poll(pullPreferences).toMatchObject([{ muted: ["result"] }]);
  });
});

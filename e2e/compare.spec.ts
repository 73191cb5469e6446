import { dayOf, formatDay } from "@rollaway/progress";
import { subDays } from "date-fns";
import { makeClip, uploadClip } from "../dev/harness/clips";
import { createWorld } from "../dev/harness/world";
import { button, chooseFromMenu, group, heading, sheet, text } from "./support/app";
import { test as baseTest, expect } from "./support/fixtures";
import { inspect } from "./support/inspect";
import { readFrameNumbers, scrubTo, waitForPlayer } from "./support/player";

const THEN = { fps: 25, syncFrame: 22 };
const NOW = { fps: 60, syncFrame: 91 };

/** Logs `marks` in a session `daysAgo`, and uploads a numbered clip from it. Returns the clip. */
async function createSessionClip(world, { daysAgo, marks = "1", ...clipOptions }) {
  const recordedAt = subDays(Date.now(), daysAgo).toISOString();
  const session = await world.plan({ startsAt: recordedAt });
  await world.log(marks, { sessionId: session.id });
  const tags = [{ athleteId: world.athlete.id, skillId: world.skill.id }];
  return uploadClip(world.coach, await makeClip({ ...clipOptions, numbered: true }), { tags, recordedAt });
}

function setSyncPoint(world, { id }, { fps, syncFrame }) {
  const syncPointMs = Math.round(((syncFrame + 0.5) * 1000) / fps);
  return world.coach.call("updateVideo", { params: { id }, body: { syncPointMs } });
}

const test = baseTest.extend({
  /** An academy with three clips of one skill, shared by the tests that only read it. */
  history: [
    async ({ backend }, use) => {
      const world = await createWorld(backend);
      const first = await createSessionClip(world, { daysAgo: 200, marks: "10000", fps: THEN.fps, seconds: 3 });
      const middle = await createSessionClip(world, { daysAgo: 100, marks: "10" });
      const latest = await createSessionClip(world, { daysAgo: 1, marks: "1110", fps: NOW.fps, seconds: 3 });
      await setSyncPoint(world, first, THEN);
      await setSyncPoint(world, latest, NOW);
      await use({ world, first, middle, latest });
    },
    { scope: "worker" },
  ],
});

async function openComparison(page, world) {
  await page.goto(`/app/athletes/${world.athlete.id}/skills/${world.skill.id}/compare`);
  return page;
}

function formatClipDay(clip) {
  return formatDay(dayOf(clip.recordedAt, "Europe/London"));
}

test("a skill with one clip asks for a second", async ({ phone, world }) => {
  await createSessionClip(world, { daysAgo: 1 });
  const page = await openComparison(await phone(world.coach), world);
  await expect(text(page, "It takes two clips")).toBeVisible();
  await inspect(page, "compare-empty");
});

test.describe("sync point editor", () => {
  async function openEditor(phone, world) {
    await Promise.all([200, 1].map((daysAgo) => createSessionClip(world, { daysAgo, fps: 10 })));
    const page = await openComparison(await phone(world.coach), world);
    await waitForPlayer(page, 2);
    await button(page, "Line up").click();
    return page;
  }

  test("saves the chosen frame of each clip", async ({ phone, world }) => {
    const page = await openEditor(phone, world);
    await inspect(page, "sync-point");
    for (const frameIndex of [1, 2]) {
      await expect(text(page, /^Frame 1$/)).toBeVisible();
      await waitForPlayer(page);
      await button(page, "Next frame").click({ clickCount: frameIndex });
      await button(page, "Use this frame").click();
    }
    await expect
      .poll(async () => (await world.parent.call("listVideos", { query: {} })).items)
      .toMatchObject([{ syncPointMs: 250 }, { syncPointMs: 150 }]);
  });

  test("Back returns to the comparison", async ({ phone, world }) => {
    const page = await openEditor(phone, world);
    await expect(heading(page, "Set the sync point")).toBeVisible();
    await button(page, "Back").click();
    await expect(heading(page, "Then and now")).toBeVisible();
  });
});

test.describe("a parent's comparison", () => {
  async function openAsParent(phone, { world }) {
    const page = await openComparison(await phone(world.parent), world);
    await waitForPlayer(page, 2);
    return page;
  }

  /** Waits until each paused video displays the frame at its `currentTime`. Returns the two frame numbers. */
  async function waitForFrames(page) {
    const times = await page.locator("video").evaluateAll((videos) => videos.map((video) => video.currentTime));
    const frameNumbers = [THEN, NOW].map(({ fps }, index) => Math.floor(times[index] * fps));
    await expect.poll(() => readFrameNumbers(page)).toEqual(frameNumbers);
    return frameNumbers;
  }

  /** The offset between two frames, in frames of the slower clip. */
  function getFrameOffset([thenFrame, nowFrame]) {
    const offsetSeconds = (thenFrame - THEN.syncFrame) / THEN.fps - (nowFrame - NOW.syncFrame) / NOW.fps;
    return Math.abs(offsetSeconds * THEN.fps);
  }

  test("opens on the first and latest clips, each with its date and landing rate", async ({ phone, history }) => {
    const page = await openAsParent(phone, history);
    await expect(group(page, "Then")).toContainText(`${formatClipDay(history.first)}20% · 1 of 5`);
    await expect(group(page, "Now")).toContainText(`${formatClipDay(history.latest)}75% · 3 of 4`);
    await inspect(page, "compare");
  });

  test("keeps clips of different frame rates within one frame after any scrub or step", async ({ phone, history }) => {
    const page = await openAsParent(phone, history);
    for (const fraction of [0, 0.93, 0.12, 0.61, 0.37, 0.78]) {
      await scrubTo(page, fraction);
      expect(getFrameOffset(await waitForFrames(page))).toBeLessThan(1);
      for (const direction of [1, 1, 1, -1, -1]) {
        const [, previousNowFrame] = await waitForFrames(page);
        await button(page, direction > 0 ? "Next frame" : "Previous frame").dispatchEvent("click");
        const [thenFrame, nowFrame] = await waitForFrames(page);
        expect(nowFrame).toBe(previousNowFrame + direction);
        expect(getFrameOffset([thenFrame, nowFrame])).toBeLessThan(1);
      }
    }
  });

  test("plays both clips in slow motion to the end", async ({ phone, history }) => {
    const page = await openAsParent(phone, history);
    await scrubTo(page, 0.7);
    await button(page, "Speed 1×").click();
    await button(page, "Play").click();
    await expect(page.getByRole("slider", { name: "Position" })).toHaveAttribute("aria-valuenow", "100");
    await expect(button(page, "Play")).toBeVisible();
    expect(getFrameOffset(await waitForFrames(page))).toBeLessThan(1);
    await expect(page.locator("video").first()).toHaveJSProperty("playbackRate", 0.5);
  });

  test("overlays the clips with adjustable opacity", async ({ phone, history }) => {
    const page = await openAsParent(phone, history);
    await page.getByRole("radio", { name: "Overlay" }).click();
    await page.getByRole("slider", { name: "Opacity" }).press("ArrowRight");
    await expect(page.getByTestId("Now")).toHaveCSS("opacity", "0.6");
    await inspect(page, "compare-overlay");
    const [lower, upper] = await page.locator("video").all();
    expect(await lower.boundingBox()).toEqual(await upper.boundingBox());
  });

  test("mirrors the first clip", async ({ phone, history }) => {
    const page = await openAsParent(phone, history);
    await page.getByRole("checkbox", { name: "Mirror the first clip" }).click();
    await expect(page.locator("video").first().locator("..")).toHaveCSS("transform", "matrix(-1, 0, 0, 1, 0, 0)");
  });

  test("replaces a clip with another of the skill", async ({ phone, history }) => {
    const page = await openAsParent(phone, history);
    await chooseFromMenu(page, "Then", "Choose another clip");
    await inspect(page, "compare-choose-clip");
    const middleClipRow = button(sheet(page), /Bunny hop/).first();
    await middleClipRow.click();
    await expect(group(page, "Then")).toContainText(`${formatClipDay(history.middle)}50% · 1 of 2`);
  });
});

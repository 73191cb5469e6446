import { ARROW } from "../dev/harness/feedback";
import { button, group, text } from "./support/app";
import {
  createClip,
  createSentFeedback,
  DRAWING_ONLY,
  LANDSCAPE,
  LONG_TIMEOUT,
  listFeedback,
  openReview,
} from "./support/feedback";
import { expect, test } from "./support/fixtures";
import { inspect } from "./support/inspect";
import {
  continueRecording,
  drawStroke,
  MICROPHONE,
  observePlayback,
  scrubTo,
  sendFeedback,
  startRecording,
  stopRecording,
  waitForPlayer,
} from "./support/player";

const [TAIL, TIP] = ARROW.points;

async function openViewer(page) {
  await button(group(page, "Recent feedback"), /New feedback/).click();
  await waitForPlayer(page);
  return page;
}

/** The arrow's tip on screen, as fractions of the frame that the video element renders. */
function readArrowTip(page) {
  return page.getByTestId("drawn-arrow").evaluate((path) => {
    const [x, y] = path.getAttribute("d").split(/[ML]/)[2].split(" ").map(Number);
    const tip = new DOMPoint(x, y).matrixTransform(path.getScreenCTM());
    const video = document.querySelector("video");
    const box = video.getBoundingClientRect();
    const scale = Math.min(box.width / video.videoWidth, box.height / video.videoHeight);
    return {
      x: 0.5 + (tip.x - box.x - box.width / 2) / (scale * video.videoWidth),
      y: 0.5 + (tip.y - box.y - box.height / 2) / (scale * video.videoHeight),
    };
  });
}

test("acceptance 8: the parent's playback shows the arrow at 5 s and plays the voice note at 6 s", async ({
  phone,
  world,
}) => {
  const clip = await createClip(world, { seconds: 7 });
  const coachPage = await openReview(await phone(world.coach, MICROPHONE));
  await scrubTo(coachPage, 5017 / clip.durationMs);
  await drawStroke(coachPage, TAIL, TIP);
  await scrubTo(coachPage, 6017 / clip.durationMs);
  await startRecording(coachPage);
  await stopRecording(coachPage);
  await inspect(coachPage, "review");
  await sendFeedback(coachPage);
  await expect.poll(() => listFeedback(world.parent, clip), LONG_TIMEOUT).toHaveLength(1);

  const parentPage = await openViewer(await phone(world.parent));
  const readEvents = await observePlayback(parentPage);
  // At quarter speed the video's clock advances little while a busy machine stalls the page.
  await scrubTo(parentPage, 4500 / clip.durationMs);
  await button(parentPage, /^Speed/).click({ clickCount: 2 });
  await button(parentPage, "Play").click();
  await expect(parentPage.locator("video")).toHaveJSProperty("playbackRate", 0.25);
  await expect.poll(async () => (await readEvents()).audioEnded, LONG_TIMEOUT).toHaveLength(1);

  const { arrowShown, audioStarted } = await readEvents();
  expect(Math.abs(arrowShown[0] - 5000)).toBeLessThanOrEqual(100);
  expect(Math.abs(audioStarted[0] - 6000)).toBeLessThanOrEqual(100);
});

test("a drawing stays on the same point of the frame at any size or rotation", async ({ phone, world }) => {
  await createSentFeedback(world);
  const page = await openViewer(await phone(world.parent));
  await button(page, "Arrow at 0:00.2").click();
  await inspect(page, "watch");
  for (const viewport of [{ width: 360, height: 640 }, LANDSCAPE, { width: 1280, height: 720 }]) {
    const previousBox = await page.locator("video").boundingBox();
    await page.setViewportSize(viewport);
    await expect.poll(async () => (await page.locator("video").boundingBox()).width).not.toBe(previousBox.width);
    await expect.poll(() => readArrowTip(page)).toEqual({ x: expect.closeTo(TIP.x, 2), y: expect.closeTo(TIP.y, 2) });
  }
});

test("during a voice note the video repeats the coach's seek", async ({ phone, world }) => {
  const clip = await createClip(world, { seconds: 2, fps: 10 });
  const coachPage = await openReview(await phone(world.coach, MICROPHONE));
  await scrubTo(coachPage, 1050 / clip.durationMs);
  await startRecording(coachPage);
  await scrubTo(coachPage, 350 / clip.durationMs);
  await continueRecording(coachPage, 2);
  await stopRecording(coachPage);
  await sendFeedback(coachPage);
  await expect.poll(() => listFeedback(world.athlete, clip), LONG_TIMEOUT).toHaveLength(1);

  const page = await openViewer(await phone(world.athlete));
  const readEvents = await observePlayback(page);
  await button(page, "Play").click();
  await expect
    .poll(readEvents, LONG_TIMEOUT)
    .toMatchObject({ audioStarted: [expect.closeTo(1050, 0)], audioEnded: [expect.closeTo(350, 0)] });
});

test("a voice note that fails to load can be retried", async ({ phone, world }) => {
  await createSentFeedback(world);
  const page = await openViewer(await phone(world.parent));
  const readEvents = await observePlayback(page);
  await page.context().setOffline(true);
  await button(page, /^Voice note at/).click();
  await expect(text(page, "The voice note couldn't be played")).toBeVisible();
  await inspect(page, "watch-audio-failed");
  await page.context().setOffline(false);
  await button(page, "Retry").click();
  await expect.poll(async () => (await readEvents()).audioEnded).toHaveLength(1);
});

test("the coach sees who has watched the feedback", async ({ phone, world }) => {
  const { clip } = await createSentFeedback(world, DRAWING_ONLY);
  const parentPage = await openViewer(await phone(world.parent));
  await button(parentPage, "Play").click();
  await expect.poll(() => listFeedback(world.coach, clip)).toMatchObject([{ seenBy: [world.parent.id] }]);
  const coachPage = await phone(world.coach);
  await coachPage.goto(`/app/clips/${clip.id}/review`);
  await expect(text(coachPage, "Seen by Pat Stone")).toBeVisible();
  await inspect(coachPage, "review-seen");
});

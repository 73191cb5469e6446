import { makeClip, uploadClip } from "../dev/harness/clips";
import { ARROW, draftFeedback, giveFeedback } from "../dev/harness/feedback";
import { button, chooseFromMenu, group, heading, reloadAfterWrites, sheet, text, whenInstalled } from "./support/app";
import { CAMERA, pickFromLibrary, recordClip } from "./support/camera";
import { expect, test } from "./support/fixtures";
import { inspect } from "./support/inspect";
import {
  continueRecording,
  drawStroke,
  MICROPHONE,
  observePlayback,
  readFrameNumbers,
  scrubTo,
  sendFeedback,
  startRecording,
  stopRecording,
  waitForPlayer,
} from "./support/player";

const [TAIL, TIP] = ARROW.points;
const DRAWING_ONLY = { voiceNotes: [] };
const LANDSCAPE = { width: 844, height: 390 };
const LONG_TIMEOUT = { timeout: 60_000 };

/** Uploads a generated clip, by default of Ava Stone at Bunny hop. */
async function createClip(world, { athleteIds = [world.athlete.id], skillId = world.skill.id, ...options } = {}) {
  const tags = athleteIds.map((athleteId) => ({ athleteId, skillId }));
  return uploadClip(world.coach, await makeClip(options), { tags });
}

async function createSentFeedback(world, comments?) {
  const clip = await createClip(world);
  return { clip, feedbackId: await giveFeedback(world.coach, clip.id, [world.athlete.id], comments) };
}

async function listFeedback(person, clip) {
  return (await person.call("listFeedback", { params: { id: clip.id } })).items;
}

async function openReview(page) {
  await button(group(page, "Awaiting feedback"), /Bunny hop/).click();
  await waitForPlayer(page);
  return page;
}

async function openViewer(page) {
  await button(group(page, "Recent feedback"), /New feedback/).click();
  await waitForPlayer(page);
  return page;
}

/** Goes offline and opens the Record screen, tagged with Ava Stone and Bunny hop. */
async function openRecordOffline(page, world) {
  await whenInstalled(page);
  await page.context().setOffline(true);
  await page.goto(`/app/record?athleteId=${world.athlete.id}&skillId=${world.skill.id}`);
  return page;
}

async function saveFromLibrary(page, path) {
  await pickFromLibrary(page, path);
  await button(page, "Save and upload").click();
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
  await button(parentPage, "Play").click();
  await expect.poll(async () => (await readEvents()).audioEnded, LONG_TIMEOUT).toHaveLength(1);

  const { arrowShown, audioStarted } = await readEvents();
  expect(Math.abs(arrowShown[0] - 5000)).toBeLessThanOrEqual(100);
  expect(Math.abs(audioStarted[0] - 6000)).toBeLessThanOrEqual(100);
});

test.describe("player", () => {
  const VARIABLE_RATE = { seconds: 0.6, fps: 60, numbered: true, filter: "select='lt(mod(n,7),3)+gt(n,29)'" };
  const FRAME_NUMBERS = [...Array(36).keys()].filter((frame) => frame % 7 < 3 || frame > 29);

  async function expectStepsThrough(page, buttonName, frameNumbers) {
    for (const [index, frameNumber] of frameNumbers.entries()) {
      if (index > 0) await button(page, buttonName).dispatchEvent("click");
      await expect.poll(() => readFrameNumbers(page)).toEqual([frameNumber]);
    }
  }

  test("stepping reaches every frame of an uploaded variable-rate clip, both ways", async ({ phone, world }) => {
    await createClip(world, VARIABLE_RATE);
    const page = await openReview(await phone(world.coach));
    await expectStepsThrough(page, "Next frame", FRAME_NUMBERS);
    await expectStepsThrough(page, "Previous frame", FRAME_NUMBERS.toReversed());
  });

  test("stepping reaches every frame of a local file while offline, both ways", async ({ phone, world }) => {
    const page = await openRecordOffline(await phone(world.coach), world);
    await saveFromLibrary(page, await makeClip(VARIABLE_RATE));
    await openReview(page);
    await expectStepsThrough(page, "Next frame", FRAME_NUMBERS);
    await expectStepsThrough(page, "Previous frame", FRAME_NUMBERS.toReversed());
  });

  test("a clip that was just filmed can be scrubbed offline", async ({ phone, world }) => {
    const page = await openRecordOffline(await phone(world.coach, CAMERA), world);
    // On a busy machine, the fake camera drops frames at either end.
    await recordClip(page, 5);
    await openReview(page);
    await scrubTo(page, 0.9);
    await expect(page.locator("video")).toHaveJSProperty("seeking", false);
    expect(await page.locator("video").evaluate((video) => video.currentTime)).toBeGreaterThan(0.5);
  });

  test("the speed control plays at half and quarter speed", async ({ phone, world }) => {
    await createClip(world);
    const page = await openReview(await phone(world.coach));
    for (const expectedRate of [0.5, 0.25]) {
      await scrubTo(page, 0);
      await button(page, /^Speed/).click();
      await button(page, "Play").click();
      await expect(page.locator("video")).toHaveJSProperty("playbackRate", expectedRate);
    }
  });

  test("a clip that fails to load can be retried", async ({ phone, world }) => {
    await createClip(world);
    const page = await phone(world.coach);
    await page.context().route(/playback\.mp4/, (route) => route.abort());
    await button(group(page, "Awaiting feedback"), /Bunny hop/).click();
    await expect(text(page, "This clip couldn't be played")).toBeVisible();
    await inspect(page, "review-failed");
    await page.context().unrouteAll();
    await button(page, "Retry").click();
    await expect(page.getByTestId("sketchpad")).toBeVisible();
  });
});

test.describe("review", () => {
  test("each shape and colour is saved to the draft as it is drawn", async ({ phone, world }) => {
    const clip = await createClip(world, { width: 180, height: 320 });
    const page = await openReview(await phone(world.coach, { viewport: { width: 360, height: 640 } }));
    const colourByShape = { Line: "Yellow", Arrow: "Red", Circle: "Blue", Freehand: "Yellow" };
    for (const [shape, colour] of Object.entries(colourByShape)) {
      await page.getByRole("radio", { name: shape }).click();
      await page.getByRole("radio", { name: colour }).click();
      await drawStroke(page, TIP, TAIL);
    }
    await inspect(page, "review-small");
    const drawings = [
      { shape: "line", colour: "yellow" },
      { shape: "arrow", colour: "red" },
      { shape: "circle", colour: "blue" },
      { shape: "free", colour: "yellow" },
    ];
    await expect.poll(() => listFeedback(world.coach, clip)).toMatchObject([{ state: "draft", drawings }]);
  });

  test("Undo removes the last drawing, and Delete the chosen one", async ({ phone, world }) => {
    const clip = await createClip(world);
    const drawings = ["line", "arrow", "circle"].map((shape) => ({ ...ARROW, shape }));
    await draftFeedback(world.coach, clip.id, { drawings, voiceNotes: [] });
    const page = await openReview(await phone(world.coach));
    await button(page, "Undo last drawing").click();
    await button(page, /^Delete line/).click();
    await expect.poll(() => listFeedback(world.coach, clip)).toMatchObject([{ drawings: [{ shape: "arrow" }] }]);
  });

  test("a draft is discarded after a confirmation", async ({ phone, world }) => {
    const clip = await createClip(world);
    await draftFeedback(world.coach, clip.id, DRAWING_ONLY);
    const page = await openReview(await phone(world.coach));
    await button(page, "Discard draft").click();
    await button(sheet(page), "Discard").click();
    await expect.poll(() => listFeedback(world.coach, clip)).toEqual([]);
  });

  test("re-recording replaces a voice note at the same timestamp", async ({ phone, world }) => {
    const clip = await createClip(world);
    await draftFeedback(world.coach, clip.id, { voiceNotes: [{ tMs: 517, lengthS: 0.5, track: [] }] });
    const [original] = (await listFeedback(world.coach, clip))[0].voiceNotes;
    const page = await openReview(await phone(world.coach, MICROPHONE));
    await startRecording(page, /^Re-record/);
    await stopRecording(page);
    const replacement = { id: expect.not.stringMatching(original.id), tMs: 517, hasAudio: true };
    await expect.poll(() => listFeedback(world.coach, clip)).toMatchObject([{ voiceNotes: [replacement] }]);
  });

  test("a recording stops and is saved at 120 s", async ({ phone, world }) => {
    await createClip(world);
    const page = await phone(world.coach, MICROPHONE);
    await page.clock.install();
    await openReview(page);
    await startRecording(page);
    await page.clock.fastForward("02:00");
    await expect(button(page, /^Voice note at/)).toContainText("120 s");
  });

  test("leaving the screen saves the recording in progress", async ({ phone, world }) => {
    const clip = await createClip(world);
    const page = await openReview(await phone(world.coach, MICROPHONE));
    await startRecording(page);
    await inspect(page, "review-recording");
    await button(page, "Back").click();
    await expect.poll(() => listFeedback(world.coach, clip)).toMatchObject([{ voiceNotes: [{ hasAudio: true }] }]);
  });

  test("rotating the phone interrupts neither the playhead nor a recording", async ({ phone, world }) => {
    const clip = await createClip(world, { numbered: true });
    const page = await openReview(await phone(world.coach, MICROPHONE));
    await scrubTo(page, 517 / clip.durationMs);
    await startRecording(page);
    await page.setViewportSize(LANDSCAPE);
    await expect(button(page, "Exit full screen")).toBeVisible();
    await stopRecording(page);
    await expect.poll(() => readFrameNumbers(page)).toEqual([15]);
    await inspect(page, "review-landscape");
  });

  test("a denied microphone is explained", async ({ phone, world }) => {
    await createClip(world);
    const page = await openReview(await phone(world.coach, { permissions: [] }));
    await button(page, "Record a voice note").click();
    await expect(text(page, "Voice notes need the microphone")).toBeVisible();
    await inspect(page, "review-no-microphone");
  });

  test("feedback on a clip filmed and reviewed offline reaches the family after a reload", async ({ phone, world }) => {
    const page = await openRecordOffline(await phone(world.coach, CAMERA), world);
    await recordClip(page, 1);
    await openReview(page);
    await drawStroke(page, TAIL, TIP);
    await startRecording(page);
    await stopRecording(page);
    await sendFeedback(page);
    await expect(text(page, "It goes out when you're back online.").first()).toBeVisible();
    await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
    await reloadAfterWrites(page);
    await page.context().setOffline(false);

    const listClips = async () => (await world.parent.call("listVideos", { query: {} })).items;
    await expect.poll(listClips, LONG_TIMEOUT).toHaveLength(1);
    const [clip] = await listClips();
    await expect
      .poll(() => listFeedback(world.parent, clip), LONG_TIMEOUT)
      .toMatchObject([{ drawings: [{ shape: "arrow" }], voiceNotes: [{ hasAudio: true }] }]);
  });

  test("a voice note recorded offline plays back from the device", async ({ phone, world }) => {
    const page = await openRecordOffline(await phone(world.coach, CAMERA), world);
    await recordClip(page, 1);
    await openReview(page);
    await startRecording(page);
    await stopRecording(page);
    const readEvents = await observePlayback(page);
    await button(page, /^Voice note at/).click();
    await expect.poll(async () => (await readEvents()).audioEnded).toHaveLength(1);
  });
});

test.describe("coach Home", () => {
  test("Send and next sends to the selected athlete only, and opens the next clip", async ({ phone, world }) => {
    await createClip(world, { skillId: world.otherSkill.id });
    const clip = await createClip(world, { athleteIds: [world.athlete.id, world.otherAthleteId] });
    await draftFeedback(world.coach, clip.id, DRAWING_ONLY);
    const page = await openReview(await phone(world.coach));
    await button(page, "Send feedback").click();
    await expect(button(page, "Send and next")).toBeDisabled();
    await page.getByRole("checkbox", { name: "Ava Stone" }).click();
    await inspect(page, "send-feedback");
    await button(page, "Send and next").click();
    await expect(heading(page, "Manual")).toBeVisible();
    await expect
      .poll(() => listFeedback(world.coach, clip))
      .toMatchObject([{ state: "sent", athleteIds: [world.athlete.id] }]);
  });

  test("No feedback needed removes a clip from Awaiting feedback", async ({ phone, world }) => {
    await createClip(world);
    const page = await openReview(await phone(world.coach));
    await button(page, "No feedback needed").click();
    await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
    await expect(group(page, "Awaiting feedback")).toBeHidden();
  });

  test("athletes who have had no feedback for a month are listed", async ({ phone, world }) => {
    await world.log("1", { sessionId: (await world.plan()).id });
    await createSentFeedback(world, DRAWING_ONLY);
    const page = await phone(world.coach);
    const overdueList = group(page, "No feedback for a month");
    await expect(overdueList).toContainText("Ben Rivers");
    await expect(overdueList).not.toContainText("Ava Stone");
    await overdueList.scrollIntoViewIfNeeded();
    await inspect(page, "home-overdue-feedback");
  });
});

test.describe("viewer", () => {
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
});

test.describe("withdrawal", () => {
  test("withdrawn feedback becomes the coach's draft again", async ({ phone, world }) => {
    const { clip } = await createSentFeedback(world, DRAWING_ONLY);
    const page = await phone(world.coach, { viewport: { width: 1280, height: 720 } });
    await page.goto(`/app/clips/${clip.id}/review`);
    await chooseFromMenu(page, "Feedback from Cal Coach", "Withdraw feedback");
    await button(sheet(page), "Withdraw").click();
    await expect(button(page, "Delete arrow at 0:00.2")).toBeVisible();
    await inspect(page, "review-wide");
  });

  test("a link to withdrawn feedback opens the clip without it", async ({ phone, world }) => {
    const { clip, feedbackId } = await createSentFeedback(world, DRAWING_ONLY);
    await world.coach.call("withdrawFeedback", { params: { id: feedbackId } });
    const page = await phone(world.parent);
    await page.goto(`/app/clips/${clip.id}/watch?feedbackId=${feedbackId}`);
    await waitForPlayer(page);
    await expect(text(page, "That feedback was withdrawn")).toBeVisible();
    await expect(page.getByTestId("marker")).toHaveCount(0);
  });
});

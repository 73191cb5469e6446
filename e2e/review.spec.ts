import { ARROW, draftFeedback } from "../dev/harness/feedback";
import { button, chooseFromMenu, group, heading, reloadAfterWrites, sheet, text } from "./support/app";
import { CAMERA, recordClip } from "./support/camera";
import {
  createClip,
  createSentFeedback,
  DRAWING_ONLY,
  LANDSCAPE,
  LONG_TIMEOUT,
  listFeedback,
  openRecordOffline,
  openReview,
} from "./support/feedback";
import { expect, test } from "./support/fixtures";
import { inspect } from "./support/inspect";
import {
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
  await expect(page).toHaveURL("/app/home");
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

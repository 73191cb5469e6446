import { makeClip } from "../dev/harness/clips";
import { button, group, heading, text } from "./support/app";
import { CAMERA, pickFromLibrary, recordClip } from "./support/camera";
import { createClip, openRecordOffline, openReview } from "./support/feedback";
import { expect, test } from "./support/fixtures";
import { inspect } from "./support/inspect";
import { readFrameNumbers, scrubTo } from "./support/player";

async function saveFromLibrary(page, path) {
  // The camera view, with its own library button, is replaced once the permission is denied.
  await expect(heading(page, "Camera access is off")).toBeVisible();
  await pickFromLibrary(page, path);
  await button(page, "Save and upload").click();
}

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

import { makeClip, uploadClip } from "../dev/harness/clips";
import { ARROW, draftFeedback, giveFeedback } from "../dev/harness/feedback";
import { button, chooseFromMenu, group, heading, sheet, text, whenInstalled } from "./support/app";
import { expect, test } from "./support/fixtures";
import { inspect } from "./support/inspect";
import { drawOn, MICROPHONE, observePlayback, scrubTo, shownFrames, speak, whenPlayable } from "./support/player";

const [TAIL, TIP] = ARROW.points;

async function film(world, options = {}, tags = [{ athleteId: world.athlete.id, skillId: world.skill.id }]) {
  return uploadClip(world.coach, await makeClip(options), { tags });
}

async function openFromHome(page, section, name = /Bunny hop/) {
  await button(group(page, section), name).click();
  await whenPlayable(page);
}

const feedbackOn = async (person, clip) => (await person.call("listFeedback", { params: clip })).items;

/** Where the arrow's tip is on screen, as fractions of the picture that the video element really shows. */
function arrowTip(page) {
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
  const clip = await film(world, { seconds: 8 });
  const coach = await phone(world.coach, MICROPHONE);
  await openFromHome(coach, "Awaiting feedback");
  await scrubTo(coach, 5.02 / 8);
  await drawOn(coach, TAIL, TIP);
  await scrubTo(coach, 6.02 / 8);
  await speak(coach);
  await inspect(coach, "review");
  await button(coach, "Send feedback").click();
  await button(sheet(coach), "Send feedback").click();
  await expect.poll(() => feedbackOn(world.parent, clip)).toHaveLength(1);

  const parent = await phone(world.parent);
  await openFromHome(parent, "Recent feedback", /New feedback/);
  const seen = await observePlayback(parent);
  await button(parent, "Play").click();
  await expect(text(parent, "Frame 240")).toBeVisible({ timeout: 60_000 });
  const { arrow, playing, ended } = await seen();
  expect([arrow.length, playing.length, ended.length]).toEqual([2, 1, 1]);
  expect(Math.abs(arrow[0] - 5000)).toBeLessThanOrEqual(100);
  expect(Math.abs(playing[0] - 6000)).toBeLessThanOrEqual(100);

  await button(parent, "Arrow at 0:05.0").click();
  await inspect(parent, "watch");
  for (const viewport of [
    { width: 360, height: 640 },
    { width: 844, height: 390 },
    { width: 1440, height: 900 },
  ]) {
    await parent.setViewportSize(viewport);
    await expect.poll(() => arrowTip(parent)).toEqual({ x: expect.closeTo(TIP.x, 2), y: expect.closeTo(TIP.y, 2) });
  }

  await coach.goto(`/app/clips/${clip.id}/review`);
  await expect(text(coach, "Seen by Pat Stone")).toBeVisible();
});

test("stepping reaches every frame of a variable-rate clip, forwards and back", async ({ phone, world }) => {
  const kept = [...Array(48).keys()].filter((frame) => frame % 7 < 3 || frame > 36);
  await film(world, { seconds: 0.8, fps: 60, numbered: true, filter: "select='lt(mod(n,7),3)+gt(n,36)'" });
  const page = await phone(world.coach);
  await openFromHome(page, "Awaiting feedback");
  const walk = async (name) => {
    const frames = await shownFrames(page);
    while (frames.length < kept.length) {
      await button(page, name).dispatchEvent("click");
      frames.push(...(await shownFrames(page)));
    }
    return frames;
  };
  expect(await walk("Next frame")).toEqual(kept);
  expect(await walk("Previous frame")).toEqual(kept.toReversed());

  for (const [label, rate] of [
    ["Speed 1×", 0.5],
    ["Speed ½×", 0.25],
  ]) {
    await scrubTo(page, 0);
    await button(page, label).click();
    await button(page, "Play").click();
    await expect(page.locator("video")).toHaveJSProperty("playbackRate", rate);
  }
});

test("feedback made offline outlasts a reload, and arrives with its audio and the coach's moves", async ({
  phone,
  world,
}) => {
  const clip = await film(world, { seconds: 3, width: 180, height: 320 });
  const coach = await phone(world.coach, { ...MICROPHONE, viewport: { width: 360, height: 640 } });
  await whenInstalled(coach);
  await openFromHome(coach, "Awaiting feedback");
  await coach.context().setOffline(true);
  await scrubTo(coach, 0.5);
  for (const [shape, colour] of [
    ["Circle", "Red"],
    ["Line", "Yellow"],
    ["Freehand", "Blue"],
    ["Arrow", "Red"],
  ]) {
    for (const name of [shape, colour]) await coach.getByRole("radio", { name }).click();
    await drawOn(coach, TIP, { x: 0.7, y: 0.6 });
  }
  await button(coach, "Undo last drawing").click();
  await button(coach, /^Delete line/).click();
  await speak(coach);
  await speak(coach, { start: /^Re-record/, seconds: 3, meanwhile: () => scrubTo(coach, 0.2) });
  await expect(button(coach, /^Voice note at/)).toHaveCount(1);
  const heard = await observePlayback(coach);
  await button(coach, /^Voice note at/).click();
  await expect.poll(async () => (await heard()).playing).toHaveLength(1);
  await inspect(coach, "review-small");
  await button(coach, "Send feedback").click();
  await button(sheet(coach), "Send feedback").click();
  await expect(text(coach, "It goes out when you're back online.").first()).toBeVisible();
  await coach.reload();
  await expect(coach.getByRole("tab", { name: "Home" })).toBeVisible();
  expect(await feedbackOn(world.coach, clip)).toEqual([]);

  await coach.context().setOffline(false);
  await expect
    .poll(() => feedbackOn(world.parent, clip), { timeout: 60_000 })
    .toMatchObject([
      {
        drawings: [
          { shape: "circle", colour: "red" },
          { shape: "free", colour: "blue" },
        ],
        voiceNotes: [{ hasAudio: true }],
      },
    ]);
  const athlete = await phone(world.athlete);
  await openFromHome(athlete, "Recent feedback");
  const seen = await observePlayback(athlete);
  await button(athlete, "Play").click();
  await expect(text(athlete, "Frame 90")).toBeVisible({ timeout: 60_000 });
  const near = (ms) => expect.closeTo(ms, -2);
  expect(await seen()).toMatchObject({ playing: [near(1500)], ended: [near(600)] });
});

test("an evening's clips: send and next, no feedback needed, and who is still waiting", async ({ phone, world }) => {
  const { athlete, otherAthleteId, skill, otherSkill } = world;
  await world.log("1", { sessionId: (await world.plan()).id });
  await film(world, {}, [{ athleteId: otherAthleteId, skillId: otherSkill.id }]);
  const shared = await film(
    world,
    {},
    [athlete.id, otherAthleteId].map((athleteId) => ({ athleteId, skillId: skill.id })),
  );
  await draftFeedback(world.coach, shared.id);
  const page = await phone(world.coach);
  const overdue = group(page, "No feedback for a month");
  await expect(overdue).toContainText(/Ava Stone.*Ben Rivers/);
  await overdue.scrollIntoViewIfNeeded();
  await inspect(page, "home-feedback");

  await openFromHome(page, "Awaiting feedback", /Draft/);
  const heard = await observePlayback(page);
  await button(page, /^Voice note at/).click();
  await expect.poll(async () => (await heard()).ended).toHaveLength(1);
  await button(page, "Send feedback").click();
  await expect(button(page, "Send and next")).toBeDisabled();
  await page.getByRole("checkbox", { name: "Ava Stone" }).click();
  await inspect(page, "send-feedback");
  await button(page, "Send and next").click();
  await expect(heading(page, "Manual")).toBeVisible();
  await button(page, "Record a voice note").click();
  await expect(text(page, "Voice notes need the microphone")).toBeVisible();
  await inspect(page, "review-no-microphone");
  await button(page, "No feedback needed").click();

  await expect(overdue).toContainText("Ben Rivers");
  await expect(overdue).not.toContainText("Ava Stone");
  await expect(group(page, "Awaiting feedback")).toBeHidden();
  expect(await feedbackOn(world.otherParent, shared)).toEqual([]);
});

test("withdrawn feedback is a draft again, and the family is left with the plain clip", async ({ phone, world }) => {
  const clip = await film(world);
  const id = await giveFeedback(world.coach, clip.id, [world.athlete.id]);
  const coach = await phone(world.coach, { viewport: { width: 1280, height: 720 } });
  await coach.goto(`/app/clips/${clip.id}/review`);
  await chooseFromMenu(coach, "Feedback from Cal Coach", "Withdraw feedback");
  await button(sheet(coach), "Withdraw").click();
  await button(coach, "Arrow at 0:00.2").click();
  await inspect(coach, "review-wide");

  const parent = await phone(world.parent);
  await parent.goto(`/app/clips/${clip.id}/watch?feedbackId=${id}`);
  await expect(text(parent, "That feedback was withdrawn")).toBeVisible();
  await button(parent, "Play").click();
  await expect(text(parent, "Frame 30")).toBeVisible();
  await expect(parent.getByTestId("marker")).toHaveCount(0);
});

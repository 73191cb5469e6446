import { writeFile } from "node:fs/promises";
import { makeClip, uploadClip } from "../dev/harness/clips";
import { temporaryPath } from "../dev/harness/temporary";
import {
  button,
  chooseFromMenu,
  group,
  heading,
  openTab,
  reloadAfterWrites,
  sheet,
  text,
  whenInstalled,
} from "./support/app";
import { CAMERA, pickFromLibrary, recordClip } from "./support/camera";
import { expect, test } from "./support/fixtures";
import { inspect } from "./support/inspect";

const CONVERSION_TIMEOUT = { timeout: 90_000 };
const AVA_CLIP = "Bunny hop · Ava Stone";
const PART_REQUESTS = "**/videos/*/parts/*";

const getAvaTag = (world) => ({ athleteId: world.athlete.id, skillId: world.skill.id });
const getBenTag = (world) => ({ athleteId: world.otherAthleteId, skillId: world.otherSkill.id });
const listVideos = async (person) => (await person.call("listVideos", { query: {} })).items;
const getClipMenus = (page) => button(page, /^Options for /);

async function uploadTaggedClip(world, tags) {
  return uploadClip(world.coach, await makeClip({ seconds: 0.2 }), { tags });
}

async function openVideos(phone, person, options?) {
  const page = await phone(person, options);
  await openTab(page, "Videos");
  return page;
}

async function openRecord(phone, world, options = CAMERA) {
  const page = await openVideos(phone, world.coach, options);
  await button(page, "Record a clip").click();
  return page;
}

async function toggleAthletes(page, names) {
  await button(page, /^Athletes/).click();
  for (const name of names) await sheet(page, "Athletes").getByRole("checkbox", { name }).click();
  await button(sheet(page, "Athletes"), "Done").click();
}

async function tagAvaAndSave(page) {
  await expect(heading(page, "Tag the clip")).toBeVisible();
  await toggleAthletes(page, ["Ava Stone"]);
  await button(page, /^Skill/).click();
  await sheet(page, "Skill").getByRole("radio", { name: "Bunny hop" }).click();
  await button(page, "Save and upload").click();
}

function markBenDoNotFilm({ otherParent, otherAthleteId }) {
  return otherParent.call("updateMember", { params: { id: otherAthleteId }, body: { doNotFilm: true } });
}

test("acceptance 7: a 20 s clip tagged to an athlete and Bunny hop becomes ready and shows on the skill", async ({
  phone,
  world,
}) => {
  test.slow();
  const page = await openRecord(phone, world);
  await recordClip(page, 20);
  await tagAvaAndSave(page);
  await expect(text(page, /^Ready$/)).toBeVisible(CONVERSION_TIMEOUT);
  const [video] = await listVideos(world.coach);
  expect(video).toMatchObject({ status: "ready", tags: [getAvaTag(world)] });
  // On a busy machine, the fake camera drops frames at either end.
  expect(video.durationMs).toBeGreaterThan(15_000);

  await page.goto(`/app/athletes/${world.athlete.id}/skills/${world.skill.id}`);
  await expect(group(page, "Videos").locator(`img[src*="/videos/${video.id}/thumbnail"]`)).toBeVisible();
});

test("acceptance 11: a denied camera shows the explanation with a settings link", async ({ phone, world }) => {
  const page = await openRecord(phone, world, { permissions: ["microphone"] });
  await expect(heading(page, "Camera access is off")).toBeVisible();
  await inspect(page, "record-denied");
  await page.getByRole("link", { name: "Open settings" }).click();
  await expect(sheet(page, "In your browser's settings")).toBeVisible();
  await inspect(page, "record-denied-help");
});

test("a denied microphone is explained until it is allowed", async ({ phone, world }) => {
  const page = await openRecord(phone, world, { permissions: ["camera"] });
  await expect(heading(page, "Microphone access is off")).toBeVisible();
  await page.context().grantPermissions(CAMERA.permissions);
  await button(page, "Try again").click();
  await expect(button(page, "Start recording")).toBeEnabled();
});

test("a clip filmed offline from a logger row survives a reload, then uploads with the row's tags", async ({
  phone,
  world,
}) => {
  const session = await world.plan();
  const page = await phone(world.coach, CAMERA);
  await whenInstalled(page);
  await page.context().setOffline(true);
  await button(page, "Start logging").click();
  await button(page, "Film Ava Stone").click();
  await recordClip(page);
  await expect(page).toHaveURL(`/app/sessions/${session.id}/log`);

  await reloadAfterWrites(page);
  await button(page, "Back").click();
  await openTab(page, "Videos");
  await expect(text(page, "Saved. Uploads when you're back online.")).toBeVisible();
  await inspect(page, "videos-queued");
  await page.context().setOffline(false);
  await expect(text(page, /^Ready$/)).toBeVisible(CONVERSION_TIMEOUT);
  expect(await listVideos(world.parent)).toMatchObject([{ sessionId: session.id, tags: [getAvaTag(world)] }]);
});

test("leaving during a recording asks first, and discarding saves nothing", async ({ phone, world }) => {
  await world.plan();
  const page = await phone(world.coach, CAMERA);
  await button(page, "Start logging").click();
  await button(page, "Film Ava Stone").click();
  await button(page, "Start recording").click();
  await inspect(page, "record-recording");
  await button(page, "Back").click();
  await button(sheet(page, "Discard this clip?"), "Discard").click();
  await expect(button(page, "Film Ava Stone")).toBeVisible();
  await button(page, "Back").click();
  await openTab(page, "Videos");
  await expect(heading(page, "No clips yet")).toBeVisible();
});

test("a clip from the library uploads without camera access", async ({ phone, world }) => {
  const page = await openRecord(phone, world, { permissions: [] });
  await expect(heading(page, "Camera access is off")).toBeVisible();
  await pickFromLibrary(page, await makeClip());
  await expect(heading(page, "Tag the clip")).toBeVisible();
  await inspect(page, "record-tags");
  await tagAvaAndSave(page);
  await expect(text(page, /^Ready$/)).toBeVisible(CONVERSION_TIMEOUT);
});

test("discarding a picked clip returns to the camera", async ({ phone, world }) => {
  const page = await openRecord(phone, world);
  await pickFromLibrary(page, await makeClip());
  await button(page, "Discard clip").click();
  await button(sheet(page, "Discard this clip?"), "Discard").click();
  await expect(button(page, "Start recording")).toBeEnabled();
});

test("a picked file that isn't a video is rejected with a reason", async ({ phone, world }) => {
  const path = temporaryPath(".mp4");
  await writeFile(path, "Saturday: bring helmets");
  const page = await openRecord(phone, world);
  await pickFromLibrary(page, path);
  await expect(text(page, "That file isn't a video that Rollaway can read.")).toBeVisible();
});

test("a clip over 3 minutes is trimmed to the chosen range before it uploads", async ({ phone, world }) => {
  const path = await makeClip({ seconds: 200, fps: 2, sound: false, args: ["-g", "2"] });
  const page = await openRecord(phone, world);
  await pickFromLibrary(page, path);
  await expect(button(page, "Trim to 3:00")).toBeVisible();
  await inspect(page, "record-trim");

  await page.getByTestId("handle-startMs").hover();
  await page.mouse.down();
  const { y } = await page.getByTestId("handle-startMs").boundingBox();
  await page.mouse.move(page.viewportSize().width - 1, y, { steps: 8 });
  await page.mouse.up();
  await expect(group(page, "Start")).toContainText("3:19");
  await button(page, "Start 1 second earlier").click();
  await button(page, "Trim to 0:02").click();
  await tagAvaAndSave(page);
  await expect(text(page, /^Ready$/)).toBeVisible(CONVERSION_TIMEOUT);
  const [{ id }] = await listVideos(world.coach);
  expect((await world.coach.call("getVideoFrames", { params: { id } })).item.frameTimesMs).toEqual([
    0, 500, 1000, 1500,
  ]);
});

test("an upload fails after three retries, and a manual retry completes it", async ({ phone, world }) => {
  const page = await openRecord(phone, world);
  let requestCount = 0;
  await page.context().route(PART_REQUESTS, (route) => {
    requestCount++;
    return route.abort();
  });
  await pickFromLibrary(page, await makeClip());
  await tagAvaAndSave(page);
  await expect(text(page, "The connection kept dropping.")).toBeVisible({ timeout: 60_000 });
  expect(requestCount).toBe(4);
  await inspect(page, "videos-failed");

  await page.context().unroute(PART_REQUESTS);
  await button(page, "Retry upload").click();
  await expect(text(page, /^Ready$/)).toBeVisible(CONVERSION_TIMEOUT);
});

test("cancelling an upload in progress deletes the clip", async ({ phone, world }) => {
  const page = await openRecord(phone, world);
  // A handler that never responds stalls the request.
  await page.context().route(PART_REQUESTS, () => {});
  await pickFromLibrary(page, await makeClip());
  await tagAvaAndSave(page);
  await expect(text(page, "Uploading 0%")).toBeVisible();
  await inspect(page, "videos-uploading");
  await chooseFromMenu(page, AVA_CLIP, "Cancel upload");
  await button(sheet(page, "Cancel this upload?"), "Cancel upload").click();
  await expect(heading(page, "No clips yet")).toBeVisible();
  await expect.poll(() => listVideos(world.coach)).toEqual([]);
});

test("the list filters by athlete and skill together", async ({ phone, world }) => {
  await Promise.all([uploadTaggedClip(world, [getAvaTag(world)]), uploadTaggedClip(world, [getBenTag(world)])]);
  const page = await openVideos(phone, world.coach);
  await expect(getClipMenus(page)).toHaveCount(2);
  await inspect(page, "videos");
  await button(page, "All athletes").click();
  await sheet(page).getByRole("radio", { name: "Ava Stone" }).click();
  await expect(getClipMenus(page)).toHaveCount(1);
  await expect(button(page, `Options for ${AVA_CLIP}`)).toBeVisible();
  await button(page, "All skills").click();
  await sheet(page).getByRole("radio", { name: "Manual" }).click();
  await expect(heading(page, "No clips match")).toBeVisible();
});

test("a parent's list shows a group clip with their own child's tag only", async ({ phone, world }) => {
  await uploadTaggedClip(world, [getAvaTag(world), getBenTag(world)]);
  const page = await openVideos(phone, world.parent);
  await expect(button(page, `Options for ${AVA_CLIP}`)).toBeVisible();
  await expect(page.locator("body")).not.toContainText("Ben Rivers");
});

test("retagging moves a clip to the other family", async ({ phone, world }) => {
  const { id } = await uploadTaggedClip(world, [getAvaTag(world)]);
  const page = await openVideos(phone, world.coach);
  await chooseFromMenu(page, AVA_CLIP, "Retag");
  await toggleAthletes(page, ["Ava Stone", "Ben Rivers"]);
  await inspect(page, "videos-retag");
  await button(page, "Save tags").click();
  await expect(button(page, "Options for Bunny hop · Ben Rivers")).toBeVisible();
  await expect.poll(() => listVideos(world.otherParent)).toMatchObject([{ id }]);
  expect(await listVideos(world.parent)).toEqual([]);
});

test("deleting a clip asks first, then removes it for the family too", async ({ phone, world }) => {
  await uploadTaggedClip(world, [getAvaTag(world)]);
  const page = await openVideos(phone, world.coach);
  await chooseFromMenu(page, AVA_CLIP, "Delete clip");
  await button(sheet(page, "Delete this clip?"), "Delete clip").click();
  await expect(heading(page, "No clips yet")).toBeVisible();
  await inspect(page, "videos-empty");
  await expect.poll(() => listVideos(world.parent)).toEqual([]);
});

test("a parent can mark their child Do not film", async ({ phone, world }) => {
  const page = await phone(world.parent);
  await page.goto(`/app/athletes/${world.athlete.id}/edit`);
  await page.getByRole("switch", { name: "Do not film" }).click();
  await button(page, "Save details").click();
  await expect
    .poll(async () => (await world.coach.call("listMembers", {})).items)
    .toContainEqual(expect.objectContaining({ id: world.athlete.id, doNotFilm: true }));
});

test("the logger shows Do not film in place of that child's camera button", async ({ phone, world }) => {
  await Promise.all([world.plan(), markBenDoNotFilm(world)]);
  const page = await phone(world.coach);
  await button(page, "Start logging").click();
  await expect(group(page, "Ben Rivers")).toContainText("Do not film");
  await expect(button(page, "Film Ben Rivers")).toHaveCount(0);
});

test("the camera names a Do not film child and won't tag them, even from a link", async ({ phone, world }) => {
  await markBenDoNotFilm(world);
  const page = await phone(world.coach, CAMERA);
  await page.goto(`/app/record?athleteId=${world.otherAthleteId}`);
  await expect(page.getByRole("alert").filter({ hasText: "Do not film" })).toContainText("Ben Rivers");
  await expect(button(page, "Start recording")).toBeEnabled();
  await inspect(page, "record");
  await button(page, "Athletes").click();
  await expect(sheet(page).getByRole("checkbox", { name: "Ben Rivers", checked: false })).toBeDisabled();
  await inspect(page, "record-athletes");
});

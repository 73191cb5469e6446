import { dayOf, formatDay } from "@rollaway/progress";
import { subDays } from "date-fns";
import { makeClip, uploadClip } from "../dev/harness/clips";
import { button, chooseFromMenu, group, sheet, text } from "./support/app";
import { expect, test } from "./support/fixtures";
import { inspect } from "./support/inspect";
import { scrubTo, shownFrames, whenPlayable } from "./support/player";

const [THEN_FPS, NOW_FPS] = [25, 60];

async function practise(world, { daysAgo, marks, ...clip }) {
  const recordedAt = subDays(Date.now(), daysAgo).toISOString();
  await world.log(marks, { sessionId: (await world.plan({ startsAt: recordedAt })).id });
  const tags = [{ athleteId: world.athlete.id, skillId: world.skill.id }];
  await uploadClip(world.coach, await makeClip({ ...clip, numbered: true }), { tags, recordedAt });
  return formatDay(dayOf(recordedAt, "Europe/London"));
}

async function openComparison(page, world) {
  await page.goto(`/app/athletes/${world.athlete.id}/skills/${world.skill.id}/compare`);
}

test("then and now: clips of different frame rates stay within one frame after any scrub or step", async ({
  phone,
  world,
}) => {
  const first = await practise(world, { daysAgo: 200, marks: "10000", fps: THEN_FPS, seconds: 3 });
  const coach = await phone(world.coach);
  await openComparison(coach, world);
  await expect(text(coach, "It takes two clips")).toBeVisible();
  const middle = await practise(world, { daysAgo: 100, marks: "10" });
  const latest = await practise(world, { daysAgo: 1, marks: "1110", fps: NOW_FPS, seconds: 4 });
  await coach.reload();

  await button(coach, "Line up").click();
  const syncFrames = [];
  for (const share of [0.3, 0.55]) {
    await expect(text(coach, /^Frame 1$/)).toBeVisible();
    await whenPlayable(coach);
    await scrubTo(coach, share);
    syncFrames.push(...(await shownFrames(coach)));
    if (syncFrames.length === 1) await inspect(coach, "sync-point");
    await button(coach, "Use this frame").click();
  }
  const syncPoints = async () =>
    (await world.coach.call("listVideos", { query: {} })).items.filter((clip) => clip.syncPointMs);
  await expect.poll(syncPoints).toHaveLength(2);

  const page = await phone(world.parent);
  await openComparison(page, world);
  await whenPlayable(page, 2);
  await expect(group(page, "Then")).toContainText(`${first}20% · 1 of 5`);
  await expect(group(page, "Now")).toContainText(`${latest}75% · 3 of 4`);
  await page.getByTestId("marker").click({ force: true });
  expect(await shownFrames(page)).toEqual(syncFrames);
  await inspect(page, "compare");

  const framesInStep = async () => {
    const [then, now] = await shownFrames(page);
    const apartSeconds = (then - syncFrames[0]) / THEN_FPS - (now - syncFrames[1]) / NOW_FPS;
    expect(Math.abs(apartSeconds)).toBeLessThan(1 / THEN_FPS);
    return now;
  };
  for (const share of [0, 0.93, 0.12, 0.61, 0.47, 0.78]) {
    await scrubTo(page, share);
    let frame = await framesInStep();
    for (const step of [1, 1, 1, -1, -1]) {
      await page.getByRole("slider", { name: "Position" }).press(step > 0 ? "ArrowRight" : "ArrowLeft");
      frame += step;
      expect(await framesInStep()).toBe(frame);
    }
  }
  await button(page, "Speed 1×").click();
  await button(page, "Play").click();
  await expect.poll(async () => (await shownFrames(page))[1]).toBe(239);
  await expect(button(page, "Play")).toBeVisible();
  await framesInStep();

  await page.getByRole("radio", { name: "Overlay" }).click();
  await page.getByRole("checkbox", { name: "Mirror the first clip" }).click();
  await page.getByRole("slider", { name: "Opacity" }).press("ArrowRight");
  await expect(page.getByTestId("Now")).toHaveCSS("opacity", "0.6");
  const [below, above] = await page.locator("video").all();
  await expect(below.locator("..")).toHaveCSS("transform", "matrix(-1, 0, 0, 1, 0, 0)");
  expect(await below.boundingBox()).toEqual(await above.boundingBox());
  await inspect(page, "compare-overlay");

  await chooseFromMenu(page, "Then", "Choose another clip");
  await button(sheet(page), /Bunny hop/)
    .first()
    .click();
  await expect(group(page, "Then")).toContainText(`${middle}50% · 1 of 2`);
});

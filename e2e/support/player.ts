import { expect } from "@playwright/test";
import { frameNumber, NUMBER_CELLS } from "../../dev/harness/clips";
import { button, text } from "./app";

export const MICROPHONE = { permissions: ["microphone"] };

export async function whenPlayable(page, clips = 1) {
  await expect(page.getByTestId("picture").filter({ visible: true })).toHaveCount(clips);
  await expect(page.getByLabel("Loading the clip")).toHaveCount(0);
}

/** The number burned into the frame that each video shows, read from its pixels. */
export async function shownFrames(page) {
  const rows = await page.locator("video").evaluateAll(async (videos, cells) => {
    while (videos.some((video) => video.seeking || video.readyState < 2)) await new Promise(requestAnimationFrame);
    return videos.map((video) => {
      const canvas = new OffscreenCanvas(cells * 3, 24).getContext("2d");
      canvas.drawImage(video, 0, 0, cells * 3, 24);
      const { data } = canvas.getImageData(0, 3, cells * 3, 1);
      return Array.from({ length: cells }, (_, cell) => data[(cell * 3 + 1) * 4]);
    });
  }, NUMBER_CELLS);
  return rows.map(frameNumber);
}

export async function scrubTo(page, share, name = "Position") {
  const slider = page.getByRole("slider", { name });
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: 10 + share * (width - 20), y: height / 2 } });
}

/** Drags between two spots, given as fractions of the picture. */
export async function drawOn(page, from, to) {
  const pad = page.getByTestId("sketchpad");
  await pad.hover();
  const { x, y, width, height } = await pad.boundingBox();
  await page.mouse.move(x + from.x * width, y + from.y * height);
  await page.mouse.down();
  await page.mouse.move(x + to.x * width, y + to.y * height, { steps: 6 });
  await page.mouse.up();
}

/** Records for at least `seconds`, doing `meanwhile` after the first of them. */
export async function speak(page, { start = "Record a voice note", seconds = 1, meanwhile = async () => {} } = {}) {
  const spoken = async () => Number(/0:(\d\d) \//.exec(await text(page, "/ 2:00").textContent())[1]);
  await button(page, start).click();
  await expect.poll(spoken, { intervals: [100] }).toBeGreaterThanOrEqual(1);
  await meanwhile();
  const until = (await spoken()) + seconds - 1;
  await expect.poll(spoken, { intervals: [100] }).toBeGreaterThanOrEqual(until);
  await button(page, "Stop recording").click();
  await expect(button(page, "Record a voice note")).toBeVisible();
}

/** Notes the video's own clock as arrows come and go, and as audio starts and ends. */
export async function observePlayback(page) {
  await page.evaluate(() => {
    const video = document.querySelector("video");
    window.seen = { arrow: [], playing: [], ended: [] };
    const note = (list) => () => list.push(video.currentTime * 1000);
    new MutationObserver(() => {
      const isShown = document.querySelector("[data-testid=drawn-arrow]") !== null;
      if (isShown !== (seen.arrow.length % 2 === 1)) note(seen.arrow)();
    }).observe(document.body, { childList: true, subtree: true });
    HTMLAudioElement.prototype.play = function () {
      for (const event of ["playing", "ended"])
        this.addEventListener(event, note(seen[event]), { once: true, capture: true });
      return HTMLMediaElement.prototype.play.call(this);
    };
  });
  return () => page.evaluate(() => window.seen);
}

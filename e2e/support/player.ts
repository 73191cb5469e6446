import { expect } from "@playwright/test";
import { frameNumber, NUMBER_CELLS } from "../../dev/harness/clips";
import { button, sheet, text } from "./app";

export const MICROPHONE = { permissions: ["microphone"] };

/** The padding at each end of a slider's track. */
const SLIDER_INSET = 10;

export async function waitForPlayer(page, clipCount = 1) {
  await expect(page.getByTestId("picture").filter({ visible: true })).toHaveCount(clipCount);
  await expect(page.getByLabel("Loading the clip")).toHaveCount(0);
}

/**
 * The number burned into the frame that each video shows, decoded from its pixels. Poll it after a seek: Chromium can
 * clear `seeking` before its compositor has the new frame.
 */
export async function readFrameNumbers(page) {
  const brightnessRows = await page.locator("video").evaluateAll(async (videos, cellCount) => {
    while (videos.some((video) => video.seeking || video.readyState < video.HAVE_CURRENT_DATA))
      await new Promise((resolve) => setTimeout(resolve));
    const pixelsPerCell = 3;
    const width = cellCount * pixelsPerCell;
    return videos.map((video) => {
      const canvas = new OffscreenCanvas(width, 24).getContext("2d");
      canvas.drawImage(video, 0, 0, width, 24);
      const { data } = canvas.getImageData(0, 3, width, 1);
      return Array.from({ length: cellCount }, (_, cell) => data[(cell * pixelsPerCell + 1) * 4]);
    });
  }, NUMBER_CELLS);
  return brightnessRows.map(frameNumber);
}

/** Taps the scrubber at `fraction` of its track. */
export async function scrubTo(page, fraction) {
  const slider = page.getByRole("slider", { name: "Position" });
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: SLIDER_INSET + fraction * (width - 2 * SLIDER_INSET), y: height / 2 } });
}

/** Drags between two points, given as fractions of the video frame. */
export async function drawStroke(page, from, to) {
  const sketchpad = page.getByTestId("sketchpad");
  await sketchpad.hover();
  const { x, y, width, height } = await sketchpad.boundingBox();
  await page.mouse.move(x + from.x * width, y + from.y * height);
  await page.mouse.down();
  await page.mouse.move(x + to.x * width, y + to.y * height, { steps: 6 });
  await page.mouse.up();
}

async function readRecordedSeconds(page) {
  const timer = await text(page, "/ 2:00").textContent();
  const [minutes, seconds] = timer.match(/\d+/g).map(Number);
  return minutes * 60 + seconds;
}

/** Waits until the recording timer has advanced by `seconds`. */
export async function continueRecording(page, seconds) {
  const expectedSeconds = (await readRecordedSeconds(page)) + seconds;
  await expect
    .poll(() => readRecordedSeconds(page), { intervals: [100], timeout: (seconds + 15) * 1000 })
    .toBeGreaterThanOrEqual(expectedSeconds);
}

/** Resolves once the first second is recorded. */
export async function startRecording(page, buttonName: string | RegExp = "Record a voice note") {
  await button(page, buttonName).click();
  await continueRecording(page, 1);
}

/** Resolves once the voice note is saved. */
export async function stopRecording(page) {
  await button(page, "Stop recording").click();
  await expect(button(page, "Record a voice note")).toBeVisible();
}

/** For a clip with one tagged athlete, who is preselected. */
export async function sendFeedback(page) {
  await button(page, "Send feedback").click();
  await button(sheet(page), "Send feedback").click();
}

/** Records `video.currentTime`, in ms, at each playback event. Returns a function that reads the records. */
export async function observePlayback(page) {
  const events = await page.evaluateHandle(() => {
    const video = document.querySelector("video");
    const timesMs = { arrowShown: [], audioStarted: [], audioEnded: [] };
    let wasArrowShown = false;
    new MutationObserver(() => {
      const isArrowShown = document.querySelector("[data-testid=drawn-arrow]") !== null;
      if (isArrowShown && !wasArrowShown) timesMs.arrowShown.push(video.currentTime * 1000);
      wasArrowShown = isArrowShown;
    }).observe(document.body, { childList: true, subtree: true });
    // The app's audio elements are never in the document, so their events can only be reached from the constructor.
    window.Audio = class extends Audio {
      constructor(url) {
        super(url);
        this.addEventListener("playing", () => timesMs.audioStarted.push(video.currentTime * 1000), { once: true });
        this.addEventListener("ended", () => timesMs.audioEnded.push(video.currentTime * 1000));
      }
    };
    return timesMs;
  });
  return () => events.jsonValue();
}

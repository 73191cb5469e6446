import { expect } from "@playwright/test";
import { button } from "./app";

/** Browser context options that grant access to Chromium's fake camera and microphone. */
export const CAMERA = { permissions: ["camera", "microphone"] };

async function getRecordedSeconds(page) {
  const [, minutes, seconds] = /^(\d+):(\d\d)/.exec(await page.getByRole("timer").textContent());
  return 60 * Number(minutes) + Number(seconds);
}

/** Records at least `seconds` on the Record screen, which must be open. */
export async function recordClip(page, seconds = 2) {
  await button(page, "Start recording").click();
  await expect
    .poll(() => getRecordedSeconds(page), { intervals: [200], timeout: (seconds + 15) * 1000 })
    .toBeGreaterThanOrEqual(seconds);
  await button(page, "Stop recording").click();
}

export async function pickFromLibrary(page, path) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(page, "Choose from library").click()]);
  await chooser.setFiles(path);
}

import type { BrowserContextOptions, LaunchOptions } from "@playwright/test";
import { findChromium } from "../prerequisites";

export const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  locale: "en-GB",
  timezoneId: "Europe/London",
};

export function chromiumOptions(): LaunchOptions {
  // The flag feeds the camera and the microphone a test signal.
  return { executablePath: findChromium(), args: ["--use-fake-device-for-media-stream"] };
}

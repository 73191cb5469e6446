import { defineConfig } from "@playwright/test";
import { chromiumOptions } from "./dev/harness/chromium";

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./dev/harness/check-setup.ts",
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: { launchOptions: chromiumOptions(), actionTimeout: 20_000, screenshot: "only-on-failure" },
});

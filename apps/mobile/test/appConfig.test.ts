import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { EXPO_CLI, EXPO_ENV } from "../scripts/expo";

const appDirectory = join(import.meta.dirname, "..");
const config = JSON.parse(
  execFileSync(process.execPath, [EXPO_CLI, "config", "--type", "introspect", "--json"], {
    cwd: appDirectory,
    env: EXPO_ENV,
    encoding: "utf8",
  }),
);
const { manifest, gradleProperties } = config._internal.modResults.android;

test("both platforms have the app's identifier and URL scheme", () => {
  expect(config).toMatchObject({
    name: "Rollaway",
    scheme: "rollaway",
    ios: { bundleIdentifier: "app.rollaway" },
    android: { package: "app.rollaway" },
  });
});

test("the icon, adaptive icon and splash image exist", () => {
  const [, splashOptions] = config.plugins.find(([name]) => name === "expo-splash-screen");
  const imagePaths = [config.icon, config.android.adaptiveIcon.foregroundImage, splashOptions.image];
  expect(imagePaths.filter((path) => !existsSync(join(appDirectory, path)))).toEqual([]);
});

test("iOS requests only the camera, microphone and photo library, each with the app's own text", () => {
  const usageDescriptions = Object.entries(config.ios.infoPlist).filter(([key]) => key.endsWith("UsageDescription"));
  expect(Object.fromEntries(usageDescriptions)).toEqual({
    NSCameraUsageDescription: expect.stringMatching(/^Rollaway /),
    NSMicrophoneUsageDescription: expect.stringMatching(/^Rollaway /),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Rollaway /),
  });
});

test("iOS declares no background mode", () => {
  expect(config.ios.infoPlist.UIBackgroundModes).toEqual([]);
});

test("the Android manifest requests only permissions that the app uses", () => {
  const requested = manifest.manifest["uses-permission"]
    .filter((element) => element.$["tools:node"] !== "remove")
    .map((element) => element.$["android:name"].replace("android.permission.", ""));
  expect(requested.sort()).toEqual(["CAMERA", "INTERNET", "MODIFY_AUDIO_SETTINGS", "RECORD_AUDIO", "VIBRATE"]);
});

test("Android's AsyncStorage size limit is raised", () => {
  expect(gradleProperties).toContainEqual({ type: "property", key: "AsyncStorage_db_size_in_MB", value: "256" });
});

test("the Android manifest turns off Sentry's ANR reports", () => {
  const [application] = manifest.manifest.application;
  expect(application["meta-data"]).toContainEqual({
    $: { "android:name": "io.sentry.anr.enable", "android:value": "false" },
  });
});

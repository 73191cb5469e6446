import { createRequire } from "node:module";

export const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");

/** Expo then needs no network, and asks no questions. */
export const EXPO_ENV = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };

import type { Settings } from "../config/env";

export type PushSender = object;

export function createPushSender(_settings: Settings): PushSender {
  return {};
}

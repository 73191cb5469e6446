import type { PushSender } from "../apps/api/src/adapters/push";

export type PushStandIn = PushSender;

export function createPushStandIn(_announce?: (line: string) => void): PushStandIn {
  return {};
}

import type { Documents } from "../../../apps/mobile/services/device/documents";

export function createDocumentsStandIn(): Documents {
  return {};
}

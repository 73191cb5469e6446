import type { Documents } from "../../../apps/mobile/services/device/documents";

/** Only screens pick and download files, and a device in Node has none. */
export function createDocumentsStandIn(): Documents {
  const rejectCall = (): Promise<never> => Promise.reject(new Error("The documents service is unavailable in Node"));
  return { pickSpreadsheet: rejectCall, downloadFile: rejectCall };
}

import type { Documents } from "../../../apps/mobile/services/device/documents";

/** Only screens pick and download files, and a device in Node has none. */
export function createDocumentsStandIn(): Documents {
  const refuse = (): Promise<never> => Promise.reject(new Error("A device in Node has no picker or browser."));
  return { pickSpreadsheet: refuse, download: refuse };
}

import type { Printer } from "../../../apps/mobile/services/device/printer";

export function createPrinterStandIn(): Printer {
  return { dialog: "print", embedFonts: async (html) => html, async printPage() {}, async deleteFiles() {} };
}

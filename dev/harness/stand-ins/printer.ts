import type { Printer } from "../../../apps/mobile/services/device/printer";

export function createPrinterStandIn(): Printer {
  return { outlet: "print", typeset: async (html) => html, send: async () => {} };
}

import type { Printer } from "../../../apps/mobile/services/device/printer";

export function createPrinterStandIn(): Printer {
  return {};
}

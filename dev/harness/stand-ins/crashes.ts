import type { CrashReporter } from "../../../apps/mobile/services/device/crashReporter";

export function createCrashReporterStandIn(): CrashReporter {
  return {};
}

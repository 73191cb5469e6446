import type { CrashReporter, CrashTags } from "../../../apps/mobile/services/device/crashReporter";

interface CrashReporterStandIn extends CrashReporter {
  getTags(): CrashTags | undefined;
}

export function createCrashReporterStandIn(): CrashReporterStandIn {
  let currentTags: CrashTags | undefined;
  return {
    getTags: () => currentTags,
    setTags(tags) {
      currentTags = tags;
    },
    reportError() {},
  };
}

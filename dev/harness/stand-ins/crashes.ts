import type { CrashReporter } from "../../../apps/mobile/services/device/crashReporter";

type Tags = Parameters<CrashReporter["tag"]>[0];

interface CrashReporterStandIn extends CrashReporter {
  reports: { error: unknown; tags: Tags }[];
}

export function createCrashReporterStandIn(): CrashReporterStandIn {
  const reports: CrashReporterStandIn["reports"] = [];
  let tags: Tags;
  return {
    reports,
    tag(membership) {
      tags = membership;
    },
    report: (error) => void reports.push({ error, tags }),
  };
}

import type { CrashReporter } from "./crashReporter";

export function createSentryReporter(): CrashReporter {
  return {};
}

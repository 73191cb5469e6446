import Constants from "expo-constants";
import type { CrashReporter } from "./crashReporter";

/** Without a DSN, Sentry's code is never loaded. */
export function createSentryReporter(): CrashReporter {
  const dsn: string | undefined = Constants.expoConfig?.extra?.sentryDsn;
  const started = dsn
    ? import("./sentrySetup")
        .then(({ startSentry }) => startSentry(dsn))
        // The app carries on without crash reports.
        .catch(() => undefined)
    : undefined;
  return {
    tag: (membership) => void started?.then((sentry) => sentry?.tag(membership)),
    report: (error) => void started?.then((sentry) => sentry?.report(error)),
  };
}

import Constants from "expo-constants";
import type { CrashReporter } from "./crashReporter";

/** Resolves to `undefined` if no DSN is configured or the SDK fails to load. */
async function loadSentry(): Promise<CrashReporter | undefined> {
  const dsn: string | undefined = Constants.expoConfig?.extra?.sentryDsn;
  if (!dsn) return undefined;
  try {
    const { startSentry } = await import("./sentrySetup");
    return startSentry(dsn);
  } catch {
    return undefined;
  }
}

export function createSentryReporter(): CrashReporter {
  const sentryPromise = loadSentry();
  return {
    setTags: (tags) => void sentryPromise.then((sentry) => sentry?.setTags(tags)),
    reportError: (error) => void sentryPromise.then((sentry) => sentry?.reportError(error)),
  };
}

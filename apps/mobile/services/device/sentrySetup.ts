import {
  captureException,
  type ErrorEvent,
  type Exception,
  init,
  type StackFrame,
  setTags,
} from "@sentry/react-native";
import type { CrashReporter } from "./crashReporter";

// For an error without a stack, browsers set `filename` to the page URL, which may contain an invite token.
const BUNDLE_FILENAME = /^app:\/\/\/[\w.-]+\.(js|bundle|jsbundle)$/;

function scrubFrame({ filename, function: name = "", lineno, colno, in_app }: StackFrame, message: string): StackFrame {
  // A line of a multi-line `message` can be parsed as a frame, with its text as `function`.
  return { filename, function: message.includes(name) ? undefined : name, lineno, colno, in_app };
}

/** Omits `value`, the error message, because engines and libraries quote input values in it. */
function scrubException({ type, value = "", mechanism, stacktrace }: Exception): Exception {
  const frames = stacktrace?.frames
    ?.filter(({ filename = "" }) => BUNDLE_FILENAME.test(filename))
    .map((frame) => scrubFrame(frame, value));
  return {
    type: type ?? "Error",
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: frames?.length ? { frames } : undefined,
  };
}

/** Copies an allowlist of fields, so a field added by a later SDK version is omitted by default. */
function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta } = event;
  const { os, device } = event.contexts ?? {};
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta },
    exception: { values: event.exception?.values?.map(scrubException) },
    tags: { role: event.tags?.role, academyId: event.tags?.academyId },
    contexts: { os: os && { name: os.name, version: os.version }, device: device && { model: device.model } },
  };
}

export function startSentry(dsn: string): CrashReporter {
  init({
    dsn,
    beforeSend: (event) => (event.exception ? scrubEvent(event) : null),
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    sendClientReports: false,
    attachStacktrace: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    // The native SDKs would send these themselves, without passing through `beforeSend`.
    enableNativeCrashHandling: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
  });
  return {
    setTags: (tags) => setTags({ role: tags?.role, academyId: tags?.academyId }),
    reportError: (error) => void captureException(error),
  };
}

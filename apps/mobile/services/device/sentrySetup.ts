import {
  captureException,
  type ErrorEvent,
  type Exception,
  init,
  type StackFrame,
  setTags,
} from "@sentry/react-native";
import type { CrashReporter } from "./crashReporter";

// A browser gives the page's address, which may hold an invite token, as the place of an error that has no stack.
const SCRIPT = /^app:\/\/\/[\w.-]+\.(js|bundle|jsbundle)$/;

function scrubFrame({ filename, function: name = "", lineno, colno, in_app }: StackFrame, message: string): StackFrame {
  // A message's second line can pass for a frame, with its words as the function's name.
  return { filename, function: message.includes(name) ? undefined : name, lineno, colno, in_app };
}

/** The message is left out: engines and libraries quote the values that they choke on. */
function scrubException({ type, value = "", mechanism, stacktrace }: Exception): Exception {
  const frames = stacktrace?.frames
    ?.filter(({ filename = "" }) => SCRIPT.test(filename))
    .map((frame) => scrubFrame(frame, value));
  return {
    type: type ?? "Error",
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: frames?.length ? { frames } : undefined,
  };
}

/** Copies what may be sent, so that a field which a later SDK adds is left out until it is named here. */
function scrub(event: ErrorEvent): ErrorEvent {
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
    beforeSend: (event) => (event.exception ? scrub(event) : null),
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
    tag: (membership) => setTags({ role: membership?.role, academyId: membership?.academyId }),
    report: (error) => void captureException(error),
  };
}

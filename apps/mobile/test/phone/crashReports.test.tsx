import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { NativeModules, Text } from "react-native";
import { CrashBoundary } from "../../app/CrashBoundary";
import { ServicesContext } from "../../hooks/useServices";
import { createSentryReporter } from "../../services/device/sentryReporter";

const SECRETS = ["Ava", "Stone", "pat@", "sore wrist", "s3cr3t"];

// The real SDK runs. Its native half, which would send the envelopes, keeps them instead.
const native = {
  initNativeSdk: jest.fn(async () => true),
  captureEnvelope: jest.fn(async () => true),
  fetchNativeRelease: async () => ({ id: "app.rollaway", version: "0.1.0", build: "1" }),
  fetchNativeDeviceContexts: async () => ({
    user: { id: "install-s3cr3t" },
    contexts: { device: { name: "Ava's iPhone", model: "iPhone16,1" }, os: { name: "iOS", version: "19.0" } },
    breadcrumbs: [{ category: "http", data: { url: "https://rollaway.test/media/s3cr3t" } }],
  }),
};
NativeModules.RNSentry = new Proxy(native, { get: (known, name) => known[name] ?? (() => null) });

const envelopes = () => native.captureEnvelope.mock.calls.map(([bytes]) => Buffer.from(bytes, "base64").toString());

/** An error as Hermes makes it in a release build. */
function errorSaying(message) {
  const stack = `TypeError: ${message}\n    at Bubble (address at index.android.bundle:1:${message.length})`;
  return Object.assign(new TypeError(message), { stack, athlete: "Ava Stone" });
}

function Fragile({ fault }) {
  if (!fault.isMended) throw errorSaying("Can't draw Ava Stone");
  return <Text>Home</Text>;
}

async function sentAfter(cause) {
  native.captureEnvelope.mockClear();
  cause();
  await waitFor(() => expect(envelopes()).toHaveLength(1), { timeout: 10_000 });
  const [envelope] = envelopes();
  for (const secret of SECRETS) expect(envelope).not.toContain(secret);
  const [, item, event, ...others] = envelope
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
  expect([item.type, others]).toEqual(["event", []]);
  return event;
}

test("without a DSN, Sentry is never loaded", async () => {
  const crashes = createSentryReporter();
  crashes.tag({ role: "coach", academyId: "academy" });
  crashes.report(new Error("unheard"));
  await new Promise(setImmediate);
  expect(globalThis.__SENTRY__).toBeUndefined();
  expect(native.initNativeSdk).not.toHaveBeenCalled();
});

describe("with a DSN", () => {
  let crashes = null;
  beforeAll(async () => {
    globalThis.__DEV__ = false;
    // Loading the SDK starts a timer that would keep Jest waiting.
    jest.spyOn(globalThis, "setInterval").mockImplementationOnce(() => 0);
    globalThis.fetch = jest.fn(() => Promise.reject(new Error("no outside calls")));
    ErrorUtils.setGlobalHandler(() => {});
    crashes = require("../../services/device/sentrySetup").startSentry("https://key@sentry.invalid/1");
    await waitFor(() => expect(native.initNativeSdk).toHaveBeenCalled());
    globalThis.__DEV__ = true;
  });
  afterEach(() => expect(fetch).not.toHaveBeenCalled());

  test("a report holds the stack, the role and the academy, and nothing that anyone typed", async () => {
    const sentry = require("@sentry/react-native");
    sentry.addBreadcrumb({ message: "Tapped Ava Stone" });
    sentry.setUser({ email: "pat@rollaway.test" });
    sentry.setExtra("draft", "sore wrist");
    crashes.tag({ role: "parent", academyId: "academy-1", academyName: "Stone Academy" });
    const error = errorSaying('"Ava Stone" has a\nsore wrist@https://rollaway.test/invite/s3cr3t:1:1');
    error.cause = errorSaying("pat@rollaway.test");

    const event = await sentAfter(() => crashes.report(error));
    expect(event.tags).toEqual({ role: "parent", academyId: "academy-1" });
    expect(event.release).toBe("app.rollaway@0.1.0+1");
    expect(event.contexts.device).toEqual({ model: "iPhone16,1" });
    expect(event.exception.values[0]).toMatchObject({
      type: "TypeError",
      stacktrace: { frames: expect.arrayContaining([expect.objectContaining({ function: "Bubble", lineno: 1 })]) },
    });
  });

  test("an uncaught error is scrubbed too, and carries no tags once signed out", async () => {
    crashes.tag(undefined);
    await new Promise(setImmediate);
    const event = await sentAfter(() => ErrorUtils.getGlobalHandler()(errorSaying("No Ava Stone"), true));
    expect(event.level).toBe("fatal");
    expect(Object.values(event.tags).filter(Boolean)).toEqual([]);
  });

  test("a thrown object gives away none of its content", async () => {
    const event = await sentAfter(() => crashes.report({ "Ava Stone": "sore wrist" }));
    expect(event.exception.values).toHaveLength(1);
  });

  test("the native SDKs are told to send nothing of their own", () => {
    expect(native.initNativeSdk.mock.lastCall[0]).toMatchObject({
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      enableNativeCrashHandling: false,
      enableAppHangTracking: false,
      enableWatchdogTerminationTracking: false,
      enableCaptureFailedRequests: false,
    });
  });

  test("a report that can't be sent stops nothing", async () => {
    native.captureEnvelope.mockRejectedValueOnce(new Error("unreachable"));
    await sentAfter(() => crashes.report(errorSaying("first")));
    await sentAfter(() => crashes.report(errorSaying("the second")));
  });

  test("a screen that crashes is reported, and comes back on retry", async () => {
    jest.spyOn(console, "error").mockImplementation(() => {});
    const fault = { isMended: false };
    await sentAfter(() =>
      render(
        <ServicesContext value={{ crashes }}>
          <CrashBoundary>
            <Fragile fault={fault} />
          </CrashBoundary>
        </ServicesContext>,
      ),
    );
    fault.isMended = true;
    fireEvent.press(screen.getByRole("button", { name: "Try again" }));
    expect(screen.getByText("Home")).toBeTruthy();
  });
});

import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { NativeModules, Text } from "react-native";
import { CrashBoundary } from "../../app/CrashBoundary";
import { ServicesContext } from "../../hooks/useServices";
import { createSentryReporter } from "../../services/device/sentryReporter";

const PERSONAL_DATA = /Ava|Stone|pat@|sore wrist|s3cr3t/;

// The real JavaScript SDK runs. This stub replaces its native module, which would transmit the envelopes.
const nativeModule = {
  initNativeSdk: jest.fn(async () => true),
  captureEnvelope: jest.fn(async () => true),
  fetchNativeRelease: async () => ({ id: "app.rollaway", version: "0.1.0", build: "1" }),
  fetchNativeDeviceContexts: async () => ({
    user: { id: "install-s3cr3t" },
    contexts: { device: { name: "Ava's iPhone", model: "iPhone16,1" }, os: { name: "iOS", version: "19.0" } },
    breadcrumbs: [{ category: "http", data: { url: "https://rollaway.test/media/s3cr3t" } }],
  }),
};
NativeModules.RNSentry = new Proxy(nativeModule, { get: (target, name) => target[name] ?? (() => null) });

/** Creates an error with the stack format of a Hermes release build. */
function createHermesError(message) {
  const stack = `TypeError: ${message}\n    at Bubble (address at index.android.bundle:1:${message.length})`;
  return Object.assign(new TypeError(message), { stack, athlete: "Ava Stone" });
}

/** Runs `trigger`, and resolves to the envelope that the SDK passes to the native module. */
async function captureEnvelope(trigger) {
  nativeModule.captureEnvelope.mockClear();
  trigger();
  await waitFor(() => expect(nativeModule.captureEnvelope).toHaveBeenCalledTimes(1), { timeout: 20_000 });
  const text = Buffer.from(nativeModule.captureEnvelope.mock.lastCall[0], "base64").toString();
  const [, itemHeader, event, ...otherItems] = text
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
  return { text, itemHeader, event, otherItems };
}

test("without a DSN, the SDK is never loaded", async () => {
  createSentryReporter().reportError(new Error("unreported"));
  await new Promise(setImmediate);
  expect(globalThis.__SENTRY__).toBeUndefined();
});

describe("with a DSN", () => {
  let crashes = null;

  beforeAll(async () => {
    globalThis.__DEV__ = false;
    // Importing the SDK starts an interval that would prevent Jest from exiting.
    jest.spyOn(globalThis, "setInterval").mockImplementationOnce(() => 0);
    globalThis.fetch = jest.fn(() => Promise.reject(new Error("Unexpected call to fetch")));
    ErrorUtils.setGlobalHandler(() => {});
    crashes = require("../../services/device/sentrySetup").startSentry("https://key@sentry.invalid/1");
    await waitFor(() => expect(nativeModule.initNativeSdk).toHaveBeenCalled());
    globalThis.__DEV__ = true;
  });

  afterEach(() => expect(fetch).not.toHaveBeenCalled());

  const reportError = (error) => captureEnvelope(() => crashes.reportError(error));

  test("an envelope contains one error event and no other item", async () => {
    const envelope = await reportError(createHermesError("one item"));
    expect(envelope).toMatchObject({ itemHeader: { type: "event" }, otherItems: [] });
  });

  test("a report contains the error type, stack, release and device model", async () => {
    const { event } = await reportError(createHermesError("diagnostics"));
    expect(event).toMatchObject({
      release: "app.rollaway@0.1.0+1",
      contexts: { device: { model: "iPhone16,1" } },
      exception: { values: [{ type: "TypeError", stacktrace: { frames: [{ function: "Bubble", lineno: 1 }] } }] },
    });
  });

  test("a report is tagged with only the role and the academy id", async () => {
    crashes.setTags({ id: "member-1", role: "parent", academyId: "academy-1", academyName: "Stone Academy" });
    const { event } = await reportError(createHermesError("tagged"));
    expect(event.tags).toEqual({ role: "parent", academyId: "academy-1" });
  });

  test("cleared tags are not sent", async () => {
    crashes.setTags({ role: "parent", academyId: "academy-1" });
    crashes.setTags(undefined);
    const { text } = await reportError(createHermesError("untagged"));
    expect(text).not.toMatch(/parent|academy-1/);
  });

  test("a report omits the error's message, cause and properties", async () => {
    const error = createHermesError('"Ava Stone" has a\nsore wrist@https://rollaway.test/invite/s3cr3t:1:1');
    error.cause = createHermesError("pat@rollaway.test");
    expect((await reportError(error)).text).not.toMatch(PERSONAL_DATA);
  });

  test("a report omits breadcrumbs, the user and extras", async () => {
    const sentry = require("@sentry/react-native");
    sentry.addBreadcrumb({ message: "Tapped Ava Stone" });
    sentry.setUser({ email: "pat@rollaway.test" });
    sentry.setExtra("draft", "sore wrist");
    expect((await reportError(createHermesError("scope data"))).text).not.toMatch(PERSONAL_DATA);
  });

  test("a report omits the content of a thrown object", async () => {
    expect((await reportError({ "Ava Stone": "sore wrist" })).text).not.toMatch(PERSONAL_DATA);
  });

  test("an uncaught error is reported and scrubbed", async () => {
    const { text } = await captureEnvelope(() =>
      ErrorUtils.getGlobalHandler()(createHermesError("No Ava Stone"), true),
    );
    expect(text).not.toMatch(PERSONAL_DATA);
  });

  test("the native SDK's own reporting is disabled", () => {
    expect(nativeModule.initNativeSdk.mock.lastCall[0]).toMatchObject({
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      enableNativeCrashHandling: false,
      enableAppHangTracking: false,
      enableWatchdogTerminationTracking: false,
      enableCaptureFailedRequests: false,
    });
  });

  test("a transport failure doesn't block the next report", async () => {
    nativeModule.captureEnvelope.mockRejectedValueOnce(new Error("unreachable"));
    await reportError(createHermesError("first"));
    const { event } = await reportError(createHermesError("second error"));
    expect(event.level).toBe("error");
  });
});

describe("the root error boundary", () => {
  const error = new Error("Render failed");

  function renderCrashingScreen() {
    jest.spyOn(console, "error").mockImplementation(() => {});
    const crashes = { reportError: jest.fn() };
    const HomeScreen = jest.fn(() => {
      throw error;
    });
    render(
      <ServicesContext value={{ crashes }}>
        <CrashBoundary>
          <HomeScreen />
        </CrashBoundary>
      </ServicesContext>,
    );
    return { crashes, HomeScreen };
  }

  test("reports a render error", () => {
    expect(renderCrashingScreen().crashes.reportError).toHaveBeenCalledWith(error);
  });

  test("remounts its children on retry", () => {
    const { HomeScreen } = renderCrashingScreen();
    HomeScreen.mockImplementation(() => <Text>Home</Text>);
    fireEvent.press(screen.getByRole("button", { name: "Try again" }));
    expect(screen.getByText("Home")).toBeTruthy();
  });
});

import { act, render, renderHook } from "@testing-library/react-native";
import { Camera, CameraView } from "expo-camera";
import { launchImageLibraryAsync } from "expo-image-picker";
import { AppState, Linking } from "react-native";
import Toast from "react-native-toast-message";
import { useCameraAccess } from "../../components/record/useCameraAccess";
import { useRecording } from "../../components/record/useRecording";
import { ServicesContext } from "../../hooks/useServices";
import { phoneCamera } from "../../services/media/phoneCamera";

jest.mock("expo-camera", () => ({
  CameraView: jest.fn(() => null),
  Camera: {
    getCameraPermissionsAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
    getMicrophonePermissionsAsync: jest.fn(),
    requestMicrophonePermissionsAsync: jest.fn(),
  },
}));
jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  launchImageLibraryAsync: jest.fn(),
}));

const CLIP_URI = "file:///cache/Camera/1.mov";
const services = { camera: phoneCamera, clock: { now: () => Date.now() }, files: { discard: jest.fn() } };
const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;

function setPermission(device, status, statusAfterPrompt = status) {
  const buildResponse = (value) => ({ status: value, granted: value === "granted" });
  Camera[`get${device}PermissionsAsync`].mockResolvedValue(buildResponse(status));
  Camera[`request${device}PermissionsAsync`].mockResolvedValue(buildResponse(statusAfterPrompt));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  setPermission("Camera", "granted");
  setPermission("Microphone", "granted");
});

describe("permissions", () => {
  test.each([
    ["granted", "granted", "granted"],
    ["denied", "granted", "cameraDenied"],
    ["granted", "denied", "microphoneDenied"],
  ])("camera %s and microphone %s at the prompts gives %s", async (camera, microphone, expected) => {
    setPermission("Camera", "undetermined", camera);
    setPermission("Microphone", "undetermined", microphone);
    expect(await phoneCamera.access(false)).toBe(expected);
  });

  test("the settings link opens the app's system settings", async () => {
    await phoneCamera.openSettings();
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  async function renderDeniedAccess() {
    setPermission("Camera", "denied");
    const { result } = renderHook(useCameraAccess, { wrapper });
    await act(async () => {});
    expect(result.current.access).toBe("cameraDenied");
    return result;
  }

  const returnToForeground = () => act(async () => AppState.addEventListener.mock.lastCall[1]("active"));

  test("access granted in the settings applies on return to the app", async () => {
    const result = await renderDeniedAccess();
    setPermission("Camera", "granted");
    await returnToForeground();
    expect(result.current.access).toBe("granted");
  });

  test("returning to the app doesn't prompt again", async () => {
    await renderDeniedAccess();
    await returnToForeground();
    expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
  });
});

describe("the library picker", () => {
  test("returns the uri of the selected video", async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: CLIP_URI }] });
    expect(await phoneCamera.pickFromLibrary()).toBe(CLIP_URI);
    expect(launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining({ mediaTypes: "videos" }));
  });

  test("returns undefined when it is cancelled", async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await phoneCamera.pickFromLibrary()).toBeUndefined();
  });
});

describe("recording", () => {
  /** Mounts the viewfinder on a mocked native view, which has just reported that it is ready. */
  function renderViewfinder() {
    const nativeView = {
      recordAsync: jest.fn(() => new Promise((resolve, reject) => Object.assign(nativeView, { resolve, reject }))),
      stopRecording: () => nativeView.resolve({ uri: CLIP_URI }),
    };
    const onReady = jest.fn();
    render(<phoneCamera.Viewfinder facing="back" onReady={onReady} />);
    const [props] = CameraView.mock.lastCall;
    props.ref.current = nativeView;
    props.onCameraReady();
    return { nativeView, onReady };
  }

  function startRecording(elapsedMs) {
    const { nativeView, onReady } = renderViewfinder();
    jest.runOnlyPendingTimers();
    const onRecorded = jest.fn();
    const { result, unmount } = renderHook(() => useRecording(onReady.mock.lastCall[0], onRecorded), { wrapper });
    act(() => result.current.toggleRecording());
    act(() => jest.advanceTimersByTime(elapsedMs));
    return { nativeView, onRecorded, result, unmount };
  }

  test("can't start until 300 ms after the camera reports ready", () => {
    const { onReady } = renderViewfinder();
    jest.advanceTimersByTime(299);
    expect(onReady).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1);
    expect(onReady).toHaveBeenCalled();
  });

  test("requests H.264 and a 180 s limit", () => {
    expect(startRecording(0).nativeView.recordAsync).toHaveBeenCalledWith({ codec: "avc1", maxDuration: 180 });
  });

  test("reports the file and its duration when it is stopped", async () => {
    const { result, onRecorded } = startRecording(5000);
    await act(async () => result.current.toggleRecording());
    expect(onRecorded).toHaveBeenCalledWith(CLIP_URI, 5000);
  });

  test("reports the file when the camera stops by itself", async () => {
    const { nativeView, onRecorded } = startRecording(180_000);
    await act(async () => nativeView.resolve({ uri: CLIP_URI }));
    expect(onRecorded).toHaveBeenCalledWith(CLIP_URI, 180_000);
  });

  test("continues through a double tap", async () => {
    const { result } = startRecording(300);
    await act(async () => result.current.toggleRecording());
    expect(result.current.isRecording).toBe(true);
  });

  test("shows an error when the camera fails", async () => {
    const showToast = jest.spyOn(Toast, "show");
    const { nativeView } = startRecording(2000);
    await act(async () => nativeView.reject(new Error("Video recording failed")));
    expect(showToast).toHaveBeenCalledWith(expect.objectContaining({ text1: "The camera stopped without a clip" }));
  });

  test("deletes a file that arrives after the screen has closed", async () => {
    const { nativeView, onRecorded, unmount } = startRecording(2000);
    unmount();
    await act(async () => nativeView.resolve({ uri: CLIP_URI }));
    expect(services.files.discard).toHaveBeenCalledWith(CLIP_URI);
    expect(onRecorded).not.toHaveBeenCalled();
  });
});

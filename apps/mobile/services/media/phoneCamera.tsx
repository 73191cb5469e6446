import { MAX_CLIP_MS } from "@rollaway/contracts";
import { CameraView, type PermissionResponse, Camera as Permissions } from "expo-camera";
import { openSettings } from "expo-linking";
import { type ReactElement, useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import { type Camera, RECORDING_BITS_A_SECOND, type Recording, type ViewfinderProps } from "./mediaServices";
import { pickFromLibrary } from "./pickFromLibrary";

// A recording that starts just as the camera says it is ready may never begin.
const SETTLE_MS = 300;

function record(view: CameraView): Recording {
  return {
    // iOS honours the bit rate only when a codec is named.
    finished: view
      .recordAsync({ maxDuration: MAX_CLIP_MS / 1000, codec: "avc1" })
      .then((video) => video?.uri ?? Promise.reject(new Error("The camera gave no file."))),
    stop: () => view.stopRecording(),
  };
}

function Viewfinder({ facing, onReady, onFailure }: ViewfinderProps): ReactElement {
  const camera = useRef<CameraView>(null);
  const settling = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(settling.current), []);
  const settle = (): void => {
    const view = camera.current;
    clearTimeout(settling.current);
    if (view) settling.current = setTimeout(() => onReady({ start: () => record(view) }), SETTLE_MS);
  };
  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      mode="video"
      facing={facing}
      videoQuality="1080p"
      videoBitrate={RECORDING_BITS_A_SECOND}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={settle}
      onMountError={onFailure}
    />
  );
}

type PermissionCall = () => Promise<PermissionResponse>;

async function isGranted(read: PermissionCall, ask: PermissionCall, mayAskAgain: boolean): Promise<boolean> {
  const { granted, status } = await read();
  return granted || ((mayAskAgain || status === "undetermined") && (await ask()).granted);
}

export const phoneCamera: Camera = {
  Viewfinder,
  openSettings,
  pickFromLibrary,
  async access(mayAskAgain) {
    if (
      !(await isGranted(Permissions.getCameraPermissionsAsync, Permissions.requestCameraPermissionsAsync, mayAskAgain))
    )
      return "cameraDenied";
    const { getMicrophonePermissionsAsync: read, requestMicrophonePermissionsAsync: ask } = Permissions;
    return (await isGranted(read, ask, mayAskAgain)) ? "granted" : "microphoneDenied";
  },
};

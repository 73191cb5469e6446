import { MAX_CLIP_MS } from "@rollaway/contracts";
import { CameraView, type PermissionResponse, Camera as Permissions } from "expo-camera";
import { openSettings } from "expo-linking";
import { type ReactElement, useEffect, useRef } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { type Camera, RECORDING_BITS_A_SECOND, type Recording, type ViewfinderProps } from "./mediaServices";
import { pickFromLibrary } from "./pickFromLibrary";

// A recording that starts just as the camera says it is ready may never begin.
const READY_DELAY_MS = 300;

// The preview crops to fill its view. Matching the recording's aspect ratio shows everyone who will be in the clip.
const styles = StyleSheet.create({
  container: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
  portrait: { height: "100%", maxWidth: "100%", aspectRatio: 9 / 16 },
  landscape: { width: "100%", maxHeight: "100%", aspectRatio: 16 / 9 },
});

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
  const { width, height } = useWindowDimensions();
  const camera = useRef<CameraView>(null);
  const readyTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(readyTimer.current), []);
  const scheduleReady = (): void => {
    const view = camera.current;
    clearTimeout(readyTimer.current);
    if (view) readyTimer.current = setTimeout(() => onReady({ start: () => record(view) }), READY_DELAY_MS);
  };
  return (
    <View style={styles.container}>
      <CameraView
        ref={camera}
        style={width > height ? styles.landscape : styles.portrait}
        mode="video"
        facing={facing}
        videoQuality="1080p"
        videoBitrate={RECORDING_BITS_A_SECOND}
        responsiveOrientationWhenOrientationLocked
        onCameraReady={scheduleReady}
        onMountError={onFailure}
      />
    </View>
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

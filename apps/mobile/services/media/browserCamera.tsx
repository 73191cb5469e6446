import { MAX_CLIP_MS } from "@rollaway/contracts";
import { type ReactElement, useEffect, useEffectEvent, useRef } from "react";
import {
  type Camera,
  type CameraAccess,
  RECORDING_BITS_A_SECOND,
  type Recording,
  type ViewfinderProps,
} from "./mediaServices";
import { pickFromLibrary } from "./pickFromLibrary";

// The keyframes let Review step through the clip before the server has converted it.
const RECORDER_OPTIONS = { videoBitsPerSecond: RECORDING_BITS_A_SECOND, videoKeyFrameIntervalDuration: 1000 };
const SLICE_MS = 1000;
const PREVIEW_STYLE = { position: "absolute", width: "100%", height: "100%" } as const;

function release(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

// expo-camera can't record in a browser.
function record(stream: MediaStream): Recording {
  const recorder = new MediaRecorder(stream, RECORDER_OPTIONS);
  const slices: Blob[] = [];
  const limit = setTimeout(() => recorder.stop(), MAX_CLIP_MS);
  const finished = new Promise<string>((resolve) => {
    recorder.ondataavailable = ({ data }) => slices.push(data);
    recorder.onstop = () => {
      clearTimeout(limit);
      resolve(URL.createObjectURL(new Blob(slices, { type: slices[0]?.type })));
    };
  });
  recorder.start(SLICE_MS);
  return { finished, stop: () => recorder.stop() };
}

function Viewfinder({ facing, onReady, onFailure }: ViewfinderProps): ReactElement {
  const preview = useRef<HTMLVideoElement>(null);
  const show = useEffectEvent((stream: MediaStream | undefined) => {
    if (!stream || !preview.current) return onFailure();
    preview.current.srcObject = stream;
    onReady({ start: () => record(stream) });
  });
  useEffect(() => {
    let isShown = true;
    const video = { facingMode: facing === "back" ? "environment" : "user", width: 1280, height: 720 };
    const opening = navigator.mediaDevices.getUserMedia({ video, audio: true }).catch(() => undefined);
    void opening.then((stream) => isShown && show(stream));
    return () => {
      isShown = false;
      void opening.then((stream) => stream && release(stream));
    };
  }, [facing]);
  return <video ref={preview} autoPlay muted playsInline style={PREVIEW_STYLE} />;
}

async function tryDevices(wanted: MediaStreamConstraints, denied: CameraAccess): Promise<CameraAccess> {
  try {
    release(await navigator.mediaDevices.getUserMedia(wanted));
    return "granted";
  } catch (error) {
    return error instanceof DOMException && error.name === "NotAllowedError" ? denied : "unavailable";
  }
}

export const browserCamera: Camera = {
  Viewfinder,
  pickFromLibrary,
  async access() {
    const camera = await tryDevices({ video: true }, "cameraDenied");
    return camera === "granted" ? tryDevices({ audio: true }, "microphoneDenied") : camera;
  },
};

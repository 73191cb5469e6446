import { MAX_CLIP_MS } from "@rollaway/contracts";
import { type ReactElement, type ReactNode, useState } from "react";
import { ActivityIndicator, View } from "react-native";
import { useServices } from "../../hooks/useServices";
import { clockTime } from "../../lib/clips";
import type { Recorder } from "../../services/media/mediaServices";
import { useLeaveConfirmation } from "../navigation/useLeaveConfirmation";
import { PlayerScreen } from "../player/PlayerScreen";
import { Icon, type IconName } from "../ui/Icon";
import { Press, type PressProps } from "../ui/Press";
import { Text } from "../ui/Text";
import { DISCARD_CONFIRMATION } from "./discardConfirmation";
import { NoCamera } from "./NoCamera";
import { useCameraAccess } from "./useCameraAccess";
import { useRecording } from "./useRecording";

interface CameraStepProps {
  busy: boolean;
  onRecorded(uri: string, durationMs: number): void;
  onPick(): void;
  /** Rendered beneath the viewfinder. */
  children: ReactNode;
}

function RecordingTimer({ elapsedSeconds }: { elapsedSeconds: number }): ReactElement {
  return (
    <View className="absolute top-3 flex-row items-center gap-2 rounded-full bg-black/70 px-3 py-1.5">
      <View className="size-2.5 rounded-full bg-red-500" />
      <Text role="timer" variant="row" tone="white" className="tabular-nums">
        {clockTime(elapsedSeconds * 1000)} / {clockTime(MAX_CLIP_MS)}
      </Text>
    </View>
  );
}

/** Larger than `IconButton`, for use with gloves. */
function CameraButton({ icon, ...press }: PressProps & { icon: IconName }): ReactElement {
  return (
    <Press className="size-14 items-center justify-center rounded-full bg-card" {...press}>
      <Icon name={icon} tone="ink" size={26} />
    </Press>
  );
}

export function CameraStep({ busy, onRecorded, onPick, children }: CameraStepProps): ReactElement {
  const { Viewfinder } = useServices().camera;
  const { access, requestAccess, markUnavailable } = useCameraAccess();
  const [recorder, setRecorder] = useState<Recorder>();
  const [facing, setFacing] = useState<"back" | "front">("back");
  const { isRecording, elapsedSeconds, toggleRecording } = useRecording(recorder, onRecorded);
  useLeaveConfirmation(isRecording, DISCARD_CONFIRMATION);
  if (access && access !== "granted")
    return <NoCamera access={access} busy={busy} onRetry={requestAccess} onPick={onPick} />;

  function switchCamera(): void {
    setRecorder(undefined);
    setFacing(facing === "back" ? "front" : "back");
  }

  function handleFailure(): void {
    setRecorder(undefined);
    setFacing("back");
    markUnavailable();
  }

  const stage = (
    <View className="flex-1 items-center justify-center">
      {access && <Viewfinder key={facing} facing={facing} onReady={setRecorder} onFailure={handleFailure} />}
      {(busy || !recorder) && <ActivityIndicator aria-label="Getting ready" color="white" />}
      {isRecording && <RecordingTimer elapsedSeconds={elapsedSeconds} />}
    </View>
  );
  const footer = (
    <View className="flex-row items-center justify-evenly py-1">
      <CameraButton
        aria-label="Choose from library"
        icon="images-outline"
        disabled={busy || isRecording}
        onPress={onPick}
      />
      <Press
        aria-label={isRecording ? "Stop recording" : "Start recording"}
        haptic="heavy"
        disabled={busy || !recorder}
        className="size-20 items-center justify-center rounded-full border-4 border-ink"
        onPress={toggleRecording}
      >
        <View className={`bg-red-500 ${isRecording ? "size-8 rounded-lg" : "size-16 rounded-full"}`} />
      </Press>
      <CameraButton
        aria-label="Switch camera"
        icon="camera-reverse-outline"
        disabled={busy || isRecording}
        onPress={switchCamera}
      />
    </View>
  );
  return (
    <PlayerScreen title="Record" stage={stage} footer={footer}>
      {children}
    </PlayerScreen>
  );
}

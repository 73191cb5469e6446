import { MAX_CLIP_MS } from "@rollaway/contracts";
import { useKeepAwake } from "expo-keep-awake";
import { type ReactElement, type ReactNode, useState } from "react";
import { ActivityIndicator, View } from "react-native";
import { useServices } from "../../hooks/useServices";
import { clockTime } from "../../lib/clips";
import { PlayerScreen } from "../player/PlayerScreen";
import { IconButton } from "../ui/Button";
import { Press } from "../ui/Press";
import { Text } from "../ui/Text";
import { NoCamera } from "./NoCamera";
import { useCameraAccess } from "./useCameraAccess";
import { useDiscardQuestion } from "./useDiscardQuestion";
import { useFilming } from "./useFilming";

interface CameraStepProps {
  busy: boolean;
  onFilmed(uri: string, filmedMs: number): void;
  onPick(): void;
  /** The tags, beneath the picture. */
  children: ReactNode;
}

function Timer({ elapsedMs }: { elapsedMs: number }): ReactElement {
  return (
    <View className="absolute top-3 flex-row items-center gap-2 rounded-full bg-black/70 px-3 py-1.5">
      <View className="size-2.5 rounded-full bg-red-500" />
      <Text role="timer" variant="strong" tone="white" className="tabular-nums">
        {clockTime(elapsedMs)} / {clockTime(MAX_CLIP_MS)}
      </Text>
    </View>
  );
}

export function CameraStep({ busy, onFilmed, onPick, children }: CameraStepProps): ReactElement {
  const { Viewfinder } = useServices().camera;
  const { access, askAgain, markUnavailable } = useCameraAccess();
  const { isReady, elapsedMs, setRecorder, startOrStop } = useFilming(onFilmed);
  const [facing, setFacing] = useState<"back" | "front">("back");
  const isFilming = elapsedMs !== undefined;
  useDiscardQuestion(isFilming);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  if (access && access !== "granted")
    return <NoCamera access={access} busy={busy} onRetry={askAgain} onPick={onPick} />;

  const flip = (): void => {
    setRecorder(undefined);
    setFacing(facing === "back" ? "front" : "back");
  };
  const stage = (
    <View className="flex-1 items-center justify-center">
      {access && <Viewfinder key={facing} facing={facing} onReady={setRecorder} onFailure={markUnavailable} />}
      {(busy || !isReady) && <ActivityIndicator aria-label="Getting ready" color="white" />}
      {isFilming && <Timer elapsedMs={elapsedMs} />}
    </View>
  );
  const footer = (
    <View className="flex-row items-center justify-around">
      <IconButton label="Choose from library" icon="images-outline" disabled={busy || isFilming} onPress={onPick} />
      <Press
        aria-label={isFilming ? "Stop recording" : "Start recording"}
        haptic="heavy"
        disabled={busy || !isReady}
        className="size-20 items-center justify-center rounded-full border-4 border-ink"
        onPress={startOrStop}
      >
        <View className={`bg-red-500 ${isFilming ? "size-8 rounded-lg" : "size-16 rounded-full"}`} />
      </Press>
      <IconButton label="Switch camera" icon="camera-reverse-outline" disabled={busy || isFilming} onPress={flip} />
    </View>
  );
  return (
    <PlayerScreen title="Record" stage={stage} footer={footer}>
      {children}
    </PlayerScreen>
  );
}

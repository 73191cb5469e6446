import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useAction } from "../../hooks/useAction";
import { useAppDispatch } from "../../hooks/useStore";
import { clockTime } from "../../lib/clips";
import { describeClip, getMaxRangeMs, moveRangeEdge, type RangeEdge, type UnsavedClip } from "../../lib/unsavedClip";
import { trimUnsavedClip } from "../../store/video/unsavedClips";
import { PlayerScreen } from "../player/PlayerScreen";
import { Button, IconButton } from "../ui/Button";
import { Text } from "../ui/Text";
import { ClipPreview } from "./ClipPreview";
import { RangeSlider } from "./RangeSlider";

const STEP_MS = 1000;

interface TimeStepperProps {
  label: string;
  valueMs: number;
  onChange(valueMs: number): void;
}

function TimeStepper({ label, valueMs, onChange }: TimeStepperProps): ReactElement {
  return (
    <View role="group" aria-label={label} className="grow flex-row items-center rounded-field bg-card py-1.5">
      <IconButton label={`${label} 1 second earlier`} icon="remove" onPress={() => onChange(valueMs - STEP_MS)} />
      <View accessible aria-live="polite" className="grow items-center">
        <Text variant="label" tone="secondary">
          {label}
        </Text>
        <Text variant="row" className="tabular-nums">
          {clockTime(valueMs)}
        </Text>
      </View>
      <IconButton label={`${label} 1 second later`} icon="add" onPress={() => onChange(valueMs + STEP_MS)} />
    </View>
  );
}

interface TrimStepProps {
  clip: UnsavedClip;
  /** Buttons for the top bar. */
  actions: ReactElement;
  onTrimmed(clip: UnsavedClip): void;
}

export function TrimStep({ clip, actions, onTrimmed }: TrimStepProps): ReactElement {
  const dispatch = useAppDispatch();
  const { busy, run } = useAction();
  const [range, setRange] = useState({ startMs: 0, endMs: getMaxRangeMs(clip) });
  const [previewedEdge, setPreviewedEdge] = useState<RangeEdge>("startMs");

  function moveEdge(edge: RangeEdge, positionMs: number): void {
    if (busy) return;
    setRange((previous) => moveRangeEdge(previous, edge, STEP_MS * Math.round(positionMs / STEP_MS), clip));
    setPreviewedEdge(edge);
  }

  async function applyTrim(): Promise<void> {
    onTrimmed(await dispatch(trimUnsavedClip(clip, range)));
  }

  const label = busy ? "Trimming" : `Trim to ${clockTime(range.endMs - range.startMs)}`;
  return (
    <PlayerScreen
      title="Trim the clip"
      subtitle={describeClip(clip)}
      actions={!busy && actions}
      stage={<ClipPreview uri={clip.uri} positionMs={range[previewedEdge]} />}
      footer={<Button size="main" icon="cut-outline" label={label} busy={busy} onPress={() => run(applyTrim)} />}
    >
      <RangeSlider range={range} durationMs={clip.durationMs} onMove={moveEdge} />
      <View className="flex-row flex-wrap gap-2">
        <TimeStepper label="Start" valueMs={range.startMs} onChange={(valueMs) => moveEdge("startMs", valueMs)} />
        <TimeStepper label="End" valueMs={range.endMs} onChange={(valueMs) => moveEdge("endMs", valueMs)} />
      </View>
      <Text variant="caption" tone="secondary" className="py-1 text-center">
        A clip can run to 3 minutes and 500 MB. Choose the part to upload. Your original stays as it is.
      </Text>
    </PlayerScreen>
  );
}

import { type ReactElement, useCallback, useState } from "react";
import { View } from "react-native";
import { clockTime, longestSpanMs, type Span, type Take, takeFacts, withEdgeAt } from "../../lib/clips";
import { PlayerScreen } from "../player/PlayerScreen";
import { Slider } from "../player/Slider";
import { Button } from "../ui/Button";
import { Banner } from "../ui/States";
import { Text } from "../ui/Text";
import { TakePreview } from "./TakePreview";

const STEP_MS = 1000;
const EDGE_LABELS = { startMs: "Start", endMs: "End" };

interface EdgeSliderProps {
  edge: keyof Span;
  span: Span;
  durationMs: number;
  onMove(edge: keyof Span, ms: number): void;
}

function EdgeSlider({ edge, span, durationMs, onMove }: EdgeSliderProps): ReactElement {
  const drag = useCallback((value: number) => onMove(edge, value * durationMs), [onMove, edge, durationMs]);
  return (
    <View>
      <View className="flex-row items-center justify-between">
        <Text variant="label" tone="secondary">
          {EDGE_LABELS[edge]}
        </Text>
        <Text variant="strong" className="tabular-nums">
          {clockTime(span[edge])}
        </Text>
      </View>
      <Slider
        label={EDGE_LABELS[edge]}
        value={span[edge] / durationMs}
        valueText={clockTime(span[edge])}
        onChange={drag}
        onStep={(direction) => onMove(edge, span[edge] + direction * STEP_MS)}
      />
    </View>
  );
}

export function TrimStep({
  take,
  busy,
  onTrim,
}: {
  take: Take;
  busy: boolean;
  onTrim(span: Span): void;
}): ReactElement {
  const [span, setSpan] = useState({ startMs: 0, endMs: longestSpanMs(take) });
  const [shownEdge, setShownEdge] = useState<keyof Span>("startMs");
  const move = useCallback(
    (edge: keyof Span, ms: number) => {
      setSpan((last) => withEdgeAt(last, edge, ms, take));
      setShownEdge(edge);
    },
    [take],
  );
  const label = `Trim to ${clockTime(span.endMs - span.startMs)}`;
  return (
    <PlayerScreen
      title="Trim the clip"
      subtitle={takeFacts(take)}
      stage={<TakePreview uri={take.uri} atMs={span[shownEdge]} />}
      footer={<Button size="main" icon="cut-outline" label={label} busy={busy} onPress={() => onTrim(span)} />}
    >
      <Banner
        icon="information-circle-outline"
        title="A clip can run to 3 minutes and 500 MB"
        detail="Choose the part to upload. The original stays as it is."
      />
      <EdgeSlider edge="startMs" span={span} durationMs={take.durationMs} onMove={move} />
      <EdgeSlider edge="endMs" span={span} durationMs={take.durationMs} onMove={move} />
    </PlayerScreen>
  );
}

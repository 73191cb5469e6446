import type { Video } from "@rollaway/contracts";
import { type DatedCounts, dayOf, formatDay, formatRateWithCounts, rollingCounts } from "@rollaway/progress";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useCalendar } from "../../hooks/useCalendar";
import { Icon } from "../ui/Icon";
import { Menu } from "../ui/Menu";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { ClipRow } from "../video/ClipRow";

interface SideCardProps {
  label: string;
  video: Video;
  /** The athlete's sessions at the skill. Missing until the whole history has been read. */
  history: DatedCounts[] | undefined;
  choices: Video[];
  onChoose(videoId: string): void;
  /** For staff. */
  onSetSyncPoint?(): void;
}

/** One clip's date, and the landing rate over the 90 days up to it. */
export function SideCard({ label, video, history, choices, onChoose, onSetSyncPoint }: SideCardProps): ReactElement {
  const [isChoosing, setChoosing] = useState(false);
  const day = dayOf(video.recordedAt, useCalendar().timezone);
  return (
    <View role="group" aria-label={label} className="flex-1 rounded-row bg-card px-4 py-3">
      <Text variant="label" tone="accent">
        {label}
      </Text>
      <Text variant="caption" tone="secondary">
        {formatDay(day)}
      </Text>
      <Text variant="row">{history ? formatRateWithCounts(rollingCounts(history, day)) : "…"}</Text>
      <Text variant="small" tone="secondary">
        90-day landing rate
      </Text>
      <View className="absolute top-0.5 right-0.5">
        <Menu
          title={label}
          items={[
            onSetSyncPoint && { title: "Set sync point", icon: "locate-outline", onPress: onSetSyncPoint },
            choices.length > 1 && {
              title: "Choose another clip",
              icon: "albums-outline",
              onPress: () => setChoosing(true),
            },
          ]}
        />
      </View>
      {isChoosing && (
        <Sheet title="Choose a clip" onClose={() => setChoosing(false)}>
          {choices.map((choice) => (
            <ClipRow
              key={choice.id}
              bare
              video={choice}
              action={choice.id === video.id && <Icon name="checkmark-circle" tone="accent" size={24} />}
              onPress={() => {
                setChoosing(false);
                onChoose(choice.id);
              }}
            />
          ))}
        </Sheet>
      )}
    </View>
  );
}

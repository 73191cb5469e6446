import type { Video, VideoFilter } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { useClips } from "../../hooks/useClips";
import { useMe } from "../../hooks/useMe";
import { useNav } from "../../hooks/useNav";
import { useRow } from "../../hooks/useRows";
import { Section } from "../ui/Card";
import { Pill } from "../ui/Pill";
import { Press } from "../ui/Press";
import { Row } from "../ui/Row";
import { Skeleton } from "../ui/States";
import { Text } from "../ui/Text";
import { ClipThumbnail } from "./ClipThumbnail";
import { useClipState } from "./useClipState";
import { useClipWords } from "./useClipWords";
import { useOpenClip } from "./useOpenClip";

const SHOWN = 8;

function ClipCard({ video, namesAthletes }: { video: Video; namesAthletes: boolean }): ReactElement {
  const openClip = useOpenClip();
  const { title, athletes, when } = useClipWords(video);
  const { look } = useClipState(video);
  return (
    <Press className="w-44 overflow-hidden rounded-row bg-card" onPress={() => openClip(video.id)}>
      <ClipThumbnail videoId={video.id} className="h-26 w-44" />
      <View className="items-start gap-0.5 px-3 pt-2 pb-3">
        <Text variant="row" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" tone="secondary" numberOfLines={2}>
          {namesAthletes ? athletes : when}
        </Text>
        {look && <Pill {...look} />}
      </View>
    </Press>
  );
}

/** The newest clips of an athlete, a skill or a session. A session without any shows nothing. */
export function ClipShelf(filter: VideoFilter): ReactElement | null {
  const navigation = useNav();
  const { isStaff } = useMe();
  const athlete = useRow("members", filter.athleteId);
  const { clips, isLoading } = useClips(filter);
  if (clips.length > 0) {
    return (
      <Section
        title="Videos"
        action={{ label: "All videos", onPress: () => navigation.navigate("VideoLibrary", filter) }}
      >
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          className="-mx-5"
          contentContainerClassName="gap-2 px-5"
        >
          {clips.slice(0, SHOWN).map((video) => (
            <ClipCard key={video.id} video={video} namesAthletes={!filter.athleteId} />
          ))}
        </ScrollView>
      </Section>
    );
  }
  if (!athlete) return null;
  const mayFilm = isStaff && !athlete.doNotFilm;
  const hint = mayFilm ? "Record the first one." : "Clips show here once a coach films them.";
  return (
    <Section title="Videos">
      {isLoading ? (
        <Skeleton shapes={["row"]} />
      ) : (
        <Row
          icon={athlete.doNotFilm ? "videocam-off-outline" : "videocam-outline"}
          tone={mayFilm ? "accent" : "muted"}
          title="No clips yet"
          detail={athlete.doNotFilm ? "This athlete isn't to be filmed." : hint}
          onPress={mayFilm ? () => navigation.navigate("Record", filter) : undefined}
        />
      )}
    </Section>
  );
}

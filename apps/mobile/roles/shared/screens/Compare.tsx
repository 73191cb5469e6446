import type { Video } from "@rollaway/contracts";
import { type ReactElement, useEffect, useReducer, useState } from "react";
import { View } from "react-native";
import { ComparePlayer, type CompareView, SIDE_LABELS } from "../../../components/compare/ComparePlayer";
import { SideCard } from "../../../components/compare/SideCard";
import { SyncPointEditor } from "../../../components/compare/SyncPointEditor";
import { Screen } from "../../../components/navigation/Screen";
import { PlayerWait } from "../../../components/player/PlayerWait";
import { useFootage } from "../../../components/player/useFootage";
import { Banner, EmptyState, ErrorBanner } from "../../../components/ui/States";
import { useClips } from "../../../hooks/useClips";
import { useSkillHistory } from "../../../hooks/useHistory";
import { useMe } from "../../../hooks/useMe";
import { useNames } from "../../../hooks/useNames";
import { useNav } from "../../../hooks/useNav";
import { useAppDispatch, useAppSelector } from "../../../hooks/useStore";
import { mapPair, type Pair } from "../../../lib/playback/comparison";
import type { ScreenProps } from "../../../lib/routes";
import { dotted } from "../../../lib/text";
import type { AthleteSkill } from "../../../store/queries";
import { enqueue } from "../../../store/queue";

const TITLE = "Then and now";
const DEFAULT_VIEW: CompareView = { layout: "split", opacity: 0.5, isFirstMirrored: false };
const SIDES = [0, 1] as const;

function mergeView(view: CompareView, changes: Partial<CompareView>): CompareView {
  return { ...view, ...changes };
}

interface ComparisonProps {
  subject: AthleteSkill;
  clips: Video[];
  /** The earlier clip, then the later. */
  pair: Pair<Video>;
  onSelect(videoIds: Pair<string>): void;
}

function Comparison({ subject, clips, pair, onSelect }: ComparisonProps): ReactElement {
  const dispatch = useAppDispatch();
  const { isStaff } = useMe();
  const names = useNames();
  const history = useSkillHistory(subject);
  const first = useFootage(pair[0].id);
  const second = useFootage(pair[1].id);
  const [view, updateView] = useReducer(mergeView, DEFAULT_VIEW);
  const [sidesToEdit, setSidesToEdit] = useState<(0 | 1)[]>([]);
  // By video id. A clip older than the sync horizon has no cached row for the queued write to patch.
  const [editedSyncPointsMs, setEditedSyncPointsMs] = useState<Record<string, number>>({});
  if (!first.data || !second.data) return <PlayerWait title={TITLE} remote={first.data ? second : first} />;

  const footage = [first.data, second.data] as const;
  const syncPointsMs = mapPair(pair, (clip) => editedSyncPointsMs[clip.id] ?? clip.syncPointMs);
  const [editedSide, ...remainingSides] = sidesToEdit;
  if (editedSide !== undefined) {
    const { id } = pair[editedSide];
    const saveSyncPoint = (syncPointMs: number): void => {
      dispatch(enqueue("updateVideo", { params: { id }, body: { syncPointMs } }));
      setEditedSyncPointsMs({ ...editedSyncPointsMs, [id]: syncPointMs });
      setSidesToEdit(remainingSides);
    };
    return (
      <SyncPointEditor
        key={footage[editedSide].key}
        footage={footage[editedSide]}
        initialMs={syncPointsMs[editedSide] ?? 0}
        onSave={saveSyncPoint}
        onCancel={() => setSidesToEdit([])}
      />
    );
  }

  const [firstSyncMs, secondSyncMs] = syncPointsMs;
  const hasBothSyncPoints = firstSyncMs !== null && secondSyncMs !== null;
  const editMissingSyncPoints = (): void => setSidesToEdit(SIDES.filter((side) => syncPointsMs[side] === null));
  return (
    <ComparePlayer
      key={first.data.key + second.data.key}
      title={TITLE}
      subtitle={dotted(names.skill(subject.skillId), names.member(subject.athleteId))}
      footage={footage}
      syncPointsMs={hasBothSyncPoints ? [firstSyncMs, secondSyncMs] : [0, 0]}
      view={view}
      onViewChange={updateView}
    >
      <View className="flex-row gap-2">
        {mapPair(pair, (video, side) => (
          <SideCard
            key={side}
            label={SIDE_LABELS[side]}
            video={video}
            history={history.isWhole ? history.sessions : undefined}
            choices={clips.filter((clip) => clip === video || !pair.includes(clip))}
            onChoose={(id) => onSelect(mapPair(pair, (clip) => (clip === video ? id : clip.id)))}
            onSetSyncPoint={isStaff ? () => setSidesToEdit([side]) : undefined}
          />
        ))}
      </View>
      {!history.isWhole && <ErrorBanner error={history.error} retry={history.retry} />}
      {isStaff && !hasBothSyncPoints && (
        <Banner
          icon="locate-outline"
          title="Make both pop together"
          action={{ label: "Line up", onPress: editMissingSyncPoints }}
        />
      )}
    </ComparePlayer>
  );
}

/** The two selected clips in date order, or else the first and the latest. `clips` is sorted newest first. */
function pickPair(clips: Video[], selectedIds: readonly string[]): Pair<Video> | undefined {
  const selected = clips.filter((clip) => selectedIds.includes(clip.id));
  const [latest, ...earlier] = selected.length === 2 ? selected : clips;
  const earliest = earlier.at(-1);
  return latest && earliest && [earliest, latest];
}

export function Compare({ route: { params } }: ScreenProps<"Compare">): ReactElement {
  const navigation = useNav();
  const { isStaff } = useMe();
  const list = useClips(params);
  const uploads = useAppSelector((state) => state.uploads);
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);
  const { loadMore } = list;
  // biome-ignore lint/correctness/useExhaustiveDependencies: each loaded page triggers the request for the next
  useEffect(() => loadMore?.(), [loadMore, list.clips.length]);

  const clips = list.clips.filter((clip) => clip.status === "ready" || uploads[clip.id]);
  const pair = pickPair(clips, selectedIds);
  // When older clips can't be loaded, as offline, the cached ones are compared.
  const hasFailed = list.error !== undefined;
  const isLoading = !hasFailed && (list.isLoading || loadMore !== undefined);
  if (pair && !isLoading) return <Comparison subject={params} clips={clips} pair={pair} onSelect={setSelectedIds} />;
  if (isLoading || hasFailed) return <PlayerWait title={TITLE} remote={list} />;
  return (
    <Screen title={TITLE}>
      <EmptyState
        icon="copy-outline"
        title="It takes two clips"
        detail="Once this skill has been filmed twice, the first try plays here beside the latest."
        action={isStaff ? { label: "Record a clip", onPress: () => navigation.navigate("Record", params) } : undefined}
      />
    </Screen>
  );
}

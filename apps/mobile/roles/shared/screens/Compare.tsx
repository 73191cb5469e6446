import type { Video } from "@rollaway/contracts";
import { type ReactElement, useEffect, useReducer, useState } from "react";
import { View } from "react-native";
import { SideCard } from "../../../components/compare/SideCard";
import { SyncPointEditor } from "../../../components/compare/SyncPointEditor";
import { SIDE_LABELS, TwinPlayer, type TwinView } from "../../../components/compare/TwinPlayer";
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
const FIRST_VIEW: TwinView = { layout: "apart", opacity: 0.5, mirrorsThen: false };

interface ComparisonProps {
  subject: AthleteSkill;
  clips: Video[];
  pair: Pair<Video>;
  onChoose(ids: Pair<string>): void;
}

function Comparison({ subject, clips, pair, onChoose }: ComparisonProps): ReactElement {
  const dispatch = useAppDispatch();
  const { isStaff } = useMe();
  const names = useNames();
  const history = useSkillHistory(subject);
  const [then, now] = [useFootage(pair[0].id), useFootage(pair[1].id)];
  const [view, changeView] = useReducer(
    (shown: TwinView, changes: Partial<TwinView>) => ({ ...shown, ...changes }),
    FIRST_VIEW,
  );
  const [sidesToEdit, setSidesToEdit] = useState<(0 | 1)[]>([]);
  // An old clip isn't among the device's rows, so the queue alone wouldn't show its new sync point.
  const [justSet, setJustSet] = useState<Record<string, number>>({});
  if (!then.data || !now.data) return <PlayerWait title={TITLE} remote={then.error === undefined ? now : then} />;

  const footage = [then.data, now.data] as const;
  const syncPoints = mapPair(pair, (clip) => justSet[clip.id] ?? clip.syncPointMs);
  const unsetSides = ([0, 1] as const).filter((side) => syncPoints[side] === null);
  const [edited, ...laterSides] = sidesToEdit;
  if (edited !== undefined) {
    const save = (syncPointMs: number): void => {
      dispatch(enqueue("updateVideo", { params: pair[edited], body: { syncPointMs } }));
      setJustSet({ ...justSet, [pair[edited].id]: syncPointMs });
      setSidesToEdit(laterSides);
    };
    return (
      <SyncPointEditor
        key={footage[edited].key}
        footage={footage[edited]}
        initialMs={syncPoints[edited] ?? 0}
        onSave={save}
        onCancel={() => setSidesToEdit([])}
      />
    );
  }

  return (
    <TwinPlayer
      key={then.data.key + now.data.key}
      title={TITLE}
      subtitle={dotted(names.skill(subject.skillId), names.member(subject.athleteId))}
      footage={footage}
      // One sync point alone has nothing to meet, so both clips then start from their beginnings.
      syncPointsMs={mapPair(syncPoints, (ms) => (unsetSides.length === 0 && ms) || 0)}
      view={view}
      onViewChange={changeView}
    >
      <View className="flex-row gap-2">
        {mapPair(pair, (video, side) => (
          <SideCard
            key={side}
            label={SIDE_LABELS[side]}
            video={video}
            history={history.isWhole ? history.sessions : undefined}
            choices={clips.filter((clip) => clip === video || !pair.includes(clip))}
            onChoose={(id) => onChoose(mapPair(pair, (clip) => (clip === video ? id : clip.id)))}
            onSetSyncPoint={isStaff ? () => setSidesToEdit([side]) : undefined}
          />
        ))}
      </View>
      {!history.isWhole && <ErrorBanner error={history.error} retry={history.retry} />}
      {isStaff && unsetSides.length > 0 && (
        <Banner
          icon="locate-outline"
          title="Make both pop together"
          action={{ label: "Line up", onPress: () => setSidesToEdit(unsetSides) }}
        />
      )}
    </TwinPlayer>
  );
}

export function Compare({ route: { params } }: ScreenProps<"Compare">): ReactElement {
  const navigation = useNav();
  const { isStaff } = useMe();
  const list = useClips(params);
  const uploads = useAppSelector((state) => state.uploads);
  const [chosenIds, setChosenIds] = useState<Pair<string>>();
  const { loadMore } = list;
  // biome-ignore lint/correctness/useExhaustiveDependencies: each page that arrives is the reason to read the next
  useEffect(() => loadMore?.(), [loadMore, list.clips.length]);

  const clips = list.clips.filter((clip) => clip.status === "ready" || uploads[clip.id]);
  const now = clips.find((clip) => clip.id === chosenIds?.[1]) ?? clips[0];
  const then = clips.find((clip) => clip.id === chosenIds?.[0]) ?? clips.filter((clip) => clip !== now).at(-1);
  const hasFailed = list.error !== undefined;
  if (hasFailed ? !then : list.isLoading || loadMore) return <PlayerWait title={TITLE} remote={list} />;
  if (then && now) return <Comparison subject={params} clips={clips} pair={[then, now]} onChoose={setChosenIds} />;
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

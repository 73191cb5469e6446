import type { Member } from "@rollaway/contracts";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import Toast from "react-native-toast-message";
import { PlayerScreen } from "../../../components/player/PlayerScreen";
import { CameraStep } from "../../../components/record/CameraStep";
import { TakePreview } from "../../../components/record/TakePreview";
import { TrimStep } from "../../../components/record/TrimStep";
import { useDiscardQuestion } from "../../../components/record/useDiscardQuestion";
import { useTagging } from "../../../components/record/useTagging";
import { Button } from "../../../components/ui/Button";
import { Banner } from "../../../components/ui/States";
import { TagFields } from "../../../components/video/TagFields";
import { useAction } from "../../../hooks/useAction";
import { useBack } from "../../../hooks/useNav";
import { useServices } from "../../../hooks/useServices";
import { useAppDispatch } from "../../../hooks/useStore";
import { labelsOf, needsTrimming, type Span, type Take, takeFacts } from "../../../lib/clips";
import type { ScreenProps } from "../../../lib/routes";
import { addClip } from "../../../store/video/clips";
import { openTake, trimTake } from "../../../store/video/takes";

const NAMES_SHOWN = 6;

function DoNotFilmBanner({ athletes }: { athletes: Member[] }): ReactElement | null {
  if (athletes.length === 0) return null;
  const names = athletes.slice(0, NAMES_SHOWN).map((athlete) => athlete.displayName);
  const others = athletes.length > NAMES_SHOWN ? ` and ${athletes.length - NAMES_SHOWN} more` : "";
  return <Banner icon="videocam-off" tone="danger" title="Do not film" detail={names.join(", ") + others} />;
}

export function RecordClip({ route }: ScreenProps<"Record">): ReactElement {
  const dispatch = useAppDispatch();
  const { camera, files } = useServices();
  const { busy, run } = useAction();
  const { tagging, setTagging, barred } = useTagging(route.params ?? {});
  const [take, setTake] = useState<Take>();
  const [isSaved, setSaved] = useState(false);
  const hasAthletes = tagging.athleteIds.length > 0;

  useDiscardQuestion(take !== undefined && !isSaved);
  const goBack = useEffectEvent(useBack());
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);
  // A take that was saved has moved by then, so this removes only what was trimmed away or given up.
  useEffect(() => () => void (take && files.discard(take.uri)), [files, take]);

  async function save({ uri, durationMs, recordedAt }: Take): Promise<void> {
    await dispatch(addClip(uri, { ...labelsOf(tagging), durationMs, recordedAt }));
    Toast.show({ type: "success", text1: "Clip saved" });
    setSaved(true);
  }

  async function keepFilmed(uri: string, filmedMs: number): Promise<void> {
    const filmed = await dispatch(openTake(uri, filmedMs));
    if (!hasAthletes || !tagging.skillId || needsTrimming(filmed)) return setTake(filmed);
    await save(filmed).catch((error: unknown) => {
      setTake(filmed);
      throw error;
    });
  }

  async function pick(): Promise<void> {
    const uri = await camera.pickFromLibrary();
    if (uri) setTake(await dispatch(openTake(uri)));
  }

  if (!take) {
    return (
      <CameraStep busy={busy} onPick={() => run(pick)} onFilmed={(uri, ms) => run(() => keepFilmed(uri, ms))}>
        <DoNotFilmBanner athletes={barred} />
        <TagFields compact value={tagging} onChange={setTagging} />
      </CameraStep>
    );
  }
  if (needsTrimming(take)) {
    const trim = (span: Span): unknown => run(async () => setTake(await dispatch(trimTake(take, span))));
    return <TrimStep key={take.uri} take={take} busy={busy} onTrim={trim} />;
  }
  const label = hasAthletes ? "Save and upload" : "Choose who is in it";
  return (
    <PlayerScreen
      title="Tag the clip"
      subtitle={takeFacts(take)}
      stage={<TakePreview uri={take.uri} />}
      footer={
        <Button size="main" label={label} disabled={!hasAthletes} busy={busy} onPress={() => run(() => save(take))} />
      }
    >
      <TagFields value={tagging} onChange={setTagging} />
    </PlayerScreen>
  );
}

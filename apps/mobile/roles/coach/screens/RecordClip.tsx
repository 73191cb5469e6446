import type { Member } from "@rollaway/contracts";
import { useKeepAwake } from "expo-keep-awake";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import Toast from "react-native-toast-message";
import { useLeaveConfirmation } from "../../../components/navigation/useLeaveConfirmation";
import { PlayerScreen } from "../../../components/player/PlayerScreen";
import { CameraStep } from "../../../components/record/CameraStep";
import { ClipPreview } from "../../../components/record/ClipPreview";
import { DISCARD_CONFIRMATION } from "../../../components/record/discardConfirmation";
import { TrimStep } from "../../../components/record/TrimStep";
import { useTagging } from "../../../components/record/useTagging";
import { Button, IconButton } from "../../../components/ui/Button";
import { useConfirm } from "../../../components/ui/Confirm";
import { Banner } from "../../../components/ui/States";
import { TagFields } from "../../../components/video/TagFields";
import { useAction } from "../../../hooks/useAction";
import { useBack } from "../../../hooks/useNav";
import { useServices } from "../../../hooks/useServices";
import { useAppDispatch } from "../../../hooks/useStore";
import type { ScreenProps } from "../../../lib/routes";
import { buildClipLabels } from "../../../lib/tagging";
import { describeClip, needsTrimming, type UnsavedClip } from "../../../lib/unsavedClip";
import { addClip } from "../../../store/video/clips";
import { openUnsavedClip } from "../../../store/video/unsavedClips";

const MAX_NAME_COUNT = 6;

function DoNotFilmBanner({ athletes }: { athletes: Member[] }): ReactElement | null {
  if (athletes.length === 0) return null;
  const names = athletes.slice(0, MAX_NAME_COUNT).map((athlete) => athlete.displayName);
  const suffix = athletes.length > MAX_NAME_COUNT ? ` and ${athletes.length - MAX_NAME_COUNT} more` : "";
  return <Banner icon="videocam-off" tone="danger" title="Do not film" detail={names.join(", ") + suffix} />;
}

export function RecordClip({ route }: ScreenProps<"Record">): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { camera, files } = useServices();
  const { busy, run } = useAction();
  const { tagging, setTagging, doNotFilmAthletes } = useTagging(route.params ?? {});
  const [clip, setClip] = useState<UnsavedClip>();
  const [isSaved, setSaved] = useState(false);
  const hasAthletes = tagging.athleteIds.length > 0;

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useLeaveConfirmation(clip !== undefined && !isSaved, DISCARD_CONFIRMATION);
  // Navigating from an effect lets the confirmation above be disabled first.
  const goBack = useEffectEvent(useBack());
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);
  useEffect(() => {
    // Saving moves the file, so this deletes only a clip that was discarded or replaced by its trimmed copy.
    if (clip) return () => void files.discard(clip.uri);
  }, [files, clip]);

  async function saveClip({ uri, durationMs, recordedAt }: UnsavedClip): Promise<void> {
    await dispatch(addClip(uri, { ...buildClipLabels(tagging), durationMs, recordedAt }));
    Toast.show({ type: "success", text1: "Clip saved" });
    setSaved(true);
  }

  /** Saves a fully tagged recording at once. Any other, or one that fails to save, opens the next step. */
  async function handleRecording(uri: string, durationMs: number): Promise<void> {
    const recorded = await dispatch(openUnsavedClip(uri, durationMs));
    if (!hasAthletes || !tagging.skillId || needsTrimming(recorded)) return setClip(recorded);
    try {
      await saveClip(recorded);
    } catch (error) {
      setClip(recorded);
      throw error;
    }
  }

  async function pickClip(): Promise<void> {
    const uri = await camera.pickFromLibrary();
    if (uri) setClip(await dispatch(openUnsavedClip(uri)));
  }

  async function discardClip(): Promise<void> {
    if (await confirm(DISCARD_CONFIRMATION)) setClip(undefined);
  }

  if (!clip) {
    return (
      <CameraStep
        busy={busy}
        onPick={() => run(pickClip)}
        onRecorded={(uri, durationMs) => run(() => handleRecording(uri, durationMs))}
      >
        <DoNotFilmBanner athletes={doNotFilmAthletes} />
        <TagFields compact value={tagging} onChange={setTagging} />
      </CameraStep>
    );
  }
  const discardButton = <IconButton label="Discard clip" icon="trash-outline" disabled={busy} onPress={discardClip} />;
  if (needsTrimming(clip)) return <TrimStep key={clip.uri} clip={clip} actions={discardButton} onTrimmed={setClip} />;
  return (
    <PlayerScreen
      title="Tag the clip"
      subtitle={describeClip(clip)}
      actions={discardButton}
      stage={<ClipPreview uri={clip.uri} />}
      footer={
        <Button
          size="main"
          label={hasAthletes ? "Save and upload" : "Choose an athlete to save"}
          disabled={!hasAthletes}
          busy={busy}
          onPress={() => run(() => saveClip(clip))}
        />
      }
    >
      <TagFields value={tagging} onChange={setTagging} />
    </PlayerScreen>
  );
}

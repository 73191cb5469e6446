import type { VoiceNote } from "@rollaway/contracts";
import type { ReactElement, ReactNode } from "react";
import { useServices } from "../../hooks/useServices";
import { useAppSelector } from "../../hooks/useStore";
import { Banner } from "../ui/States";
import { commentName } from "./CommentStrip";

export function MicrophoneRefused(): ReactElement {
  const { openSettings } = useServices().camera;
  const where = openSettings ? "in Settings" : "in your browser's settings for this site";
  return (
    <Banner
      icon="mic-off"
      tone="warning"
      title="Voice notes need the microphone"
      detail={`Allow it ${where}. Drawing works without it.`}
      action={openSettings && { label: "Settings", onPress: openSettings }}
    />
  );
}

export function RefusedVoiceNotes({ notes }: { notes: VoiceNote[] }): ReactNode {
  const recordings = useAppSelector((state) => state.recordings);
  return notes.map((note) => {
    const failure = recordings[note.id]?.failure;
    const title = `${commentName(note)} can't be sent`;
    return failure ? <Banner key={note.id} icon="alert-circle" tone="danger" title={title} detail={failure} /> : null;
  });
}

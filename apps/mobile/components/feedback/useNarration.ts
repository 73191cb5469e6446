import type { Feedback, VoiceNote } from "@rollaway/contracts";
import { useEffect } from "react";
import { useLoad } from "../../hooks/useLoad";
import { useRemote } from "../../hooks/useRemote";
import { useServices } from "../../hooks/useServices";
import { useAppSelector } from "../../hooks/useStore";
import { mediaUrl } from "../../lib/clips";
import { NO_COMMENTS } from "../../lib/feedback";
import type { Playback } from "../../lib/playback/playback";
import { fileNameOf } from "../../store/feedback/recordings";

/** Has the playback speak these notes: from this device where it holds the audio, else from their links in `linked`. */
export function useNarration(playback: Playback, notes: VoiceNote[], linked: VoiceNote[] = notes): void {
  const { apiUrl, files } = useServices();
  const recordings = useAppSelector((state) => state.recordings);
  const held = notes.flatMap((note) => recordings[note.id] ?? []);
  const local = useLoad(held.map(({ id }) => id).join() || null, async () => {
    const uris = held.map(async (recording) => [recording.id, (await files.find(fileNameOf(recording)))?.uri] as const);
    return new Map(await Promise.all(uris));
  }).data;
  useEffect(() => {
    const urlOf = (id: string): string | undefined => {
      const link = linked.find((note) => note.id === id)?.audioUrl;
      return local?.get(id) ?? (link && mediaUrl(apiUrl, link));
    };
    playback.setVoiceNotes(notes.map((note) => ({ ...note, audioUrl: urlOf(note.id) })));
  }, [playback, notes, linked, local, apiUrl]);
}

/** A draft's notes come without links, which are read only for audio that was recorded elsewhere. */
export function useDraftNarration(playback: Playback, draft: Feedback | undefined): void {
  const { voiceNotes } = draft?.comments ?? NO_COMMENTS;
  const needsLinks = useAppSelector((state) => voiceNotes.some((note) => note.hasAudio && !state.recordings[note.id]));
  const remote = useRemote("getFeedback", draft && needsLinks ? { params: { id: draft.id } } : null);
  useNarration(playback, voiceNotes, remote.data?.item.voiceNotes);
}

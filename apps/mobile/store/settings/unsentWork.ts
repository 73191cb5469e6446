import { counted } from "../../lib/text";
import type { RootState } from "..";
import { selectUnsentVoiceNoteCount } from "../feedback/recordings";
import { selectUnsentCount } from "../selectors";
import { selectUnsentClipCount } from "../video/selectors";

/** What only this device has, under any membership: `3 unsent changes, 1 clip`. Empty when there is nothing. */
export function selectUnsentWork(state: RootState): string {
  const kinds: Parameters<typeof counted>[] = [
    [selectUnsentCount(state), "unsent change"],
    [state.replica.notSaved.length, "“Not saved” item"],
    [selectUnsentClipCount(state), "clip"],
    [selectUnsentVoiceNoteCount(state), "voice note"],
  ];
  return kinds
    .filter(([count]) => count > 0)
    .map((kind) => counted(...kind))
    .join(", ");
}

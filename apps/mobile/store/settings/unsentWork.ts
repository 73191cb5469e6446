import { counted } from "../../lib/text";
import type { RootState } from "..";
import { selectUnsentVoiceNoteCount } from "../feedback/recordings";
import { selectUnsentCount } from "../selectors";
import { selectUnsentClipCount } from "../video/selectors";

/** Summarises the unsent work of all memberships, such as `3 unsent changes, 1 clip`. Empty if there is none. */
export function selectUnsentWork(state: RootState): string {
  const kinds = [
    { count: selectUnsentCount(state), noun: "unsent change" },
    { count: state.replica.notSaved.length, noun: "“Not saved” item" },
    { count: selectUnsentClipCount(state), noun: "clip" },
    { count: selectUnsentVoiceNoteCount(state), noun: "voice note" },
  ];
  return kinds
    .filter(({ count }) => count > 0)
    .map(({ count, noun }) => counted(count, noun))
    .join(", ");
}

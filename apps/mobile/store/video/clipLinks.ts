import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";
import type { VideoDetail } from "@rollaway/contracts";
import { millisecondsInHour } from "date-fns/constants";
import type { Thunk } from "..";
import { accountClosed, accountOpened, memberChosen } from "../accountSlice";
import { call } from "../calls";

/** Half of a link's life, so that one handed to a player has hours left. */
const REUSE_MS = 3 * millisecondsInHour;

interface ReadClip {
  detail: VideoDetail;
  readAt: number;
}

export const clipLinksSlice = createSlice({
  name: "clipLinks",
  initialState: {} as Record<string, ReadClip>,
  reducers: {
    linksRead(state, { payload }: PayloadAction<ReadClip>) {
      state[payload.detail.id] = payload;
    },
  },
  // Links are bound to the sign-in and the member.
  extraReducers: (builder) => builder.addMatcher(isAnyOf(accountOpened, accountClosed, memberChosen), () => ({})),
});

/** A clip with its signed links, which sync doesn't carry because they expire. */
export function readClipLinks(id: string, afresh: boolean): Thunk<Promise<VideoDetail>> {
  return async (dispatch, getState, { clock }) => {
    const known = getState().clipLinks[id];
    if (known && !afresh && Math.abs(clock.now() - known.readAt) < REUSE_MS) return known.detail;
    const { item: detail } = await dispatch(call("getVideo", { params: { id } }));
    if (detail.playbackUrl) dispatch(clipLinksSlice.actions.linksRead({ detail, readAt: clock.now() }));
    return detail;
  };
}

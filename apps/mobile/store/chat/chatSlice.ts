import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Message } from "@rollaway/contracts";
import type { PushPermission } from "../../services/chat/chatServices";
import { accountClosed } from "../accountSlice";
import { cachePulled } from "../replicaReducer";
import { lastPositionIn } from "./threads";

interface Arrival {
  memberId: string;
  message: Message;
}

interface ChatState {
  /** Messages that the socket brought ahead of the pull that will store them. */
  arrivals: Arrival[];
  pushPermission: PushPermission;
}

const initialState: ChatState = { arrivals: [], pushPermission: "unavailable" };

export const chatSlice = createSlice({
  name: "chat",
  initialState,
  reducers: {
    messageArrived(state, { payload }: PayloadAction<Arrival>) {
      state.arrivals.push(payload);
    },
    pushPermissionRead(state, { payload }: PayloadAction<PushPermission>) {
      state.pushPermission = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(cachePulled, (state, { payload }) => {
        const isAhead = ({ threadId, position }: Message): boolean =>
          position > (lastPositionIn(payload.cache.tables, threadId) ?? position);
        if (state.arrivals.length > 0)
          state.arrivals = state.arrivals.filter(
            ({ memberId, message }) => memberId !== payload.memberId || isAhead(message),
          );
      })
      .addCase(accountClosed, () => initialState),
});

export const { messageArrived, pushPermissionRead } = chatSlice.actions;

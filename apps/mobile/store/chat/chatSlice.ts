import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Message } from "@rollaway/contracts";
import type { PushPermission } from "../../services/chat/chatServices";
import { accountClosed } from "../accountSlice";
import { cachePulled } from "../replicaReducer";
import type { Tables } from "../tables";
import { getLastPosition } from "./threads";

interface ReceivedMessage {
  memberId: string;
  message: Message;
}

interface ChatState {
  /** Messages that the socket delivered and that no pull has cached yet. */
  received: ReceivedMessage[];
  pushPermission: PushPermission;
  isBackground: boolean;
}

const initialState: ChatState = { received: [], pushPermission: "unavailable", isBackground: false };

/** False when the thread isn't in `tables`, because the member may have lost access to it. */
function isNewerThanCache({ threadId, position }: Message, tables: Tables): boolean {
  const lastPosition = getLastPosition(tables, threadId);
  return lastPosition !== undefined && position > lastPosition;
}

export const chatSlice = createSlice({
  name: "chat",
  initialState,
  reducers: {
    messageReceived(state, { payload }: PayloadAction<ReceivedMessage>) {
      state.received.push(payload);
    },
    pushPermissionChanged(state, { payload }: PayloadAction<PushPermission>) {
      state.pushPermission = payload;
    },
    backgroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.isBackground = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(cachePulled, (state, { payload }) => {
        if (state.received.length === 0) return;
        state.received = state.received.filter(
          ({ memberId, message }) => memberId !== payload.memberId || isNewerThanCache(message, payload.cache.tables),
        );
      })
      .addCase(accountClosed, () => initialState),
});

export const { messageReceived, pushPermissionChanged, backgroundChanged } = chatSlice.actions;

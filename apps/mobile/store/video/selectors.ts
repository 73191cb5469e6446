import { createSelector } from "@reduxjs/toolkit";
import type { RootState } from "..";
import { createdId, type RefusedItem } from "../queueItem";

/** Clips that would be lost with this device's files, of all the account's memberships. */
export function selectUnsentClipCount({ uploads }: RootState): number {
  return Object.values(uploads).filter((upload) => upload.stage !== "ready").length;
}

/** The unfinished uploads of the member on screen, oldest first. */
export const selectOwnUploads = createSelector(
  (state: RootState) => state.uploads,
  (state: RootState) => state.account.memberId,
  (uploads, memberId) =>
    Object.values(uploads).filter((upload) => upload.memberId === memberId && upload.stage !== "ready"),
);

/** The clip's own `createVideo`, where that is in "Not saved". */
export function selectRefusedCreation({ replica }: RootState, videoId: string): RefusedItem | undefined {
  return replica.notSaved.find((item) => createdId(item) === videoId);
}

export function selectAwaitsCreation(state: RootState, videoId: string): boolean {
  const { queue, acknowledged } = state.replica;
  const isQueued = queue.some((item) => createdId(item) === videoId && !acknowledged[item.id]);
  return isQueued || selectRefusedCreation(state, videoId) !== undefined;
}

export function selectCanUpload({ syncStatus, account }: RootState): boolean {
  return !account.expired && syncStatus.connection !== "offline" && syncStatus.connection !== "unknown";
}

import type { RootState } from "..";

export function selectMessagesBadge(_state: RootState): number {
  return 0;
}

export function selectSessionsBadge(_state: RootState): number {
  return 0;
}

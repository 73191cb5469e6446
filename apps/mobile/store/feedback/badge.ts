import type { RootState } from "..";

export function selectVideosBadge(_state: RootState): number {
  return 0;
}

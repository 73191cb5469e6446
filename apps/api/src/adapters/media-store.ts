import type { Settings } from "../config/env";

export type MediaStore = object;

export async function createMediaStore(_settings: Settings): Promise<MediaStore> {
  return {};
}

import type { Demo } from ".";

export async function seedClips(_demo: Demo): Promise<void> {}

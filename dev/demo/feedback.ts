import type { Demo } from ".";

export async function seedFeedback(_demo: Demo): Promise<void> {}

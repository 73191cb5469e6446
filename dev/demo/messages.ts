import type { Demo } from ".";

export async function seedMessages(_demo: Demo): Promise<void> {}

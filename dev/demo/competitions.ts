import type { Demo } from ".";

export async function seedCompetitions(_demo: Demo): Promise<void> {}

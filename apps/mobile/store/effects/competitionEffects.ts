import type { Effects } from "./effect";

export const competitionEffects: Effects = {};

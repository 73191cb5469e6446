import type { Effects } from "./effect";

export const videoEffects: Effects = {};

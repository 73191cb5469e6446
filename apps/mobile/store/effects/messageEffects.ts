import type { Effects } from "./effect";

export const messageEffects: Effects = {};

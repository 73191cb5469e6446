import type { Effects } from "./effect";

export const feedbackEffects: Effects = {};

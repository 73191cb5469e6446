import type { Effects } from "./effect";

export const noticeEffects: Effects = {};

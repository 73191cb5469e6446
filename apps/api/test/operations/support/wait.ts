import { vi } from "vitest";

/** Polls until `condition` is truthy. Unlike `expect.poll`, it also works in `beforeAll`. */
export function waitUntil(condition) {
  return vi.waitUntil(condition, { timeout: 30_000 });
}

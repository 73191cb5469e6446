import { setImmediate } from "node:timers/promises";

const TIME_SLICE_MS = 10;

// Module state, because the event loop is shared: many short loops in a row must yield as one long loop does.
let sliceStartMs = 0;

/** Iterates `items`, and yields to the event loop every `TIME_SLICE_MS` so that a long loop delays no other request. */
export async function* iterateInTimeSlices<Item>(items: Iterable<Item>): AsyncGenerator<Item> {
  for (const item of items) {
    if (performance.now() - sliceStartMs > TIME_SLICE_MS) {
      await setImmediate();
      sliceStartMs = performance.now();
    }
    yield item;
  }
}

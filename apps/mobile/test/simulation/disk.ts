import { createMemoryStorage } from "../../../../dev/harness/stand-ins/storage";

/** A phone's storage. Calls wait in line until the schedule lets them through, so the app can die between any two. */
export function createDisk(onStored) {
  const values = new Map<string, string>();
  const memory = createMemoryStorage(values);
  const used = () => [...values.values()].reduce((sum, value) => sum + value.length, 0);
  let waiting = [];

  function apply(kind, argument) {
    if (kind !== "write") return memory[kind](argument);
    for (const [key, value] of argument) {
      const growth = value.length - (values.get(key)?.length ?? 0);
      if (disk.capacity !== null && used() + growth > disk.capacity) return Promise.reject(new Error("disk is full"));
      values.set(key, value);
      onStored(key, value);
    }
  }

  const disk = {
    values,
    used,
    /** In characters, or null for no limit. */
    capacity: null,
    isBusy: () => waiting.length > 0,

    /** The storage of one run of the app, which goes silent when that run is killed. */
    mount(life) {
      const call = (kind) => (argument) => {
        if (life.isOver) return new Promise(() => {});
        const changesNothing = kind === "keys" || kind === "read" || argument.length === 0;
        if (changesNothing && waiting.length === 0) return Promise.resolve(apply(kind, argument));
        return new Promise((resolve) => waiting.push({ kind, argument, resolve, changesNothing }));
      };
      return { keys: call("keys"), read: call("read"), write: call("write"), remove: call("remove") };
    },

    step() {
      const [{ kind, argument }] = waiting;
      do {
        const next = waiting.shift();
        next.resolve(apply(next.kind, next.argument));
      } while (waiting[0]?.changesNothing);
      return `${kind}s ${argument.length}: ${[argument[0]].flat()[0]}`;
    },

    /** Only this share of the keys of the call in progress take effect, and none of those behind it. */
    cutPower(share) {
      const [torn] = waiting;
      waiting = [];
      if (torn) apply(torn.kind, torn.argument.slice(0, Math.round(share * torn.argument.length)))?.catch(() => {});
    },
  };
  return disk;
}

import { createMemoryStorage } from "../../../../dev/harness/stand-ins/storage";

/** One phone's storage. A write or removal is pending until `runStep`, so the app can be killed between any two. */
export function createSimulatedStorage(onEntryWritten) {
  const entries = new Map<string, string>();
  const methods = { ...createMemoryStorage(entries), write: writeEntries };
  let pendingCalls = [];

  function getUsedLength() {
    return [...entries.values()].reduce((sum, value) => sum + value.length, 0);
  }

  async function writeEntries(newEntries) {
    for (const [key, value] of newEntries) {
      const addedLength = value.length - (entries.get(key)?.length ?? 0);
      if (storage.capacity !== null && getUsedLength() + addedLength > storage.capacity)
        throw new Error(`Writing ${key} exceeds the storage capacity of ${storage.capacity} characters`);
      entries.set(key, value);
      onEntryWritten(key, value);
    }
  }

  const storage = {
    entries,
    getUsedLength,
    /** In characters, or null for no limit. */
    capacity: null,
    hasPendingCalls: () => pendingCalls.length > 0,

    /** The `KeyValueStorage` of one app process. Calls made after the process has exited never settle. */
    createClient(appProcess) {
      const createMethod = (methodName) => (argument) => {
        if (appProcess.hasExited) return new Promise(() => {});
        const isReadOnly = methodName === "keys" || methodName === "read" || argument.length === 0;
        if (isReadOnly && pendingCalls.length === 0) return methods[methodName](argument);
        return new Promise((resolve) => pendingCalls.push({ methodName, argument, resolve, isReadOnly }));
      };
      return Object.fromEntries(Object.keys(methods).map((methodName) => [methodName, createMethod(methodName)]));
    },

    /** Completes the oldest pending call and the reads queued directly behind it, and returns the trace event. */
    runStep() {
      const [{ methodName, argument }] = pendingCalls;
      do {
        const call = pendingCalls.shift();
        call.resolve(methods[call.methodName](call.argument));
      } while (pendingCalls[0]?.isReadOnly);
      const firstKey = methodName === "write" ? argument[0][0] : argument[0];
      return `storage.${methodName} keyCount=${argument.length} ${firstKey}`;
    },

    /** Applies the oldest pending call to the first `completedFraction` of its keys, and drops the later calls. */
    interruptPendingCalls(completedFraction) {
      const [call] = pendingCalls;
      pendingCalls = [];
      if (!call) return;
      const keyCount = Math.round(completedFraction * call.argument.length);
      methods[call.methodName](call.argument.slice(0, keyCount)).catch(() => {});
    },
  };
  return storage;
}

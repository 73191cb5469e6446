import { describe, expect, test, vi } from "vitest";
import { openDevice } from "../../../../dev/harness/device";
import { createMemoryStorage } from "../../../../dev/harness/stand-ins/storage";
import { requeueItems } from "../../store/queue";
import { replicaLoaded } from "../../store/replicaReducer";
import { readItems, removeItems, writeItems } from "../../store/sync/queueStorage";

const ACCOUNT_ID = "account-id";
const REFUSAL = { code: "conflict", message: "Not saved." };

describe("a queue write that is retried after evicting the cache", () => {
  const item = { id: "item-id", place: 1 };

  function createStorageThatFailsOnce() {
    const storage = createMemoryStorage();
    vi.spyOn(storage, "write").mockRejectedValueOnce(new Error("Storage is full"));
    return storage;
  }

  test("stores the item", async () => {
    const storage = createStorageThatFailsOnce();
    await writeItems(storage, ACCOUNT_ID, [item]);
    expect(await readItems(storage, ACCOUNT_ID)).toEqual([item]);
  });

  test("does not restore an item that was removed during the eviction", async () => {
    const storage = createStorageThatFailsOnce();
    await Promise.all([writeItems(storage, ACCOUNT_ID, [item]), removeItems(storage, ACCOUNT_ID, [item.id])]);
    expect(await readItems(storage, ACCOUNT_ID)).toEqual([]);
  });

  test("does not overwrite a later version of the item", async () => {
    const storage = createStorageThatFailsOnce();
    const refusedItem = { ...item, refusal: REFUSAL };
    await Promise.all([writeItems(storage, ACCOUNT_ID, [item]), writeItems(storage, ACCOUNT_ID, [refusedItem])]);
    expect(await readItems(storage, ACCOUNT_ID)).toEqual([refusedItem]);
  });
});

describe('retrying an item from "Not saved"', () => {
  const notSaved = [
    { id: "session", name: "createSession", input: { body: { id: "new-session-id" } } },
    { id: "first-tap", name: "logAttempts", input: { body: { attempts: [{ sessionId: "new-session-id" }] } } },
    { id: "unrelated-tap", name: "logAttempts", input: { body: { attempts: [{ sessionId: "other-session-id" }] } } },
    { id: "second-tap", name: "logAttempts", input: { body: { attempts: [{ sessionId: "new-session-id" }] } } },
  ].map((item, index) => ({ ...item, place: index, refusal: REFUSAL }));

  test.each(["session", "second-tap"])("requeues the new session and its taps in order, given the %s", async (id) => {
    const device = await openDevice("http://127.0.0.1", { online: false });
    device.dispatch(replicaLoaded({ queue: [], notSaved, caches: {} }));
    await device.dispatch(requeueItems(notSaved.filter((item) => item.id === id)));
    expect(device.getState().replica.queue.map((item) => item.id)).toEqual(["session", "first-tap", "second-tap"]);
  });
});

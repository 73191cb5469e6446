import { expect, onTestFinished, test } from "vitest";
import { openDevice } from "../../../dev/harness/device";
import { fetchAndCacheReply, readCachedReply } from "../store/replies";
import { createFakeSync } from "./sync/fakeSync";

/** Fetches `requestCount` different pages, and resolves to how many of them are cached afterwards. */
async function countCachedReplies(requestCount) {
  const fakeSync = createFakeSync();
  const send = async (name, ...args) => (name === "listSessions" ? { items: [] } : fakeSync.send(name, ...args));
  const device = await openDevice("http://127.0.0.1", { sync: { send } });
  onTestFinished(() => device.stop());
  await device.signIn({ email: "fay@rollaway.test", password: "any password" });

  const inputs = Array.from({ length: requestCount }, (_, index) => ({ query: { cursor: String(index) } }));
  for (const input of inputs) {
    await device.dispatch(fetchAndCacheReply("listSessions", input));
    await new Promise(setImmediate);
  }
  const replies = await Promise.all(inputs.map((input) => device.dispatch(readCachedReply("listSessions", input))));
  return replies.filter(Boolean).length;
}

test("no reply is evicted while the cache is within its limit", async () => {
  expect(await countCachedReplies(256)).toBe(256);
});

test("the reply cache stops growing at its limit", async () => {
  expect(await countCachedReplies(300)).toBe(256);
});

import { HEARTBEAT_MS } from "@rollaway/contracts";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { openSocket, type TestSocket } from "../../../../dev/harness/socket";
import { createWorld, type World } from "../../../../dev/harness/world";
import { serverForFile } from "../support/server";

const ABNORMAL_CLOSURE = 1006;

const server = serverForFile();
let world: World;
let parentSocket: TestSocket;

beforeEach(async () => {
  world = await createWorld(server);
  vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
  parentSocket = await openSocket(server.instanceUrls[0], world.parent);
});

afterEach(() => {
  vi.useRealTimers();
});

test("an idle socket receives a heartbeat frame", async () => {
  vi.advanceTimersByTime(HEARTBEAT_MS);
  expect(await parentSocket.next("heartbeat")).toEqual({ type: "heartbeat" });
});

test("after an academy change, a family's next heartbeat is a sync frame", async () => {
  const adminSocket = await openSocket(server.instanceUrls[0], world.admin);
  await world.plan();
  await adminSocket.next("sync");

  vi.advanceTimersByTime(HEARTBEAT_MS);
  await parentSocket.next("sync");
  expect(parentSocket.frames).toEqual([{ type: "ready" }, { type: "sync" }]);
});

test("a socket that hasn't answered a ping by the next heartbeat is terminated", async () => {
  vi.advanceTimersByTime(2 * HEARTBEAT_MS);
  expect((await parentSocket.closed).code).toBe(ABNORMAL_CLOSURE);
});

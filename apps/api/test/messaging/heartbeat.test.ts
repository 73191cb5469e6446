import { once } from "node:events";
import { HEARTBEAT_MS } from "@rollaway/contracts";
import { expect, test, vi } from "vitest";
import { openSocket } from "../../../../dev/harness/socket";
import { createWorld } from "../../../../dev/harness/world";
import { serverForFile } from "../support/server";

const server = serverForFile();

test("the heartbeat carries a family's put-off hint, and drops a client that has stopped answering", async ({
  onTestFinished,
}) => {
  const world = await createWorld(server);
  const admin = await openSocket(server.url, world.admin);
  vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
  onTestFinished(() => void vi.useRealTimers());
  const parent = await openSocket(server.url, world.parent);

  vi.advanceTimersByTime(HEARTBEAT_MS);
  await parent.next("heartbeat");
  // The server has read the answer to its own ping by the time that it answers this one.
  parent.raw.ping();
  await once(parent.raw, "pong");
  await world.plan();
  await admin.next("sync");
  vi.advanceTimersByTime(HEARTBEAT_MS);
  await parent.next("sync");
  expect(parent.frames.map(({ type }) => type)).toEqual(["ready", "heartbeat", "sync"]);

  vi.advanceTimersByTime(2 * HEARTBEAT_MS);
  expect((await parent.closed).code).toBe(1006);
});

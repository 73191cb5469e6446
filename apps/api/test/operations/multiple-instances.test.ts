import { readFile } from "node:fs/promises";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { startBackend } from "../../../../dev/harness/backend";
import { makeClip, whenConverted } from "../../../../dev/harness/clips";
import { logIn } from "../../../../dev/harness/person";
import { hasS3 } from "../../../../dev/harness/s3";
import { openSocket } from "../../../../dev/harness/socket";
import { createWorld } from "../../../../dev/harness/world";
import { MIB, padClip } from "../support/clips";

let server = null;
let world = null;
beforeAll(async () => {
  // Without SeaweedFS, the two instances share one media directory.
  server = await startBackend(hasS3 ? {} : { S3_URL: "" }, 2);
  world = await createWorld(server);
}, 120_000);
afterAll(() => server.stop());

test("a message that is sent to one instance reaches a socket on the other", async () => {
  const [firstUrl, secondUrl] = server.instanceUrls;
  const coach = await logIn(firstUrl, world.coach);
  const socket = await openSocket(secondUrl, world.parent);
  onTestFinished(socket.close);
  const participants = { coachId: coach.id, parentId: world.parent.id, athleteId: world.athlete.id };
  const message = { id: crypto.randomUUID(), threadId: crypto.randomUUID(), participants, body: "Hello" };
  await coach.call("sendMessages", { body: { messages: [message] } });
  expect(await socket.next("message.new")).toMatchObject({ message: { id: message.id } });
});

test("an upload whose parts go to different instances is converted", async () => {
  const file = await readFile(await padClip(await makeClip({ seconds: 0.2 }), 3 * MIB));
  const { item: video } = await world.coach.call("createVideo", { body: { tags: [], sizeBytes: file.length } });
  for (const [index, url] of server.instanceUrls.entries()) {
    const coach = await logIn(url, world.coach);
    const bytes = file.subarray(index * video.partSize, (index + 1) * video.partSize);
    await coach.call("putVideoPart", { params: { id: video.id, n: index + 1 } }, { bytes });
  }
  await world.coach.call("completeVideo", { params: video });
  expect(await whenConverted(world.coach, video.id)).toMatchObject({ status: "ready" });
});

test("wrong passwords on both instances count towards one limit of 10", async () => {
  const credentials = { email: world.otherParent.email, password: "not the password" };
  const statuses = [];
  for (let index = 0; index < 12; index++)
    statuses.push(await logIn(server.instanceUrls[index % 2], credentials).catch((error) => error.status));
  expect(statuses).toEqual([...Array(10).fill(401), 429, 429]);
});

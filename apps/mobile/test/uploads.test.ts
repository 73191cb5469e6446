import { once } from "node:events";
import { copyFile } from "node:fs/promises";
import { connect, createServer } from "node:net";
import { afterEach, beforeAll, describe, expect, onTestFinished, test, vi } from "vitest";
import { prepareSurroundings } from "../../../dev/harness/backend";
import { makeClip } from "../../../dev/harness/clips";
import { openDevice } from "../../../dev/harness/device";
import { foundAcademy, join } from "../../../dev/harness/person";
import { startServerProcess } from "../../../dev/harness/server-process";
import { temporaryPath } from "../../../dev/harness/temporary";
import { createWorld } from "../../../dev/harness/world";
import { listStoredKeys, MIB, padClip } from "../../api/test/support/clips";
import { serverForFile } from "../../api/test/support/server";
import { systemClock } from "../services/device/clock";
import { signOut } from "../store/account";
import { enqueue } from "../store/queue";
import { findRow } from "../store/tables";
import { addClip, deleteClip, retagClip, retryUpload } from "../store/video/clips";
import { selectUnsentClipCount } from "../store/video/selectors";
import { viewersChanged } from "../store/video/uploadsSlice";

const SIZE_BYTES = 7 * MIB;
const server = serverForFile();
let world = null;
let clipPath = null;
beforeAll(async () => {
  [world, clipPath] = await Promise.all([createWorld(server), makeClip({ seconds: 0.2 })]);
});
afterEach(() => vi.restoreAllMocks());

/** A coach's device whose timers run 100 times as fast. `onPart(n, send, signal)` intercepts each part's request. */
async function openPhone({ url = server.url, person = world.coach, onPart = (_n, send) => send() } = {}) {
  const phone = { sentParts: [], delaysMs: [] };
  const options = {
    clock: {
      now: Date.now,
      after(delayMs, callback) {
        phone.delaysMs.push(delayMs);
        return systemClock.after(delayMs / 100, callback);
      },
    },
    fetch(address, request) {
      const n = Number(/\/parts\/(\d+)$/.exec(address)?.[1]);
      if (!n) return fetch(address, request);
      phone.sentParts.push(n);
      return onPart(n, () => fetch(address, request), request.signal);
    },
  };
  Object.assign(phone, await (await openDevice(url, options)).signIn(person));
  onTestFinished(() => phone.stop());
  return Object.assign(phone, {
    getUpload: (id) => phone.getState().uploads[id],
    findFile: (id) => phone.services.files.find(`${person.accountId}/clips/${id}.mp4`),
    restartApp: async () => void Object.assign(phone, await phone.restart()),
    waitUntilReady: (id) => expect.poll(() => phone.getUpload(id).stage, { timeout: 50_000 }).toBe("ready"),
    async queueClip(labels?, source = clipPath) {
      const uri = temporaryPath(".mp4");
      await copyFile(source, uri);
      return phone.dispatch(addClip(await padClip(uri, SIZE_BYTES), { tags: [], sessionId: null, ...labels }));
    },
  });
}

const dropRequest = () => Promise.reject(new TypeError("dropped"));
const stallRequest = (_n, _send, signal) => once(signal, "abort").then(dropRequest);

test("a clip filmed offline, in a session planned offline, outlasts a restart and uploads by itself", async () => {
  const phone = await openPhone();
  phone.setOnline(false);
  const body = { title: "Pop-up", startsAt: new Date().toISOString(), durationMin: 30, athleteIds: [], blocks: [] };
  const sessionId = phone.dispatch(enqueue("createSession", { body }));
  const tags = [{ athleteId: world.athlete.id, skillId: world.skill.id }];
  const id = await phone.queueClip({ tags, sessionId });
  await phone.restartApp();
  expect(findRow(phone.tables(), "videos", id)).toMatchObject({ status: "queued", tags });
  await expect.poll(() => selectUnsentClipCount(phone.getState())).toBe(1);

  phone.setOnline(true);
  await phone.waitUntilReady(id);
  expect(phone.sentParts).toEqual([1, 2, 3, 4]);
  expect((await world.parent.call("getVideo", { params: { id } })).item).toMatchObject({ tags, sessionId });
  await expect.poll(() => phone.findFile(id)).toBeUndefined();
  await expect.poll(() => phone.services.storage.keys(`work/${world.coach.accountId}/upload/`)).toEqual([]);
});

test("an upload cut at any point resends at most one part", async () => {
  // The first byte, mid-part, either side of a part's last byte, and the file's very end.
  const cuts = [
    [1, 1],
    [2, MIB],
    [3, 2 * MIB - 1],
    [3, "reply"],
    [4, "reply"],
  ];
  const proxy = createServer((client) => {
    const upstream = connect(Number(new URL(server.url).port), "127.0.0.1");
    let [part, receivedBytes] = [0, 0];
    const isCut = (hasReached) => cuts[0]?.[0] === part && hasReached(cuts[0][1]) && cuts.shift() && client.destroy();
    client.on("data", (chunk) => {
      const line = /^[A-Z]+ \/\S*?(?:\/parts\/(\d+))? HTTP/.exec(chunk.toString("latin1", 0, 600));
      if (line) [part, receivedBytes] = [Number(line[1]), -(chunk.indexOf("\r\n\r\n") + 4)];
      receivedBytes += chunk.length;
      if (!isCut((at) => receivedBytes >= at)) upstream.write(chunk);
    });
    upstream.on("data", (chunk) => isCut((at) => at === "reply") || client.write(chunk));
    client.on("error", () => {}).on("close", () => upstream.destroy());
    upstream.on("error", () => {}).on("close", () => client.destroy());
  }).listen(0, "127.0.0.1");
  await once(proxy, "listening");
  onTestFinished(() => void proxy.close());

  const phone = await openPhone({ url: `http://127.0.0.1:${proxy.address().port}` });
  await phone.waitUntilReady(await phone.queueClip());
  expect(cuts).toEqual([]);
  expect(phone.sentParts).toEqual([1, 1, 2, 2, 3, 3, 4]);
});

test("an app that is closed mid-upload carries on from the part it was sending", async () => {
  const phone = await openPhone({
    onPart: (n, send, signal) => (phone.sentParts.length === 3 ? stallRequest(n, send, signal) : send()),
  });
  const id = await phone.queueClip();
  await expect.poll(() => phone.sentParts).toHaveLength(3);
  expect(phone.getUpload(id)).toMatchObject({ stage: "uploading", sentBytes: 4 * MIB });
  await phone.restartApp();
  await phone.waitUntilReady(id);
  expect(phone.sentParts).toEqual([1, 2, 3, 3, 4]);
});

test("a server that is killed mid-upload costs one part", async () => {
  const { environment, clear } = await prepareSurroundings();
  let serverProcess = await startServerProcess(environment);
  onTestFinished(() => serverProcess.stop().then(clear));
  const onPart = (_n, send) => (phone.sentParts.length === 3 ? serverProcess.stop("SIGKILL").then(send) : send());
  const phone = await openPhone({ url: serverProcess.url, person: await foundAcademy(serverProcess.url), onPart });
  const id = await phone.queueClip();
  await expect.poll(() => phone.getState().syncStatus.connection).toBe("offline");
  serverProcess = await startServerProcess(environment, { port: Number(new URL(serverProcess.url).port) });
  await phone.waitUntilReady(id);
  expect(phone.sentParts).toEqual([1, 2, 3, 3, 4]);
});

test("three retries with backoff, then it stays failed until the coach retries", async () => {
  let isBroken = true;
  const phone = await openPhone({ onPart: (_n, send) => (isBroken ? dropRequest() : send()) });
  vi.spyOn(Math, "random").mockReturnValue(0.5);
  const id = await phone.queueClip();
  await expect.poll(() => phone.getUpload(id).failure).toContain("connection kept dropping");
  expect(phone.delaysMs).toEqual(expect.arrayContaining([1500, 3000, 6000]));

  isBroken = false;
  await phone.restartApp();
  await phone.sync();
  expect(phone.getUpload(id).failure).toBeDefined();
  expect(phone.sentParts).toEqual([1, 1, 1, 1]);
  await phone.dispatch(retryUpload(id));
  await phone.waitUntilReady(id);
});

test("progress resets the count of retries", async () => {
  const phone = await openPhone({ onPart: (_n, send) => (phone.sentParts.length % 4 ? dropRequest() : send()) });
  await phone.waitUntilReady(await phone.queueClip());
  expect(phone.sentParts).toHaveLength(16);
});

test("waiting for a connection uses no retries", async () => {
  const goOffline = () => {
    phone.setOnline(false);
    return dropRequest();
  };
  const phone = await openPhone({ onPart: (_n, send) => (phone.sentParts.length <= 6 ? goOffline() : send()) });
  const id = await phone.queueClip();
  for (let losses = 1; losses <= 6; losses++) {
    await expect.poll(() => phone.sentParts.length).toBe(losses);
    await phone.sync();
    phone.setOnline(true);
  }
  await phone.waitUntilReady(id);
});

async function startStalledUpload() {
  const phone = await openPhone({ onPart: (n, send, signal) => (n === 2 ? stallRequest(n, send, signal) : send()) });
  const id = await phone.queueClip();
  await expect.poll(() => phone.sentParts).toEqual([1, 2]);
  return { phone, id };
}

test("a stalled upload delays no attempt", async () => {
  const session = await world.plan();
  const { phone } = await startStalledUpload();
  phone.dispatch(enqueue("logAttempts", { body: { attempts: world.attempts("11", { sessionId: session.id }) } }));
  await phone.sync();
  const params = { id: session.id, athleteId: world.athlete.id };
  expect((await world.coach.call("getSessionResult", { params })).item.attempts).toBe(2);
});

test("cancelling an upload removes it from the device and the server", async () => {
  const { phone, id } = await startStalledUpload();
  await phone.dispatch(deleteClip(id));
  await phone.sync();
  expect(phone.getUpload(id)).toBeUndefined();
  expect(await phone.findFile(id)).toBeUndefined();
  expect(findRow(phone.tables(), "videos", id)).toBeUndefined();
  await expect.poll(() => listStoredKeys(server, world.coach, id)).toEqual([]);
});

test("a full media disk is answered with a 503, and the upload goes on by itself once there is room", async () => {
  const statuses = [];
  const phone = await openPhone({ onPart: (_n, send) => send().then((reply) => statuses.push(reply.status) && reply) });
  const putSpy = vi
    .spyOn(server.context.media, "put")
    .mockRejectedValue(Object.assign(new Error(), { code: "ENOSPC" }));
  const id = await phone.queueClip();
  await expect.poll(() => statuses.length).toBeGreaterThan(5);
  expect(new Set(statuses)).toEqual(new Set([503]));
  putSpy.mockRestore();
  await phone.waitUntilReady(id);
});

test("a clip that the server can't use shows the reason, and its file is kept", async () => {
  const phone = await openPhone();
  const id = await phone.queueClip({}, await makeClip({ seconds: 185, fps: 1, width: 64, height: 36, sound: false }));
  await expect.poll(() => phone.getUpload(id).failure).toContain("longer than 3 minutes");
  expect(await phone.findFile(id)).toMatchObject({ size: SIZE_BYTES });
  expect(phone.sentParts).toEqual([1, 2, 3, 4]);
});

describe("a clip queued offline, of a child since marked Do not film,", () => {
  const buildLabels = (athleteId) => ({ tags: [{ athleteId, skillId: null }], sessionId: null });

  async function queueRefusedClip(beforeReconnect = async (_phone, _id) => {}) {
    const { item: child } = await world.admin.call("createMember", { body: { role: "athlete", displayName: "Cara" } });
    const phone = await openPhone();
    phone.setOnline(false);
    const id = await phone.queueClip(buildLabels(child.id));
    await beforeReconnect(phone, id);
    await world.admin.call("updateMember", { params: child, body: { doNotFilm: true } });
    phone.setOnline(true);
    await phone.sync();
    return { phone, id };
  }

  test("is kept on the device, and none of it is sent", async () => {
    const { phone, id } = await queueRefusedClip();
    expect(phone.getState().replica.notSaved).toMatchObject([
      { refusal: { message: expect.stringContaining("Do not film") } },
    ]);
    expect(await phone.findFile(id)).toBeDefined();
    expect(phone.sentParts).toEqual([]);
  });

  test("can be deleted", async () => {
    const { phone, id } = await queueRefusedClip();
    await phone.dispatch(deleteClip(id));
    expect(await phone.findFile(id)).toBeUndefined();
    expect(phone.getState().replica.notSaved).toEqual([]);
  });

  test("uploads once it is retagged, with its latest tags", async () => {
    const retagToBen = (device, videoId) => device.dispatch(retagClip(videoId, buildLabels(world.otherAthleteId)));
    const { phone, id } = await queueRefusedClip(retagToBen);
    const expected = buildLabels(world.athlete.id);
    await phone.dispatch(retagClip(id, expected));
    await phone.waitUntilReady(id);
    expect((await world.coach.call("getVideo", { params: { id } })).item).toMatchObject(expected);
    expect(phone.getState().replica.notSaved).toEqual([]);
  });
});

test("a removed coach's unsent clips are erased at the next contact", async () => {
  const coach = await join(server, world.admin, { role: "coach", displayName: "Lee Leaver" });
  const phone = await openPhone({ person: coach });
  phone.setOnline(false);
  const id = await phone.queueClip();
  await world.admin.call("removeMember", { params: coach });
  phone.setOnline(true);
  await expect.poll(() => phone.findFile(id)).toBeUndefined();
});

test("a clip that the server no longer knows is kept, and a retry sends it afresh", async () => {
  const onPart = async (_n, send) => {
    if (phone.sentParts.length === 2) await world.admin.call("deleteVideo", { params: { id } });
    return send();
  };
  const phone = await openPhone({ onPart });
  const id = await phone.queueClip();
  await expect.poll(() => phone.getUpload(id).failure).toContain("removed from the server");
  await phone.dispatch(retryUpload(id));
  await phone.waitUntilReady(id);
});

test("the file stays while a screen is playing it", async () => {
  const phone = await openPhone();
  const id = await phone.queueClip();
  phone.dispatch(viewersChanged({ id, by: 1 }));
  await phone.waitUntilReady(id);
  await phone.sync();
  expect(await phone.findFile(id)).toBeDefined();
  phone.dispatch(viewersChanged({ id, by: -1 }));
  await expect.poll(() => phone.findFile(id)).toBeUndefined();
});

test("signing out wipes clips that were never sent", async () => {
  const phone = await openPhone();
  phone.setOnline(false);
  const id = await phone.queueClip();
  await phone.dispatch(signOut());
  expect(await phone.findFile(id)).toBeUndefined();
  expect(phone.getState().uploads).toEqual({});
});

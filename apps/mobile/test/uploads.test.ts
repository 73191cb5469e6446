import { once } from "node:events";
import { copyFile } from "node:fs/promises";
import { connect, createServer } from "node:net";
import { afterEach, beforeAll, expect, onTestFinished, test, vi } from "vitest";
import { prepareSurroundings } from "../../../dev/harness/backend";
import { makeClip } from "../../../dev/harness/clips";
import { openDevice } from "../../../dev/harness/device";
import { foundAcademy } from "../../../dev/harness/person";
import { startServerProcess } from "../../../dev/harness/server-process";
import { temporaryPath } from "../../../dev/harness/temporary";
import { createWorld } from "../../../dev/harness/world";
import { MIB, padded, storedKeys } from "../../api/test/support/clips";
import { serverForFile } from "../../api/test/support/server";
import { systemClock } from "../services/device/clock";
import { signOut } from "../store/account";
import { enqueue } from "../store/queue";
import { findRow } from "../store/tables";
import { addClip, deleteClip, retagClip, retryUpload } from "../store/video/clips";
import { selectUnsentClipCount } from "../store/video/selectors";
import { viewersChanged } from "../store/video/uploadsSlice";

const SIZE = 7 * MIB;
const server = serverForFile();
let world = null;
let original = null;
beforeAll(async () => {
  [world, original] = await Promise.all([createWorld(server), makeClip({ seconds: 0.2 })]);
});
afterEach(() => vi.restoreAllMocks());

/** A coach's phone whose waits pass 100 times as fast. `onPart(n, send)` stands between it and the network. */
async function openPhone({ url = server.url, person = world.coach, onPart = (_n, send) => send() } = {}) {
  const phone = { sent: [], waits: [] };
  const options = {
    clock: { now: Date.now, after: (ms, run) => phone.waits.push(ms) && systemClock.after(ms / 100, run) },
    fetch(address, request) {
      const n = Number(/\/parts\/(\d+)$/.exec(address)?.[1]);
      return n
        ? phone.sent.push(n) && onPart(n, () => fetch(address, request), request.signal)
        : fetch(address, request);
    },
  };
  Object.assign(phone, await (await openDevice(url, options)).signIn(person));
  onTestFinished(() => phone.stop());
  return Object.assign(phone, {
    upload: (id) => phone.getState().uploads[id],
    file: (id) => phone.services.files.find(`${person.accountId}/clips/${id}.mp4`),
    reopen: async () => void Object.assign(phone, await phone.restart()),
    whenReady: (id) => expect.poll(() => phone.upload(id).stage, { timeout: 50_000 }).toBe("ready"),
    async film(labels?, source = original) {
      const uri = temporaryPath(".mp4");
      await copyFile(source, uri);
      return phone.dispatch(addClip(await padded(uri, SIZE), { tags: [], sessionId: null, ...labels }));
    },
  });
}

const drop = () => Promise.reject(new TypeError("dropped"));
const stall = (_n, _send, signal) => once(signal, "abort").then(drop);

test("a clip filmed offline, in a session planned offline, outlasts a restart and uploads by itself", async () => {
  const phone = await openPhone();
  phone.setOnline(false);
  const body = { title: "Pop-up", startsAt: new Date().toISOString(), durationMin: 30, athleteIds: [], blocks: [] };
  const sessionId = phone.dispatch(enqueue("createSession", { body }));
  const tags = [{ athleteId: world.athlete.id, skillId: world.skill.id }];
  const id = await phone.film({ tags, sessionId });
  await phone.reopen();
  expect(findRow(phone.tables(), "videos", id)).toMatchObject({ status: "queued", tags });
  await expect.poll(() => selectUnsentClipCount(phone.getState())).toBe(1);

  phone.setOnline(true);
  await phone.whenReady(id);
  expect(phone.sent).toEqual([1, 2, 3, 4]);
  expect((await world.parent.call("getVideo", { params: { id } })).item).toMatchObject({ tags, sessionId });
  await expect.poll(() => phone.file(id)).toBeUndefined();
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
  const proxy = createServer((near) => {
    const far = connect(Number(new URL(server.url).port), "127.0.0.1");
    let [part, seen] = [0, 0];
    const isCut = (hasReached) => cuts[0]?.[0] === part && hasReached(cuts[0][1]) && cuts.shift() && near.destroy();
    near.on("data", (chunk) => {
      const line = /^[A-Z]+ \/\S*?(?:\/parts\/(\d+))? HTTP/.exec(chunk.toString("latin1", 0, 600));
      if (line) [part, seen] = [Number(line[1]), -(chunk.indexOf("\r\n\r\n") + 4)];
      seen += chunk.length;
      if (!isCut((at) => seen >= at)) far.write(chunk);
    });
    far.on("data", (chunk) => isCut((at) => at === "reply") || near.write(chunk));
    near.on("error", () => {}).on("close", () => far.destroy());
    far.on("error", () => {}).on("close", () => near.destroy());
  }).listen(0, "127.0.0.1");
  await once(proxy, "listening");
  onTestFinished(() => void proxy.close());

  const phone = await openPhone({ url: `http://127.0.0.1:${proxy.address().port}` });
  await phone.whenReady(await phone.film());
  expect(cuts).toEqual([]);
  expect(phone.sent).toEqual([1, 1, 2, 2, 3, 3, 4]);
});

test("an app that is closed mid-upload carries on from the part it was sending", async () => {
  const phone = await openPhone({
    onPart: (n, send, signal) => (phone.sent.length === 3 ? stall(n, send, signal) : send()),
  });
  const id = await phone.film();
  await expect.poll(() => phone.sent).toHaveLength(3);
  expect(phone.upload(id)).toMatchObject({ stage: "uploading", sentBytes: 4 * MIB });
  await phone.reopen();
  await phone.whenReady(id);
  expect(phone.sent).toEqual([1, 2, 3, 3, 4]);
});

test("a server that is killed mid-upload costs one part", async () => {
  const { environment, clear } = await prepareSurroundings();
  let own = await startServerProcess(environment);
  onTestFinished(() => own.stop().then(clear));
  const onPart = (_n, send) => (phone.sent.length === 3 ? own.stop("SIGKILL").then(send) : send());
  const phone = await openPhone({ url: own.url, person: await foundAcademy(own.url), onPart });
  const id = await phone.film();
  await expect.poll(() => phone.getState().syncStatus.connection).toBe("offline");
  own = await startServerProcess(environment, { port: Number(new URL(own.url).port) });
  await phone.whenReady(id);
  expect(phone.sent).toEqual([1, 2, 3, 3, 4]);
});

test("three retries with growing waits, then it stays failed until the coach retries", async () => {
  let isBroken = true;
  const phone = await openPhone({ onPart: (_n, send) => (isBroken ? drop() : send()) });
  vi.spyOn(Math, "random").mockReturnValue(0.5);
  const id = await phone.film();
  await expect.poll(() => phone.upload(id).failure).toContain("connection kept dropping");
  expect(phone.waits).toEqual(expect.arrayContaining([1500, 3000, 6000]));

  isBroken = false;
  await phone.reopen();
  await phone.sync();
  expect(phone.upload(id).failure).toBeDefined();
  expect(phone.sent).toEqual([1, 1, 1, 1]);
  await phone.dispatch(retryUpload(id));
  await phone.whenReady(id);
});

test("progress resets the count of retries", async () => {
  const phone = await openPhone({ onPart: (_n, send) => (phone.sent.length % 4 ? drop() : send()) });
  await phone.whenReady(await phone.film());
  expect(phone.sent).toHaveLength(16);
});

test("waiting for a connection uses no retries", async () => {
  const loseSignal = () => {
    phone.setOnline(false);
    return drop();
  };
  const phone = await openPhone({ onPart: (_n, send) => (phone.sent.length <= 6 ? loseSignal() : send()) });
  const id = await phone.film();
  for (let losses = 1; losses <= 6; losses++) {
    await expect.poll(() => phone.sent.length).toBe(losses);
    await phone.sync();
    phone.setOnline(true);
  }
  await phone.whenReady(id);
});

test("a stalled upload holds up no attempt, and cancelling it leaves nothing behind", async () => {
  const phone = await openPhone({ onPart: (n, send, signal) => (n === 2 ? stall(n, send, signal) : send()) });
  const session = await world.plan();
  const id = await phone.film();
  await expect.poll(() => phone.sent).toEqual([1, 2]);

  phone.dispatch(enqueue("logAttempts", { body: { attempts: world.attempts("11", { sessionId: session.id }) } }));
  await phone.sync();
  const params = { id: session.id, athleteId: world.athlete.id };
  expect((await world.coach.call("getSessionResult", { params })).item.attempts).toBe(2);

  await phone.dispatch(deleteClip(id));
  await phone.sync();
  expect([phone.upload(id), await phone.file(id), findRow(phone.tables(), "videos", id)]).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
  await expect.poll(() => storedKeys(server, world.coach, id)).toEqual([]);
});

test("a full media disk is answered with a 503, and the upload goes on by itself once there is room", async () => {
  const statuses = [];
  const phone = await openPhone({ onPart: (_n, send) => send().then((reply) => statuses.push(reply.status) && reply) });
  const full = vi.spyOn(server.context.media, "put").mockRejectedValue(Object.assign(new Error(), { code: "ENOSPC" }));
  const id = await phone.film();
  await expect.poll(() => statuses.length).toBeGreaterThan(5);
  expect(new Set(statuses)).toEqual(new Set([503]));
  full.mockRestore();
  await phone.whenReady(id);
});

test("a clip that the server can't use shows the reason, and its file is kept", async () => {
  const phone = await openPhone();
  const id = await phone.film({}, await makeClip({ seconds: 185, fps: 1, width: 64, height: 36, sound: false }));
  await expect.poll(() => phone.upload(id).failure).toContain("longer than 3 minutes");
  expect(await phone.file(id)).toMatchObject({ size: SIZE });
  expect(phone.sent).toEqual([1, 2, 3, 4]);
});

test("a queued clip of a child since marked Do not film is kept, to retag or delete", async () => {
  const phone = await openPhone();
  phone.setOnline(false);
  const ofBen = { tags: [{ athleteId: world.otherAthleteId, skillId: null }] };
  const [retagged, deleted] = [await phone.film(ofBen), await phone.film(ofBen)];
  await world.otherParent.call("updateMember", { params: { id: world.otherAthleteId }, body: { doNotFilm: true } });
  phone.setOnline(true);
  await phone.sync();
  expect(phone.getState().replica.notSaved.map(({ refusal }) => refusal.message)).toEqual(
    Array(2).fill(expect.stringContaining("Do not film")),
  );
  expect(phone.sent).toEqual([]);

  await phone.dispatch(deleteClip(deleted));
  await phone.dispatch(
    retagClip(retagged, { tags: [{ athleteId: world.athlete.id, skillId: null }], sessionId: null }),
  );
  await phone.whenReady(retagged);
  expect(await phone.file(deleted)).toBeUndefined();
  expect(phone.getState().replica.notSaved).toEqual([]);
});

test("a clip that the server no longer knows is kept, and a retry sends it afresh", async () => {
  const onPart = async (_n, send) => {
    if (phone.sent.length === 2) await world.admin.call("deleteVideo", { params: { id } });
    return send();
  };
  const phone = await openPhone({ onPart });
  const id = await phone.film();
  await expect.poll(() => phone.upload(id).failure).toContain("removed from the server");
  await phone.dispatch(retryUpload(id));
  await phone.whenReady(id);
});

test("the file stays while a screen is playing it", async () => {
  const phone = await openPhone();
  const id = await phone.film();
  phone.dispatch(viewersChanged({ id, by: 1 }));
  await phone.whenReady(id);
  await phone.sync();
  expect(await phone.file(id)).toBeDefined();
  phone.dispatch(viewersChanged({ id, by: -1 }));
  await expect.poll(() => phone.file(id)).toBeUndefined();
});

test("signing out wipes clips that were never sent", async () => {
  const phone = await openPhone();
  phone.setOnline(false);
  const id = await phone.film();
  await phone.dispatch(signOut());
  expect(await phone.file(id)).toBeUndefined();
  expect(phone.getState().uploads).toEqual({});
});

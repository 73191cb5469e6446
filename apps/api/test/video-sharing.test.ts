import { beforeAll, describe, expect, test } from "vitest";
import { makeClip, sendParts, uploadClip } from "../../../dev/harness/clips";
import { join, logIn } from "../../../dev/harness/person";
import { createWorld } from "../../../dev/harness/world";
import { storedKeys, upTo } from "./support/clips";
import { DAY, pullAll, serverForFile } from "./support/server";

const server = serverForFile();
let world = null;
let file = null;
let shared = null;

const avaTag = () => ({ athleteId: world.athlete.id, skillId: world.skill.id });
const benTag = () => ({ athleteId: world.otherAthleteId, skillId: world.otherSkill.id });
const detail = async (person, params) => (await person.call("getVideo", { params })).item;
const listed = async (person, query) => (await person.call("listVideos", { query })).items.map(({ id }) => id);
const heldIds = ({ changes }) => (changes.videos ?? []).map(({ id }) => id);
const statusOf = async (url, headers?) => (await fetch(url, { method: "HEAD", headers })).status;

beforeAll(async () => {
  [world, file] = await Promise.all([createWorld(server), makeClip({ seconds: 0.2 })]);
  shared = await uploadClip(world.coach, file, { tags: [avaTag(), benTag()] });
});

describe("who sees a clip", () => {
  test("each tagged family sees it with its own tags only", async () => {
    expect((await detail(world.admin, shared)).tags).toEqual([avaTag(), benTag()]);
    expect((await detail(world.parent, shared)).tags).toEqual([avaTag()]);
    expect((await pullAll(world.otherParent)).changes.videos).toMatchObject([{ id: shared.id, tags: [benTag()] }]);
    expect(await listed(world.parent, { skillId: world.skill.id })).toEqual([shared.id]);
    expect(await listed(world.parent, { skillId: world.otherSkill.id })).toEqual([]);
    expect(await listed(world.coach, { athleteId: world.athlete.id, skillId: world.otherSkill.id })).toEqual([]);
  });

  test("a family hears nothing of a clip until it is ready", async () => {
    const clip = await sendParts(world.coach, file, { tags: [avaTag()] });
    expect(heldIds(await pullAll(world.parent))).not.toContain(clip.id);
    expect(heldIds(await pullAll(world.admin))).toContain(clip.id);
    await expect(detail(world.parent, clip)).rejects.toMatchObject({ status: 403 });
  });

  test("retagging moves it from one family to the other, links included", async () => {
    const clip = await uploadClip(world.coach, file, { tags: [avaTag()] });
    const { playbackUrl } = await detail(world.parent, clip);
    const [avas, bens] = await Promise.all([pullAll(world.parent), pullAll(world.otherParent)]);
    await world.admin.call("updateVideo", { params: clip, body: { tags: [benTag()] } });

    const after = await pullAll(world.parent, avas.cursor);
    expect(after.reset).toBe(true);
    expect(heldIds(after)).not.toContain(clip.id);
    expect(heldIds(await pullAll(world.otherParent, bens.cursor))).toContain(clip.id);
    expect(await statusOf(playbackUrl)).toBe(403);
  });

  test("deleting removes it from devices and the store, unheard by other families", async () => {
    const clip = await uploadClip(world.coach, file, { tags: [avaTag()] });
    const people = [world.admin, world.parent, world.otherParent];
    const before = await Promise.all(people.map((person) => pullAll(person)));
    await world.coach.call("deleteVideo", { params: clip });

    const [admins, avas, bens] = await Promise.all(people.map((person, at) => pullAll(person, before[at].cursor)));
    expect(admins.removals).toMatchObject([{ collection: "videos", key: clip.id }]);
    expect(avas.reset).toBe(true);
    expect(JSON.stringify([avas, bens])).not.toContain(clip.id);
    expect(await statusOf(clip.playbackUrl)).toBe(404);
    await expect.poll(() => storedKeys(server, world.coach, clip.id)).toEqual([]);
  });
});

test("a child marked Do not film can't be newly tagged, and keeps the tags they had", async () => {
  const mark = (doNotFilm) => world.parent.call("updateMember", { params: world.athlete, body: { doNotFilm } });
  const create = (tags) => world.coach.call("createVideo", { body: { sizeBytes: 1, tags } });
  const refusal = { status: 409, message: expect.stringContaining('Ava Stone is marked "Do not film"') };
  const body = { tags: [avaTag(), benTag()] };
  await mark(true);
  await expect(create([avaTag()])).rejects.toMatchObject(refusal);
  const { item } = await create([benTag()]);
  await expect(world.coach.call("updateVideo", { params: item, body })).rejects.toMatchObject(refusal);
  expect((await world.coach.call("updateVideo", { params: shared, body })).item.tags).toHaveLength(2);
  await mark(false);
});

test("a time from the future is clamped to its arrival", async () => {
  const body = { sizeBytes: 1, tags: [], recordedAt: new Date(Date.now() + DAY).toISOString() };
  const { item } = await world.coach.call("createVideo", { body });
  expect(item.recordedAt).toBe(item.createdAt);
});

test("clips from before the horizon are left out of sync, and listed in pages", async () => {
  const { id: sessionId } = await world.plan();
  const body = { sizeBytes: 1, tags: [], sessionId, recordedAt: "2020-01-01T10:00:00Z" };
  for (const _ of upTo(101)) await world.coach.call("createVideo", { body });
  await server.context.pool.query("update videos set created_at = recorded_at where session_id = $1", [sessionId]);
  const { horizon: before } = await world.coach.call("pull", { query: {} });

  const first = await world.coach.call("listVideos", { query: { before } });
  const ids = [
    ...first.items.map(({ id }) => id),
    ...(await listed(world.coach, { before, cursor: first.nextCursor })),
  ];
  expect(new Set(ids).size).toBe(101);
  expect(heldIds(await pullAll(world.coach)).filter((id) => ids.includes(id))).toEqual([]);
});

describe("a signed link", () => {
  test("serves ranges", async () => {
    const whole = await fetch(shared.playbackUrl);
    const bytes = Buffer.from(await whole.arrayBuffer());
    const last = bytes.length - 1;
    expect(Object.fromEntries(whole.headers)).toMatchObject({ "content-type": "video/mp4", "accept-ranges": "bytes" });
    for (const [range, start, end] of [
      ["0-1", 0, 1],
      ["10-", 10, last],
      ["-5", last - 4, last],
      ["7-99999999999", 7, last],
    ]) {
      const part = await fetch(shared.playbackUrl, { headers: { Range: `bytes=${range}` } });
      expect([part.status, part.headers.get("Content-Range")]).toEqual([206, `bytes ${start}-${end}/${bytes.length}`]);
      expect(Buffer.from(await part.arrayBuffer()).equals(bytes.subarray(start, end + 1))).toBe(true);
    }
    expect(await statusOf(shared.playbackUrl, { Range: `bytes=${bytes.length}-` })).toBe(416);
    expect(await statusOf(shared.playbackUrl, { Range: "bytes=5-2" })).toBe(200);
  });

  test("opens only its own file, for its own member, until it expires", async () => {
    const { thumbnailUrl } = await detail(world.parent, shared);
    expect(await statusOf(thumbnailUrl.replace("thumbnail.jpg", "playback.mp4"))).toBe(403);
    expect(await statusOf(thumbnailUrl.replace(world.parent.id, world.admin.id))).toBe(403);
    server.travel(DAY / 4 - 60_000);
    expect(await statusOf(thumbnailUrl)).toBe(200);
    server.travel(DAY / 12);
    expect(await statusOf(thumbnailUrl)).toBe(403);
  });

  test("stops at once when its member is removed, even from a browser's cache", async () => {
    const leaver = await join(server, world.admin, { role: "coach", displayName: "Lee Leaver" });
    const { thumbnailUrl } = await detail(leaver, shared);
    const cached = { "If-None-Match": (await fetch(thumbnailUrl)).headers.get("ETag") };
    expect(await statusOf(thumbnailUrl, cached)).toBe(304);
    await world.admin.call("removeMember", { params: leaver });
    expect(await statusOf(thumbnailUrl, cached)).toBe(403);
  });

  test("ends with its sign-in", async () => {
    const laptop = await logIn(server.url, world.parent);
    const { playbackUrl } = await detail(laptop, shared);
    await laptop.call("logout", {});
    expect(await statusOf(playbackUrl)).toBe(401);
  });
});

import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { makeClip, sendParts, uploadClip } from "../../../dev/harness/clips";
import { join, logIn } from "../../../dev/harness/person";
import { createWorld } from "../../../dev/harness/world";
import { listStoredKeys } from "./support/clips";
import { DAY, pullAll, serverForFile } from "./support/server";

const server = serverForFile();
let world = null;
let clipPath = null;
let sharedClip = null;

const getAvaTag = () => ({ athleteId: world.athlete.id, skillId: world.skill.id });
const getBenTag = () => ({ athleteId: world.otherAthleteId, skillId: world.otherSkill.id });
const getVideo = async (person, params) => (await person.call("getVideo", { params })).item;
const listVideoIds = async (person, query) => (await person.call("listVideos", { query })).items.map(({ id }) => id);
const getSyncedIds = ({ changes }) => (changes.videos ?? []).map(({ id }) => id);
const getStatus = async (url, headers?) => (await fetch(url, { method: "HEAD", headers })).status;

beforeAll(async () => {
  [world, clipPath] = await Promise.all([createWorld(server), makeClip({ seconds: 0.2 })]);
  sharedClip = await uploadClip(world.coach, clipPath, { tags: [getAvaTag(), getBenTag()] });
});

describe("who sees a clip", () => {
  test("each tagged family sees it with its own tags only", async () => {
    expect((await getVideo(world.admin, sharedClip)).tags).toEqual([getAvaTag(), getBenTag()]);
    expect((await getVideo(world.parent, sharedClip)).tags).toEqual([getAvaTag()]);
    expect((await pullAll(world.otherParent)).changes.videos).toMatchObject([
      { id: sharedClip.id, tags: [getBenTag()] },
    ]);
  });

  test("a family's skill filter matches its own athlete's tag only", async () => {
    expect(await listVideoIds(world.parent, { skillId: world.skill.id })).toEqual([sharedClip.id]);
    expect(await listVideoIds(world.parent, { skillId: world.otherSkill.id })).toEqual([]);
  });

  test("a filter by athlete and skill requires both on the same tag", async () => {
    expect(await listVideoIds(world.coach, { athleteId: world.athlete.id, skillId: world.otherSkill.id })).toEqual([]);
  });

  test("a family can't see a clip until it is ready", async () => {
    const clip = await sendParts(world.coach, clipPath, { tags: [getAvaTag()] });
    expect(getSyncedIds(await pullAll(world.parent))).not.toContain(clip.id);
    expect(getSyncedIds(await pullAll(world.admin))).toContain(clip.id);
    await expect(getVideo(world.parent, clip)).rejects.toMatchObject({ status: 403 });
  });

  test("retagging moves it from one family to the other, links included", async () => {
    const clip = await uploadClip(world.coach, clipPath, { tags: [getAvaTag()] });
    const { playbackUrl } = await getVideo(world.parent, clip);
    const [avaPull, benPull] = await Promise.all([pullAll(world.parent), pullAll(world.otherParent)]);
    await world.admin.call("updateVideo", { params: clip, body: { tags: [getBenTag()] } });

    const after = await pullAll(world.parent, avaPull.cursor);
    expect(after.reset).toBe(true);
    expect(getSyncedIds(after)).not.toContain(clip.id);
    expect(getSyncedIds(await pullAll(world.otherParent, benPull.cursor))).toContain(clip.id);
    expect(await getStatus(playbackUrl)).toBe(403);
  });

  test("deleting removes it from devices and the store, and sends its id to no family", async () => {
    const clip = await uploadClip(world.coach, clipPath, { tags: [getAvaTag()] });
    const people = [world.admin, world.parent, world.otherParent];
    const before = await Promise.all(people.map((person) => pullAll(person)));
    await world.coach.call("deleteVideo", { params: clip });

    const [adminPull, avaPull, benPull] = await Promise.all(
      people.map((person, index) => pullAll(person, before[index].cursor)),
    );
    expect(adminPull.removals).toMatchObject([{ collection: "videos", key: clip.id }]);
    expect(avaPull.reset).toBe(true);
    expect(JSON.stringify([avaPull, benPull])).not.toContain(clip.id);
    expect(await getStatus(clip.playbackUrl)).toBe(404);
    await expect.poll(() => listStoredKeys(server, world.coach, clip.id)).toEqual([]);
  });
});

describe("a child marked Do not film", () => {
  const REFUSAL = { status: 409, message: expect.stringContaining('Ava Stone is marked "Do not film"') };
  const setDoNotFilm = (doNotFilm) => world.parent.call("updateMember", { params: world.athlete, body: { doNotFilm } });
  const createVideo = (tags) => world.coach.call("createVideo", { body: { sizeBytes: 1, tags } });
  const tagBothAthletes = (params) =>
    world.coach.call("updateVideo", { params, body: { tags: [getAvaTag(), getBenTag()] } });
  beforeAll(() => setDoNotFilm(true));
  afterAll(() => setDoNotFilm(false));

  test("can't be tagged in a new clip", async () => {
    await expect(createVideo([getAvaTag()])).rejects.toMatchObject(REFUSAL);
  });

  test("can't be added to an existing clip", async () => {
    const { item } = await createVideo([getBenTag()]);
    await expect(tagBothAthletes(item)).rejects.toMatchObject(REFUSAL);
  });

  test("keeps an existing tag through a retag", async () => {
    expect((await tagBothAthletes(sharedClip)).item.tags).toHaveLength(2);
  });
});

test("a time from the future is clamped to its arrival", async () => {
  const body = { sizeBytes: 1, tags: [], recordedAt: new Date(Date.now() + DAY).toISOString() };
  const { item } = await world.coach.call("createVideo", { body });
  expect(item.recordedAt).toBe(item.createdAt);
});

describe("clips from before the sync horizon", () => {
  const oldIds = [];
  beforeAll(async () => {
    const body = { sizeBytes: 1, tags: [], recordedAt: "2020-01-01T10:00:00Z" };
    while (oldIds.length < 101) oldIds.push((await world.coach.call("createVideo", { body })).item.id);
    await server.context.pool.query("update videos set created_at = recorded_at where id = any($1)", [oldIds]);
  });

  test("are left out of the first sync", async () => {
    expect(getSyncedIds(await pullAll(world.coach)).filter((id) => oldIds.includes(id))).toEqual([]);
  });

  test("are each listed once across pages", async () => {
    const { horizon: before } = await world.coach.call("pull", { query: {} });
    const firstPage = await world.coach.call("listVideos", { query: { before } });
    const secondPageIds = await listVideoIds(world.coach, { before, cursor: firstPage.nextCursor });
    expect([...firstPage.items.map(({ id }) => id), ...secondPageIds].sort()).toEqual(oldIds.toSorted());
  });
});

describe("playback", () => {
  let bytes = null;
  beforeAll(async () => {
    bytes = Buffer.from(await (await fetch(sharedClip.playbackUrl)).arrayBuffer());
  });

  test("declares its type and Range support", async () => {
    const { headers } = await fetch(sharedClip.playbackUrl, { method: "HEAD" });
    expect(Object.fromEntries(headers)).toMatchObject({ "content-type": "video/mp4", "accept-ranges": "bytes" });
  });

  test.each([
    ["0-1", () => [0, 1]],
    ["10-", (lastIndex) => [10, lastIndex]],
    ["-5", (lastIndex) => [lastIndex - 4, lastIndex]],
    ["7-99999999999", (lastIndex) => [7, lastIndex]],
  ])("serves bytes=%s with a 206", async (range, getExpectedBounds) => {
    const [start, end] = getExpectedBounds(bytes.length - 1);
    const response = await fetch(sharedClip.playbackUrl, { headers: { Range: `bytes=${range}` } });
    expect(response.status).toBe(206);
    expect(response.headers.get("Content-Range")).toBe(`bytes ${start}-${end}/${bytes.length}`);
    expect(Buffer.from(await response.arrayBuffer()).equals(bytes.subarray(start, end + 1))).toBe(true);
  });

  test("answers a range past the end with a 416", async () => {
    expect(await getStatus(sharedClip.playbackUrl, { Range: `bytes=${bytes.length}-` })).toBe(416);
  });

  test("ignores a malformed range", async () => {
    expect(await getStatus(sharedClip.playbackUrl, { Range: "bytes=5-2" })).toBe(200);
  });
});

describe("a signed link", () => {
  test("opens no other file", async () => {
    const { thumbnailUrl } = await getVideo(world.parent, sharedClip);
    expect(await getStatus(thumbnailUrl.replace("thumbnail.jpg", "playback.mp4"))).toBe(403);
  });

  test("is invalid with another member's id", async () => {
    const { thumbnailUrl } = await getVideo(world.parent, sharedClip);
    expect(await getStatus(thumbnailUrl.replace(world.parent.id, world.admin.id))).toBe(403);
  });

  test("expires after 6 to 7 hours", async () => {
    const { thumbnailUrl } = await getVideo(world.parent, sharedClip);
    server.travel(DAY / 4 - 60_000);
    expect(await getStatus(thumbnailUrl)).toBe(200);
    server.travel(DAY / 12);
    expect(await getStatus(thumbnailUrl)).toBe(403);
  });

  test("stops at once when its member is removed, even from a browser's cache", async () => {
    const removedCoach = await join(server, world.admin, { role: "coach", displayName: "Lee Leaver" });
    const { thumbnailUrl } = await getVideo(removedCoach, sharedClip);
    const cached = { "If-None-Match": (await fetch(thumbnailUrl)).headers.get("ETag") };
    expect(await getStatus(thumbnailUrl, cached)).toBe(304);
    await world.admin.call("removeMember", { params: removedCoach });
    expect(await getStatus(thumbnailUrl, cached)).toBe(403);
  });

  test("ends with its sign-in", async () => {
    const secondSignIn = await logIn(server.url, world.parent);
    const { playbackUrl } = await getVideo(secondSignIn, sharedClip);
    await secondSignIn.call("logout", {});
    expect(await getStatus(playbackUrl)).toBe(401);
  });
});

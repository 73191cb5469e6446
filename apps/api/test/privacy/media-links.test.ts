import { beforeAll, expect, test } from "vitest";
import { giveFeedback } from "../../../../dev/harness/feedback";
import { join } from "../../../../dev/harness/person";
import { createWorld } from "../../../../dev/harness/world";
import { serverForFile } from "../support/server";
import { createClip, deleteAcademy, deleteAccount } from "./support/fixture";

const PARTIAL_CONTENT = [206, 206, 206];

const server = serverForFile();
let world = null;

async function createWorldWithFeedback() {
  const created = await createWorld(server);
  const clipId = await createClip(created.admin, [created.athlete.id]);
  await giveFeedback(created.admin, clipId, [created.athlete.id]);
  return { ...created, clipId };
}

function fetchStatuses(links) {
  return Promise.all(links.map(async (link) => (await fetch(link, { headers: { Range: "bytes=0-1" } })).status));
}

/** Resolves to working playback, thumbnail and voice note links for `person`. */
async function issueLinks(person, clipId = world.clipId) {
  const params = { id: clipId };
  const { playbackUrl, thumbnailUrl } = (await person.call("getVideo", { params })).item;
  const [{ voiceNotes }] = (await person.call("listFeedback", { params })).items;
  const links = [playbackUrl, thumbnailUrl, voiceNotes[0].audioUrl];
  expect(await fetchStatuses(links)).toEqual(PARTIAL_CONTENT);
  return links;
}

function addMember(role) {
  const athleteIds = role === "parent" ? [world.athlete.id] : [];
  return join(server, world.admin, { role, displayName: "New Member", athleteIds });
}

beforeAll(async () => {
  world = await createWorldWithFeedback();
});

test.each(["coach", "parent"])("removing a %s invalidates their media links", async (role) => {
  const member = await addMember(role);
  const links = await issueLinks(member);
  await world.admin.call("removeMember", { params: member });
  expect(await fetchStatuses(links)).toEqual([403, 403, 403]);
});

test("unlinking a parent invalidates their media links", async () => {
  const parent = await addMember("parent");
  const links = await issueLinks(parent);
  await world.admin.call("updateMember", { params: parent, body: { athleteIds: [] } });
  expect(await fetchStatuses(links)).toEqual([403, 403, 404]);
});

test("unlinking a parent leaves another parent's media links valid", async () => {
  const links = await issueLinks(world.parent);
  await world.admin.call("updateMember", { params: await addMember("parent"), body: { athleteIds: [] } });
  expect(await fetchStatuses(links)).toEqual(PARTIAL_CONTENT);
});

test("removing a parent invalidates their export link", async () => {
  const parent = await addMember("parent");
  const { url } = (await parent.call("createExportLink", { body: {} })).item;
  await world.admin.call("removeMember", { params: parent });
  expect(await fetchStatuses([url])).toEqual([403]);
});

test("deleting an account invalidates its media links", async () => {
  const parent = await addMember("parent");
  const links = await issueLinks(parent);
  await deleteAccount(parent);
  expect(await fetchStatuses(links)).toEqual([401, 401, 401]);
});

test("deleting an academy invalidates its media links", async () => {
  const { admin, parent, clipId } = await createWorldWithFeedback();
  const links = await issueLinks(parent, clipId);
  await deleteAcademy(admin);
  expect(await fetchStatuses(links)).toEqual([403, 403, 403]);
});

import { describe, expect, onTestFinished, test } from "vitest";
import { openDevice } from "../../../../dev/harness/device";
import { giveFeedback } from "../../../../dev/harness/feedback";
import { foundAcademy, inviteToken, join, newEmail, signUp } from "../../../../dev/harness/person";
import { createWorld } from "../../../../dev/harness/world";
import { enqueue } from "../../../mobile/store/queue";
import { deleteAccount, wipeIfDeleted } from "../../../mobile/store/settings/deletion";
import { serverForFile } from "../support/server";
import { film } from "./season";
import { searchServer } from "./traces";

const server = serverForFile();

const leave = ({ call, password }) => call("deleteAccount", { body: { password } });
const roster = async (admin) => (await admin.call("listMembers", {})).items;

async function deviceOf(person) {
  const device = await (await openDevice(server.url)).signIn(person);
  onTestFinished(() => device.stop());
  return device;
}

async function storedOn({ services: { storage } }) {
  return (await storage.read(await storage.keys(""))).join();
}

describe("deleting an account", () => {
  test("a wrong password deletes neither account nor academy, and signs nobody out", async () => {
    const { admin, coach } = await createWorld(server);
    const wrong = { body: { password: "not my password" } };
    const refusal = { status: 403, issues: [{ path: "password" }] };
    await expect(coach.call("deleteAccount", wrong)).rejects.toMatchObject(refusal);
    await expect(admin.call("deleteAcademy", wrong)).rejects.toMatchObject(refusal);
    expect((await coach.call("getAccount", {})).item.members).toHaveLength(1);
  });

  test("the last admin must hand over or delete the academy, and loses nothing elsewhere by trying", async () => {
    const [owner, neighbour] = await Promise.all([foundAcademy(server.url), foundAcademy(server.url)]);
    await join(server, neighbour, { role: "coach", displayName: "Guest Coach", email: owner.email });
    await owner.call("createMember", { body: { role: "admin", displayName: "Never Joined", email: newEmail() } });
    await expect(leave(owner)).rejects.toMatchObject({ status: 409 });
    expect(await roster(neighbour)).toContainEqual(
      expect.objectContaining({ displayName: "Guest Coach", status: "active" }),
    );

    const heir = await join(server, owner, { role: "coach", displayName: "Heir" });
    await owner.call("updateMember", { params: heir, body: { role: "admin" } });
    await leave(owner);
    await neighbour.call("deleteAcademy", { body: { password: neighbour.password } });
    await leave(neighbour);
    expect((await searchServer(server))(owner.email, neighbour.email, "Guest Coach")).toEqual([]);
  });

  test("of two admins who leave at once, one stays", async () => {
    const owner = await foundAcademy(server.url);
    const partner = await join(server, owner, { role: "admin", displayName: "Partner" });
    const outcomes = await Promise.allSettled([leave(owner), leave(partner)]);
    expect(outcomes.map(({ reason }) => reason?.status ?? 200).sort()).toEqual([200, 409]);
  });

  test("it covers every membership, removed ones and open invites too, and spares a child invited at the address", async () => {
    const [{ admin, coach }, elsewhere] = await Promise.all([createWorld(server), foundAcademy(server.url)]);
    const same = { email: coach.email, displayName: "Many Hats" };
    await elsewhere.call("removeMember", { params: await join(server, elsewhere, { ...same, role: "athlete" }) });
    await join(server, admin, { ...same, role: "parent" });
    await admin.call("createMember", { body: { ...same, role: "admin" } });
    const { item: child } = await admin.call("createMember", {
      body: { ...same, role: "athlete", displayName: "Kid" },
    });

    await leave(coach);
    expect((await searchServer(server))(coach.email, "Many Hats")).toEqual([]);
    expect(await roster(admin)).toContainEqual({ ...child, email: null, invitedAt: null, status: "active" });
  });

  test("someone who signed up with another's address can't cancel that person's invite", async () => {
    const [admin, email] = [await foundAcademy(server.url), newEmail()];
    await admin.call("createMember", { body: { role: "athlete", displayName: "True Owner", email } });
    const token = await inviteToken(server, email);
    await leave(await signUp(server.url, "Impostor", email));
    expect((await admin.call("previewInvite", { body: { token } })).item.displayName).toBe("True Owner");
  });

  test("a name blanks nothing outside the member's own sessions, and a one-word name nothing at all", async () => {
    const world = await createWorld(server);
    const session = await world.plan({ title: "Ollie clinic" });
    await world.parent.call("updateMember", { params: world.parent, body: { displayName: "Ollie clinic" } });
    await world.athlete.call("updateMember", { params: world.athlete, body: { displayName: "Ollie" } });
    await Promise.all([leave(world.parent), leave(world.athlete)]);
    expect((await world.coach.call("getSession", { params: session })).item.title).toBe("Ollie clinic");
  });

  test("the device sends its queued attempts first, then it and the person's other devices are wiped", async () => {
    const world = await createWorld(server);
    const session = await world.plan();
    const [phone, tablet] = await Promise.all([deviceOf(world.coach), deviceOf(world.coach)]);
    phone.dispatch(enqueue("logAttempts", { body: { attempts: world.attempts("1", { sessionId: session.id }) } }));

    await phone.dispatch(deleteAccount(world.coach.password));
    await tablet.sync();

    await expect.poll(() => tablet.getState().account.account).toBeUndefined();
    expect([await storedOn(phone), await storedOn(tablet)]).toEqual(["", ""]);
    const params = { id: session.id, athleteId: world.athlete.id };
    expect((await world.admin.call("getSessionResult", { params })).item.attempts).toBe(1);
  });

  test("a sign-in that merely ended wipes nothing", async () => {
    const { coach } = await createWorld(server);
    const device = await deviceOf(coach);
    await coach.call("changePassword", { body: { currentPassword: coach.password, password: "another password" } });
    await device.sync();
    await device.dispatch(wipeIfDeleted());
    expect(device.getState().account.expired).toBe(true);
    expect(await storedOn(device)).toContain("Ava Stone");
  });
});

describe("erasing an athlete", () => {
  test("one with a login must be removed first, and keeps their account; nobody else can be erased", async () => {
    const { admin, athlete, parent, plan } = await createWorld(server);
    const lesson = await plan({ title: "1:1 with ava", athleteIds: [athlete.id] });
    await expect(admin.call("eraseAthlete", { params: athlete })).rejects.toMatchObject({ status: 409 });
    await expect(admin.call("eraseAthlete", { params: parent })).rejects.toMatchObject({ status: 404 });
    await admin.call("removeMember", { params: athlete });
    for (const _repeat of [1, 2]) await admin.call("eraseAthlete", { params: athlete }, { idempotencyKey: "once" });
    expect(JSON.stringify(await roster(admin))).not.toContain(athlete.id);
    expect((await admin.call("getSession", { params: lesson })).item).toMatchObject({
      title: "Private session",
      roster: [],
    });
    expect((await athlete.call("getAccount", {})).item.members).toEqual([]);
  });

  test("other devices forget them, and nothing that was queued brings them back", async () => {
    const world = await createWorld(server);
    const { admin, coach, otherAthleteId: athleteId } = world;
    const sessionId = (await world.plan()).id;
    await world.log("10", { sessionId, athleteId });
    const devices = await Promise.all([deviceOf(coach), deviceOf(world.otherParent)]);
    for (const device of devices) expect(await storedOn(device)).toContain("Ben Rivers");

    await admin.call("eraseAthlete", { params: { id: athleteId } });

    for (const device of devices) {
      await device.sync();
      expect(await storedOn(device)).not.toMatch(new RegExp(`Ben Rivers|${athleteId}`));
    }
    const { results } = await coach.call("logAttempts", {
      body: { attempts: world.attempts("1", { sessionId, athleteId }) },
    });
    expect(results).toMatchObject([{ status: "refused" }]);
    await expect(film(coach, [athleteId])).rejects.toMatchObject({ status: 404 });
    const again = { id: athleteId, role: "athlete", displayName: "Ben Rivers" };
    await expect(admin.call("createMember", { body: again })).rejects.toMatchObject({ status: 409 });
  });
});

test.each([
  ["removing a coach", "coach", ({ admin, coach }) => admin.call("removeMember", { params: coach })],
  ["removing a parent", "parent", ({ admin, parent }) => admin.call("removeMember", { params: parent })],
  [
    "unlinking a parent",
    "parent",
    ({ admin, parent }) => admin.call("updateMember", { params: parent, body: { athleteIds: [] } }),
  ],
  ["deleting an account", "parent", ({ parent }) => leave(parent)],
])("%s ends the media links that they already hold, and nobody else's", async (_what, who, endAccess) => {
  const world = await createWorld(server);
  const id = await film(world.admin, [world.athlete.id]);
  await giveFeedback(world.admin, id, [world.athlete.id]);
  async function linksOf({ call }) {
    const { playbackUrl, thumbnailUrl } = (await call("getVideo", { params: { id } })).item;
    const [{ voiceNotes }] = (await call("listFeedback", { params: { id } })).items;
    return [playbackUrl, thumbnailUrl, voiceNotes[0].audioUrl];
  }
  const statuses = (links) =>
    Promise.all(links.map(async (link) => (await fetch(link, { headers: { Range: "bytes=0-1" } })).status));
  const [theirs, others] = await Promise.all([linksOf(world[who]), linksOf(world.athlete)]);
  expect(await statuses(theirs)).toEqual([206, 206, 206]);

  await endAccess(world);

  for (const status of await statuses(theirs)) expect([401, 403, 404]).toContain(status);
  expect(await statuses(others)).toEqual([206, 206, 206]);
});

import { beforeAll, describe, expect, test } from "vitest";
import { foundAcademy, inviteToken, join, logIn, newEmail, signUp } from "../../../../dev/harness/person";
import { createCompetition } from "../../../../dev/harness/program";
import { openSocket } from "../../../../dev/harness/socket";
import { createWorld } from "../../../../dev/harness/world";
import { serverForFile } from "../support/server";
import { createClip, deleteAcademy, deleteAccount } from "./support/fixture";

const server = serverForFile();
/** Shared by the tests, which erase only members that they add themselves. */
let world = null;

beforeAll(async () => {
  world = await createWorld(server);
});

const addJoinedMember = (role, fields?) => join(server, world.admin, { role, displayName: "New Member", ...fields });
const eraseMember = ({ id }, options?) => world.admin.call("eraseMember", { params: { id } }, options);
const getSession = async ({ id }) => (await world.admin.call("getSession", { params: { id } })).item;
const listMemberships = async (person) => (await person.call("getAccount", {})).item.members;

async function addMember(role, fields?) {
  return (await world.admin.call("createMember", { body: { role, displayName: "New Member", ...fields } })).item;
}

async function findMember({ id }) {
  return (await world.admin.call("listMembers", {})).items.find((member) => member.id === id);
}

test.each(["deleteAccount", "deleteAcademy"])("%s with a wrong password changes nothing", async (name) => {
  const admin = await addJoinedMember("admin");
  const request = admin.call(name, { body: { password: "wrong password" } });
  await expect(request).rejects.toMatchObject({ status: 403, issues: [{ path: "password" }] });
  expect(await listMemberships(admin)).toHaveLength(1);
});

describe("deleting an account", () => {
  test("invalidates its tokens", async () => {
    const coach = await addJoinedMember("coach");
    await deleteAccount(coach);
    await expect(coach.call("getAccount", {})).rejects.toMatchObject({ code: "signed_out" });
  });

  test("invalidates its password", async () => {
    const coach = await addJoinedMember("coach");
    await deleteAccount(coach);
    await expect(logIn(server.url, coach)).rejects.toMatchObject({ code: "wrong_password" });
  });

  test("closes its open socket", async () => {
    const coach = await addJoinedMember("coach");
    const socket = await openSocket(server.url, coach);
    await deleteAccount(coach);
    expect((await socket.closed).reason).toBe("signed_out");
  });

  test("frees its e-mail address for a new account with no memberships", async () => {
    const coach = await addJoinedMember("coach");
    await deleteAccount(coach);
    expect(await listMemberships(await signUp(server.url, "New User", coach.email))).toEqual([]);
  });

  test("erases its removed membership of another academy", async () => {
    const coach = await join(server, await foundAcademy(server.url), { role: "coach", displayName: "Two Academies" });
    const removedParent = await addJoinedMember("parent", { email: coach.email });
    await world.admin.call("removeMember", { params: removedParent });
    await deleteAccount(coach);
    expect(await findMember(removedParent)).toMatchObject({ displayName: "Former parent", email: null });
  });

  test("erases an open invite to its address", async () => {
    const coach = await addJoinedMember("coach");
    const invitee = await addMember("parent", { email: coach.email });
    await deleteAccount(coach);
    expect(await findMember(invitee)).toMatchObject({ displayName: "Former parent", email: null, invitedAt: null });
  });

  test("clears only the address of a child who was invited at it", async () => {
    const coach = await addJoinedMember("coach");
    const child = await addMember("athlete", { email: coach.email });
    await deleteAccount(coach);
    expect(await findMember(child)).toEqual({ ...child, email: null, invitedAt: null, status: "active" });
  });

  test("keeps an invite from an academy that the account never joined", async () => {
    const email = newEmail();
    await addMember("coach", { displayName: "Address Owner", email });
    const token = await inviteToken(server, email);
    await deleteAccount(await signUp(server.url, "Someone Else", email));
    expect((await world.admin.call("previewInvite", { body: { token } })).item.displayName).toBe("Address Owner");
  });
});

describe("the last admin", () => {
  test("can't delete their account while another admin is only invited", async () => {
    const owner = await foundAcademy(server.url);
    await owner.call("createMember", { body: { role: "admin", displayName: "Invited Admin", email: newEmail() } });
    await expect(deleteAccount(owner)).rejects.toMatchObject({ status: 409 });
  });

  test("keeps their other memberships when the deletion is refused", async () => {
    const owner = await foundAcademy(server.url);
    await addJoinedMember("coach", { email: owner.email });
    await expect(deleteAccount(owner)).rejects.toMatchObject({ status: 409 });
    expect(await listMemberships(owner)).toHaveLength(2);
  });

  test("can delete their account after promoting a coach", async () => {
    const owner = await foundAcademy(server.url);
    const coach = await join(server, owner, { role: "coach", displayName: "Next Admin" });
    await owner.call("updateMember", { params: coach, body: { role: "admin" } });
    await expect(deleteAccount(owner)).resolves.toEqual({});
  });

  test("can delete their account after deleting the academy", async () => {
    const owner = await foundAcademy(server.url);
    await deleteAcademy(owner);
    await expect(deleteAccount(owner)).resolves.toEqual({});
  });

  test("remains when two admins delete their accounts concurrently", async () => {
    const owner = await foundAcademy(server.url);
    const secondAdmin = await join(server, owner, { role: "admin", displayName: "Second Admin" });
    const results = await Promise.allSettled([deleteAccount(owner), deleteAccount(secondAdmin)]);
    expect(results.map(({ reason }) => reason?.status ?? 200).sort()).toEqual([200, 409]);
  });
});

describe("deleting an academy", () => {
  test("keeps the account, with no membership", async () => {
    const owner = await foundAcademy(server.url);
    await deleteAcademy(owner);
    expect(await listMemberships(owner)).toEqual([]);
  });

  test("closes its open sockets", async () => {
    const owner = await foundAcademy(server.url);
    const socket = await openSocket(server.url, owner);
    await deleteAcademy(owner);
    expect((await socket.closed).reason).toBe("not_a_member");
  });

  test("invalidates its invites", async () => {
    const owner = await foundAcademy(server.url);
    const email = newEmail();
    await owner.call("createMember", { body: { role: "coach", displayName: "Invited Coach", email } });
    const token = await inviteToken(server, email);
    await deleteAcademy(owner);
    await expect(owner.call("previewInvite", { body: { token } })).rejects.toMatchObject({ status: 404 });
  });
});

describe("redacting mentions", () => {
  test("skips the sessions of athletes that the member can't see", async () => {
    const session = await world.plan({ title: "Ollie clinic" });
    await deleteAccount(await addJoinedMember("parent", { displayName: "Ollie clinic" }));
    expect((await getSession(session)).title).toBe("Ollie clinic");
  });

  test("skips a one-word name", async () => {
    const athlete = await addMember("athlete", { displayName: "Ollie" });
    const session = await world.plan({ title: "Ollie clinic", athleteIds: [athlete.id, world.athlete.id] });
    await eraseMember(athlete);
    expect((await getSession(session)).title).toBe("Ollie clinic");
  });

  test("matches whole words only", async () => {
    const athlete = await addMember("athlete", { displayName: "Eli Ston" });
    const session = await world.plan({ note: "Eli Ston, Eli Stone", athleteIds: [athlete.id, world.athlete.id] });
    await eraseMember(athlete);
    expect((await getSession(session)).note).toBe("[…], Eli Stone");
  });

  test("skips the coach note of another athlete with the same name", async () => {
    const athlete = await addMember("athlete", { displayName: "Sam Lee" });
    const namesake = await addMember("athlete", { displayName: "Sam Lee" });
    const session = await world.plan({ athleteIds: [athlete.id, namesake.id] });
    const body = { coachNote: "Sam Lee rolled away clean" };
    await world.coach.call("updateRosterEntry", { params: { id: session.id, athleteId: namesake.id }, body });
    await eraseMember(athlete);
    expect((await getSession(session)).roster).toMatchObject([body]);
  });

  test("redacts only the e-mail address in the competition notes of a child with the parent's name", async () => {
    const child = await addMember("athlete", { displayName: "Kim Lee" });
    const parent = await addJoinedMember("parent", { displayName: "Kim Lee", athleteIds: [child.id] });
    await createCompetition(world, {}, { [child.id]: { notes: `Kim Lee won. Tell ${parent.email}` } });
    await deleteAccount(parent);
    const { items } = await world.coach.call("listAthleteCompetitions", { params: child });
    expect(items).toMatchObject([{ notes: "Kim Lee won. Tell […]" }]);
  });

  test("removes a first name from a one-to-one session", async () => {
    const athlete = await addMember("athlete", { displayName: "Eli Stone" });
    const session = await world.plan({ title: "1:1 with eli", location: "Eli's drive", athleteIds: [athlete.id] });
    await eraseMember(athlete);
    expect(await getSession(session)).toMatchObject({ title: "Private session", location: "" });
  });
});

describe("erasure by an admin", () => {
  test.each(["athlete", "parent", "coach", "admin"])("is refused for a current %s with a login", async (role) => {
    await expect(eraseMember(world[role])).rejects.toMatchObject({ status: 409 });
  });

  test("keeps a removed athlete's account", async () => {
    const athlete = await addJoinedMember("athlete");
    await world.admin.call("removeMember", { params: athlete });
    await eraseMember(athlete);
    expect(await findMember(athlete)).toBeUndefined();
    expect(await listMemberships(athlete)).toEqual([]);
  });

  test("can be repeated with the same idempotency key", async () => {
    const athlete = await addMember("athlete");
    await eraseMember(athlete, { idempotencyKey: "erase-1" });
    await expect(eraseMember(athlete, { idempotencyKey: "erase-1" })).resolves.toEqual({});
  });
});

describe("a write that was queued for an erased athlete", () => {
  let athleteId = null;
  let sessionId = null;

  beforeAll(async () => {
    athleteId = (await addMember("athlete")).id;
    sessionId = (await world.plan({ athleteIds: [athleteId] })).id;
    await world.log("10", { sessionId, athleteId });
    await eraseMember({ id: athleteId });
  });

  test("can't log an attempt", async () => {
    const attempts = world.attempts("1", { sessionId, athleteId });
    const { results } = await world.coach.call("logAttempts", { body: { attempts } });
    expect(results).toMatchObject([{ status: "refused" }]);
  });

  test("can't tag a clip", async () => {
    await expect(createClip(world.coach, [athleteId])).rejects.toMatchObject({ status: 404 });
  });

  test("can't create the athlete again", async () => {
    await expect(addMember("athlete", { id: athleteId })).rejects.toMatchObject({ status: 409 });
  });
});

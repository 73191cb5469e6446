import { beforeAll, describe, expect, test } from "vitest";
import { foundAcademy, inviteToken, join, newEmail, personWith } from "../../../dev/harness/person";
import { createWorld } from "../../../dev/harness/world";
import { createHttpSync } from "../../mobile/services/sync/httpSync";
import { DAY, pullAll, serverForFile } from "./support/server";

const server = serverForFile();
let world = null;
beforeAll(async () => {
  world = await createWorld(server);
});

const accept = (token, password = "a long password") =>
  createHttpSync(server.url).send("acceptInvite", { body: { token, password } });
const namesSeenBy = async (person) => (await person.call("listMembers", {})).items.map((member) => member.displayName);

async function invite(fields = {}) {
  const { item } = await world.admin.call("createMember", {
    body: { role: "coach", displayName: "Ivy Invited", email: newEmail(), ...fields },
  });
  return { ...item, token: await inviteToken(server, item.email) };
}

describe("invites", () => {
  test("an invite is stored hashed and works once, even for two at the same moment", async () => {
    const { id, token } = await invite();
    expect(
      JSON.stringify((await server.context.pool.query("select * from members where id = $1", [id])).rows),
    ).not.toContain(token);
    const outcomes = await Promise.allSettled([accept(token), accept(token)]);
    expect(outcomes.map((outcome) => outcome.status).sort()).toEqual(["fulfilled", "rejected"]);
  });

  test("it expires after 7 days, resending ends the old one, and revoking ends the last", async () => {
    const expired = await invite();
    server.travel(7 * DAY + 3_700_000);
    await expect(accept(expired.token)).rejects.toMatchObject({ status: 404 });
    const member = await invite();
    await world.admin.call("sendInvite", { params: member, body: {} });
    const resent = await inviteToken(server, member.email);
    await expect(accept(member.token)).rejects.toMatchObject({ status: 404 });
    await world.admin.call("revokeInvite", { params: member });
    await expect(accept(resent)).rejects.toMatchObject({ status: 404 });
  });

  test("a short password is refused without using the invite up", async () => {
    const { token } = await invite();
    await expect(accept(token, "short")).rejects.toMatchObject({ issues: [{ path: "password" }] });
    await accept(token);
  });

  test("an existing account needs its own password, then holds both roles, each with its own view", async () => {
    const coach = await join(server, world.admin, { role: "coach", displayName: "Dual Role" });
    const { token } = await invite({ role: "parent", email: coach.email, athleteIds: [world.otherAthleteId] });
    await expect(accept(token, "another password")).rejects.toMatchObject({ status: 401 });
    const asParent = await personWith(server.url, await accept(token, coach.password));
    expect(asParent.accountId).toBe(coach.accountId);
    expect(await namesSeenBy(coach)).toContain("Ava Stone");
    expect(await namesSeenBy(asParent)).not.toContain("Ava Stone");
    await expect(coach.call("listMembers", {}, { memberId: undefined })).rejects.toMatchObject({ status: 400 });
    await expect(coach.call("listMembers", {}, { memberId: world.admin.id })).rejects.toMatchObject({ status: 403 });
  });

  test("an athlete needs no login, and keeps their history when invited later", async () => {
    const { item } = await world.admin.call("createMember", { body: { role: "athlete", displayName: "Ben Rivers" } });
    expect(item).toMatchObject({ status: "active", hasLogin: false });
    const session = await world.plan();
    await world.log("110", { sessionId: session.id, athleteId: item.id });
    const email = newEmail();
    await world.admin.call("sendInvite", { params: item, body: { email } });
    const athlete = await personWith(server.url, await accept(await inviteToken(server, email)));
    expect((await athlete.call("getSessionResults", { params: session })).item.results).toMatchObject([
      { athleteId: item.id, attempts: 3 },
    ]);
  });

  test("names can't add headers to the mail", async () => {
    const admin = await foundAcademy(server.url, { name: "Ramps\r\nBcc: spy@rollaway.test" });
    const email = newEmail();
    await admin.call("createMember", { body: { role: "coach", displayName: "Cal", email } });
    expect((await server.inbox.take(email)).subject).toBe("Join Ramps Bcc: spy@rollaway.test on Rollaway");
    expect(server.inbox.mails.map((mail) => mail.to)).not.toContain("spy@rollaway.test");
  });
});

describe("families", () => {
  test("a parent sees staff and their own children, never the child's other parent or anyone's address", async () => {
    const second = await join(server, world.admin, {
      role: "parent",
      displayName: "Second Parent",
      athleteIds: [world.athlete.id],
    });
    const { items } = await second.call("listMembers", {});
    expect(
      items.filter((member) => ["parent", "athlete"].includes(member.role)).map((member) => member.displayName),
    ).toEqual(["Ava Stone", "Second Parent"]);
    expect(items.flatMap((member) => member.email ?? [])).toEqual([second.email]);
  });

  test("unlinking ends access at once, and makes the phone start over", async () => {
    const parent = await join(server, world.admin, {
      role: "parent",
      displayName: "Both",
      athleteIds: [world.athlete.id, world.otherAthleteId],
    });
    const { cursor } = await pullAll(parent);
    await world.admin.call("updateMember", { params: parent, body: { athleteIds: [world.otherAthleteId] } });
    const after = await pullAll(parent, cursor);
    expect(after.reset).toBe(true);
    expect(JSON.stringify(after)).not.toContain(world.athlete.id);
  });

  test("nobody is linked to themselves", async () => {
    const body = { role: "parent", displayName: "Ava", email: world.athlete.email, athleteIds: [world.athlete.id] };
    await expect(world.admin.call("createMember", { body })).rejects.toMatchObject({ status: 400 });
    const toParent = { params: { id: world.otherAthleteId }, body: { email: world.otherParent.email } };
    await expect(world.admin.call("sendInvite", toParent)).rejects.toMatchObject({ status: 400 });
  });

  test.each([
    ["parent", "athlete", { doNotFilm: true }, 200],
    ["coach", "athlete", { doNotFilm: false }, 403],
    ["athlete", "athlete", { doNotFilm: false }, 403],
    ["athlete", "athlete", { groups: ["Pros"] }, 403],
    ["coach", "athlete", { groups: ["Groms"] }, 200],
    ["coach", "coach", { role: "admin" }, 403],
    ["parent", "parent", { athleteIds: [] }, 403],
    ["otherParent", "athlete", { doNotFilm: false }, 403],
  ])("%s changing %s with %j gets %i", async (editor, subject, body, status) => {
    const outcome = world[editor].call("updateMember", { params: world[subject], body });
    expect(
      await outcome.then(
        () => 200,
        (error) => error.status,
      ),
    ).toBe(status);
  });
});

describe("leaving", () => {
  test("a removed member loses access at once, keeps their records, and may start an academy", async () => {
    const athlete = await join(server, world.admin, { role: "athlete", displayName: "Lee Leaver" });
    const params = { id: (await world.plan()).id, athleteId: athlete.id };
    await world.log("11", { sessionId: params.id, athleteId: athlete.id });
    await world.admin.call("removeMember", { params: athlete });
    await expect(athlete.call("getSessionResult", { params })).rejects.toMatchObject({ code: "not_a_member" });
    expect((await world.coach.call("getSessionResult", { params })).item.landings).toBe(2);
    await athlete.call("createAcademy", { body: { name: "My own", timezone: "Asia/Tokyo" } });
  });

  test("the last admin must hand over first", async () => {
    const owner = await foundAcademy(server.url);
    await expect(owner.call("removeMember", { params: owner })).rejects.toMatchObject({ status: 409 });
    await expect(owner.call("updateMember", { params: owner, body: { role: "coach" } })).rejects.toMatchObject({
      status: 409,
    });
    const heir = await join(server, owner, { role: "coach", displayName: "Heir" });
    await owner.call("updateMember", { params: heir, body: { role: "admin" } });
    await owner.call("removeMember", { params: owner });
    expect((await heir.call("getAccount", {})).item.members).toMatchObject([{ role: "admin" }]);
  });
});

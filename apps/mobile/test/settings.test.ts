import { beforeAll, describe, expect, test } from "vitest";
import { makeClip } from "../../../dev/harness/clips";
import { join } from "../../../dev/harness/person";
import { createWorld } from "../../../dev/harness/world";
import { openSignedInDevice } from "../../api/test/support/device";
import { serverForFile } from "../../api/test/support/server";
import { chooseMember, signOut } from "../store/account";
import { enqueue } from "../store/queue";
import { chooseAppearance, restoreAppearance } from "../store/settings/appearance";
import { deleteAccount, wipeDeletedAccount } from "../store/settings/deletion";
import { selectUnsentWork } from "../store/settings/unsentWork";
import { addClip } from "../store/video/clips";

const server = serverForFile();
let world = null;

beforeAll(async () => {
  world = await createWorld(server);
});

const addCoach = () => join(server, world.admin, { role: "coach", displayName: "New Coach" });
const addParentMembership = ({ email }) =>
  join(server, world.admin, { role: "parent", displayName: "New Coach", email });
const listStorageKeys = (device) => device.services.storage.keys("");
const waitForSignOut = (device) => expect.poll(() => device.getState().account.account).toBeUndefined();

describe("crash report tags", () => {
  test("follow the selected membership", async () => {
    const coach = await addCoach();
    const parent = await addParentMembership(coach);
    const device = await openSignedInDevice(server, coach);
    expect(device.services.crashes.getTags().role).toBe("coach");
    await device.dispatch(chooseMember(parent.id));
    expect(device.services.crashes.getTags().role).toBe("parent");
  });

  test("are cleared on sign-out", async () => {
    const device = await openSignedInDevice(server, world.coach);
    await device.dispatch(signOut());
    expect(device.services.crashes.getTags()).toBeUndefined();
  });
});

describe("unsent work", () => {
  test("is empty on a synced device", async () => {
    const device = await openSignedInDevice(server, world.coach);
    expect(selectUnsentWork(device.getState())).toBe("");
  });

  test("includes the work of a membership that is not selected", async () => {
    const coach = await addCoach();
    const parent = await addParentMembership(coach);
    const device = await openSignedInDevice(server, coach);
    device.dispatch(enqueue("updateMember", { params: { id: world.admin.id }, body: { displayName: "Refused" } }));
    await device.sync();
    device.setOnline(false);
    await device.dispatch(addClip(await makeClip(), { tags: [], sessionId: null }));
    await device.dispatch(chooseMember(parent.id));
    expect(selectUnsentWork(device.getState())).toBe("1 unsent change, 1 “Not saved” item, 1 clip");
  });
});

test("the appearance persists across a sign-out and a restart", async () => {
  const device = await openSignedInDevice(server, world.coach);
  await device.dispatch(chooseAppearance("dark"));
  await device.dispatch(signOut());
  const restarted = await device.restart();
  await restarted.dispatch(restoreAppearance());
  expect(restarted.getState().appearance).toBe("dark");
});

test("signing out wipes the cache and the queue", async () => {
  const device = await openSignedInDevice(server, world.coach);
  device.setOnline(false);
  device.dispatch(enqueue("updateMember", { params: { id: world.coach.id }, body: { displayName: "Unsent" } }));
  await device.dispatch(signOut());
  expect(await listStorageKeys(device)).toEqual([]);
});

describe("deleting an account", () => {
  test("sends the queued attempts first", async () => {
    const coach = await addCoach();
    const session = await world.plan();
    const device = await openSignedInDevice(server, coach);
    device.dispatch(enqueue("logAttempts", { body: { attempts: world.attempts("1", { sessionId: session.id }) } }));
    await device.dispatch(deleteAccount(coach.password));
    const params = { id: session.id, athleteId: world.athlete.id };
    expect((await world.admin.call("getSessionResult", { params })).item.attempts).toBe(1);
  });

  test("wipes the device", async () => {
    const coach = await addCoach();
    const device = await openSignedInDevice(server, coach);
    await device.dispatch(deleteAccount(coach.password));
    expect(await listStorageKeys(device)).toEqual([]);
  });

  test("wipes the account's other device at its next sync", async () => {
    const coach = await addCoach();
    const device = await openSignedInDevice(server, coach);
    await coach.call("deleteAccount", { body: { password: coach.password } });
    await device.sync();
    await waitForSignOut(device);
    expect(await listStorageKeys(device)).toEqual([]);
  });
});

test("a sign-in that expired for another reason is not wiped", async () => {
  const coach = await addCoach();
  const device = await openSignedInDevice(server, coach);
  await coach.call("changePassword", { body: { currentPassword: coach.password, password: "another password" } });
  await device.sync();
  await device.dispatch(wipeDeletedAccount());
  expect(device.getState().account).toMatchObject({ expired: true, account: { email: coach.email } });
});

import { expect, onTestFinished, test } from "vitest";
import { makeClip } from "../../../dev/harness/clips";
import { openDevice } from "../../../dev/harness/device";
import { join } from "../../../dev/harness/person";
import { createWorld } from "../../../dev/harness/world";
import { serverForFile } from "../../api/test/support/server";
import { chooseMember, signOut } from "../store/account";
import { enqueue } from "../store/queue";
import { selectUnsentWork } from "../store/settings/unsentWork";
import { addClip } from "../store/video/clips";

const server = serverForFile();

async function coachAndParent() {
  const world = await createWorld(server);
  const asParent = await join(server, world.admin, { role: "parent", displayName: "Cal", email: world.coach.email });
  const device = await (await openDevice(server.url)).signIn(world.coach);
  onTestFinished(() => device.stop());
  return { world, asParent, device };
}

test("crash reports are tagged with the membership on screen, and with none after sign-out", async () => {
  const { asParent, device } = await coachAndParent();
  const { crashes } = device.services;
  crashes.report("as coach");
  await device.dispatch(chooseMember(asParent.id));
  crashes.report("as parent");
  await device.dispatch(signOut());
  crashes.report("signed out");
  expect(crashes.reports.map(({ tags }) => tags?.role)).toEqual(["coach", "parent", undefined]);
});

test("unsent work counts the queue, Not saved and clips, whichever membership is on screen", async () => {
  const { world, asParent, device } = await coachAndParent();
  expect(selectUnsentWork(device.getState())).toBe("");
  device.dispatch(enqueue("updateMember", { params: world.admin, body: { displayName: "Not mine to change" } }));
  await device.sync();
  device.setOnline(false);
  await device.dispatch(addClip(await makeClip(), { tags: [], sessionId: null }));
  await device.dispatch(chooseMember(asParent.id));
  expect(selectUnsentWork(device.getState())).toBe("1 unsent change, 1 “Not saved” item, 1 clip");
});

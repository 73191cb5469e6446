import { beforeEach, expect, test } from "vitest";
import { createWorld, type World } from "../../../../dev/harness/world";
import { openSignedInDevice } from "../../../api/test/support/device";
import { DAY, serverForFile } from "../../../api/test/support/server";
import { systemClock } from "../../services/device/clock";
import { setSkillState } from "../../store/suggestions";

const server = serverForFile();
const PROMOTION = { from: "not_started", to: "mastered", source: "suggested" };

let world: World;
let sessionId: string;
let params: { id: string; skillId: string };

beforeEach(async () => {
  world = await createWorld(server);
  sessionId = (await world.plan()).id;
  params = { id: world.athlete.id, skillId: world.skill.id };
  await world.log("001101110111", { sessionId });
});

async function confirmOffline(deviceOptions = {}) {
  const device = await openSignedInDevice(server, world.admin, deviceOptions);
  device.setOnline(false);
  device.dispatch(setSkillState({ athleteId: world.athlete.id, skillId: world.skill.id }, PROMOTION));
  return device;
}

function reconnectDevice(device) {
  device.setOnline(true);
  return device.sync();
}

async function listChanges() {
  return (await world.parent.call("getSkillHistory", { params, query: {} })).item.changes;
}

test("a state confirmed offline keeps the outcomes that the coach saw, whatever synced first", async () => {
  const device = await confirmOffline();
  await world.log("00000", { sessionId });
  await reconnectDevice(device);
  expect(await listChanges()).toMatchObject([{ to: "mastered", evidence: "1101110111" }]);
});

test("a change is dated by the server's clock when the phone's is a year behind", async () => {
  await reconnectDevice(await confirmOffline({ clock: { ...systemClock, now: () => Date.now() - 365 * DAY } }));
  const [change] = await listChanges();
  expect(Date.parse(change.at)).toBeGreaterThan(Date.now() - DAY);
});

test.each([
  { fault: "has other characters", evidence: "11x1" },
  { fault: "is longer than the widest window", evidence: "1".repeat(101) },
])("evidence that $fault is refused", async ({ evidence }) => {
  const request = world.coach.call("setSkillState", { params, body: { ...PROMOTION, evidence } });
  await expect(request).rejects.toMatchObject({ status: 400 });
});

import assert from "node:assert/strict";
import { setImmediate as letAppsRun } from "node:timers/promises";
import { openAcademy } from "./academy";
import { doSomething, sessionPlan } from "./deeds";
import { createDice } from "./dice";
import { asOwner, mishaps, NETWORK_FAULTS, relaunch, SKEWS } from "./mishaps";
import { createPhone } from "./phone";
import { checkOutcome } from "./verdict";

const START = Date.parse("2027-03-06T09:00:00Z");
const MAX_ROUNDS_TO_SETTLE = 12;

async function setScene(server, dice, story) {
  server.now = START;
  const checks = [];
  const scene = {
    ...{ server, dice },
    academy: await openAcademy(server, dice),
    phones: [],
    fates: { none: 1 },
    stragglers: [],
    poisonedIds: new Set(),
    troubles: new Set(),
    checkLater: (check) => checks.push(check),
    /** Ends a step: the apps run until each waits on its disk, its network or a timer, and every screen is checked. */
    async tell(who, what) {
      if (what) story.push(`${who} ${what}`);
      server.now += 50;
      await letAppsRun();
      for (const check of checks.splice(0)) check();
    },
  };
  const users = ["coach", dice.pick(["colleague", "owner", "coach"]), ...(dice.chance(0.5) ? ["parent"] : [])];
  scene.phones = users.map((user, index) => createPhone(scene, `${user}#${index}`, scene.academy.userIds[user]));
  return scene;
}

const busyParts = (phone) => [phone.disk, phone.radio].filter((part) => part.isBusy());

async function runUntilIdle(scene, phone) {
  for (let steps = 0; busyParts(phone).length > 0; steps++) {
    assert.ok(steps < 2000, `never goes quiet: ${phone.name}`);
    await scene.tell(phone.name, await busyParts(phone)[0].step());
  }
}

async function begin(scene) {
  const { dice, phones } = scene;
  const { item: session } = await asOwner(scene, "createSession", { body: sessionPlan(scene) });
  for (const phone of phones) {
    if (dice.chance(0.3)) phone.skewMs = dice.pick(SKEWS);
    phone.launch();
    await scene.tell(phone.name, "opens the app");
    await phone.signIn();
    await runUntilIdle(scene, phone);
  }
  if (dice.chance(0.2)) await asOwner(scene, "cancelSession", { params: session });
}

/** Each schedule has its own few kinds of fault, since some only bite when the others leave them room. */
async function storm(scene) {
  const { academy, dice, phones, stragglers } = scene;
  for (const fault of NETWORK_FAULTS) if (dice.chance(0.4)) scene.fates[fault] = dice.between(1, 5) / 25;
  const odds = Object.fromEntries(
    Object.entries(mishaps).map(([name, [weight]]) => [name, dice.chance(0.45) ? weight : 0]),
  );
  const steps = {
    async progress(phone) {
      const part = dice.pick(busyParts(phone));
      if (part !== phone.disk || !odds["is killed"] || !dice.chance(0.06)) return part?.step();
      scene.troubles.add("is killed");
      relaunch(phone);
      return "is killed while writing";
    },
    deed: (phone) => doSomething(scene, phone),
    async timer(phone) {
      if (phone.needsSignIn()) return phone.signIn().then(() => "signs in");
      phone.fireTimers();
      return "fires its timers";
    },
    async straggler() {
      const [request] = stragglers.splice(dice.between(0, stragglers.length - 1), 1);
      return (
        request &&
        `(late) ${request.method} ${new URL(request.url).pathname} (${(await academy.receive(request)).status})`
      );
    },
    async mishap(phone) {
      const name = dice.weighted(odds);
      if (name) scene.troubles.add(name);
      await mishaps[name]?.[1](scene, phone);
      return name;
    },
  };
  for (let left = dice.between(100, 260); left > 0; left--) {
    const phone = dice.chance(0.3) ? phones[0] : dice.pick(phones);
    const step = dice.weighted({ progress: 72, deed: 13, timer: 7, straggler: 3, mishap: 5 });
    await scene.tell(phone.name, await steps[step](phone));
  }
}

/** The faults end, and the apps are left to their own timers. A full disk may stay full, and a bad item stay bad. */
async function calm(scene) {
  const { academy, dice, phones } = scene;
  for (const fault of NETWORK_FAULTS) delete scene.fates[fault];
  for (const request of scene.stragglers.splice(0)) if (request.method !== "GET") await academy.receive(request);
  for (const phone of phones) {
    if (dice.chance(0.5)) phone.disk.capacity = null;
    if (!phone.isOnline) phone.device?.setOnline(true);
    phone.isOnline = true;
    await scene.tell(phone.name, "is left in peace");
    await runUntilIdle(scene, phone);
  }
  for (let round = 0; round < MAX_ROUNDS_TO_SETTLE; round++) {
    const { version } = academy.truth;
    for (const phone of phones) {
      if (phone.needsSignIn()) phone.disk.capacity = null;
      await (phone.needsSignIn() ? phone.signIn() : phone.fireTimers());
      await scene.tell(phone.name, "carries on");
      await runUntilIdle(scene, phone);
    }
    const isContent = (phone) => {
      const { replica, syncStatus } = phone.device.getState();
      return !phone.needsSignIn() && replica.queue.length === 0 && syncStatus.connection === "online";
    };
    if (academy.truth.version === version && phones.every(isContent)) return;
  }
  assert.fail("queue stuck: the phones never settle");
}

/** Resolves to what happened, line by line, and to the promise that was broken, if any. */
export async function runSchedule(server, seed) {
  const story = [];
  const scene = await setScene(server, createDice(seed), story);
  try {
    for (const act of [begin, storm, calm, checkOutcome]) await act(scene);
    return { seed, story };
  } catch (error) {
    return { seed, story, finding: error instanceof assert.AssertionError ? error.message : error.stack };
  } finally {
    for (const phone of scene.phones) phone.switchOff();
  }
}

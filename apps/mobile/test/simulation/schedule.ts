import assert from "node:assert/strict";
import { setImmediate as flushMicrotasks } from "node:timers/promises";
import { createAcademy } from "./academy";
import { CLOCK_SKEWS_MS, FAULT_WEIGHTS, faults } from "./faults";
import { assertFinalInvariants, assertStateInvariants, assertStorageInvariants } from "./invariants";
import { describeRequest, NETWORK_FAULT_NAMES } from "./network";
import { createPhone } from "./phone";
import { createRandom } from "./random";
import { createSessionBody, runUserAction } from "./userActions";

const START_TIME = Date.parse("2027-03-06T09:00:00Z");
const STEP_DURATION_MS = 50;
const MAX_STEPS_UNTIL_IDLE = 2000;
const MAX_RECOVERY_ROUNDS = 12;
const STEP_WEIGHTS = { advanceIo: 72, runUserAction: 14, fireTimers: 7, deliverDelayedRequest: 3, injectFault: 5 };

async function createSimulation(server, seed) {
  const random = createRandom(seed);
  server.now = START_TIME;
  const academy = await createAcademy(server, random);
  const simulation = {
    server,
    random,
    academy,
    phones: [],
    /** One "<phone> <event> <details>" line for each step. */
    trace: [],
    faultWeights: {},
    networkFaultWeights: { none: 1 },
    injectedFaults: new Set(),
    delayedRequests: [],
    /** How far faults have advanced the server's clock. */
    skippedMs: 0,
    /** A request whose body contains one of these ids gets a 500. */
    failingIds: new Set(),
  };
  const userNames = ["coach", random.pickItem(["secondCoach", "owner", "coach"])];
  if (random.nextBoolean(0.5)) userNames.push("parent");
  simulation.phones = userNames.map((name, index) =>
    createPhone(simulation, `${name}#${index}`, academy.userIds[name]),
  );
  return simulation;
}

/** Runs the apps until each is blocked on storage, the network or a timer, then checks every state that they had. */
async function finishStep(simulation, { name }, event) {
  if (event) simulation.trace.push(`${name} ${event}`);
  simulation.server.now += STEP_DURATION_MS;
  await flushMicrotasks();
  for (const phone of simulation.phones) {
    for (const state of phone.uncheckedStates.splice(0)) {
      phone.model.recordResponses(state.replica);
      assertStateInvariants(simulation, phone, state);
    }
    if (phone.device && !phone.storage.hasPendingCalls()) assertStorageInvariants(phone);
  }
}

const getPendingIo = (phone) => [phone.storage, phone.network].filter((io) => io.hasPendingCalls());

async function runUntilIdle(simulation, phone) {
  for (let stepCount = 0; getPendingIo(phone).length > 0; stepCount++) {
    assert.ok(stepCount < MAX_STEPS_UNTIL_IDLE, `livelock: ${phone.name} is not idle after ${stepCount} steps`);
    await finishStep(simulation, phone, await getPendingIo(phone)[0].runStep());
  }
}

/** Each returns the trace event, or undefined if it had nothing to do. */
const steps = {
  runUserAction,

  advanceIo({ random, faultWeights, injectedFaults }, phone) {
    const io = random.pickItem(getPendingIo(phone));
    const shouldKill = io === phone.storage && faultWeights.killApp && random.nextBoolean(0.06);
    if (!shouldKill) return io?.runStep();
    injectedFaults.add("killApp");
    phone.killAndRelaunchApp();
    return "killApp during a storage call";
  },

  async fireTimers(_simulation, phone) {
    if (phone.isSignInRequired()) {
      await phone.startSignIn();
      return "signIn";
    }
    phone.fireTimers();
    return "fireTimers";
  },

  async deliverDelayedRequest({ academy, random, delayedRequests }) {
    if (delayedRequests.length === 0) return undefined;
    const [request] = delayedRequests.splice(random.nextInteger(0, delayedRequests.length - 1), 1);
    const { status } = await academy.handleRequest(request);
    return `deliverDelayedRequest ${describeRequest(request)} ${status}`;
  },

  async injectFault(simulation, phone) {
    const faultName = simulation.random.pickWeightedKey(simulation.faultWeights);
    if (!faultName) return undefined;
    simulation.injectedFaults.add(faultName);
    await faults[faultName](simulation, phone);
    return faultName;
  },
};

async function runSetupPhase(simulation) {
  const { academy, random, phones } = simulation;
  const { item: session } = await academy.callAsOwner("createSession", { body: createSessionBody(simulation) });
  for (const phone of phones) {
    if (random.nextBoolean(0.3)) phone.clockSkewMs = random.pickItem(CLOCK_SKEWS_MS);
    phone.launchApp();
    await finishStep(simulation, phone, "launchApp");
    await phone.startSignIn();
    await runUntilIdle(simulation, phone);
  }
  if (random.nextBoolean(0.2)) await academy.callAsOwner("cancelSession", { params: session });
}

async function runFaultPhase(simulation) {
  const { random, phones, faultWeights, networkFaultWeights } = simulation;
  // Each schedule enables a random subset of the faults (swarm testing), because one fault can mask another.
  for (const name of NETWORK_FAULT_NAMES)
    if (random.nextBoolean(0.4)) networkFaultWeights[name] = random.nextInteger(1, 5) / 25;
  for (const [name, weight] of Object.entries(FAULT_WEIGHTS)) if (random.nextBoolean(0.45)) faultWeights[name] = weight;

  const stepCount = random.nextInteger(100, 260);
  for (let index = 0; index < stepCount; index++) {
    const phone = random.nextBoolean(0.3) ? phones[0] : random.pickItem(phones);
    const runStep = steps[random.pickWeightedKey(STEP_WEIGHTS)];
    await finishStep(simulation, phone, await runStep(simulation, phone));
  }
}

function isSynced(phone) {
  const { replica, syncStatus } = phone.device.getState();
  return !phone.isSignInRequired() && replica.queue.length === 0 && syncStatus.connection === "online";
}

/** Stops injecting faults and fires timers until all phones are synced. A storage limit or failing id may remain. */
async function runRecoveryPhase(simulation) {
  const { academy, random, phones, networkFaultWeights, delayedRequests } = simulation;
  for (const name of NETWORK_FAULT_NAMES) delete networkFaultWeights[name];
  for (const request of delayedRequests.splice(0)) if (request.method !== "GET") await academy.handleRequest(request);
  for (const phone of phones) {
    if (random.nextBoolean(0.5)) phone.storage.capacity = null;
    if (!phone.isOnline) phone.setOnline(true);
    await finishStep(simulation, phone, "startRecovery");
    await runUntilIdle(simulation, phone);
  }
  for (let round = 0; round < MAX_RECOVERY_ROUNDS; round++) {
    const { version } = academy.snapshot;
    for (const phone of phones) {
      if (phone.isSignInRequired()) phone.storage.capacity = null;
      await finishStep(simulation, phone, await steps.fireTimers(simulation, phone));
      await runUntilIdle(simulation, phone);
    }
    if (academy.snapshot.version === version && phones.every(isSynced)) return;
  }
  assert.fail(`queue not drained: the phones are not synced after ${MAX_RECOVERY_ROUNDS} rounds of timers`);
}

/** The result has `violation` if an invariant failed, or `crash` if anything else threw. */
export async function runSchedule(server, seed) {
  const simulation = await createSimulation(server, seed);
  const { trace, phones } = simulation;
  try {
    await runSetupPhase(simulation);
    await runFaultPhase(simulation);
    await runRecoveryPhase(simulation);
    await assertFinalInvariants(simulation);
    return { seed, trace };
  } catch (error) {
    if (error instanceof assert.AssertionError) return { seed, trace, violation: error.message };
    return { seed, trace, crash: error.stack };
  } finally {
    for (const phone of phones) phone.stopApp();
  }
}

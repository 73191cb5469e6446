import { millisecondsInDay as DAY_MS, millisecondsInMinute as MINUTE_MS } from "date-fns/constants";
import { attemptsIn } from "../../store/logging";
import { createdId } from "../../store/queueItem";
import { getMessageKey, getMessages } from "./model";

export const CLOCK_SKEWS_MS = [-3650 * DAY_MS, -DAY_MS, -5 * MINUTE_MS, 0, 5 * MINUTE_MS, DAY_MS, 400 * DAY_MS];

export const FAULT_WEIGHTS = {
  killApp: 3,
  toggleConnectivity: 2,
  toggleStorageLimit: 3,
  changeClock: 2,
  failQueuedItem: 1,
  expireAccessTokens: 2,
  lockFinishedSessions: 0.7,
  revokeSignIns: 0.7,
  changeParentLinks: 1,
  removeMember: 0.6,
  createOrRestoreBackup: 1.5,
};

// The model doesn't cover the sync horizon or an idle sign-in's expiry, which both fall at 90 days.
const MAX_SKIPPED_MS = 70 * DAY_MS;

function advanceClock(simulation, durationMs) {
  const { delayedRequests, server } = simulation;
  if (simulation.skippedMs + durationMs > MAX_SKIPPED_MS) return;
  // A network does not delay a request by minutes, so the delayed ones are dropped.
  delayedRequests.length = 0;
  server.now += durationMs;
  simulation.skippedMs += durationMs;
}

async function restoreBackup({ academy, phones }) {
  // Phones resend attempts from their caches, but not messages.
  const deliveredMessageKeys = new Set(academy.snapshot.messages.map(getMessageKey));
  await academy.restoreBackup();
  for (const phone of phones) {
    phone.wasSignInRevoked = true;
    for (const write of phone.model.writes) write.precedesRestore = true;
    phone.model.exemptWrites((write) => deliveredMessageKeys.has(write.key));
    if (phone.device) phone.model.exemptRolledBackWrites(phone.device.getState().replica);
  }
}

/** Device and server faults, each called with the simulation and one phone. Network faults are in network.ts. */
export const faults = {
  killApp: (_simulation, phone) => phone.killAndRelaunchApp(),

  toggleConnectivity: (_simulation, phone) => phone.setOnline(!phone.isOnline),

  toggleStorageLimit({ random }, { storage }) {
    const usedLength = storage.getUsedLength();
    const capacity = random.pickItem([0, 1500, usedLength, usedLength + random.nextInteger(0, 1500)]);
    storage.capacity = storage.capacity === null ? capacity : null;
  },

  changeClock({ random }, phone) {
    phone.clockSkewMs = random.pickItem(CLOCK_SKEWS_MS);
    phone.hasClockChanged = true;
  },

  /** Makes every request that contains one queued item's id return 500. */
  failQueuedItem({ random, failingIds }, { device }) {
    failingIds.clear();
    const item = random.pickItem(device?.getState().replica.queue ?? []);
    const id = item && (attemptsIn(item)[0]?.id ?? getMessages(item)[0]?.id ?? createdId(item));
    if (id) failingIds.add(id);
  },

  expireAccessTokens: (simulation) => advanceClock(simulation, 16 * MINUTE_MS),

  lockFinishedSessions: (simulation) => advanceClock(simulation, 8 * DAY_MS),

  async revokeSignIns({ server, phones }, { userId }) {
    await server.queryRows("delete from sign_ins where user_id = $1", [userId]);
    for (const phone of phones) phone.wasSignInRevoked ||= phone.userId === userId;
  },

  async changeParentLinks({ academy, random }) {
    const id = random.pickItem(academy.parentIds);
    if (academy.snapshot.removedMemberIds.includes(id)) return;
    const athleteIds = academy.athleteIds.filter(() => random.nextBoolean(0.5));
    await academy.callAsOwner("updateMember", { params: { id }, body: { athleteIds } });
  },

  async removeMember({ academy, random }) {
    const id = random.pickItem([...academy.parentIds, ...academy.coachIds]);
    if (!academy.snapshot.removedMemberIds.includes(id)) await academy.callAsOwner("removeMember", { params: { id } });
  },

  createOrRestoreBackup: (simulation) =>
    simulation.random.nextBoolean(0.4) ? simulation.academy.createBackup() : restoreBackup(simulation),
};

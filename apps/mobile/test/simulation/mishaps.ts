import { attemptsIn } from "../../store/logging";
import { createdId } from "../../store/queueItem";

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
export const SKEWS = [-3650 * DAY, -DAY, -5 * MINUTE, 0, 5 * MINUTE, DAY, 400 * DAY];

export const NETWORK_FAULTS = [
  "request dropped",
  "request delayed",
  "request repeated",
  "captive portal",
  "server busy",
  "reply dropped",
  "reply cut short",
];

export const asOwner = ({ academy }, name, input) => academy.callAs(academy.userIds.owner, name, input);

function wait(scene, ms) {
  // No request stays in a network this long.
  scene.stragglers.length = 0;
  scene.server.now += ms;
}

export function relaunch(phone) {
  phone.kill();
  phone.launch();
}

/** Each is [how often, what happens]. */
export const mishaps = {
  "is killed": [3, (_scene, phone) => relaunch(phone)],
  "loses or finds its signal": [
    2,
    (_scene, phone) => {
      phone.isOnline = !phone.isOnline;
      phone.device?.setOnline(phone.isOnline);
    },
  ],
  "has its storage filled or freed": [
    3,
    ({ dice }, { disk }) => {
      const full = dice.pick([0, 1500, disk.used(), disk.used() + dice.between(0, 1500)]);
      disk.capacity = disk.capacity === null ? full : null;
    },
  ],
  "has its clock changed": [
    2,
    ({ dice }, phone) => Object.assign(phone, { skewMs: dice.pick(SKEWS), hasClockJumped: true }),
  ],
  "holds an item that the server chokes on": [
    1,
    ({ dice, poisonedIds }, { device }) => {
      const item = dice.pick(device?.getState().replica.queue ?? []);
      const id = item && (attemptsIn(item)[0]?.id ?? createdId(item));
      poisonedIds.clear();
      if (id) poisonedIds.add(id);
    },
  ],
  "sees its access token expire": [2, (scene) => wait(scene, 16 * MINUTE)],
  "sees finished sessions lock": [0.7, (scene) => wait(scene, 8 * DAY)],
  "has its sign-in ended": [
    0.7,
    async ({ server, phones }, { userId }) => {
      await server.query("delete from sign_ins where user_id = $1", [userId]);
      for (const phone of phones) phone.mayBeSignedOut ||= phone.userId === userId;
    },
  ],
  "sees a parent's links change": [
    1,
    (scene) => {
      const { academy, dice } = scene;
      const body = { athleteIds: academy.athleteIds.filter(() => dice.chance(0.5)) };
      const id = dice.pick(academy.parentIds);
      return academy.truth.removedIds.includes(id) || asOwner(scene, "updateMember", { params: { id }, body });
    },
  ],
  "sees a member removed": [
    0.6,
    (scene) => {
      const { academy, dice } = scene;
      const id = dice.pick([...academy.parentIds, ...academy.coachIds]);
      return academy.truth.removedIds.includes(id) || asOwner(scene, "removeMember", { params: { id } });
    },
  ],
  "sees a backup made or restored": [
    1.5,
    async ({ academy, dice, phones }) => {
      if (dice.chance(0.4)) return academy.backUp();
      await academy.restore();
      for (const phone of phones) {
        phone.mayBeSignedOut = true;
        for (const deed of phone.ledger.deeds.values()) deed.precedesRestore = true;
        if (phone.device) phone.ledger.excuseRolledBack(phone.device.getState().replica);
      }
    },
  ],
};

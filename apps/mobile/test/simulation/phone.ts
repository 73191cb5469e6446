import assert from "node:assert/strict";
import { openDevice } from "../../../../dev/harness/device";
import { signIn } from "../../store/account";
import { rowsOf } from "../../store/tables";
import { createDisk } from "./disk";
import { assertCounts, createLedger, deedsIn } from "./ledger";
import { createRadio } from "./radio";

/** The real app on a disk, a network and a clock that move only when the schedule says. */
export function createPhone(scene, name, userId) {
  const { academy, dice, server } = scene;
  const ledger = createLedger();
  const disk = createDisk((key, value) => key.includes("/queue/") && ledger.markSaved(JSON.parse(value)));
  const radio = createRadio(scene);
  let life = { isOver: true, timers: new Set<() => void>(), isSigningIn: false };

  function checkScreens({ account, replica }) {
    assert.ok(!account.expired || phone.mayBeSignedOut, `signed out for no reason: ${name}`);
    for (const member of account.account?.members ?? []) {
      const truth = academy.truthAtCursor.get(replica.caches[member.id]?.cursor);
      if (!replica.views[member.id]) continue;
      const tallies = rowsOf(replica.views[member.id], "tallies");
      assertCounts(tallies, ledger.liveAttempts(replica, member, truth), `wrong count: ${name}`);
    }
  }

  function watch(device) {
    // Every state is checked, but after the step: thrown in a dispatch, a finding would be caught by the app.
    const check = () => phone.device === device && scene.checkLater(checkScreens.bind(null, device.getState()));
    phone.device = device;
    device.setOnline(phone.isOnline);
    ledger.excuseRolledBack(device.getState().replica);
    device.subscribe(check);
    check();
  }

  function checkFailedSavesAreShown({ replica, syncStatus }) {
    const quiet = replica.queue.filter(({ id }) => !replica.acknowledged[id] && !syncStatus.unstoredIds.includes(id));
    for (const key of deedsIn(quiet).keys()) {
      const deed = ledger.deeds.get(key);
      assert.ok(!deed || deed.isSaved || deed.precedesRestore, `failed save not shown: ${name}, ${key}`);
    }
  }

  const phone = {
    ...{ name, userId, disk, radio, ledger },
    /** Unset while the app is starting. */
    device: null,
    isOnline: true,
    skewMs: 0,
    hasClockJumped: false,
    mayBeSignedOut: false,

    launch() {
      const run = { isOver: false, timers: new Set<() => void>(), isSigningIn: false };
      life = run;
      const clock = {
        now: () => server.now + phone.skewMs,
        after(_ms, work) {
          const timer = () => run.timers.delete(timer) && work();
          run.timers.add(timer);
          return () => run.timers.delete(timer);
        },
      };
      const parts = { storage: disk.mount(run), fetch: radio.fetchFor(run), clock, newId: dice.id };
      void openDevice(server.url, { ...parts, online: phone.isOnline }).then(watch);
    },

    switchOff() {
      const { device } = phone;
      life.isOver = true;
      phone.device = null;
      void device?.stop();
      radio.abandonAll();
    },

    kill() {
      if (phone.device && !disk.isBusy()) checkFailedSavesAreShown(phone.device.getState());
      phone.switchOff();
      disk.cutPower(dice.between(0, 4) / 4);
      ledger.excuse((deed) => !deed.isSaved);
    },

    fireTimers() {
      for (const timer of [...life.timers]) timer();
    },

    needsSignIn() {
      const state = phone.device?.getState().account;
      return state && !life.isSigningIn && (state.expired || !state.account);
    },

    async signIn() {
      const run = life;
      run.isSigningIn = true;
      const done = () => {
        run.isSigningIn = false;
      };
      phone.device.dispatch(signIn(await academy.tokensFor(userId))).then(done, done);
    },
  };
  return phone;
}

import { openDevice } from "../../../../dev/harness/device";
import { signIn } from "../../store/account";
import { createModel } from "./model";
import { createSimulatedNetwork } from "./network";
import { createSimulatedStorage } from "./storage";

/** The app's real store and sync loop, on storage, a network and timers that advance only in schedule steps. */
export function createPhone(simulation, name, userId) {
  const { academy, random, server } = simulation;
  const model = createModel();
  const network = createSimulatedNetwork(simulation);
  const storage = createSimulatedStorage((key, value) => {
    if (key.includes("/queue/")) model.markSaved(JSON.parse(value));
  });
  let appProcess = null;

  function createClock({ timers }) {
    return {
      now: () => server.now + phone.clockSkewMs,
      after(_delayMs, callback) {
        const timer = { callback };
        timers.add(timer);
        return () => timers.delete(timer);
      },
    };
  }

  function attachDevice(device) {
    // States are checked after the step: the app would catch an assertion error thrown inside a dispatch.
    const recordState = () => {
      if (phone.device === device) phone.uncheckedStates.push(device.getState());
    };
    phone.device = device;
    device.setOnline(phone.isOnline);
    model.exemptRolledBackWrites(device.getState().replica);
    device.subscribe(recordState);
    recordState();
  }

  const phone = {
    name,
    userId,
    storage,
    network,
    model,
    /** Null until the app has loaded its storage. */
    device: null,
    uncheckedStates: [],
    isOnline: true,
    clockSkewMs: 0,
    hasClockChanged: false,
    wasSignInRevoked: false,

    launchApp() {
      appProcess = { hasExited: false, isSigningIn: false, timers: new Set() };
      void openDevice(server.url, {
        storage: storage.createClient(appProcess),
        fetch: network.createFetch(appProcess),
        clock: createClock(appProcess),
        newId: random.nextId,
        online: phone.isOnline,
      }).then(attachDevice);
    },

    stopApp() {
      const { device } = phone;
      if (appProcess) appProcess.hasExited = true;
      phone.device = null;
      void device?.stop();
      network.abortPendingCalls();
    },

    killAndRelaunchApp() {
      phone.stopApp();
      storage.interruptPendingCalls(random.nextInteger(0, 4) / 4);
      model.exemptWrites((write) => !write.isSaved);
      phone.launchApp();
    },

    setOnline(isOnline) {
      phone.isOnline = isOnline;
      phone.device?.setOnline(isOnline);
    },

    fireTimers() {
      const { timers } = appProcess;
      for (const timer of [...timers]) if (timers.delete(timer)) timer.callback();
    },

    isSignInRequired() {
      if (!phone.device || appProcess.isSigningIn) return false;
      const { account, expired } = phone.device.getState().account;
      return expired || !account;
    },

    /** Resolves once the sign-in has started. It needs further steps to finish, and a fault can fail it. */
    async startSignIn() {
      const signingInProcess = appProcess;
      const clearFlag = () => {
        signingInProcess.isSigningIn = false;
      };
      signingInProcess.isSigningIn = true;
      phone.device.dispatch(signIn(await academy.issueTokens(userId))).then(clearFlag, clearFlag);
    },
  };
  return phone;
}

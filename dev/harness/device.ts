import { randomUUID } from "node:crypto";
import type { CoreServices, Services } from "../../apps/mobile/services";
import { createAuthService } from "../../apps/mobile/services/auth/authService";
import { storageVault } from "../../apps/mobile/services/auth/storageVault";
import { systemClock } from "../../apps/mobile/services/device/clock";
import { createHttpSync } from "../../apps/mobile/services/sync/httpSync";
import { type AppStore, createAppStore } from "../../apps/mobile/store";
import { restoreAccount, retire, signIn } from "../../apps/mobile/store/account";
import { call, syncNow } from "../../apps/mobile/store/calls";
import { selectTables } from "../../apps/mobile/store/selectors";
import type { Tables } from "../../apps/mobile/store/tables";
import type { Person } from "./person";
import { createChatStandIns } from "./stand-ins/chat";
import { createCrashReporterStandIn } from "./stand-ins/crashes";
import { createDocumentsStandIn } from "./stand-ins/documents";
import { createMediaStandIns } from "./stand-ins/media";
import { createPrinterStandIn } from "./stand-ins/printer";
import { createMemoryStorage } from "./stand-ins/storage";
import { createVoiceStandIns } from "./stand-ins/voice";

/** The app's real store and sync loop, running in Node with no screens. */
export interface Device extends AppStore {
  services: Services;
  /** What its screens would show. */
  tables(): Tables;
  signIn(person: Pick<Person, "email" | "password">): Promise<Device>;
  setOnline(online: boolean): void;
  sync(): Promise<void>;
  stop(): Promise<unknown>;
  /** Stops it, and opens the app afresh on the same storage. */
  restart(): Promise<Device>;
}

interface DeviceOptions extends Partial<Services> {
  fetch?: typeof fetch;
  online?: boolean;
}

export async function openDevice(apiUrl: string, options: DeviceOptions = {}): Promise<Device> {
  const { fetch: fetchFrom = fetch, storage = createMemoryStorage(), online: startsOnline = true, ...given } = options;
  let online = startsOnline;
  const watchers = new Set<(connected: boolean) => void>();
  const sync =
    given.sync ??
    createHttpSync(apiUrl, (...request) => (online ? fetchFrom(...request) : Promise.reject(new TypeError("offline"))));
  const core: CoreServices = {
    apiUrl,
    sync,
    storage,
    auth: createAuthService(storageVault(storage), sync),
    clock: systemClock,
    newId: randomUUID,
    network: {
      watch(watcher) {
        watchers.add(watcher);
        return () => watchers.delete(watcher);
      },
    },
    ...given,
  };
  const services: Services = {
    ...createMediaStandIns(core),
    ...createChatStandIns(core),
    ...createVoiceStandIns(core),
    crashes: createCrashReporterStandIn(),
    documents: createDocumentsStandIn(),
    printer: createPrinterStandIn(),
    ...core,
  };
  const store = createAppStore(services);
  await store.dispatch(restoreAccount());

  const device: Device = {
    ...store,
    services,
    tables: () => selectTables(store.getState()),
    async signIn({ email, password }) {
      await store.dispatch(signIn(await store.dispatch(call("login", { body: { email, password } }))));
      await device.sync();
      return device;
    },
    setOnline(value) {
      online = value;
      for (const watcher of watchers) watcher(value);
    },
    sync: () => store.dispatch(syncNow()),
    stop: () => store.dispatch(retire()),
    async restart() {
      await device.stop();
      return openDevice(apiUrl, { ...options, storage, online });
    },
  };
  return device;
}

import type { AuthService } from "./auth/authService";
import type { ChatServices } from "./chat/chatServices";
import type { Clock } from "./device/clock";
import type { CrashReporter } from "./device/crashReporter";
import type { Documents } from "./device/documents";
import type { Network } from "./device/network";
import type { Printer } from "./device/printer";
import type { KeyValueStorage } from "./device/storage";
import type { MediaServices } from "./media/mediaServices";
import type { SyncService } from "./sync/syncService";
import type { VoiceServices } from "./voice/voiceServices";

/** What the store needs to sign in, queue and sync. It runs in Node too. */
export interface CoreServices {
  apiUrl: string;
  auth: AuthService;
  sync: SyncService;
  storage: KeyValueStorage;
  network: Network;
  clock: Clock;
  newId(): string;
}

/** All that the app needs of the world outside it. An entry file builds these and hands them in. */
export interface Services extends CoreServices, MediaServices, VoiceServices, ChatServices {
  crashes: CrashReporter;
  documents: Documents;
  printer: Printer;
}

import type { Membership } from "@rollaway/contracts";

export type CrashTags = Pick<Membership, "role" | "academyId">;

export interface CrashReporter {
  /** Sets the tags of subsequent reports. `undefined` clears them. */
  setTags(tags: CrashTags | undefined): void;
  /** Reports a caught `error`. Uncaught errors are reported by the global handler. */
  reportError(error: unknown): void;
}

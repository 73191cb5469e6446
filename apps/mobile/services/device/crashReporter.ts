import type { Membership } from "@rollaway/contracts";

export interface CrashReporter {
  /** Tags the reports that follow. Nothing else about the person is ever sent. */
  tag(membership: Pick<Membership, "role" | "academyId"> | undefined): void;
  /** For an error that the app caught. Uncaught ones are reported by themselves. */
  report(error: unknown): void;
}

import { logAttempts } from "../services/attempt.service";
import { pull } from "../services/sync.service";
import { writeAcademy } from "../services/write.service";
import type { Router } from "./router";

export function syncRoutes({ on }: Router): void {
  on("pull", (scope, { query }) => pull(scope, query.since));
  // Each attempt's own id makes a repeat harmless, so no idempotency key is stored.
  on("logAttempts", async (scope, { body }) => ({
    results: await writeAcademy(scope, scope.actor.academyId, (tx) => logAttempts(tx, body.attempts)),
  }));
}

import { packChanges } from "@rollaway/contracts";
import { logAttempts } from "../services/attempt.service";
import { pull } from "../services/sync.service";
import { writeAcademy } from "../services/write.service";
import type { Router } from "./router";

export function syncRoutes({ on }: Router): void {
  on("pull", async (scope, { query }) => {
    const page = await pull(scope, query.since);
    return { ...page, changes: packChanges(page.changes) };
  });
  // Each attempt's own id makes a repeat harmless, so no idempotency key is stored.
  on("logAttempts", async (scope, { body }) => ({
    results: await writeAcademy(scope, scope.actor.academyId, (tx) => logAttempts(tx, body.attempts)),
  }));
}

import { ApiError } from "@rollaway/contracts";
import type { Router } from "./router";

const HEALTHY = { ok: true } as const;

export function healthRoutes({ on }: Router): void {
  on("health", async () => HEALTHY);
  on("deepHealth", ({ pool }) =>
    pool.query("select 1").then(
      () => HEALTHY,
      () => Promise.reject(new ApiError("unavailable")),
    ),
  );
}

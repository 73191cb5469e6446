import { ApiError } from "@rollaway/contracts";
import type { Router } from "./router";

export function healthRoutes({ on }: Router): void {
  on("health", async () => ({ ok: true }));
  on("deepHealth", ({ pool }) =>
    pool.query("select 1").then(
      () => ({ ok: true }),
      () => Promise.reject(new ApiError("unavailable")),
    ),
  );
}

import { getDashboard } from "../services/dashboard.service";
import type { Router } from "./router";

export function dashboardRoutes({ on }: Router): void {
  on("getDashboard", async (scope, { query }) => ({ item: await getDashboard(scope, query) }));
}

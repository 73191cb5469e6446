import type { Router } from "./router";

export function dashboardRoutes(_router: Router): void {}

import type { Router } from "./router";

export function historyRoutes(_router: Router): void {}

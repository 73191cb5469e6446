import type { Router } from "./router";

export function videoRoutes(_router: Router): void {}

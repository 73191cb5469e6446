import type { Router } from "./router";

export function importRoutes(_router: Router): void {}

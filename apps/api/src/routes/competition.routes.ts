import type { Router } from "./router";

export function competitionRoutes(_router: Router): void {}

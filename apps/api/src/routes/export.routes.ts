import type { Router } from "./router";

export function exportRoutes(_router: Router): void {}

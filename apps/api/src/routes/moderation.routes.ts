import type { Router } from "./router";

export function moderationRoutes(_router: Router): void {}

import type { Router } from "./router";

export function feedbackRoutes(_router: Router): void {}

import type { Router } from "./router";

export function erasureRoutes(_router: Router): void {}

import type { Router } from "./router";

export function messageRoutes(_router: Router): void {}

import type { Router } from "./router";

export function noticeRoutes(_router: Router): void {}

import type { Endpoints } from "../endpoint";

export const dashboardEndpoints = {} as const satisfies Endpoints;

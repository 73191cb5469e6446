import type { Endpoints } from "../endpoint";

export const reportEndpoints = {} as const satisfies Endpoints;

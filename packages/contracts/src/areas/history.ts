import type { Endpoints } from "../endpoint";

export const historyEndpoints = {} as const satisfies Endpoints;

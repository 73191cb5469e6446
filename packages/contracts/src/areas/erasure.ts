import type { Endpoints } from "../endpoint";

export const erasureEndpoints = {} as const satisfies Endpoints;

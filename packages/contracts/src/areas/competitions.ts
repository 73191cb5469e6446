import type { Endpoints } from "../endpoint";

export const competitionCollections = {};

export const competitionEndpoints = {} as const satisfies Endpoints;

import type { Endpoints } from "../endpoint";

export const messageCollections = {};

export const messageEndpoints = {} as const satisfies Endpoints;

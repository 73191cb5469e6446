import type { Endpoints } from "../endpoint";

export const videoCollections = {};

export const videoEndpoints = {} as const satisfies Endpoints;

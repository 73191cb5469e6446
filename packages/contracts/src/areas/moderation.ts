import type { Endpoints } from "../endpoint";

export const moderationCollections = {};

export const moderationEndpoints = {} as const satisfies Endpoints;

import type { Endpoints } from "../endpoint";

export const feedbackCollections = {};

export const feedbackEndpoints = {} as const satisfies Endpoints;

import type { Documents } from "./documents";

export const browserDocuments: Documents = {};

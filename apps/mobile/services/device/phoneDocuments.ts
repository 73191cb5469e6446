import type { Documents } from "./documents";

export const phoneDocuments: Documents = {};

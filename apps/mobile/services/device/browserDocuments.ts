import { getDocumentAsync } from "expo-document-picker";
import type { Documents } from "./documents";

export const browserDocuments: Documents = {
  async pickSpreadsheet(maxBytes) {
    const picked = (await getDocumentAsync({ type: [".csv", ".tsv", ".txt", ".xlsx"], base64: false })).assets?.[0];
    if (!picked?.file) return undefined;
    const { name, file, uri } = picked;
    URL.revokeObjectURL(uri);
    return { name, bytes: file.size > maxBytes ? undefined : new Uint8Array(await file.arrayBuffer()) };
  },
  async downloadFile(url) {
    Object.assign(document.createElement("a"), { href: url, download: "" }).click();
  },
};

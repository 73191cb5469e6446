import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { openURL } from "expo-linking";
import type { Documents } from "./documents";

export const phoneDocuments: Documents = {
  async pickSpreadsheet(maxBytes) {
    // No `type` filter: providers report CSV under many MIME types, and the picker disables any that isn't listed.
    const picked = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!picked) return undefined;
    const copy = new File(picked.uri);
    try {
      return { name: picked.name, bytes: copy.size > maxBytes ? undefined : await copy.bytes() };
    } finally {
      copy.delete();
    }
  },
  // The system browser continues a large download while the app is suspended, and leaves no copy in the app's cache.
  async downloadFile(url) {
    await openURL(url);
  },
};

import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { openURL } from "expo-linking";
import type { Documents } from "./documents";

export const phoneDocuments: Documents = {
  async pickSpreadsheet(maxBytes) {
    // Any type: apps give a CSV file half a dozen different ones, and the picker greys out whatever isn't listed.
    const picked = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!picked) return undefined;
    const copy = new File(picked.uri);
    try {
      return { name: picked.name, bytes: copy.size > maxBytes ? undefined : await copy.bytes() };
    } finally {
      copy.delete();
    }
  },
  // The phone's browser carries on with gigabytes of clips after the app is put away, and leaves no copy in its cache.
  async download(url) {
    await openURL(url);
  },
};

import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from "expo-image-picker";

export async function pickFromLibrary(): Promise<string | undefined> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: "videos",
    // Otherwise iOS may re-encode the clip first, and fails on one that is only in iCloud.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    shouldDownloadFromNetwork: true,
  });
  return assets?.[0]?.uri;
}

import Constants from "expo-constants";

/** The API address that the app was built with, if any. */
export function configuredApiUrl(): string | undefined {
  return Constants.expoConfig?.extra?.apiUrl?.replace(/\/+$/, "");
}

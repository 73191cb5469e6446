import type { ExpoConfig } from "expo/config";

// Expo Go brings its own native code, so none of the real app's plugins apply here.
const config: ExpoConfig = {
  name: "Rollaway",
  slug: "rollaway-dev",
  scheme: "rollaway",
  icon: "../../apps/mobile/assets/icon.png",
  userInterfaceStyle: "automatic",
  platforms: ["ios", "android", "web"],
  web: { output: "single", favicon: "../../apps/mobile/assets/mark.png" },
};

export default config;

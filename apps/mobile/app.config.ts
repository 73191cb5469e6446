import type { ExpoConfig } from "expo/config";

const MICROPHONE = "Rollaway records the sound of your clips, and your spoken feedback on them.";
const CAMERA = "Rollaway uses the camera to film athletes' tricks for coaching feedback.";

const { API_URL, SENTRY_DSN, SENTRY_AUTH_TOKEN, EXPO_PROJECT_ID, GOOGLE_SERVICES_FILE } = process.env;

const config: ExpoConfig = {
  name: "Rollaway",
  slug: "rollaway",
  scheme: "rollaway",
  version: "0.1.0",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: "app.rollaway",
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: "app.rollaway",
    googleServicesFile: GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: "./assets/glyph.png",
      monochromeImage: "./assets/glyph.png",
      backgroundColor: "#000000",
    },
    // The cache holds children's data, and must not travel to another device in a backup.
    allowBackup: false,
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  web: { output: "single", favicon: "./assets/mark.png" },
  plugins: [
    "./plugins/withQueueStorage.cjs",
    "./plugins/withoutAnrReports.cjs",
    "@react-native-community/datetimepicker",
    ["expo-splash-screen", { image: "./assets/glyph.png", imageWidth: 240, backgroundColor: "#000000" }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-camera", { cameraPermission: CAMERA, microphonePermission: MICROPHONE, barcodeScannerEnabled: false }],
    ["expo-audio", { microphonePermission: MICROPHONE, enableBackgroundPlayback: false }],
    [
      "expo-image-picker",
      {
        photosPermission: "Rollaway opens your library so that you can choose a clip to upload.",
        cameraPermission: CAMERA,
        microphonePermission: MICROPHONE,
      },
    ],
    ["expo-video", { supportsBackgroundPlayback: false, supportsPictureInPicture: false }],
    ["expo-notifications", { icon: "./assets/glyph.png", color: "#1F7A2B" }],
    // Uploads source maps during native builds, which fail if the token is missing.
    ...(SENTRY_AUTH_TOKEN ? ["@sentry/react-native/expo"] : []),
  ],
  extra: { apiUrl: API_URL, sentryDsn: SENTRY_DSN, pushProjectId: EXPO_PROJECT_ID },
};

export default config;

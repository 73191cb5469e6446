// Mocks for the native views and modules that jest-expo doesn't cover and that some screen imports.

// FlashList 2.0.2's own jestSetup replaces FlashList with an export that the package no longer has.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

jest.mock("expo/src/environment/ExpoGo", () => ({ isRunningInExpoGo: () => false }));
jest.mock("expo-linking", () => ({ createURL: () => "rollaway:///" }));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-network", () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock("expo-audio", () => jest.requireActual("expo-audio/build/RecordingConstants"));
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));

jest.mock("expo-video", () => {
  const { useState } = require("react");
  const createPlayer = () => ({
    status: "readyToPlay",
    currentTime: 0,
    play() {},
    pause() {},
    addListener: () => ({ remove() {} }),
  });
  return { VideoView: "VideoView", useVideoPlayer: () => useState(createPlayer)[0] };
});

jest.mock("expo-camera", () => {
  const getGrantedPermission = async () => ({ status: "granted", granted: true });
  return {
    CameraView: "CameraView",
    Camera: { getCameraPermissionsAsync: getGrantedPermission, getMicrophonePermissionsAsync: getGrantedPermission },
  };
});

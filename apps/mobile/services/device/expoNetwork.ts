import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";
import type { Network } from "./network";

export const expoNetwork: Network = {
  watch(listener) {
    const connection = addNetworkStateListener((state) => listener(state.isConnected !== false));
    // Changes are missed while the app is in the background.
    const foreground = AppState.addEventListener("change", (state) => {
      if (state === "active") listener(true);
    });
    return () => {
      connection.remove();
      foreground.remove();
    };
  },
};

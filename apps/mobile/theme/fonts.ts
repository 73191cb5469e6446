import Ionicons from "@expo/vector-icons/Ionicons";

export const FONTS = {
  ...Ionicons.font,
  "Outfit-Regular": require("../assets/fonts/Outfit-Regular.ttf"),
  "Outfit-Medium": require("../assets/fonts/Outfit-Medium.ttf"),
  "Outfit-Bold": require("../assets/fonts/Outfit-Bold.ttf"),
  "Outfit-ExtraBold": require("../assets/fonts/Outfit-ExtraBold.ttf"),
};

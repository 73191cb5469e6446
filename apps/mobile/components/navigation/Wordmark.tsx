import { Image } from "expo-image";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "../ui/Text";

const MARK_STYLE = { width: 40, height: 40, borderRadius: 12 };

export function Wordmark(): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <View aria-hidden>
        <Image source={require("../../assets/mark.png")} style={MARK_STYLE} />
      </View>
      <Text variant="heading">Rollaway</Text>
    </View>
  );
}

import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { WebView } from "react-native-webview";
import type { PrintablePage } from "../../services/device/printer";

const SHARE_OF_SCREEN = 0.68;

export function PagePreview({ title, html }: PrintablePage): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View className="overflow-hidden rounded-card bg-white" style={{ height: height * SHARE_OF_SCREEN }}>
      <WebView
        aria-label={title}
        source={{ html }}
        javaScriptEnabled={false}
        dataDetectorTypes={["none"]}
        nestedScrollEnabled
      />
    </View>
  );
}

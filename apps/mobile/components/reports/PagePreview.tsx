import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { WebView } from "react-native-webview";
import type { PrintablePage } from "../../services/device/printer";

const WINDOW_HEIGHT_RATIO = 0.68;

export function PagePreview({ title, html }: PrintablePage): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View className="overflow-hidden rounded-card bg-white" style={{ height: height * WINDOW_HEIGHT_RATIO }}>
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

import type { ReactElement, ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useScreenTitle } from "../navigation/Screen";
import { TopBar, type TopBarProps } from "../navigation/TopBar";

interface PlayerScreenProps extends TopBarProps {
  /** The pictures, which get all the room that the controls leave. */
  stage: ReactNode;
  children: ReactNode;
  footer?: ReactNode;
}

export function useIsLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height;
}

/** The controls stand beneath the stage, or beside it on a screen that is wider than it is tall. */
export function PlayerScreen({ stage, children, footer, ...bar }: PlayerScreenProps): ReactElement {
  const { top, left, right, bottom } = useSafeAreaInsets();
  const isBeside = useIsLandscape();
  useScreenTitle(bar.title);
  const topBar = (
    <View className="px-5">
      <TopBar {...bar} />
    </View>
  );
  return (
    <View
      role="main"
      className={`flex-1 bg-page ${isBeside ? "flex-row" : ""}`}
      style={{ paddingLeft: left, paddingRight: right, paddingBottom: bottom + 12 }}
    >
      {!isBeside && topBar}
      <View
        className={`min-h-48 flex-1 overflow-hidden bg-black ${isBeside ? "ml-3 rounded-row" : ""}`}
        style={{ marginTop: isBeside ? top + 12 : 0 }}
      >
        {stage}
      </View>
      <View className={isBeside ? "w-90" : "w-full max-w-3xl shrink self-center"}>
        {isBeside && topBar}
        <ScrollView contentContainerClassName="gap-2 px-5 pt-2">{children}</ScrollView>
        {footer ? <View className="gap-2 px-5 pt-2">{footer}</View> : null}
      </View>
    </View>
  );
}

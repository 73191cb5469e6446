import { type ReactElement, type ReactNode, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBack } from "../../hooks/useNav";
import { useScreenTitle } from "../navigation/Screen";
import { TopBar, type TopBarProps } from "../navigation/TopBar";
import { IconButton } from "../ui/Button";

const MAX_PHONE_LANDSCAPE_HEIGHT = 500;
/** In portrait, the control panel scrolls rather than leave the stage less of the window's height than this. */
const MIN_STAGE_HEIGHT_RATIO = 0.4;
const EDGE_MARGIN = 12;

interface PlayerScreenProps extends TopBarProps {
  /** The video area. It keeps its position in the tree in every layout, so rotation never remounts a player. */
  stage: ReactNode;
  /** The control panel. */
  children: ReactNode;
  footer?: ReactNode;
  /** Replaces the panel on a phone in landscape: `controls` go beneath the stage and `tools` beside it. */
  fullScreen?: { controls: ReactNode; tools?: ReactNode };
}

export function useIsLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height;
}

/** The control panel is beneath the stage in portrait, and beside it in landscape. */
export function PlayerScreen({ stage, children, footer, fullScreen, ...bar }: PlayerScreenProps): ReactElement {
  const goBack = useBack();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isLandscape = useIsLandscape();
  const [isPanelOpen, setPanelOpen] = useState(false);
  const canFillScreen = fullScreen !== undefined && isLandscape && height <= MAX_PHONE_LANDSCAPE_HEIGHT;
  const isFullScreen = canFillScreen && !isPanelOpen;
  const topMargin = { marginTop: top + EDGE_MARGIN };

  useScreenTitle(bar.title);

  const topBar = (
    <View className="px-5">
      <TopBar {...bar} />
    </View>
  );
  return (
    <View
      role="main"
      className={`flex-1 bg-page ${isLandscape ? "flex-row" : ""}`}
      style={{ paddingLeft: left, paddingRight: right, paddingBottom: bottom + EDGE_MARGIN }}
    >
      {!isLandscape && topBar}
      {isFullScreen && (
        <View className="ml-3 justify-between pb-1.5" style={topMargin}>
          <IconButton label="Back" icon="chevron-back" onPress={goBack} />
          <IconButton label="Exit full screen" icon="contract" onPress={() => setPanelOpen(true)} />
        </View>
      )}
      <View
        className={`flex-1 gap-2 ${isLandscape ? "ml-3" : ""}`}
        style={isLandscape ? topMargin : { minHeight: height * MIN_STAGE_HEIGHT_RATIO }}
      >
        <View className={`flex-1 overflow-hidden bg-black ${isLandscape ? "rounded-row" : ""}`}>
          {stage}
          {canFillScreen && isPanelOpen && (
            <View className="absolute bottom-2 left-2">
              <IconButton label="Full screen" icon="expand" onPress={() => setPanelOpen(false)} />
            </View>
          )}
        </View>
        {isFullScreen && fullScreen.controls}
      </View>
      {isFullScreen ? (
        <View className="mx-3 justify-between pb-1.5" style={topMargin}>
          {fullScreen.tools}
        </View>
      ) : (
        <View className={isLandscape ? "w-90" : "w-full max-w-3xl shrink self-center"}>
          {isLandscape && topBar}
          <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2 px-5 pt-2">
            {children}
          </ScrollView>
          {footer ? <View className="gap-2 px-5 pt-2">{footer}</View> : null}
        </View>
      )}
    </View>
  );
}

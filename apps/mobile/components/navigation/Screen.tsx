import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from "react";
import { Platform, RefreshControl, type RefreshControlProps, View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsWide } from "../../hooks/useIsWide";
import { useNav } from "../../hooks/useNav";
import { useAppDispatch } from "../../hooks/useStore";
import { syncNow } from "../../store/calls";
import { usePalette } from "../../theme/palette";
import { ScrollIntoViewContext } from "../ui/ScrollIntoViewContext";
import { Hero, type HeroProps } from "./Hero";
import { PageFade, StatusBarFade } from "./PageFade";
import { RampArt } from "./RampArt";
import { TAB_BAR_CLEARANCE } from "./TabBar";
import { TopBar, type TopBarProps } from "./TopBar";

const SCROLL_MARGIN = 16;

export interface ScreenFrameProps extends TopBarProps {
  /** Makes it a tab's screen: a hero scrolls with the content, in place of the bar with Back. */
  hero?: HeroProps;
  /** The main action, which floats at the bottom. */
  footer?: ReactNode;
  /** Lets the content use a laptop's width. */
  wide?: boolean;
}

export function columnClass(wide?: boolean): string {
  return `w-full self-center px-5 ${wide ? "max-w-6xl" : "max-w-3xl"}`;
}

/** Names the browser's tab and history entry. */
export function useScreenTitle(title: string): void {
  const navigation = useNav();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
}

function usePullToSync(): ReactElement<RefreshControlProps> | undefined {
  const dispatch = useAppDispatch();
  const { accent, card } = usePalette();
  const { top } = useSafeAreaInsets();
  const [isSyncing, setSyncing] = useState(false);
  const sync = async (): Promise<void> => {
    setSyncing(true);
    await dispatch(syncNow());
    setSyncing(false);
  };
  return Platform.OS === "web" ? undefined : (
    <RefreshControl
      refreshing={isSyncing}
      onRefresh={sync}
      tintColor={accent}
      colors={[accent]}
      progressBackgroundColor={card}
      progressViewOffset={top}
    />
  );
}

interface Layout {
  /** The room that content leaves at its end, to scroll clear of what floats there. */
  clearance: number;
  footerHeight: number;
  refreshControl: ReactElement<RefreshControlProps> | undefined;
  top(content: ReactNode): ReactElement;
}

function Frame({
  hero,
  footer,
  wide,
  children,
  ...bar
}: ScreenFrameProps & { children(layout: Layout): ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const pullToSync = usePullToSync();
  const [measuredHeight, setMeasuredHeight] = useState(56);
  useScreenTitle(bar.title);
  const column = columnClass(wide);
  const bottom = insets.bottom + (hero && !isWide ? TAB_BAR_CLEARANCE : 16);
  const footerHeight = footer ? measuredHeight : 0;
  const isFloating = Boolean(footer || (hero && !isWide));
  const top = (content: ReactNode): ReactElement => (
    <View className={hero && "overflow-hidden"}>
      {hero && <RampArt />}
      <View className={`${column} gap-4 pb-3`}>
        {hero && <Hero {...hero} title={bar.title} />}
        {content}
      </View>
    </View>
  );
  return (
    <View role="main" className="flex-1 bg-page" style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
      {!hero && (
        <View className={column}>
          <TopBar {...bar} />
        </View>
      )}
      {children({ clearance: bottom + footerHeight + 8, footerHeight, top, refreshControl: hero && pullToSync })}
      {hero && <StatusBarFade />}
      {isFloating && <PageFade height={bottom + footerHeight + 16} />}
      {footer ? (
        <View pointerEvents="box-none" className="absolute inset-x-0" style={{ bottom }}>
          <KeyboardStickyView offset={{ opened: bottom - 8 }}>
            <View
              className={`${columnClass()} gap-2`}
              onLayout={(event) => setMeasuredHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        </View>
      ) : null}
    </View>
  );
}

export function Screen({ children, ...frame }: ScreenFrameProps & { children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  function scrollIntoView(target: View): void {
    if (!contentRef.current) return;
    target.measureLayout(contentRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, y - SCROLL_MARGIN) }),
    );
  }

  return (
    <Frame {...frame}>
      {({ clearance, footerHeight, refreshControl, top }) => (
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          tabIndex={0}
          bottomOffset={footerHeight + 40}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={{ paddingBottom: clearance }}
        >
          <View ref={contentRef} collapsable={false}>
            <ScrollIntoViewContext value={scrollIntoView}>{top(children)}</ScrollIntoViewContext>
          </View>
        </KeyboardAwareScrollView>
      )}
    </Frame>
  );
}

interface ListScreenProps<Item> extends ScreenFrameProps, Pick<FlashListProps<Item>, "onEndReached" | "getItemType"> {
  items: readonly Item[];
  keyOf(item: Item): string;
  renderItem(item: Item, index: number): ReactNode;
  /** Search and filters, above the rows. */
  children?: ReactNode;
  empty: ReactNode;
  /** Beneath the rows. */
  end?: ReactNode;
}

/** A screen whose rows may run to thousands. */
export function ListScreen<Item>({
  items,
  keyOf,
  renderItem,
  children,
  empty,
  end,
  onEndReached,
  getItemType,
  ...frame
}: ListScreenProps<Item>): ReactElement {
  const column = columnClass(frame.wide);
  return (
    <Frame {...frame}>
      {({ clearance, refreshControl, top }) => (
        <FlashList
          data={items}
          keyExtractor={keyOf}
          getItemType={getItemType}
          renderItem={({ item, index }) => <View className={`${column} pb-2`}>{renderItem(item, index)}</View>}
          ListHeaderComponent={top(children)}
          ListEmptyComponent={<View className={column}>{empty}</View>}
          ListFooterComponent={<View className={`${column} gap-2 pt-2`}>{end}</View>}
          onEndReached={onEndReached}
          refreshControl={refreshControl}
          maintainVisibleContentPosition={{ disabled: true }}
          // The keyboard covers the last rows. react-native-web would blur the search field on any scroll event.
          keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: clearance }}
        />
      )}
    </Frame>
  );
}

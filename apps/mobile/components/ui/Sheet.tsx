import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { createContext, type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { Keyboard, Platform, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./Button";
import { Dialog } from "./Dialog";
import { Heading } from "./Text";

const MAX_WIDTH = 560;
const SLIDE = { duration: 200 };
const TALL = ["92%"];
/** Over-drag adds padding below the window, which a browser scrolls into view if a field takes focus during the slide. */
const OVER_DRAG_RESISTANCE_FACTOR = Platform.OS === "web" ? 0 : undefined;

export const InSheetContext = createContext(false);

interface SheetProps {
  title: string;
  onClose(): void;
  /** Takes nearly the whole height, and leaves scrolling to the children. */
  tall?: boolean;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} className="rounded-t-sheet bg-card" />;
}

function Handle(): ReactElement {
  return <View className="my-2.5 h-1 w-10 self-center rounded-full bg-track" />;
}

/** Shows for as long as it is mounted. Its children draw above the navigator, outside their screen's own context. */
export function Sheet({ title, onClose, tall, children }: SheetProps): ReactElement {
  const modal = useRef<BottomSheetModal>(null);
  const isMounted = useRef(false);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  useEffect(() => {
    isMounted.current = true;
    // An open keyboard would cover the sheet.
    Keyboard.dismiss();
    modal.current?.present();
    return () => {
      isMounted.current = false;
    };
  }, []);
  // A sheet also reports its dismissal after it was unmounted, when another may have taken its place.
  const close = (): void => {
    if (isMounted.current) onClose();
  };

  const content = (
    <InSheetContext value>
      <Dialog
        label={title}
        onClose={close}
        className={`gap-3 px-5 ${tall ? "flex-1" : ""}`}
        style={{ paddingBottom: insets.bottom + 20 }}
      >
        <View className="flex-row items-center gap-3">
          <Heading variant="heading" className="flex-1">
            {title}
          </Heading>
          <IconButton label="Close" icon="close" variant="ghost" className="-mr-2" onPress={close} />
        </View>
        {children}
      </Dialog>
    </InSheetContext>
  );

  return (
    <BottomSheetModal
      ref={modal}
      onDismiss={close}
      stackBehavior="push"
      topInset={insets.top}
      snapPoints={tall ? TALL : undefined}
      enableDynamicSizing={!tall}
      enableContentPanningGesture={false}
      overDragResistanceFactor={OVER_DRAG_RESISTANCE_FACTOR}
      keyboardBehavior={tall ? "extend" : "interactive"}
      keyboardBlurBehavior="restore"
      animationConfigs={SLIDE}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      {tall ? content : <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>}
    </BottomSheetModal>
  );
}

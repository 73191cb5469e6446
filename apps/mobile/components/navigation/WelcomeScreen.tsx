import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useNav } from "../../hooks/useNav";
import { IconButton } from "../ui/Button";
import { Heading, Text } from "../ui/Text";
import { StatusBarFade } from "./PageFade";
import { RampArt } from "./RampArt";
import { useScreenTitle } from "./Screen";
import { Wordmark } from "./Wordmark";

/** The frame of the screens that come before an academy opens. */
export function WelcomeScreen({
  title,
  lead,
  children,
}: {
  title: string;
  lead: string;
  children: ReactNode;
}): ReactElement {
  const navigation = useNav();
  const { top, bottom } = useSafeAreaInsets();
  useScreenTitle(title);
  return (
    <View role="main" className="flex-1 overflow-hidden bg-page">
      <RampArt />
      <KeyboardAwareScrollView
        bottomOffset={96}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingTop: top + 20, paddingBottom: bottom + 24 }}
      >
        <View className="w-full max-w-md gap-4 self-center px-5">
          <View className="flex-row items-center gap-3">
            {navigation.canGoBack() && <IconButton label="Back" icon="chevron-back" onPress={navigation.goBack} />}
            <Wordmark />
          </View>
          <View className="gap-2 pt-16 pb-2">
            <Heading level={1} variant="hero" maxFontSizeMultiplier={1.3}>
              {title}
            </Heading>
            <Text variant="lead" tone="secondary">
              {lead}
            </Text>
          </View>
          {children}
        </View>
      </KeyboardAwareScrollView>
      <StatusBarFade />
    </View>
  );
}

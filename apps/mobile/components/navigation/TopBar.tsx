import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBack } from "../../hooks/useNav";
import { IconButton } from "../ui/Button";
import { Heading, Text } from "../ui/Text";

export interface TopBarProps {
  title: string;
  subtitle?: string;
  /** Buttons at the bar's end. */
  actions?: ReactNode;
}

/** The top of a screen that was opened from another. */
export function TopBar({ title, subtitle, actions }: TopBarProps): ReactElement {
  const goBack = useBack();
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-row items-center gap-2 pb-3" style={{ paddingTop: top + 12 }}>
      <IconButton label="Back" icon="chevron-back" onPress={goBack} />
      <View className="flex-1 pl-1">
        <Heading level={1} variant="heading" numberOfLines={subtitle ? 1 : 2} maxFontSizeMultiplier={1.3}>
          {title}
        </Heading>
        {subtitle ? (
          <Text variant="caption" tone="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

/** A card for `bare` rows. */
export function RowGroup(props: ViewProps): ReactElement {
  return <View className="gap-1 rounded-card bg-card px-4 py-2" {...props} />;
}

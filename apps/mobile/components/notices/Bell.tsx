import type { ReactElement } from "react";
import { View } from "react-native";
import { useNav } from "../../hooks/useNav";
import { useAppSelector } from "../../hooks/useStore";
import { selectBellBadge } from "../../store/chat/badges";
import { IconButton } from "../ui/Button";
import { Badge } from "../ui/Pill";

export function Bell(): ReactElement {
  const navigation = useNav();
  const count = useAppSelector(selectBellBadge);
  return (
    <View>
      <IconButton
        label={count > 0 ? `Inbox, ${count} new` : "Inbox"}
        icon="notifications-outline"
        onPress={() => navigation.navigate("Inbox")}
      />
      <Badge count={count} className="absolute -top-0.5 -right-0.5" />
    </View>
  );
}

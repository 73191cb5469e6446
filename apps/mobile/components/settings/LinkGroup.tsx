import { CommonActions } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useNav } from "../../hooks/useNav";
import type { Routes } from "../../lib/routes";
import { Row, type RowContentProps } from "../ui/Row";

type PlainRoute = { [Name in keyof Routes]: undefined extends Routes[Name] ? Name : never }[keyof Routes];
type Link = RowContentProps & { screen: PlainRoute };

/** Rows on one card, each opening a screen. */
export function LinkGroup({ links }: { links: (Link | false | undefined)[] }): ReactElement {
  const navigation = useNav();
  return (
    <View className="rounded-card bg-card px-4 py-2">
      {links.map(
        (link) =>
          link && (
            <Row
              key={link.screen}
              bare
              {...link}
              onPress={() => navigation.dispatch(CommonActions.navigate(link.screen))}
            />
          ),
      )}
    </View>
  );
}

import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Avatar } from "../ui/Avatar";
import { Card } from "../ui/Card";
import { Heading, Text } from "../ui/Text";

interface IdentityCardProps {
  name: string;
  email: string | null | undefined;
  /** Rendered beneath `email`. */
  status: ReactNode;
  children?: ReactNode;
}

export function IdentityCard({ name, email, status, children }: IdentityCardProps): ReactElement {
  return (
    <Card>
      <View className="flex-row items-center gap-4">
        <Avatar large name={name} />
        <View className="flex-1 gap-1">
          <Heading variant="heading" numberOfLines={3} maxFontSizeMultiplier={1.3}>
            {name}
          </Heading>
          {email ? (
            <Text selectable tone="secondary" numberOfLines={3}>
              {email}
            </Text>
          ) : null}
          <View className="flex-row">{status}</View>
        </View>
      </View>
      {children}
    </Card>
  );
}

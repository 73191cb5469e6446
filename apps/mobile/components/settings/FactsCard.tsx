import type { ReactElement } from "react";
import { View } from "react-native";
import type { SoftTone } from "../../theme/tones";
import { Card } from "../ui/Card";
import { IconDisc, type IconName } from "../ui/Icon";
import { Heading, Text } from "../ui/Text";

export interface Facts {
  icon: IconName;
  tone?: SoftTone;
  title: string;
  facts: readonly string[];
}

/** Renders `facts` as a bulleted list under `title`. */
export function FactsCard({ icon, tone, title, facts }: Facts): ReactElement {
  return (
    <Card role="group" aria-label={title}>
      <View className="flex-row items-center gap-3">
        <IconDisc name={icon} tone={tone} />
        <Heading className="flex-1">{title}</Heading>
      </View>
      <View role="list" className="gap-2">
        {facts.map((fact) => (
          <View key={fact} role="listitem" className="flex-row gap-2">
            <Text aria-hidden tone="muted">
              •
            </Text>
            <Text tone="secondary" className="flex-1">
              {fact}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

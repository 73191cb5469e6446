import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Card } from "../ui/Card";
import { Heading } from "../ui/Text";

export function Panel({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Card role="region" aria-label={title} className="lg:flex-1">
      <Heading>{title}</Heading>
      {children}
    </Card>
  );
}

/** Stacked on a phone, side by side on a laptop. */
export function Panels({ children }: { children: ReactNode }): ReactElement {
  return <View className="gap-3 lg:flex-row">{children}</View>;
}

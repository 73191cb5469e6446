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

/** A column that becomes a row at the `lg` breakpoint. */
export function Panels({ children }: { children: ReactNode }): ReactElement {
  return <View className="gap-3 lg:flex-row">{children}</View>;
}

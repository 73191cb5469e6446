import type { ReactElement, ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { Button } from "./Button";
import { Heading } from "./Text";

export function Card({ className = "", ...props }: ViewProps): ReactElement {
  return <View className={`gap-4 rounded-card bg-card p-5 ${className}`} {...props} />;
}

interface SectionProps {
  title: string;
  action?: { label: string; onPress(): void };
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View role="group" aria-label={title} className="gap-2">
      <View className="min-h-11 flex-row items-center justify-between gap-2">
        <Heading className="shrink">{title}</Heading>
        {action && <Button variant="ghost" size="small" className="-mr-3" {...action} />}
      </View>
      {children}
    </View>
  );
}

import { type Outcomes, outcomeWindow } from "@rollaway/progress";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "../ui/Icon";

// Filled or hollow, so the difference doesn't rest on colour.
const DOT_CLASSES = { landed: "bg-accent", missed: "border-2 border-muted", untried: "bg-track scale-50" };
type DotVariant = keyof typeof DOT_CLASSES;

function getDotVariant(landed: boolean | undefined): DotVariant {
  if (landed === undefined) return "untried";
  return landed ? "landed" : "missed";
}

const Dot = memo(function Dot({ variant, large }: { variant: DotVariant; large: boolean }): ReactElement {
  if (!large) return <View className={`size-2.5 rounded-full ${DOT_CLASSES[variant]}`} />;
  return (
    <View className={`size-5 items-center justify-center rounded-full ${DOT_CLASSES[variant]}`}>
      {variant === "landed" && <Icon name="checkmark" tone="on-accent" size={14} />}
    </View>
  );
});

interface OutcomeDotsProps {
  outcomes: Outcomes;
  dotCount?: number;
  large?: boolean;
}

/** The latest `dotCount` outcomes, oldest first. */
export function OutcomeDots({ outcomes, dotCount = 10, large = false }: OutcomeDotsProps): ReactElement {
  const { landed, landings, attempts } = outcomeWindow(outcomes, dotCount);
  return (
    <View
      accessible
      role="img"
      aria-label={attempts === 0 ? "No attempts yet" : `${landings} of the last ${attempts} landed`}
      className={`shrink flex-row flex-wrap ${large ? "gap-1" : "gap-[3px]"}`}
    >
      {Array.from({ length: dotCount }, (_, index) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: a dot is identified by its index in the window
        <Dot key={index} variant={getDotVariant(landed[index])} large={large} />
      ))}
    </View>
  );
}

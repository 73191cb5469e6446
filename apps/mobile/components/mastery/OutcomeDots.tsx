import { type Outcomes, outcomeWindow } from "@rollaway/progress";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

// Filled or hollow, so the difference doesn't rest on colour.
const DOTS = { landed: "bg-accent", missed: "border-2 border-muted", untried: "bg-track scale-50" };

const Dot = memo(function Dot({ look }: { look: keyof typeof DOTS }): ReactElement {
  return <View className={`size-2.5 rounded-full ${DOTS[look]}`} />;
});

/** The latest outcomes, oldest first. */
export function OutcomeDots({ outcomes, size = 10 }: { outcomes: Outcomes; size?: number }): ReactElement {
  const { landed, landings, attempts } = outcomeWindow(outcomes, size);
  return (
    <View
      role="img"
      aria-label={attempts === 0 ? "No attempts yet" : `${landings} of the last ${attempts} landed`}
      className="shrink flex-row flex-wrap gap-[3px]"
    >
      {Array.from({ length: size }, (_, place) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: a dot is its place in the window
        <Dot key={place} look={place >= attempts ? "untried" : landed[place] ? "landed" : "missed"} />
      ))}
    </View>
  );
}

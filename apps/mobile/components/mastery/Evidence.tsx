import { type MasteryState, type Outcomes, outcomeWindow } from "@rollaway/progress";
import type { ReactElement } from "react";
import { View } from "react-native";
import { counted } from "../../lib/text";
import { Text } from "../ui/Text";
import { OutcomeDots } from "./OutcomeDots";

/** The outcomes that a state rests on. */
export function Evidence({ evidence, state }: { evidence: Outcomes; state: MasteryState }): ReactElement {
  const { attempts, landings, sessions } = outcomeWindow(evidence, evidence.length);
  return (
    <View className="gap-1.5">
      <OutcomeDots large outcomes={evidence} dotCount={attempts} />
      <Text tone="secondary">
        {landings} of the last {attempts} landed, over {counted(sessions, "session")}
      </Text>
      {state === "mastered" && sessions === 1 && (
        <Text variant="caption" tone="muted">
          This rests on one good day.
        </Text>
      )}
    </View>
  );
}

import type { StateChange } from "@rollaway/contracts";
import { dayOf, formatDay, outcomeWindow } from "@rollaway/progress";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useCalendar } from "../../hooks/useCalendar";
import { type Names, useNames } from "../../hooks/useNames";
import { useNav } from "../../hooks/useNav";
import { Evidence } from "../mastery/Evidence";
import { MasteryPill } from "../mastery/MasteryPill";
import { OutcomeDots } from "../mastery/OutcomeDots";
import { Button } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { ClipRow } from "../video/ClipRow";
import { useOpenClip } from "../video/useOpenClip";
import { useNearestClip } from "./useNearestClip";

const SOURCES: Record<StateChange["source"], string> = {
  suggested: "Confirmed by",
  manual: "Set by hand by",
  imported: "Imported by",
};

export function describeSource({ source, changedBy }: StateChange, names: Names): string {
  return `${SOURCES[source]} ${names.member(changedBy)}`;
}

function ChangeEvidence({ change: { source, evidence, to } }: { change: StateChange }): ReactElement {
  const { attempts, landings } = outcomeWindow(evidence, evidence.length);
  if (source === "imported") return <Text>It came from the academy's earlier records, not from logged attempts.</Text>;
  if (attempts === 0) return <Text>It rests on the coach's judgement. No attempts had been logged.</Text>;
  if (source === "suggested") return <Evidence evidence={evidence} state={to} />;
  return (
    <>
      <OutcomeDots large outcomes={evidence} dotCount={attempts} />
      <Text>
        It rests on the coach's judgement. At the time, {landings} of the last {attempts} had landed.
      </Text>
    </>
  );
}

/** What a change of state rested on. */
export function ProofSheet({ change, onClose }: { change: StateChange; onClose(): void }): ReactElement {
  const navigation = useNav();
  const names = useNames();
  const { timezone } = useCalendar();
  const openClip = useOpenClip();
  const clip = useNearestClip(change);
  const { sessionId } = change;
  const leaveFor = (open: () => void) => (): void => {
    onClose();
    open();
  };
  return (
    <Sheet title="What this rests on" onClose={onClose}>
      <View className="flex-row flex-wrap items-center gap-2">
        <MasteryPill state={change.from} />
        <Icon name="arrow-forward" tone="muted" size={16} />
        <MasteryPill state={change.to} />
      </View>
      <View>
        <Text variant="row">{describeSource(change, names)}</Text>
        <Text tone="secondary">{formatDay(dayOf(change.at, timezone), "EEEE d MMMM yyyy")}</Text>
      </View>
      <View className="gap-2 rounded-field bg-field p-4">
        <ChangeEvidence change={change} />
      </View>
      {clip && (
        <View role="group" aria-label="Nearest clip" className="gap-2">
          <Text variant="label" tone="secondary">
            Nearest clip
          </Text>
          <ClipRow bare video={clip} onPress={leaveFor(() => openClip(clip.id))} />
        </View>
      )}
      {sessionId && (
        <Button
          variant="soft"
          label="Open that session"
          onPress={leaveFor(() => navigation.navigate("Session", { sessionId }))}
        />
      )}
    </Sheet>
  );
}

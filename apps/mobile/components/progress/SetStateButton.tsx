import type { SkillStatus } from "@rollaway/contracts";
import { isPromotion, MASTERY_STATES, type MasteryState } from "@rollaway/progress";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useAppDispatch } from "../../hooks/useStore";
import { setSkillState } from "../../store/suggestions";
import { MASTERY_LOOKS } from "../mastery/MasteryPill";
import { Button } from "../ui/Button";
import { CheckRow } from "../ui/Choice";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

function StateSheet({ status, onClose }: { status: SkillStatus; onClose(): void }): ReactElement {
  const dispatch = useAppDispatch();
  // Kept as the coach saw it, so that another coach's change in the meantime is never overwritten.
  const [from] = useState(status.state);
  const [to, setTo] = useState<MasteryState>(from);
  const save = (): void => {
    dispatch(setSkillState(status, { from, to, source: "manual" }));
    onClose();
  };
  return (
    <Sheet title="Set the state" onClose={onClose}>
      <Text tone="secondary">The family sees the change, marked as set by hand.</Text>
      <View role="radiogroup" aria-label="State">
        {MASTERY_STATES.map((state) => {
          const { label, ...look } = MASTERY_LOOKS[state];
          return (
            <CheckRow
              key={state}
              {...look}
              single
              title={label}
              detail={state === from ? "Now" : undefined}
              checked={state === to}
              onChange={() => setTo(state)}
            />
          );
        })}
      </View>
      <Button label={isPromotion(to, from) ? "Move down" : "Save state"} disabled={to === from} onPress={save} />
    </Sheet>
  );
}

export function SetStateButton({ status }: { status: SkillStatus }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button size="main" icon="ribbon-outline" label="Set state" onPress={() => setOpen(true)} />
      {isOpen && <StateSheet status={status} onClose={() => setOpen(false)} />}
    </>
  );
}

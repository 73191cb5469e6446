import { type Attempt, tallyKey } from "@rollaway/contracts";
import { formatRateWithCounts } from "@rollaway/progress";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "react-redux";
import { useMe } from "../../hooks/useMe";
import { useNames } from "../../hooks/useNames";
import { useRow } from "../../hooks/useRows";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import type { RootState } from "../../store";
import { logAttempt, undoAttempt } from "../../store/logging";
import { lastAttempt, statusOf } from "../../store/queries";
import { enqueue } from "../../store/queue";
import { selectTables } from "../../store/selectors";
import { OutcomeDots } from "../mastery/OutcomeDots";
import { Button } from "../ui/Button";
import { useConfirm } from "../ui/Confirm";
import { Press } from "../ui/Press";
import { Text } from "../ui/Text";
import { AthleteMenu, FilmButton, type Tile } from "./AthleteControls";

// Heights are fixed and text is capped, so nothing that a tap changes can move a button under the thumb.
const STEADY = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

function Score({ target, ...tile }: Tile & { target?: number }): ReactElement {
  const counts = useRow("tallies", tallyKey(tile), tile.athleteId) ?? { attempts: 0, landings: 0 };
  const recent = useAppSelector((state) => statusOf(selectTables(state), tile).recent);
  const isDone = target !== undefined && counts.attempts >= target;
  return (
    <View className="h-6 flex-row items-center gap-3 overflow-hidden px-2">
      <OutcomeDots outcomes={recent} />
      <Text variant="caption" tone="secondary" className="flex-1" {...STEADY}>
        {formatRateWithCounts(counts)}
      </Text>
      <Text
        testID="attempt-count"
        variant="section"
        tone={isDone ? "accent" : "ink"}
        className="tabular-nums"
        {...STEADY}
      >
        {target === undefined ? counts.attempts : `${counts.attempts} / ${target}`}
      </Text>
    </View>
  );
}

function hasSameUndoLabel(a: Attempt | undefined, b: Attempt | undefined): boolean {
  return a?.skillId === b?.skillId && a?.landed === b?.landed;
}

function UndoButton(tile: Tile): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const names = useNames();
  const me = useMe();
  const store = useStore<RootState>();
  const last = useAppSelector((state) => lastAttempt(selectTables(state), tile), hasSameUndoLabel);
  const outcome = last?.landed ? "landed" : "missed";

  async function undoLastAttempt(): Promise<void> {
    // `last` is not updated while the label stays the same, so it may be an earlier attempt.
    const attempt = lastAttempt(selectTables(store.getState()), tile);
    if (!attempt) return;
    const question = {
      title: "Undo another coach's attempt?",
      detail: `${names.member(attempt.loggedBy)} logged ${names.skill(attempt.skillId)}, ${outcome}.`,
      action: "Undo it",
    };
    if (attempt.loggedBy === me.id || (await confirm(question))) dispatch(undoAttempt(attempt));
  }

  return (
    <Press
      aria-label={last ? `Undo ${names.skill(last.skillId)}, ${outcome}` : "Undo"}
      accessibilityHint={names.member(tile.athleteId)}
      disabled={!last}
      onPress={undoLastAttempt}
      className="mr-1 h-16 w-20 items-center justify-center rounded-field border border-track px-1"
    >
      <Text variant="strong" {...STEADY}>
        Undo
      </Text>
      {last && (
        <>
          <Text variant="small" tone="secondary" {...STEADY} maxFontSizeMultiplier={1}>
            {names.skill(last.skillId)},
          </Text>
          <Text variant="small" tone="secondary" className="-mt-0.5" {...STEADY} maxFontSizeMultiplier={1}>
            {outcome}
          </Text>
        </>
      )}
    </Press>
  );
}

function TapButton({ landed, athleteName, ...tile }: Tile & { landed: boolean; athleteName: string }): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Press
      // VoiceOver and TalkBack don't read the label of the enclosing group.
      accessibilityHint={athleteName}
      // The two feel different, so a coach can tell them apart without looking down.
      haptic={landed ? "heavy" : "light"}
      onPress={() => dispatch(logAttempt({ ...tile, landed }))}
      className={`h-16 flex-1 items-center justify-center rounded-field ${landed ? "bg-accent" : "bg-track"}`}
    >
      <Text variant="section" tone={landed ? "on-accent" : "ink"} {...STEADY}>
        {landed ? "+Landed" : "+Attempt"}
      </Text>
      {!landed && (
        <Text variant="small" tone="secondary" {...STEADY}>
          Missed
        </Text>
      )}
    </Press>
  );
}

/** One athlete on one skill. A tap redraws this row's score and undo, and nothing else. */
export const LoggerRow = memo(function LoggerRow({
  absent,
  target,
  ...tile
}: Tile & { absent: boolean; target?: number }): ReactElement {
  const dispatch = useAppDispatch();
  const name = useNames().member(tile.athleteId);
  const markAbsent = (isAbsent: boolean): unknown =>
    dispatch(
      enqueue("updateRosterEntry", {
        params: { id: tile.sessionId, athleteId: tile.athleteId },
        body: { absent: isAbsent },
      }),
    );
  return (
    <View role="group" aria-label={name} className="rounded-card bg-card px-2 pt-0.5 pb-2">
      <View className="-mb-2 flex-row items-center pl-2">
        <Text variant="section" tone={absent ? "muted" : "ink"} className="flex-1" {...STEADY}>
          {name}
        </Text>
        <FilmButton {...tile} />
        <AthleteMenu {...tile} name={name} onAbsent={absent ? undefined : () => markAbsent(true)} />
      </View>
      <View className="pointer-events-none pb-1.5">
        <Score {...tile} target={target} />
      </View>
      {absent ? (
        <View className="h-16 flex-row items-center justify-between rounded-field bg-field pr-2 pl-4">
          <Text variant="row" tone="secondary" {...STEADY}>
            Absent
          </Text>
          <Button variant="soft" label="Mark present" onPress={() => markAbsent(false)} />
        </View>
      ) : (
        <View className="flex-row gap-2">
          <UndoButton {...tile} />
          <TapButton {...tile} athleteName={name} landed={false} />
          <TapButton {...tile} athleteName={name} landed />
        </View>
      )}
    </View>
  );
});

import { endpoints } from "@rollaway/contracts";
import { groupBy } from "@rollaway/progress";
import type { ReactElement } from "react";
import { View } from "react-native";
import { type Names, namesIn } from "../../hooks/useNames";
import { useNav } from "../../hooks/useNav";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { unique } from "../../lib/lists";
import { counted, dotted } from "../../lib/text";
import { attemptsIn, movableItems, moveIntoCopy } from "../../store/logging";
import { discardItems, retryItems } from "../../store/queue";
import type { RefusedItem } from "../../store/queueItem";
import { findRow } from "../../store/tables";
import { Button } from "../ui/Button";
import { Card, Section } from "../ui/Card";
import { useConfirm } from "../ui/Confirm";
import { Text } from "../ui/Text";

const TYPED_FIELDS = ["title", "name", "displayName", "note", "notes", "coachNote", "body"];

/** What the user typed into a write, so that they can still read and copy it. */
function typedText(value: unknown): string[] {
  if (typeof value !== "object" || value === null) return [];
  return Object.entries(value).flatMap(([field, inner]) =>
    typeof inner === "string" && TYPED_FIELDS.includes(field) ? inner : typedText(inner),
  );
}

function describe([first, ...rest]: [RefusedItem, ...RefusedItem[]], names: Names): { title: string; detail: string } {
  const attempts = [first, ...rest].flatMap(attemptsIn);
  if (attempts.length === 0) return { title: endpoints[first.name].summary, detail: dotted(...typedText(first.input)) };
  const undos = attempts.filter((attempt) => attempt.deleted).length;
  const taps = attempts.length - undos;
  return {
    title: dotted(taps && counted(taps, "attempt"), undos && counted(undos, "undo")),
    detail: unique(attempts.map((attempt) => attempt.athleteId))
      .map(names.member)
      .join(", "),
  };
}

function NotSavedCard({ items }: { items: [RefusedItem, ...RefusedItem[]] }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNav();
  const confirm = useConfirm();
  const [first] = items;
  const tables = useAppSelector((state) => state.replica.views[first.memberId]) ?? {};
  const isOnScreen = useAppSelector((state) => state.account.memberId === first.memberId);
  const session = findRow(tables, "sessions", attemptsIn(first)[0]?.sessionId ?? "");
  const isClosed = first.refusal.code === "session_locked" || first.refusal.code === "session_cancelled";
  const { title, detail } = describe(items, namesIn(tables));

  async function discard(): Promise<void> {
    if (
      await confirm({
        title: "Discard this?",
        detail: "It is only on this device, so it will be gone for good.",
        action: "Discard",
      })
    )
      await dispatch(discardItems(items));
  }

  return (
    <Card role="group" aria-label={title}>
      <View className="gap-1">
        <Text variant="row">{dotted(title, session?.title)}</Text>
        {detail ? (
          <Text selectable tone="secondary">
            {detail}
          </Text>
        ) : null}
        <Text tone="danger">{first.refusal.message}</Text>
      </View>
      {session && isClosed && movableItems(items).length > 0 && (
        <Button
          label="Move into a copy of the session"
          onPress={() => {
            const sessionId = dispatch(moveIntoCopy(session, items));
            if (isOnScreen) navigation.navigate("Session", { sessionId });
          }}
        />
      )}
      <View className="flex-row gap-2">
        <Button variant="soft" label="Retry" className="flex-1" onPress={() => dispatch(retryItems(items))} />
        <Button variant="danger" label="Discard" className="flex-1" onPress={discard} />
      </View>
    </Card>
  );
}

export function NotSavedList(): ReactElement | null {
  const notSaved = useAppSelector((state) => state.replica.notSaved);
  if (notSaved.length === 0) return null;
  const groups = groupBy(notSaved, (item) =>
    dotted(attemptsIn(item)[0]?.sessionId ?? item.id, item.memberId, item.refusal.message),
  );
  return (
    <Section title="Not saved">
      {[...groups].map(([key, items]) => (
        <NotSavedCard key={key} items={items} />
      ))}
    </Section>
  );
}

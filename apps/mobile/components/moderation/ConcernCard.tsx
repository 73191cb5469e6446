import { CONCERN_REASON_LABELS, type Concern, type ConcernOutcome } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useAction } from "../../hooks/useAction";
import { useNames } from "../../hooks/useNames";
import { useAppDispatch } from "../../hooks/useStore";
import { useTimestampLabel } from "../../hooks/useTimestampLabel";
import { dotted } from "../../lib/text";
import { writeNow } from "../../store/calls";
import { AttachedClip } from "../messages/AttachedClip";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { useConfirm } from "../ui/Confirm";
import { Pill, type PillLook } from "../ui/Pill";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";

const OUTCOME_PILLS: Record<ConcernOutcome, PillLook> = {
  removed: { label: "Removed", tone: "danger" },
  kept: { label: "Kept", tone: "muted" },
};

const REMOVAL_WARNINGS = {
  message: "Its text is erased for both people. This can't be undone.",
  clip: "It is deleted for everyone, with its feedback. This can't be undone.",
};

function OutcomeButtons({ concern: { id, subject } }: { concern: Concern }): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { busy, run } = useAction();

  async function confirmOutcome(outcome: ConcernOutcome): Promise<void> {
    const confirmation =
      outcome === "removed"
        ? { action: "Remove", detail: REMOVAL_WARNINGS[subject] }
        : { action: "Keep", detail: "It stays where it is, and the report is closed.", harmless: true };
    if (await confirm({ title: `${confirmation.action} this ${subject}?`, ...confirmation }))
      await run(() => dispatch(writeNow("settleConcern", { params: { id }, body: { outcome } })));
  }

  return (
    <View className="flex-row gap-2">
      <Button
        variant="soft"
        label="Keep it"
        className="flex-1"
        disabled={busy}
        onPress={() => confirmOutcome("kept")}
      />
      <Button
        variant="danger"
        label="Remove it"
        className="flex-1"
        disabled={busy}
        onPress={() => confirmOutcome("removed")}
      />
    </View>
  );
}

export function ConcernCard({ concern }: { concern: Concern }): ReactElement {
  const names = useNames();
  const createdLabel = useTimestampLabel(concern.createdAt);
  const { subject, outcome, body, videoId, note } = concern;
  const title = `${subject === "clip" ? "Clip" : "Message"} from ${names.member(concern.authorId)}`;
  return (
    <Card role="group" aria-label={title}>
      <Row
        bare
        icon="flag"
        tone={outcome ? "muted" : "warning"}
        title={title}
        detail={dotted(`Reported by ${names.member(concern.reporterId)}`, createdLabel)}
        trailing={outcome && <Pill {...OUTCOME_PILLS[outcome]} />}
      />
      {subject === "message" && !outcome && (
        <Text selectable variant="lead" tone={body ? "ink" : "muted"} className="rounded-tile bg-field p-4">
          {body || "This message is already gone."}
        </Text>
      )}
      {videoId && <AttachedClip videoId={videoId} />}
      <View className="gap-1">
        <Text variant="label" tone="secondary">
          {CONCERN_REASON_LABELS[concern.reason]}
        </Text>
        {note ? <Text selectable>{note}</Text> : null}
      </View>
      {!outcome && <OutcomeButtons concern={concern} />}
    </Card>
  );
}

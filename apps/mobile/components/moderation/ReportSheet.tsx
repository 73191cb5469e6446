import { CONCERN_REASON_LABELS, concernDetailsSchema } from "@rollaway/contracts";
import { type ReactElement, useState } from "react";
import Toast from "react-native-toast-message";
import { useAppForm } from "../../hooks/useAppForm";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { enqueue } from "../../store/queue";
import { selectIsOffline } from "../../store/selectors";
import { optionsFrom } from "../ui/Chip";
import { useConfirm } from "../ui/Confirm";
import { ChoiceField, TextField } from "../ui/Field";
import { Sheet } from "../ui/Sheet";
import { Submit } from "../ui/Submit";
import { Text } from "../ui/Text";

const REASONS = optionsFrom(CONCERN_REASON_LABELS);

interface ReportSheetProps {
  target: { videoId: string } | { messageId: string };
  onClose(): void;
}

export function ReportSheet({ target, onClose }: ReportSheetProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [isConfirmingDiscard, setConfirmingDiscard] = useState(false);
  const supportEmail = useAppSelector((state) => state.account.account?.supportEmail);
  const isOffline = useAppSelector(selectIsOffline);
  const [subject, subjectId] =
    "videoId" in target ? (["clip", target.videoId] as const) : (["message", target.messageId] as const);
  const form = useAppForm(concernDetailsSchema, { note: "" }, (details) => {
    dispatch(enqueue("raiseConcern", { body: { subject, subjectId, ...details } }));
    Toast.show({
      type: "success",
      text1: "Thanks for reporting it",
      text2: isOffline ? "It goes out once you're back online." : undefined,
    });
    onClose();
  });

  async function requestClose(): Promise<void> {
    if (!form.dirty) return onClose();
    // A swipe has already dismissed the sheet, so it unmounts here and mounts again if the user keeps the report.
    setConfirmingDiscard(true);
    const shouldDiscard = await confirm({
      title: "Discard this report?",
      detail: "It hasn't been sent.",
      action: "Discard",
      cancel: "Keep editing",
    });
    if (shouldDiscard) onClose();
    else setConfirmingDiscard(false);
  }

  if (isConfirmingDiscard) return null;
  return (
    <Sheet title={`Report this ${subject}`} onClose={requestClose}>
      <Text tone="secondary">
        Your academy's admins will see this {subject}, your name and what you write here. The person who posted it
        won't. If they are the only admin, it goes to {supportEmail} instead.
      </Text>
      <ChoiceField control={form.control} name="reason" label="Reason" options={REASONS} />
      <TextField
        control={form.control}
        name="note"
        label="Anything to add"
        kind="notes"
        hint="If a child is in danger now, call the emergency services."
      />
      <Submit form={form} label="Send report" />
    </Sheet>
  );
}

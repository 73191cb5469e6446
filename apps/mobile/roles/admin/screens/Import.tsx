import { type ImportKind, type ImportPreview, importKindSchema } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { WaitingInvites } from "../../../components/members/WaitingInvites";
import { Screen } from "../../../components/navigation/Screen";
import { useLeaveConfirmation } from "../../../components/navigation/useLeaveConfirmation";
import { ImportReview } from "../../../components/transfer/ImportReview";
import { ImportStart } from "../../../components/transfer/ImportStart";
import { Button } from "../../../components/ui/Button";
import { EmptyState } from "../../../components/ui/States";
import { useImport } from "../../../hooks/useImport";
import { useBack, useNav } from "../../../hooks/useNav";
import { describeOutcomes, KIND_LABELS } from "../../../lib/imports";
import type { ScreenProps } from "../../../lib/routes";

interface ImportResultProps {
  kind: ImportKind;
  result: ImportPreview;
  onImportMore(): void;
}

function ImportResult({ kind, result, onImportMore }: ImportResultProps): ReactElement {
  const goBack = useBack();
  const summary = describeOutcomes(result, { added: "Added", changed: "Changed", skipped: "Left out" });
  return (
    <Screen title="Import" footer={<Button size="main" label="Done" onPress={goBack} />}>
      <EmptyState
        icon="checkmark-circle"
        title={`${KIND_LABELS[kind]} imported`}
        detail={summary || "The academy has everything in this file."}
      >
        <Button variant="soft" label="Import something else" onPress={onImportMore} />
      </EmptyState>
      {kind === "roster" && <WaitingInvites />}
    </Screen>
  );
}

export function Import({ route }: ScreenProps<"Import">): ReactElement {
  const kind = importKindSchema.catch("roster").parse(route.params?.kind);
  const navigation = useNav();
  const flow = useImport(kind);
  const { draft } = flow;
  useLeaveConfirmation(draft?.preview?.saved === false && !flow.isCommitting, {
    title: "Leave without importing?",
    detail: "This file hasn't been saved yet.",
    action: "Leave",
    cancel: "Keep reviewing",
  });
  if (draft?.preview?.saved) return <ImportResult kind={kind} result={draft.preview} onImportMore={flow.clearDraft} />;
  if (draft) return <ImportReview kind={kind} draft={draft} flow={flow} />;
  return (
    <ImportStart kind={kind} onChangeKind={(next) => navigation.setParams({ kind: next })} onPickFile={flow.pickFile} />
  );
}

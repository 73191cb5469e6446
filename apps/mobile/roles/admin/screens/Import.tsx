import { type ImportKind, type ImportPreview, importKindSchema } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { WaitingInvites } from "../../../components/members/WaitingInvites";
import { Screen } from "../../../components/navigation/Screen";
import { ImportReview } from "../../../components/transfer/ImportReview";
import { ImportStart } from "../../../components/transfer/ImportStart";
import { Button } from "../../../components/ui/Button";
import { EmptyState } from "../../../components/ui/States";
import { useImport } from "../../../hooks/useImport";
import { useBack, useNav } from "../../../hooks/useNav";
import { KIND_LABELS, listOf } from "../../../lib/imports";
import type { ScreenProps } from "../../../lib/routes";

function Imported({
  kind,
  result,
  onAnother,
}: {
  kind: ImportKind;
  result: ImportPreview;
  onAnother(): void;
}): ReactElement {
  const goBack = useBack();
  const [added, changed] = [listOf(result, "added"), listOf(result, "changed")];
  return (
    <Screen title="Import" footer={<Button size="main" label="Done" onPress={goBack} />}>
      <EmptyState
        icon="checkmark-circle"
        title={`${KIND_LABELS[kind]} imported`}
        detail={`${added && `Added ${added}.`} ${changed && `Changed ${changed}.`}`.trim()}
      >
        <Button variant="soft" label="Import something else" onPress={onAnother} />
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
  if (draft?.preview?.saved) return <Imported kind={kind} result={draft.preview} onAnother={flow.reset} />;
  if (draft) return <ImportReview kind={kind} draft={draft} flow={flow} />;
  return <ImportStart kind={kind} onKind={(next) => navigation.setParams({ kind: next })} onPickFile={flow.pickFile} />;
}

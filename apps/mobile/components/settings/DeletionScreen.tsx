import type { ReactElement, ReactNode } from "react";
import type { FormStatus } from "../../hooks/useAppForm";
import { Screen } from "../navigation/Screen";
import { SyncBanner } from "../sync/SyncBanner";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { ErrorBanner } from "../ui/States";
import { Heading } from "../ui/Text";
import { FactsCard } from "./FactsCard";

interface DeletionScreenProps {
  form: FormStatus;
  title: string;
  submitLabel: string;
  erased: string[];
  kept: string[];
  /** Rendered above the confirmation card. */
  advice?: ReactNode;
  /** The confirmation fields. */
  children: ReactNode;
}

/** The submit button is inline rather than floating, so the user scrolls past the consequences to reach it. */
export function DeletionScreen({
  form,
  title,
  submitLabel,
  erased,
  kept,
  advice,
  children,
}: DeletionScreenProps): ReactElement {
  return (
    <Screen title={title}>
      <SyncBanner />
      <FactsCard icon="trash" tone="danger" title="What is erased" facts={erased} />
      {kept.length > 0 && <FactsCard icon="archive" tone="info" title="What stays" facts={kept} />}
      {advice}
      <Card>
        <Heading>This can't be undone</Heading>
        {children}
        <ErrorBanner error={form.failure} retry={form.submit} />
        <Button variant="danger" size="main" label={submitLabel} busy={form.busy} onPress={form.submit} />
      </Card>
    </Screen>
  );
}

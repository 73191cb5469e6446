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
  /** The words on the button that deletes. */
  action: string;
  erased: string[];
  kept: string[];
  /** Something to do first. */
  advice?: ReactNode;
  /** The fields that confirm it. */
  children: ReactNode;
}

/** The button doesn't float, so it is reached only by scrolling past what it does. */
export function DeletionScreen({
  form,
  title,
  action,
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
        <Button variant="danger" size="main" label={action} busy={form.busy} onPress={form.submit} />
      </Card>
    </Screen>
  );
}

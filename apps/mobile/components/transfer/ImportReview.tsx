import { IMPORT_OUTCOMES, type ImportKind, type ImportNoun, type ImportOutcome } from "@rollaway/contracts";
import { type ReactElement, useState } from "react";
import type { ImportDraft, ImportFlow } from "../../hooks/useImport";
import { countOutcome, getImportStatus, KIND_LABELS } from "../../lib/imports";
import { dotted, formatNumber } from "../../lib/text";
import type { SoftTone } from "../../theme/tones";
import { ListScreen } from "../navigation/Screen";
import { Button, IconButton } from "../ui/Button";
import { Section } from "../ui/Card";
import { ChipChoice } from "../ui/Chip";
import type { IconName } from "../ui/Icon";
import { Row } from "../ui/Row";
import { ErrorBanner, Skeleton } from "../ui/States";
import { Text } from "../ui/Text";
import { ColumnMatches } from "./ColumnMatches";
import { ImportFindings } from "./ImportFindings";

const OUTCOMES: Record<ImportOutcome, { label: string; tone: SoftTone }> = {
  added: { label: "To add", tone: "accent" },
  changed: { label: "To change", tone: "info" },
  unchanged: { label: "Already there", tone: "muted" },
  skipped: { label: "Left out", tone: "warning" },
};

const ICONS: Record<ImportNoun, IconName> = {
  athlete: "person",
  parent: "mail",
  discipline: "flag",
  level: "layers",
  skill: "flash",
  state: "ribbon",
  competition: "trophy",
  result: "medal",
};

interface ImportReviewProps {
  kind: ImportKind;
  draft: ImportDraft;
  flow: ImportFlow;
}

export function ImportReview({ kind, draft, flow }: ImportReviewProps): ReactElement {
  const { file, options, preview, isPending, error } = draft;
  const [selectedOutcome, selectOutcome] = useState<ImportOutcome>();
  const tabs = IMPORT_OUTCOMES.map((value) => ({ value, count: preview ? countOutcome(preview, value) : 0 }))
    .filter(({ count }) => count > 0)
    .map((tab) => ({ ...tab, label: `${OUTCOMES[tab.value].label} · ${formatNumber(tab.count)}` }));
  const tab = tabs.find(({ value }) => value === selectedOutcome) ?? tabs[0];
  const lines = (preview?.lines ?? [])
    .map((line, index) => ({ ...line, key: String(index) }))
    .filter(({ outcome }) => outcome === tab?.value);
  const isReady = preview && error === undefined && getImportStatus(preview) === "ready";

  return (
    <ListScreen
      title="Import"
      subtitle={KIND_LABELS[kind]}
      actions={<IconButton label="Start over" icon="close" disabled={flow.isCommitting} onPress={flow.clearDraft} />}
      items={lines}
      keyOf={(line) => line.key}
      renderItem={({ row, noun, outcome, title, detail }) => (
        <Row icon={ICONS[noun]} tone={OUTCOMES[outcome].tone} title={title}>
          <Text variant="caption" tone="secondary">
            {dotted(`Row ${row}`, detail)}
          </Text>
        </Row>
      )}
      empty={isPending && !preview && <Skeleton shapes={["row", "card", "row"]} />}
      end={
        tab &&
        tab.count > lines.length && (
          <Text tone="muted" className="text-center">
            And {formatNumber(tab.count - lines.length)} more.
          </Text>
        )
      }
      footer={
        (error !== undefined && preview && <ErrorBanner error={error} retry={flow.retryRequest} />) ||
        (isReady && (
          <Button size="main" icon="checkmark" label="Save import" busy={isPending} onPress={flow.commitImport} />
        ))
      }
    >
      <Row
        icon="document-text"
        title={file.name}
        action={
          <Button
            variant="soft"
            size="small"
            label="Change"
            aria-label="Change file"
            disabled={flow.isCommitting}
            onPress={flow.pickFile}
          />
        }
      />
      {preview ? (
        <>
          <ImportFindings preview={preview} options={options} onAnswer={flow.updateOptions} />
          <ColumnMatches
            kind={kind}
            columns={preview.columns}
            columnsOption={options.columns}
            onChange={(columns) => flow.updateOptions({ columns })}
          />
        </>
      ) : (
        <ErrorBanner error={error} retry={flow.retryRequest} />
      )}
      {tab && (
        <Section title="Preview">
          <ChipChoice scrolls label="Show" options={tabs} value={tab.value} onChange={selectOutcome} />
        </Section>
      )}
    </ListScreen>
  );
}

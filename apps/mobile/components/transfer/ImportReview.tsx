import { IMPORT_OUTCOMES, type ImportKind, type ImportNoun, type ImportOutcome } from "@rollaway/contracts";
import { type ReactElement, useState } from "react";
import type { ImportDraft, ImportFlow } from "../../hooks/useImport";
import { countOf, KIND_LABELS, readinessOf } from "../../lib/imports";
import { formatNumber } from "../../lib/text";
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
  const { file, options, preview, busy, error } = draft;
  const [chosen, setChosen] = useState<ImportOutcome>();
  const tabs = IMPORT_OUTCOMES.map((value) => ({ value, count: preview ? countOf(preview, value) : 0 }))
    .filter(({ count }) => count > 0)
    .map((tab) => ({ ...tab, label: `${OUTCOMES[tab.value].label} · ${formatNumber(tab.count)}` }));
  const tab = tabs.find(({ value }) => value === chosen) ?? tabs[0];
  const lines = (preview?.lines ?? [])
    .map((line, index) => ({ ...line, key: String(index) }))
    .filter(({ outcome }) => outcome === tab?.value);
  const isReady = preview && error === undefined && readinessOf(preview) === "ready";

  return (
    <ListScreen
      title="Import"
      subtitle={KIND_LABELS[kind]}
      actions={<IconButton label="Start over" icon="close" onPress={flow.reset} />}
      items={lines}
      keyOf={(line) => line.key}
      renderItem={({ row, noun, outcome, title, detail }) => (
        <Row
          icon={ICONS[noun]}
          tone={OUTCOMES[outcome].tone}
          title={title}
          trailing={
            <Text variant="small" tone="muted">
              Row {row}
            </Text>
          }
        >
          {detail ? (
            <Text variant="caption" tone="secondary">
              {detail}
            </Text>
          ) : null}
        </Row>
      )}
      empty={busy && !preview && <Skeleton shapes={["row", "card", "row"]} />}
      end={
        tab &&
        tab.count > lines.length && (
          <Text tone="muted" className="text-center">
            And {formatNumber(tab.count - lines.length)} more.
          </Text>
        )
      }
      footer={
        (error !== undefined && preview && <ErrorBanner error={error} retry={flow.retry} />) ||
        (isReady && <Button size="main" icon="checkmark" label="Save import" busy={busy} onPress={flow.save} />)
      }
    >
      <Row
        icon="document-text"
        title={file.name}
        action={<Button variant="soft" size="small" label="Choose again" onPress={flow.pickFile} />}
      />
      {preview ? (
        <>
          <ImportFindings preview={preview} options={options} onAnswer={flow.adjust} />
          <ColumnMatches
            kind={kind}
            columns={preview.columns}
            chosen={options.columns}
            onChange={(columns) => flow.adjust({ columns })}
          />
        </>
      ) : (
        <ErrorBanner error={error} retry={flow.retry} />
      )}
      {tab && (
        <Section title="Preview">
          <ChipChoice scrolls label="Show" options={tabs} value={tab.value} onChange={setChosen} />
        </Section>
      )}
    </ListScreen>
  );
}

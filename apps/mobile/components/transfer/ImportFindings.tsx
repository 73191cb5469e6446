import type { ImportOptions, ImportPreview } from "@rollaway/contracts";
import { type ComponentProps, type ReactElement, useState } from "react";
import { describeOutcomes, getImportStatus, type ImportStatus } from "../../lib/imports";
import { counted, formatNumber } from "../../lib/text";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { ChipChoice } from "../ui/Chip";
import { Banner } from "../ui/States";
import { Text } from "../ui/Text";

function getStatusBanner(preview: ImportPreview): ComponentProps<typeof Banner> {
  const summary = describeOutcomes(preview, { added: "Adds", changed: "Changes", skipped: "Leaves out" });
  const banners: Record<ImportStatus, ComponentProps<typeof Banner>> = {
    questions: {
      icon: "help-circle",
      tone: "warning",
      title: "A question first",
      detail: "Answer it to see what will be saved.",
    },
    problems: {
      icon: "alert-circle",
      tone: "danger",
      title: `${counted(preview.problemCount, "problem")} to fix first`,
      detail: "Correct the columns below, or fix the file and choose it again. Nothing has been saved.",
    },
    nothingNew: {
      icon: "checkmark-circle",
      tone: "info",
      title: "Nothing new",
      detail: summary || "The academy already has everything in this file.",
    },
    ready: { icon: "checkmark-circle", tone: "accent", title: "Ready to import", detail: summary },
  };
  return banners[getImportStatus(preview)];
}

/** A mismatched column causes a problem in every row. A short list keeps the column editor below it reachable. */
const COLLAPSED_PROBLEM_COUNT = 4;

function Problems({ problems, problemCount }: ImportPreview): ReactElement {
  const [isExpanded, setExpanded] = useState(false);
  const visible = isExpanded ? problems : problems.slice(0, COLLAPSED_PROBLEM_COUNT);
  return (
    <Card role="group" aria-label="Problems">
      {visible.map(({ message }) => (
        <Text key={message} selectable>
          {message}
        </Text>
      ))}
      {visible.length < problems.length ? (
        <Button variant="soft" size="small" label="Show more problems" onPress={() => setExpanded(true)} />
      ) : (
        problemCount > visible.length && (
          <Text tone="muted">And {formatNumber(problemCount - visible.length)} more.</Text>
        )
      )}
    </Card>
  );
}

interface ImportFindingsProps {
  preview: ImportPreview;
  options: ImportOptions;
  onAnswer(answer: ImportOptions): void;
}

/** The import's status, with the questions and problems that block it. */
export function ImportFindings({ preview, options, onAnswer }: ImportFindingsProps): ReactElement {
  return (
    <>
      <Banner {...getStatusBanner(preview)} />
      {preview.questions.map(({ name, text, choices, answer }) => (
        <Card key={name}>
          <Text variant="row">{text}</Text>
          <ChipChoice
            label={text}
            options={choices}
            value={options[name] ?? answer}
            onChange={(value) => onAnswer({ [name]: value })}
          />
        </Card>
      ))}
      {preview.problemCount > 0 && <Problems {...preview} />}
    </>
  );
}

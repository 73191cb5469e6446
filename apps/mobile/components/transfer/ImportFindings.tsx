import type { ImportOptions, ImportPreview } from "@rollaway/contracts";
import { type ComponentProps, type ReactElement, useState } from "react";
import { listOf, type Readiness, readinessOf } from "../../lib/imports";
import { counted, formatNumber } from "../../lib/text";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { ChipChoice } from "../ui/Chip";
import { Banner } from "../ui/States";
import { Text } from "../ui/Text";

function verdictOn(preview: ImportPreview): ComponentProps<typeof Banner> {
  const verbs = { added: "Adds", changed: "Changes", skipped: "Leaves out" } as const;
  const effects = (["added", "changed", "skipped"] as const)
    .filter((outcome) => listOf(preview, outcome))
    .map((outcome) => `${verbs[outcome]} ${listOf(preview, outcome)}.`)
    .join(" ");
  const verdicts: Record<Readiness, ComponentProps<typeof Banner>> = {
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
      detail: effects || "The academy already has everything in this file.",
    },
    ready: { icon: "checkmark-circle", tone: "accent", title: "Ready to import", detail: effects },
  };
  return verdicts[readinessOf(preview)];
}

/** A wrongly matched column makes a problem of every row, and the columns must stay in reach below them. */
const PROBLEMS_AT_FIRST = 4;

function Problems({ problems, problemCount }: ImportPreview): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? problems : problems.slice(0, PROBLEMS_AT_FIRST);
  return (
    <Card role="group" aria-label="Problems">
      {shown.map(({ message }) => (
        <Text key={message} selectable>
          {message}
        </Text>
      ))}
      {shown.length < problems.length ? (
        <Button variant="soft" size="small" label="Show more problems" onPress={() => setShowsAll(true)} />
      ) : (
        problemCount > shown.length && <Text tone="muted">And {formatNumber(problemCount - shown.length)} more.</Text>
      )}
    </Card>
  );
}

interface ImportFindingsProps {
  preview: ImportPreview;
  options: ImportOptions;
  onAnswer(answer: ImportOptions): void;
}

/** Whether the file can be saved, and the questions and problems in its way. */
export function ImportFindings({ preview, options, onAnswer }: ImportFindingsProps): ReactElement {
  return (
    <>
      <Banner {...verdictOn(preview)} />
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

import { endpoints, type ImportKind, MAX_IMPORT_ROWS } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useAction } from "../../hooks/useAction";
import { useServices } from "../../hooks/useServices";
import { KIND_LABELS } from "../../lib/imports";
import { formatNumber } from "../../lib/text";
import { Screen } from "../navigation/Screen";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { optionsFrom } from "../ui/Chip";
import { CheckRow } from "../ui/Choice";
import type { IconName } from "../ui/Icon";
import { Heading, Text } from "../ui/Text";

const KINDS: Record<ImportKind, { icon: IconName; detail: string; instructions: string }> = {
  roster: {
    icon: "people",
    detail: "Athletes and their parents",
    instructions:
      "One athlete a row. A name is enough; birth year or date, stance, groups and two parents with their e-mail addresses are optional. Nobody is invited until you say so.",
  },
  curriculum: {
    icon: "layers",
    detail: "Disciplines, levels and skills",
    instructions:
      "One skill a row, in teaching order, with its discipline and level. A description and a mastery threshold are optional.",
  },
  states: {
    icon: "ribbon",
    detail: "Where each athlete stands today",
    instructions:
      "An athlete, a skill and a state on each row: learning, consistent or mastered. Bring in the roster and the curriculum first.",
  },
  results: {
    icon: "trophy",
    detail: "Placings and scores",
    instructions:
      "A competition, its date and an athlete on each row. Placing, score, notes, discipline, location and field size are optional.",
  },
};

interface ImportStartProps {
  kind: ImportKind;
  onChangeKind(kind: ImportKind): void;
  onPickFile(): void;
}

export function ImportStart({ kind, onChangeKind, onPickFile }: ImportStartProps): ReactElement {
  const { documents, apiUrl } = useServices();
  const { run } = useAction();
  const templateUrl = apiUrl + endpoints.getImportTemplate.path.replace(":kind", kind);
  return (
    <Screen
      title="Import"
      footer={<Button size="main" icon="document-attach" label="Choose a file" onPress={onPickFile} />}
    >
      <Card>
        <View role="radiogroup" aria-label="What to import" className="gap-1">
          {optionsFrom(KIND_LABELS).map(({ value, label }) => (
            <CheckRow
              key={value}
              single
              icon={KINDS[value].icon}
              title={label}
              detail={KINDS[value].detail}
              checked={value === kind}
              onChange={() => onChangeKind(value)}
            />
          ))}
        </View>
      </Card>
      <Card>
        <Heading>Your spreadsheet</Heading>
        <Text tone="secondary">{KINDS[kind].instructions}</Text>
        <Text variant="caption" tone="muted">
          CSV or Excel (.xlsx), up to 5 MB and {formatNumber(MAX_IMPORT_ROWS)} rows. You see a preview before anything
          is saved.
        </Text>
        <Button
          variant="soft"
          icon="download-outline"
          label="Download a template"
          onPress={() => run(() => documents.downloadFile(templateUrl))}
        />
      </Card>
    </Screen>
  );
}

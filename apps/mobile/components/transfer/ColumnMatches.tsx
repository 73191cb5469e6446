import { IMPORT_FIELDS, type ImportColumn, type ImportKind, NO_FIELD } from "@rollaway/contracts";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { withColumnField } from "../../lib/imports";
import { Card, Section } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { PickerSheet } from "../ui/PickerSheet";
import { Pill } from "../ui/Pill";
import { Row } from "../ui/Row";

interface ColumnMatchesProps {
  kind: ImportKind;
  columns: ImportColumn[];
  /** Corrections that the server may not have answered yet. */
  chosen?: string;
  onChange(columns: string): void;
}

/** Each column of the file, with the field that it goes into. */
export function ColumnMatches({ kind, columns: matched, chosen, onChange }: ColumnMatchesProps): ReactElement {
  const [editing, setEditing] = useState<number>();
  const labels: Record<string, string> = { [NO_FIELD]: "Not imported", ...IMPORT_FIELDS[kind] };
  const fields = chosen?.split(",");
  const columns = matched.map((column, index) => ({ ...column, index, field: fields?.[index] ?? column.field }));
  const edited = columns.find(({ index }) => index === editing);
  return (
    <Section title="Columns">
      <Card>
        <View className="-my-2">
          {columns.map(({ index, header, example, field }) => (
            <Row
              key={index}
              bare
              title={header}
              detail={example}
              onPress={() => setEditing(index)}
              trailing={
                <>
                  <Pill label={labels[field] ?? field} tone={field === NO_FIELD ? "muted" : "accent"} />
                  <Icon name="chevron-down" tone="muted" size={18} />
                </>
              }
            />
          ))}
        </View>
      </Card>
      {edited && (
        <PickerSheet
          title={`What is in “${edited.header}”?`}
          options={Object.entries(labels).map(([id, title]) => ({ id, title }))}
          empty=""
          chosenIds={[edited.field]}
          onPick={(field) => onChange(withColumnField(columns, edited.index, field))}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Section>
  );
}

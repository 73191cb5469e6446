import { IMPORT_FIELDS, type ImportColumn, type ImportKind, NO_FIELD } from "@rollaway/contracts";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { assignColumnField } from "../../lib/imports";
import { Card, Section } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { PickerSheet } from "../ui/PickerSheet";
import { Pill } from "../ui/Pill";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";

interface ColumnMatchesProps {
  kind: ImportKind;
  columns: ImportColumn[];
  /** The admin's corrections. They override `columns` while the next preview is pending. */
  columnsOption?: string;
  onChange(columns: string): void;
}

/** Each column of the file, with the field that it goes into. */
export function ColumnMatches({ kind, columns: matched, columnsOption, onChange }: ColumnMatchesProps): ReactElement {
  const [editedIndex, setEditedIndex] = useState<number>();
  const labels: Record<string, string> = { [NO_FIELD]: "Not imported", ...IMPORT_FIELDS[kind] };
  const fields = columnsOption?.split(",");
  const columns = matched.map((column, index) => ({ ...column, index, field: fields?.[index] ?? column.field }));
  const edited = columns.find(({ index }) => index === editedIndex);
  return (
    <Section title="Columns">
      <Card>
        <View className="-my-2 gap-1">
          {columns.map(({ index, header, example, field }) => (
            <Row
              key={index}
              bare
              title={header}
              onPress={() => setEditedIndex(index)}
              trailing={
                <>
                  <View className="max-w-[45%]">
                    <Pill label={labels[field] ?? field} tone={field === NO_FIELD ? "muted" : "accent"} />
                  </View>
                  <Icon name="chevron-down" tone="muted" size={18} />
                </>
              }
            >
              <Text variant="caption" tone="secondary" numberOfLines={1}>
                {example || "Empty"}
              </Text>
            </Row>
          ))}
        </View>
      </Card>
      {edited && (
        <PickerSheet
          title={`What is in “${edited.header}”?`}
          options={Object.entries(labels).map(([id, title]) => ({ id, title }))}
          empty=""
          chosenIds={[edited.field]}
          onPick={(field) => onChange(assignColumnField(columns, edited.index, field))}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </Section>
  );
}

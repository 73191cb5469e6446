import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { toggled } from "../../lib/lists";
import { matchesSearch } from "../../lib/text";
import { Button } from "./Button";
import { CheckRow } from "./Choice";
import { SearchField } from "./Input";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

const SEARCH_FROM = 8;

interface PickerOption {
  id: string;
  title: string;
  detail?: string;
  /** Neighbours with the same heading stand under it. */
  heading?: string;
  disabled?: boolean;
}

export interface PickerProps {
  title: string;
  chosenIds?: readonly string[];
  /** Picks one, and closes. */
  onPick?(id: string): void;
  /** Picks any number. */
  onChange?(ids: string[]): void;
  onClose(): void;
}

interface PickerSheetProps extends PickerProps {
  options: readonly PickerOption[];
  /** What to say when there is nothing to pick. */
  empty: string;
}

export function PickerSheet({
  title,
  options,
  empty,
  chosenIds = [],
  onPick,
  onChange,
  onClose,
}: PickerSheetProps): ReactElement {
  const [search, setSearch] = useState("");
  const isLong = options.length >= SEARCH_FROM;
  const shown = search
    ? options.filter((option) => matchesSearch([option.title, option.detail, option.heading].join(" "), search))
    : options;

  const choose = (id: string): void => {
    if (onPick) onClose();
    onPick?.(id);
    onChange?.(toggled(chosenIds, id));
  };

  const renderOption = ({ id, heading, ...option }: PickerOption, index: number): ReactElement => (
    <View key={isLong ? undefined : id}>
      {heading && heading !== shown[index - 1]?.heading ? (
        <Text variant="label" tone="muted" className="pt-3">
          {heading}
        </Text>
      ) : null}
      <CheckRow {...option} single={!onChange} checked={chosenIds.includes(id)} onChange={() => choose(id)} />
    </View>
  );

  return (
    <Sheet title={title} onClose={onClose} tall={isLong}>
      {isLong && <SearchField label="Search" value={search} onChange={setSearch} />}
      {shown.length === 0 && (
        <Text tone="secondary" className="py-4 text-center">
          {search ? `Nothing matches “${search}”.` : empty}
        </Text>
      )}
      {isLong ? (
        <FlashList
          data={shown}
          keyExtractor={(option) => option.id}
          renderItem={({ item, index }) => renderOption(item, index)}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        />
      ) : (
        <View>{shown.map(renderOption)}</View>
      )}
      {onChange && <Button label="Done" onPress={onClose} />}
    </Sheet>
  );
}

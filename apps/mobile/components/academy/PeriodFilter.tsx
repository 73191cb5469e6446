import { dayRangeSchema } from "@rollaway/contracts";
import { type DayRange, formatDayRange, isSameRange, type Term } from "@rollaway/progress";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useAppForm } from "../../hooks/useAppForm";
import { usePeriodPresets } from "../../hooks/usePeriod";
import { Chip } from "../ui/Chip";
import { MomentField } from "../ui/Field";
import { PickerSheet } from "../ui/PickerSheet";
import { Sheet } from "../ui/Sheet";
import { Submit } from "../ui/Submit";

const CUSTOM_RANGE_OPTION = { id: "custom", title: "Other dates", detail: "Choose the first and last day" };

interface PeriodFilterProps {
  value: Term;
  onChange(range: DayRange): void;
}

function CustomRangeSheet({ value, onChange, onClose }: PeriodFilterProps & { onClose(): void }): ReactElement {
  const form = useAppForm(dayRangeSchema, value, (range) => {
    onChange(range);
    onClose();
  });
  return (
    <Sheet title={CUSTOM_RANGE_OPTION.title} onClose={onClose}>
      <View className="flex-row gap-2">
        <MomentField control={form.control} name="from" label="First day" mode="date" className="flex-1" />
        <MomentField control={form.control} name="to" label="Last day" mode="date" className="flex-1" />
      </View>
      <Submit form={form} label="Show these dates" />
    </Sheet>
  );
}

export function PeriodFilter({ value, onChange }: PeriodFilterProps): ReactElement {
  const presets = usePeriodPresets().map((preset, index) => ({ ...preset, id: String(index) }));
  const options = presets.map((preset) => ({ id: preset.id, title: preset.name, detail: formatDayRange(preset) }));
  const selected = presets.find((preset) => isSameRange(preset, value)) ?? CUSTOM_RANGE_OPTION;
  const [openSheet, setOpenSheet] = useState<"presets" | "custom">();
  const closeSheet = (): void => setOpenSheet(undefined);

  function selectOption(id: string): void {
    const preset = presets.find((option) => option.id === id);
    if (preset) onChange({ from: preset.from, to: preset.to });
    else setOpenSheet("custom");
  }

  return (
    <>
      <Chip
        icon="calendar-outline"
        label={value.name}
        aria-label={`Period, ${value.name}`}
        onPress={() => setOpenSheet("presets")}
      />
      {openSheet === "presets" && (
        <PickerSheet
          title="Period"
          empty=""
          options={[...options, CUSTOM_RANGE_OPTION]}
          chosenIds={[selected.id]}
          onClose={closeSheet}
          onPick={selectOption}
        />
      )}
      {openSheet === "custom" && <CustomRangeSheet value={value} onChange={onChange} onClose={closeSheet} />}
    </>
  );
}

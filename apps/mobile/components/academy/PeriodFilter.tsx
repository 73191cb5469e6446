import { dayRangeSchema } from "@rollaway/contracts";
import { type DayRange, daysEnding, formatDayRange, RECENT_DAYS, ROLLING_DAYS, type Term } from "@rollaway/progress";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useAppForm } from "../../hooks/useAppForm";
import { useCalendar } from "../../hooks/useCalendar";
import { useTerms } from "../../hooks/useTerms";
import { Chip } from "../ui/Chip";
import { MomentField } from "../ui/Field";
import { PickerSheet } from "../ui/PickerSheet";
import { Sheet } from "../ui/Sheet";
import { Submit } from "../ui/Submit";

const SPANS = [RECENT_DAYS, ROLLING_DAYS, 365];
const OTHER_DATES = { id: "other", title: "Other dates", detail: "Choose the first and last day" };

interface PeriodFilterProps {
  value: Term;
  onChange(period: Term): void;
}

function idOf({ from, to, name }: Term): string {
  return from + to + name;
}

function DatesSheet({ value, onChange, onClose }: PeriodFilterProps & { onClose(): void }): ReactElement {
  const form = useAppForm(dayRangeSchema, value, (range: DayRange) => {
    onChange({ ...range, name: formatDayRange(range) });
    onClose();
  });
  return (
    <Sheet title={OTHER_DATES.title} onClose={onClose}>
      <View className="flex-row gap-2">
        <MomentField control={form.control} name="from" label="First day" mode="date" className="flex-1" />
        <MomentField control={form.control} name="to" label="Last day" mode="date" className="flex-1" />
      </View>
      <Submit form={form} label="Show these dates" />
    </Sheet>
  );
}

/** Chooses a term, the last so many days, or any two dates. */
export function PeriodFilter({ value, onChange }: PeriodFilterProps): ReactElement {
  const { today } = useCalendar();
  const { current, past } = useTerms();
  const [open, setOpen] = useState<"periods" | "dates">();
  const close = (): void => setOpen(undefined);
  const periods = [
    current,
    ...SPANS.map((days) => ({ ...daysEnding(today, days), name: `Last ${days} days` })),
    ...past,
  ];
  const periodWith = (id: string): Term | undefined => periods.find((period) => idOf(period) === id);
  return (
    <>
      <Chip
        icon="calendar-outline"
        label={value.name}
        aria-label={`Period, ${value.name}`}
        onPress={() => setOpen("periods")}
      />
      {open === "periods" && (
        <PickerSheet
          title="Period"
          empty=""
          options={[
            ...periods.map((period) => ({ id: idOf(period), title: period.name, detail: formatDayRange(period) })),
            OTHER_DATES,
          ]}
          chosenIds={[periodWith(idOf(value)) ? idOf(value) : OTHER_DATES.id]}
          onClose={close}
          onPick={(id) => {
            const period = periodWith(id);
            if (period) onChange(period);
            else setOpen("dates");
          }}
        />
      )}
      {open === "dates" && <DatesSheet value={value} onChange={onChange} onClose={close} />}
    </>
  );
}

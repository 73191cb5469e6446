import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format, parse } from "date-fns";
import type { ReactElement } from "react";
import { Platform, View } from "react-native";
import { usePalette } from "../../theme/palette";
import { Press } from "./Press";
import { Text } from "./Text";

export interface MomentInputProps {
  label: string;
  mode: "date" | "time";
  /** `2027-01-09` or `10:30`: what a calendar or a wall clock shows, in no particular zone. */
  value: string;
  onChange(value: string): void;
}

const STORED = { date: "yyyy-MM-dd", time: "HH:mm" };
const SHOWN = { date: "EEE d MMM yyyy", time: "HH:mm" };
// No zone changes its clocks on this day, so every time of day exists.
const PLAIN_DAY = new Date(2001, 0, 15);
const FRAME = "min-h-13 justify-center rounded-field bg-field";

export function MomentInput({ label, mode, value, onChange }: MomentInputProps): ReactElement {
  const { accent } = usePalette();
  const picker = {
    mode,
    value: value ? parse(value, STORED[mode], PLAIN_DAY) : new Date(),
    onValueChange: (_event: unknown, picked: Date) => onChange(format(picked, STORED[mode])),
  };
  if (Platform.OS === "ios") {
    return (
      <View className={`${FRAME} items-start px-1`}>
        <DateTimePicker {...picker} display="compact" accentColor={accent} accessibilityLabel={label} />
      </View>
    );
  }
  const shown = format(picker.value, SHOWN[mode]);
  return (
    <Press
      aria-label={`${label}, ${shown}`}
      className={`${FRAME} px-4`}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
    >
      <Text variant="lead">{shown}</Text>
    </Press>
  );
}

import { useIsFocused } from "@react-navigation/native";
import { selectTables } from "../store/selectors";
import type { Tables } from "../store/tables";
import { useAppSelector } from "./useStore";

/** Like `useTables`, but keeps its last value while the screen is covered, so a tap in the logger doesn't re-render it. */
export function useFocusedTables(): Tables {
  const isFocused = useIsFocused();
  return useAppSelector(selectTables, (previous, next) => !isFocused || previous === next);
}

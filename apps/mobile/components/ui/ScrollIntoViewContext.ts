import { createContext } from "react";
import type { View } from "react-native";

/** Scrolls the enclosing screen to `target`. Undefined in a sheet, which renders outside its screen. */
export const ScrollIntoViewContext = createContext<((target: View) => void) | undefined>(undefined);

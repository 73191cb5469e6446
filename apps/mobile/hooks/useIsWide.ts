import { useWindowDimensions } from "react-native";

/** Tailwind's `lg`, so classes and code agree on when the tab bar becomes a side rail. */
const WIDE_FROM = 1024;

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}

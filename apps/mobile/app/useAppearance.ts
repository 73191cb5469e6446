import { useUniwind } from "uniwind";

export function useAppearance(): string {
  return useUniwind().theme;
}

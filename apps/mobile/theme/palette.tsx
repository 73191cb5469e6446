import { createContext, type ReactElement, type ReactNode, useContext, useMemo } from "react";
import { useCSSVariable } from "uniwind";

const COLOR_NAMES = [
  "page",
  "card",
  "field",
  "ink",
  "secondary",
  "muted",
  "accent",
  "on-accent",
  "accent-soft",
  "danger",
  "warning",
  "info",
  "divider",
  "track",
] as const;
const VARIABLES = COLOR_NAMES.map((name) => `--color-${name}`);

export type Palette = Record<(typeof COLOR_NAMES)[number], string>;

const PaletteContext = createContext({} as Palette);

export function PaletteProvider({ children }: { children: ReactNode }): ReactElement {
  const values = useCSSVariable(VARIABLES);
  const palette = useMemo(
    () => Object.fromEntries(COLOR_NAMES.map((name, index) => [name, values[index]])) as Palette,
    [values],
  );
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

/** The tokens of `global.css`, for props that take a colour rather than a class. */
export function usePalette(): Palette {
  return useContext(PaletteContext);
}

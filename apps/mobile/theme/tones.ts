export const TEXT_TONES = {
  ink: "text-ink",
  secondary: "text-secondary",
  muted: "text-muted",
  accent: "text-accent",
  "on-accent": "text-on-accent",
  danger: "text-danger",
  warning: "text-warning",
  info: "text-info",
  /** Over video, which is dark in both themes. */
  white: "text-white",
};
export type Tone = keyof typeof TEXT_TONES;

/** The ground that text of the same tone stands on. */
export const SOFT_GROUNDS = {
  muted: "bg-field",
  accent: "bg-accent-soft",
  danger: "bg-danger-soft",
  warning: "bg-warning-soft",
  info: "bg-info-soft",
};
export type SoftTone = keyof typeof SOFT_GROUNDS;

import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { tv } from "tailwind-variants/lite";
import { usePalette } from "../../theme/palette";
import { Icon, type IconName } from "./Icon";
import { Press, type PressProps } from "./Press";
import { Text } from "./Text";

const button = tv({
  base: "flex-row items-center justify-center gap-2 rounded-full",
  variants: {
    variant: { solid: "bg-accent", soft: "bg-accent-soft", ghost: "", danger: "bg-danger-soft", plain: "bg-card" },
    size: { small: "min-h-11 px-4", regular: "min-h-12 px-5 py-2", main: "min-h-14 px-6 py-2", icon: "size-11" },
  },
});

const TONES = { solid: "on-accent", soft: "accent", ghost: "accent", danger: "danger", plain: "ink" } as const;

interface ButtonProps extends PressProps {
  label: string;
  icon?: IconName;
  variant?: keyof typeof TONES;
  /** `main` is a screen's one main action. */
  size?: "small" | "regular" | "main";
  busy?: boolean;
}

export function Button({
  label,
  icon,
  variant = "solid",
  size = "regular",
  busy,
  disabled,
  className,
  ...press
}: ButtonProps): ReactElement {
  const tone = TONES[variant];
  const palette = usePalette();
  return (
    <Press aria-busy={busy} disabled={disabled || busy} className={button({ variant, size, className })} {...press}>
      {busy ? <ActivityIndicator aria-hidden color={palette[tone]} /> : icon && <Icon name={icon} tone={tone} />}
      <Text variant={size === "small" ? "strong" : "row"} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Press>
  );
}

type IconButtonProps = Omit<ButtonProps, "size" | "busy"> & { icon: IconName };

export function IconButton({ label, icon, variant = "plain", className, ...press }: IconButtonProps): ReactElement {
  return (
    <Press aria-label={label} className={button({ variant, size: "icon", className })} {...press}>
      <Icon name={icon} tone={variant === "ghost" ? "secondary" : TONES[variant]} size={22} />
    </Press>
  );
}

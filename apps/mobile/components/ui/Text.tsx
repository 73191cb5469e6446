import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { tv, type VariantProps } from "tailwind-variants/lite";
import { TEXT_TONES } from "../../theme/tones";

const text = tv({
  variants: {
    variant: {
      hero: "font-outfit-bold text-[38px] leading-[46px]",
      title: "font-outfit-extrabold text-[28px] leading-[34px]",
      stat: "font-outfit-bold text-[28px] tabular-nums leading-[34px]",
      heading: "font-outfit-bold text-[22px] leading-[28px]",
      section: "font-outfit-bold text-[18px] leading-[24px]",
      row: "font-outfit-bold text-[16px] leading-[22px]",
      lead: "font-outfit text-[16px] leading-[22px]",
      body: "font-outfit text-[14px] leading-[20px]",
      strong: "font-outfit-bold text-[14px] leading-[20px]",
      caption: "font-outfit text-[13px] leading-[18px]",
      small: "font-outfit-medium text-[12px] leading-[16px]",
      label: "font-outfit-bold text-[12px] uppercase leading-[16px] tracking-[0.6px]",
    },
    tone: TEXT_TONES,
  },
  defaultVariants: { variant: "body", tone: "ink" },
});

type TextProps = NativeTextProps & VariantProps<typeof text>;

export function Text({ variant, tone, className, ...props }: TextProps): ReactElement {
  return <NativeText maxFontSizeMultiplier={2} className={text({ variant, tone, className })} {...props} />;
}

export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }): ReactElement {
  return <Text role="heading" aria-level={level} variant="section" {...props} />;
}

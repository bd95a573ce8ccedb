import type { Palette, Tone } from "@yacht-charter/theme";
import type { ReactElement } from "react";
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native";
import { fonts } from "./fonts";
import { usePalette } from "./styles";

export type Ink = "text" | "muted" | "accent" | "onAccent" | "onHero" | Tone;

const isTone = (colors: Palette, ink: Ink): ink is Tone => ink in colors.tones;

export function inkColor(colors: Palette, ink: Ink): string {
  return isTone(colors, ink) ? colors.tones[ink].text : colors[ink];
}

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  /** Captions and labels are muted unless told otherwise. */
  color?: Ink;
  strong?: boolean;
  /** Figures of equal width, for money. */
  tabular?: boolean;
  /** For invoice numbers and references. */
  mono?: boolean;
  align?: "center" | "right";
}

export function Text({
  variant = "body",
  color,
  strong,
  tabular,
  mono,
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const quiet = variant === "caption" || variant === "label";
  return (
    <NativeText
      {...props}
      style={[
        variants[variant],
        {
          color: inkColor(usePalette(), color ?? (quiet ? "muted" : "text")),
          textAlign: align,
        },
        strong && faces.strong,
        tabular && faces.tabular,
        mono && faces.mono,
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create({
  display: {
    fontFamily: fonts.semibold,
    fontSize: 32,
    lineHeight: 40,
    letterSpacing: -0.5,
    fontVariant: ["tabular-nums"],
  },
  title: {
    fontFamily: fonts.bold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.3,
  },
  figure: {
    fontFamily: fonts.semibold,
    fontSize: 19,
    lineHeight: 26,
    fontVariant: ["tabular-nums"],
  },
  heading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: "uppercase",
  },
});

const faces = StyleSheet.create({
  strong: { fontFamily: fonts.semibold },
  tabular: { fontVariant: ["tabular-nums"] },
  mono: { fontFamily: fonts.mono },
});

import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from "react-native";

import { useTheme } from "./theme";
import { type ColorName, TEXT_VARIANTS, type TextVariant } from "./tokens";

/** Text at this size or above is already large, and enlarging it further would break words. */
const MAX_ENLARGED_FONT_SIZE = 26;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function getTextStyle(variant: TextVariant, textScale: number): TextStyle {
  const style = TEXT_VARIANTS[variant];
  const scale = Math.min(textScale, Math.max(1, MAX_ENLARGED_FONT_SIZE / style.fontSize));
  return { ...style, fontSize: style.fontSize * scale, lineHeight: style.lineHeight * scale };
}

export function Text({ variant = "body", color, isCentered, style, ...props }: TextProps): ReactNode {
  const { colors, textScale } = useTheme();
  const defaultColor = variant === "secondary" || variant === "label" ? "secondaryText" : "text";
  return (
    <NativeText
      style={[
        getTextStyle(variant, textScale),
        // The default alignment would move a right-to-left title away from the rest of its row.
        { color: colors[color ?? defaultColor], textAlign: isCentered ? "center" : "left" },
        style,
      ]}
      {...props}
    />
  );
}

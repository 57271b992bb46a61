import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useTheme } from "./theme";
import { RADIUS, SPACING } from "./tokens";

const DIVIDER_WIDTH = 1;

/** The layout of a row in a Card, with its divider. Use it for a custom row. */
export function useRowStyle(): StyleProp<ViewStyle> {
  const { colors } = useTheme();
  return [styles.row, { backgroundColor: colors.card, borderTopColor: colors.divider }];
}

interface CardProps {
  children: ReactNode;
  /** In a virtualized list each row is its own Card, and only the first and last have rounded corners. */
  isFirst?: boolean;
  isLast?: boolean;
}

/** Holds rows. Each row draws a divider above itself, and the card clips the first. */
export function Card({ children, isFirst = true, isLast = true }: CardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.card }, isFirst && styles.top, isLast && styles.bottom]}
    >
      <View style={isFirst && styles.clippedDivider}>{children}</View>
    </View>
  );
}

/** Holds free-form content, such as a chart, with an inset. */
export function PaddedCard({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.padded, { backgroundColor: colors.card }, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { overflow: "hidden" },
  top: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  bottom: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  clippedDivider: { marginTop: -DIVIDER_WIDTH },
  padded: { borderRadius: RADIUS.card, padding: SPACING.lg, gap: SPACING.md },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderTopWidth: DIVIDER_WIDTH,
  },
});

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "./Text";
import { useTheme } from "./theme";
import { RADIUS, SPACING } from "./tokens";

/** `progress` is between 0 and 1. */
export function ProgressBar({ label, progress }: { label: string; progress: number }): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <Text variant="secondary">{label}</Text>
      <View style={[styles.bar, { backgroundColor: colors.fill }]}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  bar: { height: 6, borderRadius: RADIUS.pill },
});

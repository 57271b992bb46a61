import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "./Text";
import { useTheme } from "./theme";
import { RADIUS, type Tone, TONE_COLORS } from "./tokens";

export function Badge({ label, tone = "neutral" }: { label: string; tone?: Tone }): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text variant="badge" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: 7, paddingVertical: 2, borderRadius: RADIUS.badge },
});

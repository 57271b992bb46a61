import { type ReactNode, useDeferredValue, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { scorePassword } from "@/domain/audit/passwordStrength";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";
import { RADIUS, SPACING } from "@/ui/tokens";

/** Indexed by StrengthScore. */
const LEVELS = [
  { name: "veryWeak", color: "danger" },
  { name: "weak", color: "danger" },
  { name: "fair", color: "warning" },
  { name: "strong", color: "success" },
  { name: "veryStrong", color: "success" },
] as const;

/** Renders nothing for an empty `password`. */
export function PasswordStrengthMeter({ password }: { password: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // The screen and each keystroke render before the password is scored.
  const scoredPassword = useDeferredValue(password, "");
  const score = useMemo(() => (scoredPassword ? scorePassword(scoredPassword) : null), [scoredPassword]);
  if (!password) return null;

  // Until the first score is ready the meter is empty, so that the layout does not shift.
  const level = score === null ? null : LEVELS[score];
  const levelLabel = level ? t(`security.strength.${level.name}`) : t("common.loading");
  const getSegmentColor = (segmentIndex: number): string =>
    score !== null && segmentIndex <= score ? colors[LEVELS[score].color] : colors.fill;
  return (
    <View accessible aria-label={t("security.strength.label", { level: levelLabel })} style={styles.meter}>
      <View style={styles.segments}>
        {LEVELS.map(({ name }, segmentIndex) => (
          <View key={name} style={[styles.segment, { backgroundColor: getSegmentColor(segmentIndex) }]} />
        ))}
      </View>
      <Text variant="secondary" color={level?.color} style={styles.label}>
        {levelLabel}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  segments: { flex: 1, flexDirection: "row", gap: SPACING.xs },
  segment: { flex: 1, height: 5, borderRadius: RADIUS.pill },
  label: { minWidth: 72, textAlign: "right" },
});

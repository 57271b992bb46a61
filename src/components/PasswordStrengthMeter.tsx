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
  if (score === null) return null;

  const { name, color } = LEVELS[score];
  const levelLabel = t(`security.strength.${name}`);
  return (
    <View accessible aria-label={t("security.strength.label", { level: levelLabel })} style={styles.meter}>
      <View style={styles.segments}>
        {LEVELS.map((level, levelIndex) => (
          <View
            key={level.name}
            style={[styles.segment, { backgroundColor: levelIndex <= score ? colors[color] : colors.fill }]}
          />
        ))}
      </View>
      <Text variant="secondary" color={color} style={styles.label}>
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

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FINDING_STYLES } from "@/components/findingStyles";
import { type AuditReport, countFinding, type Finding } from "@/domain/audit/auditReport";
import { useFormatLocale } from "@/hooks/useDateFormat";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";
import { IconTile } from "@/ui/Tile";
import { RADIUS, SPACING } from "@/ui/tokens";
import { Touchable } from "@/ui/Touchable";
import { useIsNarrowLayout } from "@/ui/useIsNarrowLayout";

const TILE_FINDINGS: Finding[] = ["reused", "weak", "old", "breached"];

interface FindingTileProps {
  finding: Finding;
  /** Null when nothing was found but not every password has been checked. */
  count: number | null;
  isSelected: boolean;
  onPress: () => void;
}

function FindingTile({ finding, count, isSelected, onPress }: FindingTileProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const locale = useFormatLocale();
  const isNarrow = useIsNarrowLayout();
  const { icon, tone } = FINDING_STYLES[finding];
  const name = t(`security.findings.${finding}.name`);
  const value = count === null ? t("security.notChecked") : count.toLocaleString(locale);
  const nameText = <Text variant="strong">{name}</Text>;
  return (
    <Touchable
      aria-label={t("security.tileLabel", { finding: name, value })}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.tile,
        isNarrow && styles.fullWidth,
        { backgroundColor: colors.card, borderColor: isSelected ? colors.primary : colors.card },
      ]}
    >
      <View style={styles.countRow}>
        <IconTile icon={icon} tone={count ? tone : "neutral"} />
        <View style={styles.labels}>
          {isNarrow && nameText}
          {count === null && (
            <Text variant="secondary" style={!isNarrow && styles.count}>
              {value}
            </Text>
          )}
        </View>
        {count !== null && (
          <Text variant="title" style={styles.count}>
            {value}
          </Text>
        )}
      </View>
      {!isNarrow && nameText}
    </Touchable>
  );
}

interface FindingTilesProps {
  report: AuditReport;
  selectedFinding: Finding | null;
  onSelect: (finding: Finding | null) => void;
}

/** Pressing a tile selects its finding, and pressing it again clears the selection. */
export function FindingTiles({ report, selectedFinding, onSelect }: FindingTilesProps): ReactNode {
  return (
    <View style={styles.grid}>
      {TILE_FINDINGS.map((finding) => (
        <FindingTile
          key={finding}
          finding={finding}
          count={countFinding(report, finding)}
          isSelected={finding === selectedFinding}
          onPress={() => onSelect(finding === selectedFinding ? null : finding)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: "40%",
    justifyContent: "space-between",
    gap: SPACING.sm,
    padding: 10,
    borderWidth: 2,
    borderRadius: RADIUS.card,
  },
  fullWidth: { flexBasis: "100%" },
  countRow: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  labels: { flex: 1 },
  count: { paddingRight: SPACING.xs, textAlign: "right" },
});

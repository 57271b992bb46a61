import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PaddedCard } from "@/ui/Card";
import { Text } from "@/ui/Text";
import { IconTile } from "@/ui/Tile";
import { SPACING } from "@/ui/tokens";

import { BENEFIT_ICONS } from "./benefitIcons";

const BENEFITS = ["unlimited", "sync", "export", "noAds"] as const;

export function Benefits(): ReactNode {
  const { t } = useTranslation();
  return (
    <PaddedCard>
      {BENEFITS.map((benefit) => (
        <View key={benefit} style={styles.row}>
          <IconTile icon={BENEFIT_ICONS[benefit]} tone="accent" size={32} />
          <Text style={styles.label}>{t(`premium.benefits.${benefit}`)}</Text>
        </View>
      ))}
    </PaddedCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  label: { flex: 1 },
});

import ChartColumnIcon from "lucide-react-native/icons/chart-column";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatPercent } from "@/domain/subscriptions/amount";
import type { Totals } from "@/domain/subscriptions/totals";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useFormatLocale } from "@/hooks/useDateFormat";
import { useSubscriptionFormat } from "@/hooks/useSubscriptionFormat";
import { Card } from "@/ui/Card";
import { ColorDot } from "@/ui/ColorDot";
import { Icon } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";
import { SPACING } from "@/ui/tokens";

import { PieChart, type PieSlice } from "./PieChart";
import { Statistic } from "./Statistic";

interface LabeledSlice extends PieSlice {
  name: string;
  amountText: string;
}

function LegendRow({ slice: { name, color, share, amountText } }: { slice: LabeledSlice }): ReactNode {
  const percentText = formatPercent(share, useFormatLocale());
  return (
    <View accessible aria-label={`${name}, ${percentText}, ${amountText}`} style={styles.legendRow}>
      <View style={styles.legendName}>
        <ColorDot color={color} />
        <Text numberOfLines={2} style={styles.shrinking}>
          {name}
        </Text>
        <Text variant="secondary">{percentText}</Text>
      </View>
      <Text variant="control" style={styles.legendAmount}>
        {amountText}
      </Text>
    </View>
  );
}

export function TotalsCard({ totals }: { totals: Totals }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { formatAmount } = useSubscriptionFormat();
  const slices = totals.categoryCosts.map(({ category, monthlyCost, share }) => ({
    id: category?.id ?? "none",
    name: category?.name ?? t("categories.none"),
    color: category?.color ?? colors.control,
    amountText: formatAmount(monthlyCost),
    share,
  }));
  return (
    <Card>
      <View style={styles.content}>
        <View style={styles.summary}>
          <View style={styles.statistics}>
            <Statistic
              variant="total"
              label={t("subscriptions.totals.monthly")}
              value={formatAmount(totals.monthlyCost)}
            />
            <Statistic label={t("subscriptions.totals.yearly")} value={formatAmount(totals.yearlyCost)} />
          </View>
          {slices.length > 0 && <PieChart label={t("subscriptions.totals.chart")} slices={slices} />}
        </View>
        {slices.map((slice) => (
          <LegendRow key={slice.id} slice={slice} />
        ))}
        {totals.trialMonthlyCost.gt(0) && (
          <Text variant="secondary">
            {t("subscriptions.totals.trials", { amount: formatAmount(totals.trialMonthlyCost) })}
          </Text>
        )}
      </View>
      <ListRow
        hasChevron
        title={t("subscriptions.forecast.open")}
        leading={<Icon icon={ChartColumnIcon} />}
        onPress={() => navigation.navigate("Forecast")}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, gap: SPACING.sm },
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  statistics: { flexGrow: 1, flexShrink: 1, gap: SPACING.sm },
  legendRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.md },
  legendAmount: { marginLeft: "auto" },
  legendName: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: "55%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
  },
  shrinking: { flexShrink: 1 },
});

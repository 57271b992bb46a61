import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { formatWholeAmount } from "@/domain/subscriptions/amount";
import type { ForecastMonth } from "@/domain/subscriptions/forecast";
import { useFormatLocale } from "@/hooks/useDateFormat";
import { useSubscriptionFormat } from "@/hooks/useSubscriptionFormat";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";
import { RADIUS, SPACING, TEXT_VARIANTS } from "@/ui/tokens";
import { Touchable } from "@/ui/Touchable";

import { useMonthFormat } from "./useMonthFormat";

/** Twelve bars side by side would each be narrower than a touch target. */
const BARS_PER_ROW = 6;
const BAR_WIDTH = 24;
const BAR_RADIUS = 5;
const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 3;

interface ForecastChartProps {
  months: ForecastMonth[];
  selectedMonth: ForecastMonth | undefined;
  onSelect: (month: ForecastMonth) => void;
}

/** Keeps its size at every text size, since a column cannot grow. The list below repeats it in scalable text. */
function BarLabel({ text, isSelected }: { text: string; isSelected: boolean }): ReactNode {
  return (
    <Text
      color={isSelected ? "accent" : "secondaryText"}
      allowFontScaling={false}
      adjustsFontSizeToFit
      numberOfLines={1}
      style={TEXT_VARIANTS.badge}
    >
      {text}
    </Text>
  );
}

export function ForecastChart({ months, selectedMonth, onSelect }: ForecastChartProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const locale = useFormatLocale();
  const { formatAmount } = useSubscriptionFormat();
  const { formatMonth, formatShortMonth } = useMonthFormat();
  const maxTotal = Math.max(...months.map((month) => month.total.toNumber()));

  function renderBar(month: ForecastMonth): ReactNode {
    const isSelected = month === selectedMonth;
    const share = maxTotal > 0 ? month.total.toNumber() / maxTotal : 0;
    const height = Math.max(MIN_BAR_HEIGHT, Math.round(share * MAX_BAR_HEIGHT));
    return (
      <Touchable
        key={month.startDate}
        role="radio"
        aria-checked={isSelected}
        aria-label={`${formatMonth(month.startDate)}, ${formatAmount(month.total)}`}
        onPress={() => onSelect(month)}
        style={[styles.column, isSelected && { backgroundColor: colors.accentTint }]}
      >
        <BarLabel text={formatWholeAmount(month.total, locale)} isSelected={isSelected} />
        <Svg width={BAR_WIDTH} height={height}>
          <Rect
            width={BAR_WIDTH}
            height={height}
            rx={BAR_RADIUS}
            fill={share > 0 ? colors.accent : colors.control}
          />
        </Svg>
        <BarLabel text={formatShortMonth(month.startDate)} isSelected={isSelected} />
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={t("subscriptions.forecast.chart")} style={styles.chart}>
      <View style={styles.row}>{months.slice(0, BARS_PER_ROW).map(renderBar)}</View>
      <View style={styles.row}>{months.slice(BARS_PER_ROW).map(renderBar)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.sm, marginHorizontal: -SPACING.sm },
  row: { flexDirection: "row", justifyContent: "center" },
  column: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    gap: SPACING.xs,
    paddingVertical: 6,
    borderRadius: RADIUS.tile,
  },
});

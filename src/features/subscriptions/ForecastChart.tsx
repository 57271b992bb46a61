import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Rect } from "react-native-svg";

import type { ForecastMonth } from "@/domain/subscriptions/forecast";
import { useSubscriptionFormat } from "@/hooks/useSubscriptionFormat";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";
import { RADIUS, SPACING, TEXT_VARIANTS } from "@/ui/tokens";

import { useMonthFormat } from "./useMonthFormat";

const BAR_WIDTH = 16;
const BAR_RADIUS = 4;
const MAX_BAR_HEIGHT = 120;
const MIN_BAR_HEIGHT = 3;
/** Keeps a contrast of 3:1 against the card in both themes. */
const UNSELECTED_BAR_OPACITY = 0.6;
/** In most languages a month's name is wider than one column. */
const COLUMNS_PER_LABEL = 2;
/** A shorter horizontal movement is left to the scroll view. */
const MIN_DRAG_DISTANCE = 10;

export interface MonthSelectionProps {
  months: ForecastMonth[];
  selectedIndex: number;
  onSelect: (monthIndex: number) => void;
}

function Bar({ label, share, isSelected }: { label: string; share: number; isSelected: boolean }): ReactNode {
  const { colors } = useTheme();
  const height = Math.max(MIN_BAR_HEIGHT, Math.round(share * MAX_BAR_HEIGHT));
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.column, isSelected && { backgroundColor: colors.accentTint }]}
    >
      <Svg width={BAR_WIDTH} height={height}>
        <Rect
          width={BAR_WIDTH}
          height={height}
          rx={Math.min(BAR_RADIUS, height / 2)}
          fill={colors.accent}
          opacity={isSelected ? 1 : UNSELECTED_BAR_OPACITY}
        />
      </Svg>
    </View>
  );
}

/** A column is narrower than a touch target, so the whole chart takes taps and drags. */
export function ForecastChart({ months, selectedIndex, onSelect }: MonthSelectionProps): ReactNode {
  const { formatAmount } = useSubscriptionFormat();
  const { formatMonth, formatShortMonth } = useMonthFormat();
  const [chartWidth, setChartWidth] = useState(0);
  const columnWidth = chartWidth / months.length;
  const maxTotal = Math.max(...months.map((month) => month.total.toNumber()));
  const labeledMonths = months.filter((_month, monthIndex) => monthIndex % COLUMNS_PER_LABEL === 0);

  function selectColumn({ x }: { x: number }): void {
    const monthIndex = Math.floor(x / columnWidth);
    if (months[monthIndex] && monthIndex !== selectedIndex) onSelect(monthIndex);
  }

  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE]).onUpdate(selectColumn),
    Gesture.Tap().runOnJS(true).maxDistance(MIN_DRAG_DISTANCE).onStart(selectColumn),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setChartWidth(nativeEvent.layout.width)}
        style={styles.chart}
      >
        <View style={styles.row}>
          {months.map(({ startDate, total }, monthIndex) => (
            <Bar
              key={startDate}
              label={`${formatMonth(startDate)}, ${formatAmount(total)}`}
              share={maxTotal > 0 ? total.toNumber() / maxTotal : 0}
              isSelected={monthIndex === selectedIndex}
            />
          ))}
        </View>
        <View aria-hidden style={[styles.row, { right: columnWidth / 2 }]}>
          {labeledMonths.map(({ startDate }) => (
            <Text
              key={startDate}
              isCentered
              color="secondaryText"
              allowFontScaling={false}
              numberOfLines={1}
              style={styles.label}
            >
              {formatShortMonth(startDate)}
            </Text>
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs, marginHorizontal: -SPACING.xs },
  row: { flexDirection: "row" },
  column: {
    flex: 1,
    height: MAX_BAR_HEIGHT + 2 * SPACING.xs,
    alignItems: "center",
    justifyContent: "flex-end",
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.badge,
  },
  // A fixed size, since a column cannot grow with the text size.
  label: { ...TEXT_VARIANTS.label, flex: 1 },
});

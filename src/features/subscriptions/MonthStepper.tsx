import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useSubscriptionFormat } from "@/hooks/useSubscriptionFormat";
import { useRowStyle } from "@/ui/Card";
import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";
import { SPACING, TOUCH_TARGET_SIZE } from "@/ui/tokens";

import type { MonthSelectionProps } from "./ForecastChart";
import { useMonthFormat } from "./useMonthFormat";

/** The row below the forecast's chart: the selected month's total, with previous and next buttons. */
export function MonthStepper({ months, selectedIndex, onSelect }: MonthSelectionProps): ReactNode {
  const { t } = useTranslation();
  const rowStyle = useRowStyle();
  const { formatAmount } = useSubscriptionFormat();
  const { formatMonth } = useMonthFormat();
  const month = months[selectedIndex];
  if (!month) return null;
  return (
    <View style={[rowStyle, styles.row]}>
      <View style={styles.button}>
        {selectedIndex > 0 && (
          <IconButton
            icon={ChevronLeftIcon}
            label={t("subscriptions.forecast.previousMonth")}
            onPress={() => onSelect(selectedIndex - 1)}
          />
        )}
      </View>
      <View accessible role="heading" aria-live="polite" style={styles.summary}>
        <Text variant="secondary" isCentered>
          {formatMonth(month.startDate)}
        </Text>
        <Text variant="strong" isCentered adjustsFontSizeToFit numberOfLines={1}>
          {formatAmount(month.total)}
        </Text>
      </View>
      <View style={styles.button}>
        {selectedIndex < months.length - 1 && (
          <IconButton
            icon={ChevronRightIcon}
            label={t("subscriptions.forecast.nextMonth")}
            onPress={() => onSelect(selectedIndex + 1)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs },
  button: { width: TOUCH_TARGET_SIZE },
  summary: { flex: 1 },
});

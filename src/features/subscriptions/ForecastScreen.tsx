import { selectionAsync } from "expo-haptics";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { calculateForecast, type Charge, type ForecastMonth } from "@/domain/subscriptions/forecast";
import { useStores } from "@/hooks/appContext";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useSubscriptionFormat } from "@/hooks/useSubscriptionFormat";
import { useToday } from "@/hooks/useToday";
import type { ScreenProps } from "@/routes";
import { Card, PaddedCard } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { ListScreenLayout } from "@/ui/ListScreenLayout";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/tokens";

import { ForecastChart } from "./ForecastChart";
import { Price } from "./Price";
import { MissingRateBanner, RateDateNote } from "./RateNotices";
import { Statistic } from "./Statistic";
import { SubscriptionIcon } from "./SubscriptionIcon";
import { useConversion } from "./useConversion";
import { useMonthFormat } from "./useMonthFormat";

function ChargeRow({ charge: { subscription, date, amount } }: { charge: Charge }): ReactNode {
  const navigation = useAppNavigation();
  const { formatDate } = useDateFormat();
  return (
    <ListRow
      isTruncated
      title={subscription.name}
      subtitle={formatDate(date)}
      leading={<SubscriptionIcon subscription={subscription} />}
      value={<Price amount={amount} currency={subscription.currency} />}
      onPress={() => navigation.navigate("SubscriptionDetail", { subscriptionId: subscription.id })}
    />
  );
}

function MonthSummary({ month }: { month: ForecastMonth }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useSubscriptionFormat();
  const { formatMonth } = useMonthFormat();
  return (
    <>
      <View style={styles.monthHeading}>
        <Text role="heading" variant="section">
          {formatMonth(month.startDate)}
        </Text>
        <Text variant="strong">{formatAmount(month.total)}</Text>
      </View>
      {month.charges.length === 0 && (
        <Card>
          <ListRow title={t("subscriptions.forecast.noCharges")} titleColor="secondaryText" />
        </Card>
      )}
    </>
  );
}

export function ForecastScreen({ navigation }: ScreenProps<"Forecast">): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const conversion = useConversion();
  const { formatDate } = useDateFormat();
  const { formatAmount } = useSubscriptionFormat();
  const subscriptions = useStore(useStores().vault, (state) => state.subscriptions);
  const forecast = useMemo(
    () => calculateForecast(subscriptions, conversion, today),
    [subscriptions, conversion, today],
  );
  const [selectedStartDate, setSelectedStartDate] = useState<string>();
  const selectedMonth =
    forecast.months.find((month) => month.startDate === selectedStartDate) ?? forecast.months[0];
  const charges = selectedMonth?.charges ?? [];

  function selectMonth(month: ForecastMonth): void {
    void selectionAsync();
    setSelectedStartDate(month.startDate);
  }

  return (
    <ListScreenLayout
      title={t("subscriptions.forecast.title")}
      onBack={() => navigation.goBack()}
      listHeader={
        <>
          <PaddedCard>
            <Statistic
              variant="total"
              label={t("subscriptions.forecast.total", { date: formatDate(forecast.endDate) })}
              value={formatAmount(forecast.total)}
            />
            <ForecastChart months={forecast.months} selectedMonth={selectedMonth} onSelect={selectMonth} />
          </PaddedCard>
          <MissingRateBanner unconvertedCount={forecast.unconvertedCount} />
          {selectedMonth && <MonthSummary month={selectedMonth} />}
        </>
      }
      data={charges}
      keyExtractor={({ subscription, date }) => `${subscription.id} ${date}`}
      renderItem={({ item: charge, index }) => (
        <Card isFirst={index === 0} isLast={index === charges.length - 1}>
          <ChargeRow charge={charge} />
        </Card>
      )}
      listFooter={<RateDateNote />}
    />
  );
}

const styles = StyleSheet.create({
  monthHeading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACING.md,
    paddingTop: SPACING.sm,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
  },
});

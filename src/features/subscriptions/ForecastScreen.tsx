import { selectionAsync } from "expo-haptics";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { calculateForecast, type Charge } from "@/domain/subscriptions/forecast";
import { useStores } from "@/hooks/appContext";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useSubscriptionFormat } from "@/hooks/useSubscriptionFormat";
import { useToday } from "@/hooks/useToday";
import type { ScreenProps } from "@/routes";
import { Card } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { ListScreenLayout } from "@/ui/ListScreenLayout";
import { SPACING } from "@/ui/tokens";

import { ForecastChart } from "./ForecastChart";
import { MonthStepper } from "./MonthStepper";
import { Price } from "./Price";
import { MissingRateBanner, RateDateNote } from "./RateNotices";
import { Statistic } from "./Statistic";
import { SubscriptionIcon } from "./SubscriptionIcon";
import { useConversion } from "./useConversion";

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
  const [selectedIndex, setSelectedIndex] = useState(0);
  const charges = forecast.months[selectedIndex]?.charges ?? [];

  function selectMonth(monthIndex: number): void {
    void selectionAsync();
    setSelectedIndex(monthIndex);
  }

  return (
    <ListScreenLayout
      title={t("subscriptions.forecast.title")}
      onBack={() => navigation.goBack()}
      listHeader={
        <>
          <Card>
            <View style={styles.summary}>
              <Statistic
                variant="total"
                label={t("subscriptions.forecast.total", { date: formatDate(forecast.endDate) })}
                value={formatAmount(forecast.total)}
              />
              <ForecastChart months={forecast.months} selectedIndex={selectedIndex} onSelect={selectMonth} />
            </View>
            <MonthStepper months={forecast.months} selectedIndex={selectedIndex} onSelect={selectMonth} />
          </Card>
          <MissingRateBanner unconvertedCount={forecast.unconvertedCount} />
          {charges.length === 0 && (
            <Card>
              <ListRow title={t("subscriptions.forecast.noCharges")} titleColor="secondaryText" />
            </Card>
          )}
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

const styles = StyleSheet.create({ summary: { padding: SPACING.lg, gap: SPACING.md } });

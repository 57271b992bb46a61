import type Big from "big.js";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { CurrencyCode } from "@/domain/subscriptions/currency";
import { convertAmount } from "@/domain/subscriptions/exchangeRates";
import { useSubscriptionFormat } from "@/hooks/useSubscriptionFormat";
import { Text } from "@/ui/Text";
import { useIsNarrowLayout } from "@/ui/useIsNarrowLayout";

import { useConversion } from "./useConversion";

interface PriceProps {
  amount: Big | string;
  currency: CurrencyCode;
}

/** A foreign amount in the home currency. */
export function ConvertedAmount({ amount, currency }: PriceProps): ReactNode {
  const { t } = useTranslation();
  const conversion = useConversion();
  const { formatAmount } = useSubscriptionFormat();
  if (currency === conversion.homeCurrency) return null;
  const homeAmount = convertAmount(amount, currency, conversion);
  return (
    <Text variant="secondary" color={homeAmount ? undefined : "warning"}>
      {homeAmount
        ? t("subscriptions.convertedAmount", { amount: formatAmount(homeAmount) })
        : t("subscriptions.rateUnavailable")}
    </Text>
  );
}

/** The value of a list row: the amount as it is charged, over its conversion. */
export function Price({ amount, currency, isMuted }: PriceProps & { isMuted?: boolean }): ReactNode {
  const { formatAmount } = useSubscriptionFormat();
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={isNarrow ? styles.belowTitle : styles.besideTitle}>
      <Text variant={isMuted ? "body" : "strong"} color={isMuted ? "secondaryText" : "text"}>
        {formatAmount(amount, currency)}
      </Text>
      <ConvertedAmount amount={amount} currency={currency} />
    </View>
  );
}

const styles = StyleSheet.create({
  belowTitle: { width: "100%" },
  besideTitle: { flexShrink: 1, alignItems: "flex-end" },
});

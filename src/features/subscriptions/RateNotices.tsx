import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useServices, useStores } from "@/hooks/appContext";
import { useDateFormat } from "@/hooks/useDateFormat";
import { Banner } from "@/ui/Banner";
import { Text } from "@/ui/Text";

import { useConversion } from "./useConversion";

export function MissingRateBanner({ unconvertedCount }: { unconvertedCount: number }): ReactNode {
  const { t } = useTranslation();
  const { apiUrl } = useServices();
  const { rates } = useStores();
  const isRefreshing = useStore(rates, (state) => state.isRefreshing);
  if (unconvertedCount === 0) return null;
  const retryAction = {
    label: t(isRefreshing ? "subscriptions.rates.refreshing" : "common.tryAgain"),
    onPress: () => void rates.refreshRates(),
  };
  return (
    <Banner
      tone="warning"
      message={t("subscriptions.rates.missing", { count: unconvertedCount })}
      action={apiUrl === null ? undefined : retryAction}
    />
  );
}

/** Dates the rates, if any subscription is converted with them. */
export function RateDateNote(): ReactNode {
  const { t } = useTranslation();
  const { rates, vault } = useStores();
  const { formatDate } = useDateFormat();
  const { homeCurrency } = useConversion();
  const fetchedAt = useStore(rates, (state) => state.cache?.fetchedAt);
  const hasForeignCurrency = useStore(vault, (state) =>
    state.subscriptions.some(({ currency }) => currency !== homeCurrency),
  );
  if (!fetchedAt || !hasForeignCurrency) return null;
  return (
    <Text variant="secondary" isCentered>
      {t("subscriptions.rates.date", { currency: homeCurrency, date: formatDate(Date.parse(fetchedAt)) })}
    </Text>
  );
}

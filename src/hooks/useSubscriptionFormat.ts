import type Big from "big.js";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { formatMoney } from "@/domain/subscriptions/amount";
import type { CurrencyCode } from "@/domain/subscriptions/currency";
import type { BilledStatus, SubscriptionStatus } from "@/domain/subscriptions/status";

import { useStores } from "./appContext";
import { useDateFormat, useFormatLocale } from "./useDateFormat";

/** A later renewal is shown by its date. */
const MAX_COUNTDOWN_DAY_COUNT = 31;

interface SubscriptionFormat {
  /** `currency` defaults to the home currency. */
  formatAmount: (amount: Big | string, currency?: CurrencyCode) => string;
  formatStatus: (status: SubscriptionStatus) => string;
  formatReminder: (remindDaysBefore: number) => string;
}

export function useSubscriptionFormat(): SubscriptionFormat {
  const { t } = useTranslation();
  const locale = useFormatLocale();
  const { formatDate } = useDateFormat();
  const homeCurrency = useStore(useStores().settings, (state) => state.homeCurrency);

  function formatRenewal({ nextRenewal, remainingDayCount, isInTrial }: BilledStatus): string {
    const keyPrefix = isInTrial ? "subscriptions.status.trial" : "subscriptions.status.renewal";
    if (remainingDayCount === 0) return t("subscriptions.status.renewal.today");
    if (remainingDayCount === 1) return t(`${keyPrefix}.tomorrow`);
    return remainingDayCount <= MAX_COUNTDOWN_DAY_COUNT
      ? t(`${keyPrefix}.inDays`, { count: remainingDayCount })
      : t(`${keyPrefix}.onDate`, { date: formatDate(nextRenewal) });
  }

  return {
    formatAmount: (amount, currency = homeCurrency) => formatMoney(amount, currency, locale),
    formatStatus(status) {
      if (status.state === "billed") return formatRenewal(status);
      if (status.state === "inactive") return t("subscriptions.status.inactive");
      return t(`subscriptions.status.${status.state}`, { date: formatDate(status.date) });
    },
    formatReminder: (count) =>
      count === 0 ? t("subscriptions.remindOnTheDay") : t("subscriptions.remindDaysBefore", { count }),
  };
}

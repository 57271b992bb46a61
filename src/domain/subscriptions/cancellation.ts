import Big from "big.js";

import { type Conversion, convertAmount } from "./exchangeRates";
import { CYCLES_PER_YEAR, getPriceOn, sumAmounts } from "./prices";
import { addCycles, findNextRenewal, listRenewalDates } from "./renewals";
import type { Subscription } from "./subscription";

export const RESUMPTION_CHANGES = { active: true, cancellationDate: null } satisfies Partial<Subscription>;

export function getCancellationChanges(today: string): Partial<Subscription> {
  return { active: false, cancellationDate: today };
}

/** The charges that cancelling avoids in a year, at the price of the next one, in the subscription's currency. */
export function getYearlySaving(subscription: Subscription, today: string): Big {
  const resumedSubscription = { ...subscription, ...RESUMPTION_CHANGES };
  const nextRenewal = findNextRenewal(resumedSubscription, today) ?? today;
  const avoidedDates = listRenewalDates(
    resumedSubscription,
    nextRenewal,
    addCycles(nextRenewal, "yearly", 1),
  );
  const chargeCount = Math.min(avoidedDates.length, CYCLES_PER_YEAR[subscription.cycle]);
  return new Big(getPriceOn(subscription, nextRenewal)).times(chargeCount);
}

/** Of all cancelled subscriptions, in the home currency. */
export function sumYearlySavings(subscriptions: Subscription[], conversion: Conversion, today: string): Big {
  return sumAmounts(
    subscriptions
      .filter((subscription) => subscription.cancellationDate)
      .map((subscription) =>
        convertAmount(getYearlySaving(subscription, today), subscription.currency, conversion),
      ),
  );
}

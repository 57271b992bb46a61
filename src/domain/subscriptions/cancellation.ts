import type Big from "big.js";

import { type Conversion, convertAmount } from "./exchangeRates";
import { getYearlyCost, sumAmounts } from "./prices";
import { findNextRenewal } from "./renewals";
import type { Subscription } from "./subscription";

export const RESUMPTION_CHANGES = { active: true, cancellationDate: null } satisfies Partial<Subscription>;

export function getCancellationChanges(today: string): Partial<Subscription> {
  return { active: false, cancellationDate: today };
}

/** A year at the price of the next charge that cancelling avoids, in the subscription's currency. */
export function getYearlySaving(subscription: Subscription, today: string): Big {
  const avoidedRenewal = findNextRenewal({ ...subscription, active: true }, today);
  return getYearlyCost(subscription, avoidedRenewal ?? today);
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

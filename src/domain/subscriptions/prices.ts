import Big from "big.js";

import type { Subscription } from "./subscription";

const MONTHS_PER_YEAR = 12;
export const CYCLES_PER_YEAR = { weekly: 52, monthly: 12, quarterly: 4, yearly: 1 } as const;

export interface PricePeriod {
  amount: string;
  /** Null for the first price. */
  effectiveDate: string | null;
  status: "past" | "current" | "upcoming";
}

export function getPriceOn({ amount, priceChanges = [] }: Subscription, date: string): string {
  let price = amount;
  for (const change of priceChanges) if (change.effectiveDate <= date) price = change.amount;
  return price;
}

/** A year of charges at the price in effect on `date`, in the subscription's currency. */
export function getYearlyCost(subscription: Subscription, date: string): Big {
  return new Big(getPriceOn(subscription, date)).times(CYCLES_PER_YEAR[subscription.cycle]);
}

/** Monthly costs derive from yearly ones, which are exact for every cycle. */
export function getMonthlyCost(yearlyCost: Big): Big {
  return yearlyCost.div(MONTHS_PER_YEAR);
}

/** Newest first. */
export function listPricePeriods({ amount, priceChanges = [] }: Subscription, today: string): PricePeriod[] {
  const currentIndex = priceChanges.filter((change) => change.effectiveDate <= today).length;
  return [{ amount, effectiveDate: null }, ...priceChanges]
    .map((price, priceIndex): PricePeriod => {
      if (priceIndex === currentIndex) return { ...price, status: "current" };
      return { ...price, status: priceIndex < currentIndex ? "past" : "upcoming" };
    })
    .reverse();
}

/** A null, which stands for an amount without an exchange rate, adds nothing. */
export function sumAmounts(amounts: (Big | null)[]): Big {
  return amounts.reduce<Big>((sum, amount) => (amount ? sum.plus(amount) : sum), new Big(0));
}

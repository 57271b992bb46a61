import type Big from "big.js";

import type { Category } from "../category";
import { type Conversion, convertAmount } from "./exchangeRates";
import { getMonthlyCost, getYearlyCost, sumAmounts } from "./prices";
import { findNextRenewal, isInTrial } from "./renewals";
import type { Subscription } from "./subscription";

export interface CategoryCost {
  /** Undefined for subscriptions whose category is unset, trashed or deleted. */
  category: Category | undefined;
  monthlyCost: Big;
  /** Of the total, between 0 and 1. */
  share: number;
}

/** Amounts are in the home currency and unrounded. */
export interface Totals {
  monthlyCost: Big;
  yearlyCost: Big;
  /** What the running trials will add. It is not part of the other totals. */
  trialMonthlyCost: Big;
  /** Largest first. */
  categoryCosts: CategoryCost[];
  /** How many subscriptions are left out because a rate is missing. */
  unconvertedCount: number;
}

interface SubscriptionCost {
  categoryId: string | null;
  yearlyCost: Big;
}

function listCategoryCosts(costs: SubscriptionCost[], categories: Category[], total: Big): CategoryCost[] {
  const categoriesById = new Map<string | null, Category>(
    categories.map((category) => [category.id, category]),
  );
  const yearlyCosts = new Map<Category | undefined, Big>();
  for (const { categoryId, yearlyCost } of costs) {
    const category = categoriesById.get(categoryId);
    if (yearlyCost.gt(0)) yearlyCosts.set(category, yearlyCost.plus(yearlyCosts.get(category) ?? 0));
  }
  return Array.from(yearlyCosts, ([category, yearlyCost]) => ({
    category,
    monthlyCost: getMonthlyCost(yearlyCost),
    share: yearlyCost.toNumber() / total.toNumber(),
  })).sort((first, second) => second.share - first.share);
}

/** Counts each subscription that will be charged again, at today's price. */
export function calculateTotals(
  subscriptions: Subscription[],
  categories: Category[],
  conversion: Conversion,
  today: string,
): Totals {
  const costs: SubscriptionCost[] = [];
  const trialYearlyCosts: Big[] = [];
  let unconvertedCount = 0;
  for (const subscription of subscriptions) {
    const nextRenewal = findNextRenewal(subscription, today);
    if (!nextRenewal) continue;
    const isTrial = isInTrial(subscription, today);
    const priceDate = isTrial ? nextRenewal : today;
    const yearlyCost = convertAmount(
      getYearlyCost(subscription, priceDate),
      subscription.currency,
      conversion,
    );
    if (!yearlyCost) unconvertedCount += 1;
    else if (isTrial) trialYearlyCosts.push(yearlyCost);
    else costs.push({ categoryId: subscription.categoryId, yearlyCost });
  }
  const yearlyCost = sumAmounts(costs.map((cost) => cost.yearlyCost));
  return {
    monthlyCost: getMonthlyCost(yearlyCost),
    yearlyCost,
    trialMonthlyCost: getMonthlyCost(sumAmounts(trialYearlyCosts)),
    categoryCosts: listCategoryCosts(costs, categories, yearlyCost),
    unconvertedCount,
  };
}

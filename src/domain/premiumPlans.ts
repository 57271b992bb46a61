import Big from "big.js";

export const PLAN_PERIODS = ["yearly", "monthly"] as const;
export type PlanPeriod = (typeof PLAN_PERIODS)[number];

/** The auto-renewing subscriptions in App Store Connect and Play Console. */
export const PRODUCT_IDS = {
  monthly: "app.keydue.premium.monthly",
  yearly: "app.keydue.premium.yearly",
} as const satisfies Record<PlanPeriod, string>;

export interface Product {
  productId: string;
  /** Per billing period, in the currency of the user's store account. */
  price: number;
  /** `price` as the store formats it. */
  displayPrice: string;
}

export interface Plan extends Product {
  period: PlanPeriod;
}

export function getPlanPeriod(productId: string | null): PlanPeriod | undefined {
  return PLAN_PERIODS.find((period) => PRODUCT_IDS[period] === productId);
}

/** Returns the plans that the store sells, in the order of PLAN_PERIODS. */
export function listPlans(products: Product[]): Plan[] {
  return PLAN_PERIODS.flatMap((period) => {
    const product = products.find(({ productId }) => productId === PRODUCT_IDS[period]);
    return product ? { ...product, period } : [];
  });
}

/** Compares the yearly plan with 12 monthly payments. It rounds down, so it never overstates the saving. */
export function calculateYearlySavingPercent(plans: Plan[]): number {
  const monthlyPrice = plans.find(({ period }) => period === "monthly")?.price;
  const yearlyPrice = plans.find(({ period }) => period === "yearly")?.price;
  if (!monthlyPrice || !yearlyPrice) return 0;
  const monthlyTotal = new Big(monthlyPrice).times(12);
  return Math.max(0, Math.floor(monthlyTotal.minus(yearlyPrice).times(100).div(monthlyTotal).toNumber()));
}

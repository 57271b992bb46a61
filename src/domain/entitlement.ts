import { type InferType, number, object, string } from "yup";

import type { Tier } from "./planLimits";
import { getPlanPeriod } from "./premiumPlans";

/** A subscription that the store lists for the user's account. Stores omit expired and refunded ones. */
export interface Purchase {
  productId: string;
  /** "suspended" is paused or on hold after a declined payment. "unverified" failed StoreKit's signature check. */
  state: "purchased" | "pending" | "suspended" | "unverified";
  /** Epoch milliseconds. Only StoreKit reports it. */
  expiresAt: number | null;
}

const INACTIVE_REASONS = ["pending", "suspended"] as const;
export type InactiveReason = (typeof INACTIVE_REASONS)[number];

const cachedEntitlementSchema = object({
  tier: string<Tier>().oneOf(["free", "premium"]).required(),
  /** Null on the free tier. */
  productId: string().nullable().defined(),
  expiresAt: number().nullable().defined(),
  /** Why a subscription that exists does not grant Premium. */
  inactiveReason: string().oneOf(INACTIVE_REASONS).nullable().defined(),
  /** Epoch milliseconds of the store's last answer, or null before the first. */
  lastVerifiedAt: number().nullable().defined(),
}).required();

export type CachedEntitlement = InferType<typeof cachedEntitlementSchema>;
export type Entitlement = Omit<CachedEntitlement, "lastVerifiedAt">;

export const FREE_ENTITLEMENT: Entitlement = {
  tier: "free",
  productId: null,
  expiresAt: null,
  inactiveReason: null,
};

export function isCachedEntitlement(value: unknown): value is CachedEntitlement {
  return cachedEntitlementSchema.isValidSync(value, { strict: true });
}

/**
 * `expiresAt` is not compared with the clock: it is in the past during the store's grace period.
 * Throws when the tier depends on an unverified purchase, which is evidence for neither tier.
 */
export function deriveEntitlement(purchases: Purchase[]): Entitlement {
  const findPurchase = (state: Purchase["state"]): Purchase | undefined =>
    purchases.find((purchase) => purchase.state === state && getPlanPeriod(purchase.productId));

  const activePurchase = findPurchase("purchased");
  if (activePurchase) {
    const { productId, expiresAt } = activePurchase;
    return { tier: "premium", productId, expiresAt, inactiveReason: null };
  }
  const unverifiedPurchase = findPurchase("unverified");
  if (unverifiedPurchase) throw new Error(`purchase of ${unverifiedPurchase.productId} is unverified`);
  return { ...FREE_ENTITLEMENT, inactiveReason: INACTIVE_REASONS.find(findPurchase) ?? null };
}

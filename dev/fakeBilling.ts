import type { Tier } from "@/domain/planLimits";
import type { Billing } from "@/services/billing";
import type { KeyValueStorage } from "@/services/keyValueStorage";

const TIER_KEY = "fakeBillingTier";

export interface FakeBilling extends Billing {
  setTier: (tier: Tier) => Promise<void>;
}

/** `accountStorage` stands for the user's store account, which outlives the app. */
export function createFakeBilling(accountStorage: KeyValueStorage): FakeBilling {
  return {
    getEntitlement: async () => ({
      tier: (await accountStorage.getItem(TIER_KEY)) === "premium" ? "premium" : "free",
    }),
    setTier: (tier) => accountStorage.setItem(TIER_KEY, tier),
  };
}

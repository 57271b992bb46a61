import { deriveEntitlement, type Entitlement, type Purchase } from "@/domain/entitlement";
import type { Tier } from "@/domain/planLimits";
import { type Product, PRODUCT_IDS } from "@/domain/premiumPlans";
import type { Billing } from "@/services/billing";
import type { KeyValueStorage } from "@/services/keyValueStorage";

const PURCHASES_KEY = "fakeBillingPurchases";
const SLOW_RESPONSE_DELAY_MS = 2_000;

/** The prices are invented. */
const PRODUCTS: Product[] = [
  { productId: PRODUCT_IDS.monthly, price: 2.99, displayPrice: "$2.99" },
  { productId: PRODUCT_IDS.yearly, price: 23.99, displayPrice: "$23.99" },
];

/** "slow" and "unreachable" affect every call. "refusing" cancels each purchase, and "pending" leaves it unpaid. */
export const FAKE_BILLING_MODES = ["normal", "slow", "unreachable", "refusing", "pending"] as const;
type FakeBillingMode = (typeof FAKE_BILLING_MODES)[number];

export interface FakeBilling extends Billing {
  /** Sends no purchase update, like a subscription that expires. The app sees it at its next verification. */
  setTier: (tier: Tier) => Promise<void>;
  setMode: (mode: FakeBillingMode) => void;
  /** Changes the state of the account's purchase and sends a purchase update. */
  updatePurchase: (state: Purchase["state"]) => Promise<void>;
}

/** `accountStorage` stands for the user's store account, which outlives the app. */
export function createFakeBilling(accountStorage: KeyValueStorage): FakeBilling {
  const listeners = new Set<() => void>();
  let mode: FakeBillingMode = "normal";

  async function readPurchases(): Promise<Purchase[]> {
    return JSON.parse((await accountStorage.getItem(PURCHASES_KEY)) ?? "[]") as Purchase[];
  }

  function writePurchase(productId: string, state: Purchase["state"]): Promise<void> {
    const purchases: Purchase[] = [{ productId, state, expiresAt: null }];
    return accountStorage.setItem(PURCHASES_KEY, JSON.stringify(purchases));
  }

  async function simulateRequest(): Promise<void> {
    if (mode === "unreachable") throw new Error('billing request failed because mode is "unreachable"');
    if (mode === "slow") await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_DELAY_MS));
  }

  async function getEntitlement(): Promise<Entitlement> {
    await simulateRequest();
    return deriveEntitlement(await readPurchases());
  }

  return {
    legalUrls: { privacy: "https://example.com/privacy", terms: "https://example.com/terms" },
    getEntitlement,
    async getProducts() {
      await simulateRequest();
      return PRODUCTS;
    },
    async purchase(productId) {
      await simulateRequest();
      if (mode === "refusing") return { status: "cancelled" };
      if (mode === "pending") {
        await writePurchase(productId, "pending");
        return { status: "pending" };
      }
      await writePurchase(productId, "purchased");
      return { status: "purchased", entitlement: deriveEntitlement(await readPurchases()) };
    },
    restore: getEntitlement,
    openSubscriptionSettings: simulateRequest,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setTier: (tier) =>
      tier === "premium"
        ? writePurchase(PRODUCT_IDS.yearly, "purchased")
        : accountStorage.removeItem(PURCHASES_KEY),
    setMode(value) {
      mode = value;
    },
    async updatePurchase(state) {
      const [purchase] = await readPurchases();
      await writePurchase(purchase?.productId ?? PRODUCT_IDS.yearly, state);
      for (const listener of listeners) listener();
    },
  };
}

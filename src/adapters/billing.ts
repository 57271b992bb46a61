import { Linking, Platform } from "react-native";

import { deriveEntitlement, type Entitlement } from "@/domain/entitlement";
import { PRODUCT_IDS } from "@/domain/premiumPlans";
import type { Billing, PurchaseResult } from "@/services/billing";

import { KeydueBilling, type NativePurchase } from "../../modules/keydue-billing";

const APP_STORE_SUBSCRIPTIONS_URL = "https://apps.apple.com/account/subscriptions";
const PLAY_SUBSCRIPTIONS_URL = "https://play.google.com/store/account/subscriptions";

/** Google Play refunds a purchase that is not acknowledged within three days. The next verification retries a failure. */
function acknowledgePurchases(purchases: NativePurchase[]): void {
  const purchaseTokens = purchases
    .filter(({ state }) => state === "purchased")
    .flatMap(({ unacknowledgedToken }) => unacknowledgedToken ?? []);
  void Promise.allSettled(purchaseTokens.map((token) => KeydueBilling.acknowledgePurchase(token)));
}

function processPurchases(purchases: NativePurchase[]): Entitlement {
  acknowledgePurchases(purchases);
  return deriveEntitlement(purchases);
}

async function getEntitlement(): Promise<Entitlement> {
  return processPurchases(await KeydueBilling.getPurchases());
}

async function purchaseProduct(productId: string): Promise<PurchaseResult> {
  const { status, purchases } = await KeydueBilling.purchaseProduct(productId);
  if (status === "cancelled" || status === "pending") return { status };
  const entitlement = status === "alreadyOwned" ? await getEntitlement() : processPurchases(purchases);
  if (entitlement.tier === "premium") return { status: "purchased", entitlement };
  if (entitlement.inactiveReason === "pending") return { status: "pending" };
  throw new Error(`purchase of ${productId} has status "${status}" but grants no entitlement`);
}

export const billing: Billing = {
  legalUrls: {
    privacy: process.env.EXPO_PUBLIC_PRIVACY_URL || null,
    terms: process.env.EXPO_PUBLIC_TERMS_URL || null,
  },
  getEntitlement,
  getProducts: () => KeydueBilling.getProducts(Object.values(PRODUCT_IDS)),
  purchase: purchaseProduct,
  async restore() {
    if (Platform.OS === "ios") await KeydueBilling.syncPurchases();
    return getEntitlement();
  },
  async openSubscriptionSettings() {
    await Linking.openURL(Platform.OS === "ios" ? APP_STORE_SUBSCRIPTIONS_URL : PLAY_SUBSCRIPTIONS_URL);
  },
  subscribe(listener) {
    const subscription = KeydueBilling.addListener("onPurchasesUpdated", listener);
    return () => subscription.remove();
  },
};

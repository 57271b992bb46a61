import type { Entitlement } from "@/domain/entitlement";
import type { Product } from "@/domain/premiumPlans";

export type PurchaseResult =
  | { status: "purchased"; entitlement: Entitlement }
  /** Awaits a parent's approval or a slow payment method. A purchase update follows if it completes. */
  | { status: "pending" }
  | { status: "cancelled" };

/** The phone's app store. Every promise rejects when the store is unreachable or reports an error. */
export interface Billing {
  /** The documents that both stores require beside a purchase button. Null in a build without that setting. */
  legalUrls: { privacy: string | null; terms: string | null };
  /** Never shows a dialog. */
  getEntitlement: () => Promise<Entitlement>;
  getProducts: () => Promise<Product[]>;
  /** Shows the store's payment dialog. */
  purchase: (productId: string) => Promise<PurchaseResult>;
  /** Can show the store's sign-in dialog. */
  restore: () => Promise<Entitlement>;
  /** Leaves the app for the store's page that changes or cancels a subscription. */
  openSubscriptionSettings: () => Promise<void>;
  /** Calls `listener` on a purchase update, such as a renewal or an approval. Returns a function that unsubscribes it. */
  subscribe: (listener: () => void) => () => void;
}

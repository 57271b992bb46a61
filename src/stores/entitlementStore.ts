import { createStore } from "zustand/vanilla";

import {
  type CachedEntitlement,
  type Entitlement,
  FREE_ENTITLEMENT,
  isCachedEntitlement,
} from "@/domain/entitlement";
import type { Services } from "@/services";
import type { PurchaseResult } from "@/services/billing";

import type { AutoLock } from "./autoLock";
import { ignoreError, type ReadonlyStore } from "./store";

const ENTITLEMENT_KEY = "entitlement";

export interface EntitlementStore extends ReadonlyStore<CachedEntitlement> {
  /** Reads the cache and starts a verification. Resolves without waiting for the app store. */
  loadEntitlement: () => Promise<void>;
  /** Also runs on foreground and on a purchase update. A failure keeps the last entitlement. */
  verifyEntitlement: () => Promise<void>;
  purchaseProduct: (productId: string) => Promise<PurchaseResult>;
  restorePurchases: () => Promise<Entitlement>;
}

export function createEntitlementStore(
  { appLifecycle, billing, preferences }: Services,
  autoLock: AutoLock,
): EntitlementStore {
  const store = createStore<CachedEntitlement>(() => ({ ...FREE_ENTITLEMENT, lastVerifiedAt: null }));
  // Answers can arrive out of order. Each has a sequence number, and an older one never replaces a newer one.
  let lastSequenceNumber = 0;
  let appliedSequenceNumber = 0;

  function takeSequenceNumber(): number {
    lastSequenceNumber += 1;
    return lastSequenceNumber;
  }

  function applyEntitlement(entitlement: Entitlement, sequenceNumber: number): void {
    if (sequenceNumber < appliedSequenceNumber) return;
    appliedSequenceNumber = sequenceNumber;
    store.setState({ ...entitlement, lastVerifiedAt: Date.now() });
    preferences.setItem(ENTITLEMENT_KEY, JSON.stringify(store.getState())).catch(ignoreError);
  }

  async function loadCache(): Promise<void> {
    const cache: unknown = JSON.parse((await preferences.getItem(ENTITLEMENT_KEY)) ?? "null");
    if (appliedSequenceNumber === 0 && isCachedEntitlement(cache)) store.setState(cache);
  }

  async function verifyEntitlement(): Promise<void> {
    const sequenceNumber = takeSequenceNumber();
    const entitlement = await billing.getEntitlement().catch(() => null);
    if (entitlement) applyEntitlement(entitlement, sequenceNumber);
  }

  appLifecycle.subscribe((visibility) => {
    if (visibility === "active") void verifyEntitlement();
  });
  billing.subscribe(() => void verifyEntitlement());

  return {
    ...store,
    async loadEntitlement() {
      await loadCache().catch(ignoreError);
      void verifyEntitlement();
    },
    verifyEntitlement,
    // Closing a store dialog starts a verification that can still answer "free".
    // So Premium from a purchase or a restore takes its sequence number on completion.
    async purchaseProduct(productId) {
      const result = await autoLock.runWithSystemDialog(() => billing.purchase(productId));
      if (result.status === "purchased") applyEntitlement(result.entitlement, takeSequenceNumber());
      return result;
    },
    async restorePurchases() {
      const startSequenceNumber = takeSequenceNumber();
      const entitlement = await autoLock.runWithSystemDialog(billing.restore);
      applyEntitlement(
        entitlement,
        entitlement.tier === "premium" ? takeSequenceNumber() : startSequenceNumber,
      );
      return entitlement;
    },
  };
}

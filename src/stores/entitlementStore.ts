import { createStore } from "zustand/vanilla";

import type { Tier } from "@/domain/planLimits";
import type { Services } from "@/services";

import type { AutoLock } from "./autoLock";
import { ignoreError, type ReadonlyStore } from "./store";

export interface EntitlementStore extends ReadonlyStore<{ tier: Tier }> {
  /** Resolves without waiting for the app store. */
  loadEntitlement: () => Promise<void>;
  verifyEntitlement: () => Promise<void>;
}

export function createEntitlementStore({ billing }: Services, _autoLock: AutoLock): EntitlementStore {
  const store = createStore<{ tier: Tier }>(() => ({ tier: "free" }));

  async function verifyEntitlement(): Promise<void> {
    store.setState(await billing.getEntitlement());
  }

  return {
    ...store,
    loadEntitlement: async () => void verifyEntitlement().catch(ignoreError),
    verifyEntitlement,
  };
}

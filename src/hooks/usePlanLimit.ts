import { useStore } from "zustand";

import { getRemainingCapacity, type LimitedItemKind } from "@/domain/planLimits";

import { useStores } from "./appContext";
import { useAppNavigation } from "./useAppNavigation";

export function useRemainingCapacity(kind: LimitedItemKind): number {
  const { entitlement, vault } = useStores();
  const tier = useStore(entitlement, (state) => state.tier);
  return useStore(vault, (state) =>
    getRemainingCapacity(tier, kind, (kind === "entry" ? state.entries : state.subscriptions).length),
  );
}

/** Returns a function that calls `addItem`, or opens the upgrade sheet when the free plan is full. */
export function usePlanLimitGuard(kind: LimitedItemKind): (addItem: () => void) => void {
  const navigation = useAppNavigation();
  const remainingCapacity = useRemainingCapacity(kind);
  return (addItem) =>
    remainingCapacity > 0 ? addItem() : navigation.navigate("Premium", { reason: `${kind}Limit` });
}

export type Tier = "free" | "premium";

/** Trashed items do not count. */
export const FREE_ITEM_LIMITS = { entry: 50, subscription: 3 } as const;
export type LimitedItemKind = keyof typeof FREE_ITEM_LIMITS;

/** How many more items of `kind` can be added. Restoring and syncing are never limited. */
export function getRemainingCapacity(tier: Tier, kind: LimitedItemKind, itemCount: number): number {
  return tier === "premium" ? Infinity : Math.max(0, FREE_ITEM_LIMITS[kind] - itemCount);
}

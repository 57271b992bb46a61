import { useSyncExternalStore } from "react";

import type { Item } from "@/domain/item";

import { useStores } from "./appContext";

/** Returns the item, trashed or not. Sync or permanent deletion can make it undefined at any time. */
export function useItem<Expected extends Item = Item>(
  itemId: string | null | undefined,
): Expected | undefined {
  const { vault } = useStores();
  return useSyncExternalStore(vault.subscribe, () =>
    itemId ? (vault.getItem(itemId) as Expected | undefined) : undefined,
  );
}

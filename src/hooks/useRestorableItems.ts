import { useMemo } from "react";
import { useStore } from "zustand";

import type { Item } from "@/domain/item";
import { listRestorableItems } from "@/domain/trash";

import { useStores } from "./appContext";

/** The items that the trash shows. */
export function useRestorableItems(): Item[] {
  const { vault } = useStores();
  const trashedItems = useStore(vault, (state) => state.trashedItems);
  const categories = useStore(vault, (state) => state.categories);
  return useMemo(() => listRestorableItems(trashedItems, categories), [trashedItems, categories]);
}

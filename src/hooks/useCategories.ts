import { useMemo } from "react";
import { useStore } from "zustand";

import type { Category } from "@/domain/category";

import { useStores } from "./appContext";

/** Sorted by name, without trashed categories. */
export function useCategories(itemKind: Category["itemKind"]): Category[] {
  const categories = useStore(useStores().vault, (state) => state.categories);
  return useMemo(
    () => categories.filter((category) => category.itemKind === itemKind),
    [categories, itemKind],
  );
}

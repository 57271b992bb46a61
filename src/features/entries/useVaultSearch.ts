import { useMemo, useState } from "react";

import type { Entry } from "@/domain/entries/entry";
import { ALL_ENTRIES_FILTER, type EntryFilter, filterEntries } from "@/domain/entries/entryFilter";
import { searchEntries } from "@/domain/entries/search";
import { useCategories } from "@/hooks/useCategories";

interface VaultSearch {
  query: string;
  setQuery: (query: string) => void;
  filter: EntryFilter;
  setFilter: (filter: EntryFilter) => void;
  matches: Entry[];
}

export function useVaultSearch(entries: Entry[]): VaultSearch {
  const categories = useCategories("entry");
  const [query, setQuery] = useState("");
  const [selectedFilter, setFilter] = useState(ALL_ENTRIES_FILTER);
  const isCategoryDeleted =
    selectedFilter.kind === "category" && !categories.some(({ id }) => id === selectedFilter.categoryId);
  const filter = isCategoryDeleted ? ALL_ENTRIES_FILTER : selectedFilter;
  const matches = useMemo(
    () => filterEntries(searchEntries(entries, query), filter),
    [entries, filter, query],
  );
  return { query, setQuery, filter, setFilter, matches };
}

import { type Entry, ENTRY_TYPES, type EntryType } from "./entry";

export type EntryFilter =
  | { kind: "all" }
  | { kind: "codes" }
  | { kind: "category"; categoryId: string }
  | { kind: "type"; type: EntryType };

export const ALL_ENTRIES_FILTER: EntryFilter = { kind: "all" };

export function filterEntries(entries: Entry[], filter: EntryFilter): Entry[] {
  switch (filter.kind) {
    case "all":
      return entries;
    case "codes":
      return entries.filter((entry) => entry.totpSecret);
    case "category":
      return entries.filter((entry) => entry.categoryId === filter.categoryId);
    case "type":
      return entries.filter((entry) => entry.type === filter.type);
  }
}

/** The templates in use, or none when there is only one, since its filter would change nothing. */
export function listFilterableTypes(entries: Entry[]): EntryType[] {
  const usedTypes = new Set(entries.map((entry) => entry.type));
  return usedTypes.size > 1 ? ENTRY_TYPES.filter((type) => usedTypes.has(type)) : [];
}

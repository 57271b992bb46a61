import type { Entry } from "@/domain/entries/entry";

export type VaultRow = Entry | { kind: "heading"; id: "favorites" | "otherEntries" };

/** Puts the favorites first, under their own heading. Without favorites there are no headings. */
export function groupByFavorite(entries: Entry[]): VaultRow[] {
  const favorites = entries.filter((entry) => entry.favorite);
  if (favorites.length === 0) return entries;
  const rows: VaultRow[] = [{ kind: "heading", id: "favorites" }, ...favorites];
  const otherEntries = entries.filter((entry) => !entry.favorite);
  return otherEntries.length === 0
    ? rows
    : rows.concat({ kind: "heading", id: "otherEntries" }, otherEntries);
}

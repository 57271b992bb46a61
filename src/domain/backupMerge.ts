import { getEntryKey, getSubscriptionKey } from "./import/duplicates";
import type { Item } from "./item";
import { isTrashed } from "./itemBase";

export interface MergeCounts {
  /** Items that the vault lacks. */
  added: number;
  /** Items of which the vault has a similar copy under another id. */
  duplicated: number;
  /** Items that were moved to the trash after the backup. */
  stillTrashed: number;
}

function getContentKey(item: Item): string {
  if (item.kind === "entry") return getEntryKey(item);
  return item.kind === "subscription" ? getSubscriptionKey(item) : item.id;
}

/** Counts what a merge would do with the untrashed entries and subscriptions among `backupItems`. */
export function countMergeEffects(backupItems: Item[], vaultItems: Item[]): MergeCounts {
  const vaultItemsById = new Map(vaultItems.map((item) => [item.id, item]));
  const backupIds = new Set(backupItems.map((item) => item.id));
  const contentKeys = new Set(
    vaultItems.filter((item) => !isTrashed(item) && !backupIds.has(item.id)).map(getContentKey),
  );
  const counts = { added: 0, duplicated: 0, stillTrashed: 0 };
  for (const item of backupItems) {
    if (item.kind === "category" || isTrashed(item)) continue;
    const vaultItem = vaultItemsById.get(item.id);
    if (!vaultItem) counts[contentKeys.has(getContentKey(item)) ? "duplicated" : "added"] += 1;
    else if (isTrashed(vaultItem) && vaultItem.updatedAt > item.updatedAt) counts.stillTrashed += 1;
  }
  return counts;
}

import { dequal } from "dequal/lite";

import type { Item } from "@/domain/item";
import { isTrashed } from "@/domain/itemBase";

import type { ItemRecord, VaultRecord } from "./record";
import type { VaultTransaction } from "./vaultTransaction";

const COLLECTION = "conflicts";

/** Lists the items that were changed on two phones and whose history has not been opened since. */
export async function listConflictItemIds(transaction: VaultTransaction): Promise<string[]> {
  const itemIds = await transaction.localData.listValues<string>(COLLECTION);
  return itemIds.filter((itemId) => transaction.getCurrentRecord(itemId));
}

export function deleteConflict({ localData }: VaultTransaction, itemId: string): Promise<void> {
  return localData.deleteValue(COLLECTION, itemId);
}

/** Two phones that make the same change write different times. */
function omitSaveTimes(item: Item): object {
  return { ...item, updatedAt: null, passwordChangedAt: null, deletedAt: isTrashed(item) };
}

function isConflictingEdit(first: ItemRecord, second: ItemRecord): boolean {
  return first.parentId === second.parentId && !dequal(omitSaveTimes(first.item), omitSaveTimes(second.item));
}

/** Marks each item where one of `pulledRecords` shares its parent with a different version. */
export async function markConflicts(
  transaction: VaultTransaction,
  pulledRecords: VaultRecord[],
): Promise<void> {
  // A category has no history screen in which to dismiss a conflict.
  const edits = pulledRecords.filter(
    (record): record is ItemRecord =>
      record.item !== null && record.parentId !== null && record.item.kind !== "category",
  );
  const histories = await transaction.readHistories(edits.map((edit) => edit.item.id));
  for (const edit of edits) {
    if (histories.get(edit.item.id)?.some((record) => isConflictingEdit(edit, record))) {
      await transaction.localData.setValue(COLLECTION, edit.item.id, edit.item.id);
    }
  }
}

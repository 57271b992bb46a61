import { mergeDuplicateCategories } from "@/domain/duplicateCategories";

import type { ItemRecord } from "./record";
import type { VaultTransaction } from "./vaultTransaction";

/** Marks the records of a merge, and sorts them before the records of users' saves. */
const MERGE_ID_PREFIX = "00000000-0000-4000";

/** A user's save survives a permanent deletion on a phone that never saw it, but the record of a merge must not. */
async function deleteOrphanedMergeRecords(transaction: VaultTransaction): Promise<void> {
  const rows = await transaction.sql.getAllAsync<{ itemId: string }>(
    `SELECT item_id AS itemId FROM records
     WHERE is_tombstone = 0 AND item_id IN (SELECT item_id FROM records WHERE is_tombstone = 1)
     GROUP BY item_id HAVING SUM(id NOT LIKE ?) = 0`,
    [`${MERGE_ID_PREFIX}%`],
  );
  await transaction.deleteItemsPermanently(rows.map((row) => row.itemId));
}

/** Leaves one category of each name, after a pull or a restore that may have brought a second one. */
export async function saveCategoryMerge(
  transaction: VaultTransaction,
  createUuid: () => string,
): Promise<void> {
  await deleteOrphanedMergeRecords(transaction);
  // The least `(updatedAt, id)` that supersedes the parent, so that an edit on an offline phone wins.
  const records = mergeDuplicateCategories(transaction.listItems(), Date.now()).map((item): ItemRecord => ({
    id: MERGE_ID_PREFIX + createUuid().slice(MERGE_ID_PREFIX.length),
    parentId: transaction.getCurrentRecord(item.id)?.id ?? null,
    item: { ...item, updatedAt: item.updatedAt + 1 },
  }));
  await transaction.mergeRecords(records, { shouldUpload: true });
}

import { mergeDuplicateCategories } from "@/domain/duplicateCategories";
import type { SqlConnection } from "@/services/sqlConnection";

import type { ItemRecord } from "./record";
import { readStoredTypes } from "./recordRepository";
import type { VaultTransaction } from "./vaultTransaction";

/** Marks the records of a merge, and sorts them before the records of users' saves. */
const MERGE_ID_PREFIX = "00000000-0000-4000";

export function isMergeRecord(record: ItemRecord): boolean {
  return record.id.startsWith(MERGE_ID_PREFIX);
}

/** The ids whose tombstone deletes `record`. A merge record is deleted with its parent. */
export function listTombstoneCandidateIds(record: ItemRecord): string[] {
  return isMergeRecord(record) && record.parentId ? [record.id, record.parentId] : [record.id];
}

/** Lists the items that have tombstones and merge records, and no other rows. */
async function listCandidateItemIds(sql: SqlConnection): Promise<string[]> {
  const rows = await sql.getAllAsync<{ itemId: string }>(
    `SELECT item_id AS itemId FROM records
     WHERE is_tombstone = 0 AND item_id IN (SELECT item_id FROM records WHERE is_tombstone = 1)
     GROUP BY item_id HAVING SUM(id NOT LIKE ?) = 0`,
    [`${MERGE_ID_PREFIX}%`],
  );
  return rows.map((row) => row.itemId);
}

/** A parent that is absent, as when its phone could not upload a damaged row, was not deleted. */
async function hasOnlyDeletedParents(sql: SqlConnection, history: ItemRecord[]): Promise<boolean> {
  const recordIds = new Set(history.map((record) => record.id));
  const externalParentIds = history
    .flatMap((record) => record.parentId ?? [])
    .filter((id) => !recordIds.has(id));
  const storedTypes = await readStoredTypes(sql, externalParentIds);
  return externalParentIds.length > 0 && externalParentIds.every((id) => storedTypes.get(id) === "tombstone");
}

/** A user's save survives a permanent deletion on a phone that never saw it, but a merge record must not. */
async function deleteOrphanedMergeRecords(transaction: VaultTransaction): Promise<void> {
  const histories = await transaction.readHistories(await listCandidateItemIds(transaction.sql));
  const orphanedItemIds: string[] = [];
  for (const [itemId, history] of histories) {
    if (await hasOnlyDeletedParents(transaction.sql, history)) orphanedItemIds.push(itemId);
  }
  await transaction.deleteItemsPermanently(orphanedItemIds);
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

import { mergeDuplicateCategories } from "@/domain/duplicateCategories";

import type { ItemRecord } from "./record";
import type { VaultTransaction } from "./vaultTransaction";

const LOWEST_ID_PREFIX = "00000000";

/** Leaves one category of each name, after a pull or a restore that may have brought a second one. */
export async function saveCategoryMerge(
  transaction: VaultTransaction,
  createUuid: () => string,
): Promise<void> {
  // The least `(updatedAt, id)` that supersedes the parent, so that an edit on an offline phone wins.
  const records = mergeDuplicateCategories(transaction.listItems(), Date.now()).map((item): ItemRecord => ({
    id: LOWEST_ID_PREFIX + createUuid().slice(LOWEST_ID_PREFIX.length),
    parentId: transaction.getCurrentRecord(item.id)?.id ?? null,
    item: { ...item, updatedAt: item.updatedAt + 1 },
  }));
  await transaction.mergeRecords(records, { shouldUpload: true });
}

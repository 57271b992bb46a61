import { mergeDuplicateCategories } from "@/domain/duplicateCategories";
import type { ItemRecord } from "@/storage/record";

import type { SyncContext } from "./connection";

/** Leaves one category of each name, after a pull that may have brought a second one. */
export function saveCategoryMerge({ cryptography, runTransaction }: SyncContext): Promise<void> {
  return runTransaction(async (transaction) => {
    const records = mergeDuplicateCategories(transaction.listItems(), Date.now()).map((item): ItemRecord => ({
      id: cryptography.createUuid(),
      parentId: transaction.getCurrentRecord(item.id)?.id ?? null,
      // The earliest time that supersedes the parent, so that an edit on an offline phone wins over this one.
      item: { ...item, updatedAt: item.updatedAt + 1 },
    }));
    await transaction.mergeRecords(records, { shouldUpload: true });
  });
}

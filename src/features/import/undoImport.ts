import { selectUnreferencedIds } from "@/domain/import/importItems";
import type { Vault } from "@/storage/vault";

/**
 * Permanently deletes the items of `importedIds`, except those that were edited or linked to since.
 * Returns the number of entries and subscriptions that it keeps.
 */
export function undoImport(vault: Vault, importedIds: string[]): Promise<number> {
  return vault.runTransaction(async (transaction) => {
    // The record that the import wrote is the only one without a parent.
    const uneditedIds = importedIds.filter((id) => transaction.getCurrentRecord(id)?.parentId === null);
    await transaction.deleteItemsPermanently(selectUnreferencedIds(uneditedIds, transaction.listItems()));
    const keptItems = importedIds.flatMap((id) => transaction.getCurrentRecord(id)?.item ?? []);
    return keptItems.filter((item) => item.kind !== "category").length;
  });
}

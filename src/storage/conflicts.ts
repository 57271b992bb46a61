import type { VaultTransaction } from "./vaultTransaction";

const COLLECTION = "conflicts";

/** Lists the items that were changed on two phones and whose history has not been opened since. */
export function listConflictItemIds({ localData }: VaultTransaction): Promise<string[]> {
  return localData.listValues<string>(COLLECTION);
}

export function deleteConflict({ localData }: VaultTransaction, itemId: string): Promise<void> {
  return localData.deleteValue(COLLECTION, itemId);
}

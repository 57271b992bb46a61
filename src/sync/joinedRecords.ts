import type { Cryptography } from "@/services/cryptography";
import { isMergeRecord, listTombstoneCandidateIds } from "@/storage/categoryMerge";
import { getRecordItemId, type ItemRecord, type VaultRecord } from "@/storage/record";
import type { VaultTransaction } from "@/storage/vaultTransaction";

// Joined records are those that a phone had when it joined a vault. Vaults restored from one backup share record
// ids, so the vault can already hold tombstones for them. Until its first pull completes, the phone keeps them.

const COLLECTION = "sync";
const KEY = "joinedRecordIds";

export function writeJoinedRecordIds({ localData }: VaultTransaction, records: ItemRecord[]): Promise<void> {
  return localData.setValue(COLLECTION, KEY, records.flatMap(listTombstoneCandidateIds));
}

export async function readJoinedRecordIds({ localData }: VaultTransaction): Promise<Set<string>> {
  return new Set(await localData.getValue<string[]>(COLLECTION, KEY));
}

export function deleteJoinedRecordIds({ localData }: VaultTransaction): Promise<void> {
  return localData.deleteValue(COLLECTION, KEY);
}

/**
 * Saves and queues, under a new id, each stored record that one of `tombstones` is about to delete.
 * That includes their items' merge records, which another phone would delete as orphans.
 */
export async function copyDeletedRecords(
  transaction: VaultTransaction,
  cryptography: Cryptography,
  tombstones: VaultRecord[],
): Promise<void> {
  if (tombstones.length === 0) return;
  const deletedIds = new Set(tombstones.map((tombstone) => tombstone.id));
  const histories = await transaction.readHistories(tombstones.map(getRecordItemId));
  const copies = [...histories.values()]
    .flat()
    .filter((record) => deletedIds.has(record.id) || isMergeRecord(record))
    .map((record) => ({ ...record, id: cryptography.createUuid() }));
  await transaction.mergeRecords(copies, { shouldUpload: true });
}

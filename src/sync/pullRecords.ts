import type { Cryptography } from "@/services/cryptography";
import { markConflicts } from "@/storage/conflicts";
import type { RecordCounts } from "@/storage/outbox";
import { getRecordItemId, type RecordCipher, type VaultRecord } from "@/storage/record";
import type { VaultTransaction } from "@/storage/vaultTransaction";

import { decodeUntrustedBase64, type EncryptedRecord } from "./apiResponses";
import { requireConnection, type SyncContext, updateConnection } from "./connection";
import { copyDeletedRecords, deleteJoinedRecordIds, readJoinedRecordIds } from "./joinedRecords";
import type { RecordPage } from "./syncApi";
import { SyncError } from "./syncError";

const RECORD_ID_PATTERN = /^[\da-f-]{36}$/;
/** Each batch awaits SQLite, which lets the UI render. */
const MERGE_BATCH_SIZE = 250;

interface Pull {
  cryptography: Cryptography;
  joinedRecordIds: Set<string>;
  canConflict: (record: VaultRecord) => boolean;
  /** One key for each authentic record or tombstone so far. */
  receivedKeys: Set<string>;
}

interface PullListeners {
  onRecordsStored: () => void;
  /** `progress` is between 0 and 1. A pull of one page reports none. */
  onProgress: (progress: number) => void;
}

/** Drops every record that is not authentic for its id. */
function decryptRecords(cipher: RecordCipher, records: EncryptedRecord[]): VaultRecord[] {
  return records
    .filter(({ id }) => RECORD_ID_PATTERN.test(id))
    .flatMap(({ id, ciphertext }) => cipher.decryptRecord(id, decodeUntrustedBase64(ciphertext)) ?? []);
}

/** The first pull brings every past conflict of the vault. Only those of items that this phone had are new. */
async function createConflictFilter(transaction: VaultTransaction): Promise<Pull["canConflict"]> {
  const { lastSyncAt } = await requireConnection(transaction);
  if (lastSyncAt !== null) return () => true;
  const localItemIds = new Set(transaction.listItems().map((item) => item.id));
  return (record) => localItemIds.has(getRecordItemId(record));
}

/** Returns how many of `records` the vault lacked. */
async function mergeBatch(
  transaction: VaultTransaction,
  pull: Pull,
  records: VaultRecord[],
): Promise<number> {
  const joinedTombstones = records.filter((record) => !record.item && pull.joinedRecordIds.has(record.id));
  await copyDeletedRecords(transaction, pull.cryptography, joinedTombstones);

  const { unsentRecordIds } = await requireConnection(transaction);
  const storedRecords = await transaction.mergeRecords(records, {
    shouldUpload: false,
    damagedRecordIds: unsentRecordIds,
  });
  if (unsentRecordIds.length > 0) {
    const receivedIds = new Set(records.map((record) => record.id));
    await updateConnection(transaction, {
      unsentRecordIds: unsentRecordIds.filter((id) => !receivedIds.has(id)),
    });
  }
  await markConflicts(transaction, storedRecords.filter(pull.canConflict));
  return storedRecords.length;
}

/** Returns how many records of `page` the vault lacked. */
async function mergePage(transaction: VaultTransaction, pull: Pull, page: RecordPage): Promise<number> {
  const previousKeyCount = pull.receivedKeys.size;
  let storedCount = 0;
  for (let offset = 0; offset < page.records.length; offset += MERGE_BATCH_SIZE) {
    const records = decryptRecords(
      transaction.recordCipher,
      page.records.slice(offset, offset + MERGE_BATCH_SIZE),
    );
    for (const record of records) pull.receivedKeys.add(record.item ? record.id : `tombstone:${record.id}`);
    storedCount += await mergeBatch(transaction, pull, records);
  }
  // The server cannot create authentic records, so this bounds the number of pages.
  if (page.hasMore && pull.receivedKeys.size === previousKeyCount) throw new SyncError("invalidResponse");

  await updateConnection(transaction, { cursor: page.cursor });
  if (!page.hasMore) await deleteJoinedRecordIds(transaction);
  transaction.shouldVacuum = !page.hasMore;
  return storedCount;
}

/** Downloads every page after the cursor, and commits each with its cursor. Returns the server's counts. */
export async function pullRecords(
  { api, cryptography, runTransaction }: SyncContext,
  { onRecordsStored, onProgress }: PullListeners,
): Promise<RecordCounts> {
  const pull: Pull = await runTransaction(async (transaction) => ({
    cryptography,
    joinedRecordIds: await readJoinedRecordIds(transaction),
    canConflict: await createConflictFilter(transaction),
    receivedKeys: new Set<string>(),
  }));

  for (;;) {
    const { cursor } = await runTransaction(requireConnection);
    const page = await api.getRecords(cursor);
    const storedCount = await runTransaction((transaction) => mergePage(transaction, pull, page));
    if (storedCount > 0) onRecordsStored();
    const { recordCount, deletedCount } = page;
    if (!page.hasMore) return { recordCount, deletedCount };
    onProgress(Math.min(pull.receivedKeys.size / (recordCount + deletedCount), 1));
  }
}

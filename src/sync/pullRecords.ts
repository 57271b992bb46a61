import { markConflicts } from "@/storage/conflicts";
import type { RecordCounts } from "@/storage/outbox";
import { getRecordItemId, type RecordCipher, type VaultRecord } from "@/storage/record";
import type { VaultTransaction } from "@/storage/vaultTransaction";

import { decodeUntrustedBase64, type EncryptedRecord } from "./apiResponses";
import { requireConnection, type SyncContext, updateConnection } from "./connection";
import { SyncError } from "./syncError";

const RECORD_ID_PATTERN = /^[\da-f-]{36}$/;

/** Drops every record that is not authentic for its id. */
function decryptRecords(cipher: RecordCipher, records: EncryptedRecord[]): VaultRecord[] {
  return records
    .filter(({ id }) => RECORD_ID_PATTERN.test(id))
    .flatMap(({ id, ciphertext }) => cipher.decryptRecord(id, decodeUntrustedBase64(ciphertext)) ?? []);
}

/** The first pull brings every past conflict of the vault. Only those of items that this phone had are new. */
async function createConflictFilter(
  transaction: VaultTransaction,
): Promise<(record: VaultRecord) => boolean> {
  const { lastSyncAt } = await requireConnection(transaction);
  if (lastSyncAt !== null) return () => true;
  const localItemIds = new Set(transaction.listItems().map((item) => item.id));
  return (record) => localItemIds.has(getRecordItemId(record));
}

/** Downloads every page after the cursor, and commits each with its cursor. Returns the server's counts. */
export async function pullRecords(
  { api, runTransaction }: SyncContext,
  onRecordsStored: () => void,
): Promise<RecordCounts> {
  const canConflict = await runTransaction(createConflictFilter);
  const receivedKeys = new Set<string>();
  let { cursor } = await runTransaction(requireConnection);

  for (;;) {
    const page = await api.getRecords(cursor);
    await runTransaction(async (transaction) => {
      const records = decryptRecords(transaction.recordCipher, page.records);
      const previousKeyCount = receivedKeys.size;
      for (const record of records) receivedKeys.add(record.item ? record.id : `tombstone:${record.id}`);
      // The server cannot create authentic records, so this bounds the number of pages.
      if (page.hasMore && receivedKeys.size === previousKeyCount) throw new SyncError("invalidResponse");

      const storedRecords = await transaction.mergeRecords(records, { shouldUpload: false });
      await markConflicts(transaction, storedRecords.filter(canConflict));
      await updateConnection(transaction, { cursor: page.cursor });
      if (storedRecords.length > 0) onRecordsStored();
    });
    if (!page.hasMore) return { recordCount: page.recordCount, deletedCount: page.deletedCount };
    cursor = page.cursor;
  }
}

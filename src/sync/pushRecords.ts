import { toBase64 } from "@exodus/bytes/base64.js";

import { countOutboxRows, deleteOutboxRows, type OutboxRow, readOutboxRows } from "@/storage/outbox";
import { getRecordItemId, type VaultRecord } from "@/storage/record";
import type { VaultTransaction } from "@/storage/vaultTransaction";

import type { ApiSchemas } from "./apiClient";
import { requireConnection, type SyncContext, updateConnection } from "./connection";

/** The server's limits. */
const MAX_BATCH_RECORD_COUNT = 500;
const MAX_RECORD_BYTE_COUNT = 1024 * 1024;
/** Well below the server's body limit, so that a batch gets through a slow network before the timeout. */
const TARGET_BATCH_BYTE_COUNT = 1024 * 1024;

interface Upload extends OutboxRow {
  record: VaultRecord;
}

interface Batch {
  uploads: Upload[];
  oversizedItemIds: string[];
  /** Rows that fail authentication here would fail it on every phone, so they are dequeued without an upload. */
  damagedRows: OutboxRow[];
  lastSequence: number;
}

export interface PushResult {
  /** One element for each record above the size limit. Those records stay queued. */
  oversizedItemIds: string[];
  /** The records that stay queued because the server has no space for them. */
  rejectedCount: number;
}

async function readBatch(
  { sql, recordCipher }: VaultTransaction,
  afterSequence: number,
): Promise<Batch | null> {
  const rows = await readOutboxRows(sql, afterSequence, MAX_BATCH_RECORD_COUNT);
  if (rows.length === 0) return null;
  const batch: Batch = {
    uploads: [],
    oversizedItemIds: [],
    damagedRows: [],
    lastSequence: afterSequence,
  };
  let byteCount = 0;
  for (const row of rows) {
    const record = recordCipher.decryptRecord(row.id, row.envelope);
    if (!record) batch.damagedRows.push(row);
    else if (row.envelope.length > MAX_RECORD_BYTE_COUNT)
      batch.oversizedItemIds.push(getRecordItemId(record));
    else batch.uploads.push({ ...row, record });
    batch.lastSequence = row.sequence;
    byteCount += row.envelope.length;
    if (byteCount >= TARGET_BATCH_BYTE_COUNT) break;
  }
  return batch;
}

function buildRecordWrite({ id, envelope, record }: Upload): ApiSchemas["RecordWrite"] {
  const ciphertext = toBase64(envelope);
  return record.item
    ? { id, ciphertext, updatedAt: record.item.updatedAt }
    : { id, ciphertext, updatedAt: record.updatedAt, deleted: true };
}

/** Returns the uploads that the server acknowledged. */
async function sendUploads({ api }: SyncContext, uploads: Upload[]): Promise<Upload[]> {
  if (uploads.length === 0) return [];
  const { rejected } = await api.putRecords(uploads.map(buildRecordWrite));
  const rejectedIds = new Set(rejected.map((rejection) => rejection.id));
  return uploads.filter((upload) => !rejectedIds.has(upload.id));
}

async function markRowsUnsent(transaction: VaultTransaction, rows: OutboxRow[]): Promise<void> {
  const { unsentRecordIds } = await requireConnection(transaction);
  await updateConnection(transaction, {
    unsentRecordIds: [...new Set([...unsentRecordIds, ...rows.map((row) => row.id)])],
  });
}

/** Uploads the outbox in order. A row is dequeued only after the server has acknowledged it. */
export async function pushRecords(
  context: SyncContext,
  onProgress: (queuedCount: number) => void,
): Promise<PushResult> {
  const result: PushResult = { oversizedItemIds: [], rejectedCount: 0 };
  let batch = await context.runTransaction((transaction) => readBatch(transaction, 0));
  while (batch) {
    const { uploads, oversizedItemIds, damagedRows, lastSequence }: Batch = batch;
    const acknowledgedUploads = await sendUploads(context, uploads);
    result.oversizedItemIds.push(...oversizedItemIds);
    result.rejectedCount += uploads.length - acknowledgedUploads.length;
    const queuedCount = await context.runTransaction(async (transaction) => {
      if (damagedRows.length > 0) await markRowsUnsent(transaction, damagedRows);
      const sequences = [...damagedRows, ...acknowledgedUploads].map((row) => row.sequence);
      await deleteOutboxRows(transaction.sql, sequences);
      return countOutboxRows(transaction.sql);
    });
    onProgress(queuedCount);
    batch = await context.runTransaction((transaction) => readBatch(transaction, lastSequence));
  }
  return result;
}

import { isTrashed } from "@/domain/itemBase";
import type { SqlConnection } from "@/services/sqlConnection";

import {
  compareRecords,
  getRecordItemId,
  type ItemRecord,
  type RecordCipher,
  type VaultRecord,
} from "./record";

const READ_BATCH_SIZE = 1000;
const WRITE_BATCH_SIZE = 250;
/** Binds a list of any length as one JSON parameter. */
const IN_JSON_LIST = "IN (SELECT value FROM json_each(?))";

export type ProgressListener = (completedCount: number, totalCount: number) => void;

interface RecordRow {
  id: string;
  envelope: Uint8Array;
}

export interface DecryptedRows {
  records: ItemRecord[];
  damagedRecordIds: string[];
}

function decryptRows(cipher: RecordCipher, rows: RecordRow[]): DecryptedRows {
  const records: ItemRecord[] = [];
  const damagedRecordIds: string[] = [];
  for (const row of rows) {
    const record = cipher.decryptRecord(row.id, row.envelope);
    if (record?.item) records.push(record);
    else damagedRecordIds.push(row.id);
  }
  return { records, damagedRecordIds };
}

/** A trashed version is skipped, because the trash purge would then delete the item on every phone. */
async function readNewestReadableVersions(
  sql: SqlConnection,
  cipher: RecordCipher,
  damagedRecordIds: string[],
): Promise<ItemRecord[]> {
  const rows = await sql.getAllAsync<{ itemId: string }>(
    `SELECT item_id AS itemId FROM records WHERE id ${IN_JSON_LIST}`,
    [JSON.stringify(damagedRecordIds)],
  );
  const itemIds = rows.map((row) => row.itemId);
  return [...(await readHistories(sql, cipher, itemIds)).values()].flatMap((history) =>
    history.filter((record) => !isTrashed(record.item)).slice(-1),
  );
}

/** Reads in batches, so that the envelopes of a large vault are never all in memory. */
async function decryptCurrentRows(sql: SqlConnection, cipher: RecordCipher): Promise<DecryptedRows> {
  const result: DecryptedRows = { records: [], damagedRecordIds: [] };
  let rows: (RecordRow & { position: number })[] = [];
  do {
    rows = await sql.getAllAsync(
      "SELECT position, id, envelope FROM records WHERE position > ? ORDER BY position LIMIT ?",
      [rows.at(-1)?.position ?? 0, READ_BATCH_SIZE],
    );
    const { records, damagedRecordIds } = decryptRows(cipher, rows);
    result.records.push(...records);
    result.damagedRecordIds.push(...damagedRecordIds);
  } while (rows.length === READ_BATCH_SIZE);
  return result;
}

/** An item whose current row is damaged is represented by its newest readable version, if it has one. */
export async function readCurrentRecords(sql: SqlConnection, cipher: RecordCipher): Promise<DecryptedRows> {
  const { records, damagedRecordIds } = await decryptCurrentRows(sql, cipher);
  const earlierVersions = await readNewestReadableVersions(sql, cipher, damagedRecordIds);
  // Current rows come last, so that they replace an earlier version of the same item.
  return { records: earlierVersions.concat(records), damagedRecordIds };
}

/** Returns every readable record, in the order of writing. */
export async function readRecordsInWriteOrder(
  sql: SqlConnection,
  cipher: RecordCipher,
): Promise<ItemRecord[]> {
  const rows = await sql.getAllAsync<RecordRow>(
    "SELECT id, envelope FROM records WHERE is_tombstone = 0 ORDER BY abs(position)",
    [],
  );
  return decryptRows(cipher, rows).records;
}

export function deleteTombstones(sql: SqlConnection): Promise<void> {
  return sql.execAsync("DELETE FROM records WHERE is_tombstone = 1");
}

/** Returns the readable records of each of `itemIds`, oldest first. */
export async function readHistories(
  sql: SqlConnection,
  cipher: RecordCipher,
  itemIds: string[],
): Promise<Map<string, ItemRecord[]>> {
  const rows = await sql.getAllAsync<RecordRow>(
    `SELECT id, envelope FROM records WHERE is_tombstone = 0 AND item_id ${IN_JSON_LIST}`,
    [JSON.stringify(itemIds)],
  );
  const histories = new Map<string, ItemRecord[]>(itemIds.map((itemId) => [itemId, []]));
  for (const record of decryptRows(cipher, rows).records) histories.get(record.item.id)?.push(record);
  for (const history of histories.values()) history.sort(compareRecords);
  return histories;
}

/** Lists the rows of `itemIds` that are not tombstones, whether or not they are readable. */
export function listRecordIds(
  sql: SqlConnection,
  itemIds: string[],
): Promise<{ id: string; itemId: string }[]> {
  return sql.getAllAsync(
    `SELECT id, item_id AS itemId FROM records WHERE is_tombstone = 0 AND item_id ${IN_JSON_LIST}`,
    [JSON.stringify(itemIds)],
  );
}

/** Tells what is stored under each of `recordIds`. Ids without a row are absent from the result. */
export async function readStoredTypes(
  sql: SqlConnection,
  recordIds: string[],
): Promise<Map<string, "record" | "tombstone">> {
  const rows = await sql.getAllAsync<{ id: string; isTombstone: number }>(
    `SELECT id, is_tombstone AS isTombstone FROM records WHERE id ${IN_JSON_LIST}`,
    [JSON.stringify(recordIds)],
  );
  return new Map(rows.map((row) => [row.id, row.isTombstone ? "tombstone" : "record"]));
}

interface WriteOptions {
  isCurrent: (record: VaultRecord) => boolean;
  onProgress?: ProgressListener;
}

/** Inserts `records`, replacing rows with the same id. Each batch awaits SQLite, which lets the UI render. */
export async function writeRecords(
  sql: SqlConnection,
  cipher: RecordCipher,
  records: VaultRecord[],
  { isCurrent, onProgress }: WriteOptions,
): Promise<void> {
  for (let offset = 0; offset < records.length; offset += WRITE_BATCH_SIZE) {
    const batch = records.slice(offset, offset + WRITE_BATCH_SIZE);
    await sql.runAsync(
      `INSERT OR REPLACE INTO records (id, item_id, is_tombstone, envelope)
       VALUES ${batch.map(() => "(?, ?, ?, ?)").join()}`,
      batch.flatMap((record) => [
        record.id,
        getRecordItemId(record),
        Number(!record.item),
        cipher.encryptRecord(record),
      ]),
    );
    const nonCurrentIds = batch.filter((record) => !isCurrent(record)).map((record) => record.id);
    await setCurrentFlags(sql, nonCurrentIds, false);
    onProgress?.(offset + batch.length, records.length);
  }
}

/** The flag is the sign of `position`, so a change moves the row. */
export async function setCurrentFlags(
  sql: SqlConnection,
  recordIds: string[],
  isCurrent: boolean,
): Promise<void> {
  if (recordIds.length === 0) return;
  await sql.runAsync(`UPDATE records SET position = ? * abs(position) WHERE id ${IN_JSON_LIST}`, [
    isCurrent ? 1 : -1,
    JSON.stringify(recordIds),
  ]);
}

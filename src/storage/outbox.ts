import type { SqlConnection } from "@/services/sqlConnection";

/** Queues `recordIds` for upload, in order. An id that is already queued moves to the end with a new sequence. */
export async function enqueueRecords(sql: SqlConnection, recordIds: string[]): Promise<void> {
  await sql.runAsync(
    "INSERT OR REPLACE INTO outbox (record_id) SELECT value FROM json_each(?) ORDER BY key",
    [JSON.stringify(recordIds)],
  );
}

/** Queues every row in the order of writing, which keeps an item's tombstones oldest first. */
export function enqueueAllRecords(sql: SqlConnection): Promise<void> {
  return sql.execAsync(
    "DELETE FROM outbox; INSERT INTO outbox (record_id) SELECT id FROM records ORDER BY abs(position);",
  );
}

export interface OutboxRow {
  sequence: number;
  id: string;
  envelope: Uint8Array;
}

export function readOutboxRows(
  sql: SqlConnection,
  afterSequence: number,
  maxRowCount: number,
): Promise<OutboxRow[]> {
  return sql.getAllAsync(
    `SELECT sequence, id, envelope FROM outbox JOIN records ON id = record_id
     WHERE sequence > ? ORDER BY sequence LIMIT ?`,
    [afterSequence, maxRowCount],
  );
}

/** Deletes by sequence, so that a record that became a tombstone during its upload stays queued. */
export async function deleteOutboxRows(sql: SqlConnection, sequences: number[]): Promise<void> {
  await sql.runAsync("DELETE FROM outbox WHERE sequence IN (SELECT value FROM json_each(?))", [
    JSON.stringify(sequences),
  ]);
}

async function queryCount(
  sql: SqlConnection,
  fromClause: string,
  parameters: string[] = [],
): Promise<number> {
  const [row] = await sql.getAllAsync<{ rowCount: number }>(
    `SELECT COUNT(*) AS rowCount FROM ${fromClause}`,
    parameters,
  );
  return row?.rowCount ?? 0;
}

export function countOutboxRows(sql: SqlConnection): Promise<number> {
  return queryCount(sql, "outbox");
}

export interface RecordCounts {
  /** Excludes tombstones. */
  recordCount: number;
  deletedCount: number;
}

/** Counts the rows that the server must have: those that are neither queued nor in `unsentRecordIds`. */
export async function countUploadedRecords(
  sql: SqlConnection,
  unsentRecordIds: string[],
): Promise<RecordCounts> {
  const localOnlyIds = "(SELECT record_id FROM outbox UNION SELECT value FROM json_each(?))";
  const parameters = [JSON.stringify(unsentRecordIds)];
  const rowCount = await queryCount(sql, "records");
  const localOnlyCount = await queryCount(sql, `records WHERE id IN ${localOnlyIds}`, parameters);
  const deletedCount = await queryCount(
    sql,
    `records WHERE is_tombstone = 1 AND id NOT IN ${localOnlyIds}`,
    parameters,
  );
  return { recordCount: rowCount - localOnlyCount - deletedCount, deletedCount };
}

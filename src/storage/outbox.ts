import type { SqlConnection } from "@/services/sqlConnection";

/** Queues `recordIds` for upload, in order. An id that is already queued moves to the end with a new sequence. */
export async function enqueueRecords(sql: SqlConnection, recordIds: string[]): Promise<void> {
  await sql.runAsync(
    "INSERT OR REPLACE INTO outbox (record_id) SELECT value FROM json_each(?) ORDER BY key",
    [JSON.stringify(recordIds)],
  );
}

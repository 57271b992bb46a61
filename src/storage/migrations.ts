import type { SqlConnection } from "@/services/sqlConnection";

/** Migration N takes `user_version` from N to N + 1. Append only: released migrations never change. */
const MIGRATIONS = [
  `CREATE TABLE records (
     id TEXT PRIMARY KEY,
     item_id TEXT NOT NULL,
     is_current INTEGER NOT NULL,
     is_tombstone INTEGER NOT NULL,
     envelope BLOB NOT NULL
   );
   CREATE INDEX records_by_item ON records (item_id);
   CREATE INDEX current_records ON records (is_current) WHERE is_current = 1;
   CREATE INDEX tombstones ON records (is_tombstone) WHERE is_tombstone = 1;
   CREATE TABLE outbox (sequence INTEGER PRIMARY KEY AUTOINCREMENT, record_id TEXT NOT NULL UNIQUE);
   CREATE TABLE key_slots (name TEXT PRIMARY KEY, envelope BLOB NOT NULL);
   CREATE TABLE local_data (
     collection TEXT NOT NULL,
     key_hash TEXT NOT NULL,
     envelope BLOB NOT NULL,
     PRIMARY KEY (collection, key_hash)
   );`,
  // `position` is negative unless the record is current. The rows that unlock reads are then adjacent, however long
  // the history is. Its absolute value is the order of writing, which AUTOINCREMENT keeps unique.
  `ALTER TABLE records RENAME TO previous_records;
   CREATE TABLE records (
     position INTEGER PRIMARY KEY AUTOINCREMENT,
     id TEXT NOT NULL UNIQUE,
     item_id TEXT NOT NULL,
     is_tombstone INTEGER NOT NULL,
     envelope BLOB NOT NULL
   );
   INSERT INTO records (id, item_id, is_tombstone, envelope)
     SELECT id, item_id, is_tombstone, envelope FROM previous_records ORDER BY rowid;
   UPDATE records SET position = -position WHERE id IN (SELECT id FROM previous_records WHERE is_current = 0);
   CREATE TABLE vacuum_requests (id INTEGER PRIMARY KEY);
   INSERT INTO vacuum_requests SELECT 1 FROM previous_records LIMIT 1;
   DROP TABLE previous_records;
   CREATE INDEX records_by_item ON records (item_id);
   CREATE INDEX tombstones ON records (is_tombstone) WHERE is_tombstone = 1;`,
];

export async function applyMigrations(sql: SqlConnection): Promise<void> {
  const [row] = await sql.getAllAsync<{ user_version: number }>("PRAGMA user_version", []);
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion === MIGRATIONS.length) return;
  if (schemaVersion > MIGRATIONS.length) {
    throw new Error(`database user_version ${schemaVersion} is above the supported ${MIGRATIONS.length}`);
  }
  for (const migration of MIGRATIONS.slice(schemaVersion)) await sql.execAsync(migration);
  await sql.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
}

export function deleteAllRows(sql: SqlConnection): Promise<void> {
  return sql.execAsync(
    "DELETE FROM key_slots; DELETE FROM records; DELETE FROM outbox; DELETE FROM local_data;",
  );
}

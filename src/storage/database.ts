import type { SqlConnection } from "@/services/sqlConnection";

import { applyMigrations } from "./migrations";
import { createTaskQueue } from "./taskQueue";
import { runRequestedVacuum } from "./vacuum";

export interface Database {
  /**
   * Runs `work` in a transaction, after all earlier ones. `onCommit` runs before the next one starts.
   * `work` must not await another call of `runTransaction`: that would deadlock.
   */
  runTransaction: <Result>(
    work: (sql: SqlConnection) => Promise<Result>,
    onCommit?: () => void,
  ) => Promise<Result>;
  /** Queues a VACUUM if one was requested. After an error, the request stays for the next call. */
  enqueueVacuum: () => void;
}

// expo-sqlite's own transaction helpers either capture unrelated queries or open a second connection.
async function commitOrRollBack<Result>(
  sql: SqlConnection,
  work: (sql: SqlConnection) => Promise<Result>,
): Promise<Result> {
  await sql.execAsync("BEGIN");
  try {
    const result = await work(sql);
    await sql.execAsync("COMMIT");
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already, and ROLLBACK then fails.
    await sql.execAsync("ROLLBACK").catch(() => undefined);
    throw error;
  }
}

/** Opens and migrates the database on first use. After a failure, the next transaction tries again. */
export function createDatabase(openSqlConnection: () => Promise<SqlConnection>): Database {
  const enqueueTask = createTaskQueue();
  let connection: SqlConnection | undefined;

  async function openConnection(): Promise<SqlConnection> {
    const sql = await openSqlConnection();
    // A write-ahead log would keep deleted ciphertext until its next checkpoint.
    await sql.execAsync(
      "PRAGMA secure_delete = ON; PRAGMA journal_mode = TRUNCATE; PRAGMA synchronous = FULL;",
    );
    await commitOrRollBack(sql, applyMigrations);
    return sql;
  }

  return {
    runTransaction: (work, onCommit) =>
      enqueueTask(async () => {
        connection ??= await openConnection();
        const result = await commitOrRollBack(connection, work);
        onCommit?.();
        return result;
      }),
    enqueueVacuum() {
      enqueueTask(async () => connection && runRequestedVacuum(connection)).catch(() => undefined);
    },
  };
}

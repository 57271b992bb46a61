import { fromHex } from "@exodus/bytes/hex.js";
import { openDatabaseAsync } from "expo-sqlite";

import type { SqlConnection, SqlValue } from "@/services/sqlConnection";

/**
 * In a browser, expo-sqlite returns each BLOB as a view of WebAssembly memory that the next row overwrites.
 * This connection reads the schema's one BLOB column, `envelope`, as hex instead.
 */
export async function openBrowserSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync("vault.db");

  async function listColumnNames(query: string): Promise<string[]> {
    const statement = await database.prepareAsync(query);
    const columnNames = await statement.getColumnNamesAsync();
    await statement.finalizeAsync();
    return columnNames;
  }

  return {
    execAsync: (statements) => database.execAsync(statements),
    runAsync: (statement, parameters) => database.runAsync(statement, parameters),
    async getAllAsync<Row>(query: string, parameters: SqlValue[]) {
      const columnNames = await listColumnNames(query);
      if (!columnNames.includes("envelope")) return database.getAllAsync<Row>(query, parameters);
      const columns = columnNames.map((name) =>
        name === "envelope" ? "hex(envelope) AS envelope" : `"${name}"`,
      );
      const rows = await database.getAllAsync<{ envelope: string }>(
        `SELECT ${columns.join()} FROM (${query})`,
        parameters,
      );
      return rows.map((row) => ({ ...row, envelope: fromHex(row.envelope) }) as Row);
    },
  };
}

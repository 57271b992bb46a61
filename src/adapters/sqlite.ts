import { openDatabaseAsync } from "expo-sqlite";

import type { SqlConnection } from "@/services/sqlConnection";

export function openSqlConnection(): Promise<SqlConnection> {
  return openDatabaseAsync("vault.db");
}

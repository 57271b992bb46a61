import type { SqlConnection } from "@/services/sqlConnection";

// `secure_delete` zeroes a deleted row, but not the copies that page splits left of it. VACUUM removes those.

/** The request commits with the deletion, so it outlives a crash or a VACUUM that fails with SQLITE_FULL. */
export function requestVacuum(sql: SqlConnection): Promise<void> {
  return sql.execAsync("INSERT INTO vacuum_requests DEFAULT VALUES");
}

/** Must run outside a transaction. */
export async function runRequestedVacuum(sql: SqlConnection): Promise<void> {
  const requests = await sql.getAllAsync("SELECT id FROM vacuum_requests LIMIT 1", []);
  if (requests.length > 0) await sql.execAsync("VACUUM; DELETE FROM vacuum_requests;");
}

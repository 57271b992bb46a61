import { defaultDatabaseDirectory, openDatabaseAsync } from "expo-sqlite";
import { Platform } from "react-native";

import type { SqlConnection } from "@/services/sqlConnection";

import { KeyduePrivacy } from "../../modules/keydue-privacy";

export async function openSqlConnection(): Promise<SqlConnection> {
  // The directory holds the journal too. On Android, plugins/withoutAndroidBackup.ts excludes every file.
  if (Platform.OS === "ios") await KeyduePrivacy.excludeDirectoryFromBackup(defaultDatabaseDirectory);
  return openDatabaseAsync("vault.db");
}

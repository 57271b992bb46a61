import Sqlite from "better-sqlite3";

import type { Services } from "@/services";
import type { SqlConnection, SqlValue } from "@/services/sqlConnection";

import { createFakeAppLifecycle, type FakeAppLifecycle } from "../fakeAppLifecycle";
import { createFakeClipboard, createMemoryClipboard } from "../fakeClipboard";
import { createFakeFiles, type FakeFiles } from "../fakeFiles";
import { createFakeLiveUpdates, type FakeLiveUpdates } from "../fakeLiveUpdates";
import { createFakeServices, type FakeServices } from "../fakeServices";
import { createMemoryStorage, type MemoryStorage } from "../memoryStorage";
import { nodeCryptography } from "./nodeCryptography";

export type NodeServices = Services &
  FakeServices & {
    sqlite: Sqlite.Database;
    keychain: MemoryStorage;
    preferences: MemoryStorage;
    appLifecycle: FakeAppLifecycle;
    files: FakeFiles;
    liveUpdates: FakeLiveUpdates;
  };

function createSqlConnection(sqlite: Sqlite.Database): SqlConnection {
  return {
    execAsync: async (statements) => void sqlite.exec(statements),
    runAsync: async (statement, parameters) => sqlite.prepare(statement).run(parameters),
    getAllAsync: async <Row>(query: string, parameters: SqlValue[]) =>
      sqlite.prepare(query).all(parameters) as Row[],
  };
}

/** Real SQLite and OpenSSL, with stand-ins for the rest and no views. It imports no React Native module. */
export function createNodeServices(databasePath = ":memory:"): NodeServices {
  const sqlite = new Sqlite(databasePath);
  // As in the build of expo-sqlite.
  sqlite.pragma("temp_store = MEMORY");
  const keychain = createMemoryStorage();
  return {
    ...createFakeServices(keychain),
    apiUrl: null,
    sqlite,
    openSqlConnection: async () => createSqlConnection(sqlite),
    getDeviceLocales: () => [{ languageTag: "en-US", currencyCode: "USD" }],
    // The wall clock, so that a test advances both at once.
    getUptimeMs: () => Date.now(),
    keychain,
    preferences: createMemoryStorage(),
    appLifecycle: createFakeAppLifecycle(),
    clipboard: createFakeClipboard(createMemoryClipboard()),
    cryptography: nodeCryptography,
    files: createFakeFiles(),
    liveUpdates: createFakeLiveUpdates(),
    DatePicker: () => null,
    QrScanner: () => null,
  };
}

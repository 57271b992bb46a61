import type { Cryptography } from "@/services/cryptography";
import type { Vault } from "@/storage/vault";
import type { VaultTransaction } from "@/storage/vaultTransaction";

import type { SyncApi } from "./syncApi";

const COLLECTION = "sync";
const KEY = "connection";

export const TOKEN_LENGTH = 32;

export interface Credentials {
  deviceId: string;
  syncToken: string;
}

/** This phone's membership of a vault on the server. It is device-local data. */
export interface Connection extends Credentials {
  /** False while the user has turned sync off. */
  isEnabled: boolean;
  cursor: number;
  /** Null until the first complete pull. */
  lastSyncAt: number | null;
  /** What the server must still be told about this phone, or null. */
  pendingSetup: { deviceName: string; shouldConfirmPairing: boolean } | null;
  /** The `recoveryTokenHash` of the slot that the server was last seen to hold. */
  uploadedRecoveryTokenHash: string | null;
  /** Rows that failed authentication before their upload, and that the server has not sent since. */
  unsentRecordIds: string[];
}

/** What an operation of a connected phone works with. */
export interface SyncContext {
  /** Authenticated as this phone. */
  api: SyncApi;
  cryptography: Cryptography;
  runTransaction: Vault["runTransaction"];
}

export function readConnection({ localData }: VaultTransaction): Promise<Connection | null> {
  return localData.getValue<Connection>(COLLECTION, KEY);
}

export async function requireConnection(transaction: VaultTransaction): Promise<Connection> {
  const connection = await readConnection(transaction);
  if (!connection) throw new Error("the operation requires a stored sync connection");
  return connection;
}

export function writeConnection({ localData }: VaultTransaction, connection: Connection): Promise<void> {
  return localData.setValue(COLLECTION, KEY, connection);
}

export async function updateConnection(
  transaction: VaultTransaction,
  changes: Partial<Connection>,
): Promise<void> {
  await writeConnection(transaction, { ...(await requireConnection(transaction)), ...changes });
}

export function deleteConnection({ localData }: VaultTransaction): Promise<void> {
  return localData.deleteValue(COLLECTION, KEY);
}

import { listConflictItemIds } from "@/storage/conflicts";
import { countOutboxRows } from "@/storage/outbox";
import type { VaultTransaction } from "@/storage/vaultTransaction";
import { readConnection } from "@/sync/connection";
import { readRecoverySlot } from "@/sync/recoverySlot";
import type { FailureReason } from "@/sync/syncError";

export type SyncProblem = FailureReason | "recordTooLarge" | "vaultFull" | "mismatch";

/** The part of the state that the database holds. */
interface StoredSyncState {
  /** Null unless this phone belongs to a vault on the server. */
  deviceId: string | null;
  isEnabled: boolean;
  lastSyncAt: number | null;
  pendingChangeCount: number;
  /** The items that were changed on two phones. */
  conflictItemIds: string[];
  /** Identifies the recovery key, which sync can replace. */
  recoveryTokenHash: string | null;
  /** The server does not have this phone's recovery key yet. */
  isRecoveryKeyPending: boolean;
}

export interface SyncState extends StoredSyncState {
  status: "off" | "idle" | "syncing" | "error";
  /** Sync is turned on, but this phone has no Premium. `status` is then "off". */
  isPaused: boolean;
  /** Between 0 and 1 during a pull of several pages, otherwise null. */
  downloadProgress: number | null;
  /** What went wrong in the last run. */
  problem: SyncProblem | null;
  /** The item that `recordTooLarge` refers to. */
  oversizedItemId: string | null;
  /** False from each unlock until sync is known to be inactive or a pull has completed. */
  canPurgeTrash: boolean;
}

export const LOCKED_SYNC_STATE: SyncState = {
  status: "off",
  isPaused: false,
  downloadProgress: null,
  problem: null,
  oversizedItemId: null,
  canPurgeTrash: false,
  deviceId: null,
  isEnabled: false,
  lastSyncAt: null,
  pendingChangeCount: 0,
  conflictItemIds: [],
  recoveryTokenHash: null,
  isRecoveryKeyPending: false,
};

export async function readStoredSyncState(transaction: VaultTransaction): Promise<StoredSyncState> {
  const connection = await readConnection(transaction);
  const recoveryTokenHash = (await readRecoverySlot(transaction.sql))?.recoveryTokenHash ?? null;
  return {
    deviceId: connection?.deviceId ?? null,
    isEnabled: connection?.isEnabled ?? false,
    lastSyncAt: connection?.lastSyncAt ?? null,
    pendingChangeCount: connection ? await countOutboxRows(transaction.sql) : 0,
    conflictItemIds: await listConflictItemIds(transaction),
    recoveryTokenHash,
    isRecoveryKeyPending: connection !== null && recoveryTokenHash !== connection.uploadedRecoveryTokenHash,
  };
}

/** Returns the status after a run. A slow server is not an error: the run is retried. */
export function getStatusAfterRun(problem: SyncProblem | null, isPaused: boolean): SyncState["status"] {
  if (isPaused) return "off";
  if (problem === "timeout") return "syncing";
  return problem ? "error" : "idle";
}

import type { Services } from "@/services";
import type { Vault } from "@/storage/vault";
import type { Connection, SyncContext } from "@/sync/connection";
import { finishDeviceSetup } from "@/sync/devices";
import { exchangeRecoverySlot, type RecoveryProblem } from "@/sync/recoveryExchange";
import { createSyncApi } from "@/sync/syncApi";
import { createSyncEngine, type ExchangeResult } from "@/sync/syncEngine";
import { getFailureReason } from "@/sync/syncError";
import { createSyncScheduler } from "@/sync/syncScheduler";

import { getStatusAfterRun, readStoredSyncState, type SyncProblem, type SyncState } from "./syncState";

export interface SyncRunner {
  runNow: () => Promise<void>;
  handleLocalChange: () => void;
}

interface SyncRunnerOptions {
  vault: Vault;
  connection: Connection;
  isPremium: boolean;
  /** Stops the runner: its requests, timers, socket and database access. */
  signal: AbortSignal;
  setState: (changes: Partial<SyncState>) => void;
}

type RunOutcome = Pick<SyncState, "problem"> & Partial<Pick<SyncState, "canPurgeTrash" | "oversizedItemId">>;

function findProblem(result: ExchangeResult, recoveryProblem: RecoveryProblem | null): SyncProblem | null {
  if (result.rejectedCount > 0) return "vaultFull";
  if (result.oversizedItemIds.length > 0) return "recordTooLarge";
  return result.hasCountMismatch ? "mismatch" : recoveryProblem;
}

/** Syncs at once, then after each local change, return to the foreground and live event. */
export function startSyncRunner(
  { apiUrl, appLifecycle, cryptography, liveUpdates }: Services,
  { vault, connection, isPremium, signal, setState }: SyncRunnerOptions,
): SyncRunner {
  const context: SyncContext = {
    api: createSyncApi(apiUrl, { syncToken: connection.syncToken, signal }),
    cryptography,
    runTransaction: (work) =>
      vault.runTransaction((transaction) => {
        // A response that arrives late must not be applied to another connection.
        if (signal.aborted) throw new Error("the sync runner's signal is aborted");
        return work(transaction);
      }),
  };
  const engine = createSyncEngine(context, {
    onDownloadProgress: (downloadProgress) => setState({ downloadProgress }),
    onUploadProgress: (pendingChangeCount) => setState({ pendingChangeCount }),
  });
  const scheduler = createSyncScheduler(runSync, signal);
  // The first download needs no Premium, so that a recovery key always restores the vault.
  let isPaused = !isPremium && connection.lastSyncAt !== null;
  let disconnectSocket: (() => void) | null = null;

  function openLiveUpdates(): void {
    if (!apiUrl || !isPremium || signal.aborted || appLifecycle.getVisibility() === "background") return;
    disconnectSocket ??= liveUpdates.subscribe(apiUrl, connection.syncToken, scheduler.requestRun);
  }

  function closeLiveUpdates(): void {
    disconnectSocket?.();
    disconnectSocket = null;
  }

  async function exchangeWithServer(): Promise<RunOutcome> {
    await finishDeviceSetup(context);
    // Also while paused: a replaced recovery key must stop opening the cloud copy.
    const recoveryProblem = await exchangeRecoverySlot(context);
    if (isPremium) {
      const result = await engine.exchangeRecords();
      const oversizedItemId = result.oversizedItemIds[0] ?? null;
      return { problem: findProblem(result, recoveryProblem), oversizedItemId, canPurgeTrash: true };
    }
    if (!isPaused) await engine.downloadRecords();
    isPaused = true;
    return { problem: null, canPurgeTrash: true };
  }

  async function publishOutcome(outcome: RunOutcome): Promise<void> {
    const storedState = await context.runTransaction(readStoredSyncState).catch(() => null);
    const status = getStatusAfterRun(outcome.problem, isPaused);
    setState({ ...storedState, ...outcome, status, isPaused, downloadProgress: null });
  }

  async function runSync(): Promise<void> {
    if (!isPaused) setState({ status: "syncing" });
    try {
      await publishOutcome(await exchangeWithServer());
      openLiveUpdates();
    } catch (error) {
      const problem = getFailureReason(error);
      const isRevoked = problem === "unauthorized";
      if (isRevoked) closeLiveUpdates();
      await publishOutcome(isRevoked ? { problem, canPurgeTrash: true } : { problem });
      throw error;
    }
  }

  const unsubscribeFromLifecycle = appLifecycle.subscribe((visibility) => {
    if (visibility === "background") closeLiveUpdates();
    if (visibility === "active") void scheduler.runNow();
  });
  signal.addEventListener("abort", () => {
    unsubscribeFromLifecycle();
    closeLiveUpdates();
  });

  setState({ status: isPaused ? "off" : "syncing", isPaused, canPurgeTrash: isPaused });
  scheduler.requestRun();

  return {
    runNow: scheduler.runNow,
    handleLocalChange() {
      if (isPremium) scheduler.requestRun();
    },
  };
}

import { createStore } from "zustand/vanilla";

import type { Services } from "@/services";
import { deleteConflict } from "@/storage/conflicts";
import { createTaskQueue } from "@/storage/taskQueue";
import type { Vault } from "@/storage/vault";
import {
  deleteConnection,
  readConnection,
  requireConnection,
  type SyncContext,
  updateConnection,
} from "@/sync/connection";
import { type Device, listDevices, renameDevice } from "@/sync/devices";
import {
  type EnrollmentContext,
  enrollFirstDevice,
  enrollWithPairingCode,
  enrollWithRecoveryKey,
} from "@/sync/enrollment";
import type { PairingInput } from "@/sync/pairingCode";
import {
  createPairingOffer,
  getPairingStatus,
  type PairingOffer,
  type PairingStatus,
} from "@/sync/pairingOffer";
import { createSyncApi } from "@/sync/syncApi";
import { mapFailure, SyncError } from "@/sync/syncError";

import type { CoreStores } from "./coreStores";
import { ignoreError, type ReadonlyStore } from "./store";
import { startSyncRunner, type SyncRunner } from "./syncRunner";
import { LOCKED_SYNC_STATE, readStoredSyncState, type SyncState } from "./syncState";

/** An action that needs the server rejects with SyncError and can be repeated. */
export interface SyncStore extends ReadonlyStore<SyncState> {
  /** Resolves when the run has ended. Its outcome is in the state. */
  syncNow: () => Promise<void>;
  /** Reloads the stored state and, if sync is on, starts a run without waiting for it. */
  restartSync: () => Promise<void>;
  /** Creates the cloud copy from this phone's vault. */
  createCloudCopy: (deviceName: string) => Promise<void>;
  joinVault: (input: PairingInput, deviceName: string) => Promise<void>;
  restoreFromCloud: (recoveryKey: Uint8Array, deviceName: string) => Promise<void>;
  /** Needs no network. The phone stays paired, and its changes stay queued. */
  setSyncEnabled: (isEnabled: boolean) => Promise<void>;
  /** Revokes this phone and forgets its credentials. The local vault stays. */
  leaveVault: () => Promise<void>;
  /** Resolves with "unauthorized" when the copy was already deleted or this phone was revoked. */
  deleteCloudCopy: () => Promise<"deleted" | "unauthorized">;
  createPairingOffer: () => Promise<PairingOffer>;
  getPairingStatus: (deviceId: string) => Promise<PairingStatus>;
  cancelPairing: (deviceId: string) => Promise<unknown>;
  listDevices: () => Promise<Device[]>;
  renameDevice: (deviceId: string, name: string) => Promise<void>;
  revokeDevice: (deviceId: string) => Promise<unknown>;
  /** Call it when the item's history opens. It does nothing for an item without a conflict. */
  dismissConflict: (itemId: string) => Promise<void>;
}

export function createSyncStore(
  services: Services,
  { entitlement, session, usageEvents }: CoreStores,
): SyncStore {
  const { apiUrl, cryptography } = services;
  const store = createStore(() => LOCKED_SYNC_STATE);
  const enqueueTask = createTaskQueue();
  let openVault: Vault | null = null;
  let running: { controller: AbortController; runner: Promise<SyncRunner | null> } | null = null;
  let isChangingConnection = false;

  function isPremium(): boolean {
    return entitlement.getState().tier === "premium";
  }

  function requirePremium(): void {
    if (!isPremium()) throw new SyncError("premiumRequired");
  }

  async function loadRunner(vault: Vault, signal: AbortSignal): Promise<SyncRunner | null> {
    function setState(changes: Partial<SyncState>): void {
      if (!signal.aborted) store.setState(changes);
    }
    try {
      const connection = await vault.runTransaction(readConnection);
      setState({
        ...(await vault.runTransaction(readStoredSyncState)),
        problem: null,
        downloadProgress: null,
      });
      if (connection?.isEnabled && !signal.aborted) {
        return startSyncRunner(services, { vault, connection, isPremium: isPremium(), signal, setState });
      }
      setState({ status: "off", isPaused: false, canPurgeTrash: true });
    } catch {
      setState({ status: "error", problem: "storage" });
    }
    return null;
  }

  function stopRunner(): void {
    running?.controller.abort();
    running = null;
  }

  async function restartRunner(): Promise<void> {
    stopRunner();
    if (!openVault || isChangingConnection) return;
    const controller = new AbortController();
    running = { controller, runner: loadRunner(openVault, controller.signal) };
    await running.runner;
  }

  /** No runner is active during `change`, which may replace the credentials and the vault key. */
  function changeConnection<Result>(change: (vault: Vault) => Promise<Result>): Promise<Result> {
    return enqueueTask(async () => {
      isChangingConnection = true;
      stopRunner();
      try {
        return await change(session.getVault());
      } finally {
        isChangingConnection = false;
        await restartRunner();
      }
    });
  }

  async function enrollDevice(
    deviceName: string,
    enroll: (context: EnrollmentContext) => Promise<void>,
  ): Promise<void> {
    await changeConnection((vault) => enroll({ apiUrl, cryptography, vault, deviceName }));
    usageEvents.recordEvent("sync_enabled");
  }

  async function createContext(): Promise<SyncContext> {
    const vault = session.getVault();
    const { syncToken } = await vault.runTransaction(requireConnection);
    return {
      api: createSyncApi(apiUrl, { syncToken }),
      cryptography,
      runTransaction: (work) => vault.runTransaction(work),
    };
  }

  /** A retry after a lost response gets 401, so a 401 also ends the connection. */
  function endConnection(
    sendRequest: (context: SyncContext) => Promise<unknown>,
  ): Promise<"deleted" | "unauthorized"> {
    return changeConnection(async (vault) => {
      const result = await sendRequest(await createContext()).then(
        () => "deleted" as const,
        mapFailure("unauthorized", "unauthorized"),
      );
      await vault.runTransaction(deleteConnection);
      return result;
    });
  }

  async function handleLocalChange(vault: Vault): Promise<void> {
    (await running?.runner)?.handleLocalChange();
    if (store.getState().deviceId === null) return;
    const storedState = await vault.runTransaction(readStoredSyncState);
    if (vault === openVault) store.setState(storedState);
  }

  session.addUnlockedEffect((vault) => {
    openVault = vault;
    vault.addOutboxListener(() => void handleLocalChange(vault).catch(ignoreError));
    const unsubscribe = entitlement.subscribe(({ tier }, previous) => {
      if (tier !== previous.tier) void restartRunner();
    });
    void restartRunner();
    return () => {
      unsubscribe();
      stopRunner();
      openVault = null;
      store.setState(LOCKED_SYNC_STATE);
    };
  });

  return {
    ...store,
    syncNow: async () => (await running?.runner)?.runNow(),
    restartSync: restartRunner,
    async createCloudCopy(deviceName) {
      requirePremium();
      await enrollDevice(deviceName, enrollFirstDevice);
    },
    async joinVault(input, deviceName) {
      requirePremium();
      await enrollDevice(deviceName, (context) => enrollWithPairingCode(context, input));
    },
    restoreFromCloud: (recoveryKey, deviceName) =>
      enrollDevice(deviceName, (context) => enrollWithRecoveryKey(context, recoveryKey)),
    setSyncEnabled: (isEnabled) =>
      changeConnection((vault) =>
        vault.runTransaction((transaction) => updateConnection(transaction, { isEnabled })),
      ),
    async leaveVault() {
      await endConnection(async ({ api, runTransaction }) =>
        api.revokeDevice((await runTransaction(requireConnection)).deviceId),
      );
    },
    deleteCloudCopy: () => endConnection(({ api }) => api.deleteVault()),
    async createPairingOffer() {
      requirePremium();
      return createPairingOffer(await createContext());
    },
    getPairingStatus: async (deviceId) => getPairingStatus(await createContext(), deviceId),
    cancelPairing: async (deviceId) => (await createContext()).api.cancelPairing(deviceId),
    listDevices: async () => listDevices(await createContext()),
    renameDevice: async (deviceId, name) => renameDevice(await createContext(), deviceId, name),
    revokeDevice: async (deviceId) => (await createContext()).api.revokeDevice(deviceId),
    async dismissConflict(itemId) {
      if (!store.getState().conflictItemIds.includes(itemId)) return;
      await session.getVault().runTransaction((transaction) => deleteConflict(transaction, itemId));
      store.setState((state) => ({ conflictItemIds: state.conflictItemIds.filter((id) => id !== itemId) }));
    },
  };
}

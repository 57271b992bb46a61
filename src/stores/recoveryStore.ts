import { createStore } from "zustand/vanilla";

import type { Services } from "@/services";
import { formatRecoveryKey, RECOVERY_KEY_LENGTH } from "@/sync/recoveryKey";
import { readRecoveryPrompt, type RecoveryPrompt, writeRecoveryPrompt } from "@/sync/recoveryPrompt";
import {
  createRecoverySlot,
  openRecoverySlot,
  readRecoverySlot,
  writeRecoverySlot,
} from "@/sync/recoverySlot";

import type { CoreStores } from "./coreStores";
import { ignoreError, type ReadonlyStore } from "./store";
import type { SyncStore } from "./syncStore";

interface RecoveryState {
  /** Also known while the vault is locked. */
  hasRecoveryKey: boolean;
  createdAt: number | null;
  prompt: RecoveryPrompt;
}

export interface RecoveryStore extends ReadonlyStore<RecoveryState> {
  /** Replaces any earlier key and returns the new one as text. It is committed first, so a displayed key works. */
  createRecoveryKey: () => Promise<string>;
  /** Also works while the vault is locked. */
  verifyRecoveryKey: (recoveryKey: Uint8Array) => Promise<boolean>;
  /** Sets `newPin` and unlocks, without the network. `recoveryKey` must have passed `verifyRecoveryKey`. */
  resetPin: (recoveryKey: Uint8Array, newPin: string) => Promise<void>;
  dismissPrompt: () => Promise<void>;
}

export function createRecoveryStore(
  { cryptography }: Services,
  { database, session }: CoreStores,
  sync: SyncStore,
): RecoveryStore {
  const store = createStore<RecoveryState>(() => ({
    hasRecoveryKey: false,
    createdAt: null,
    prompt: "none",
  }));

  async function loadState(): Promise<void> {
    const isUnlocked = session.getState().status === "unlocked";
    const [slot, prompt] = await Promise.all([
      database.runTransaction(readRecoverySlot),
      isUnlocked ? session.getVault().runTransaction(readRecoveryPrompt) : Promise.resolve("none" as const),
    ]);
    store.setState({ hasRecoveryKey: slot !== null, createdAt: slot?.updatedAt ?? null, prompt });
  }

  async function unwrapVaultKey(recoveryKey: Uint8Array): Promise<Uint8Array | null> {
    const slot = await database.runTransaction(readRecoverySlot);
    return slot && openRecoverySlot(cryptography, slot, recoveryKey);
  }

  session.subscribe(({ status }, previous) => {
    if (status !== previous.status) loadState().catch(ignoreError);
  });
  sync.subscribe(({ recoveryTokenHash }, previous) => {
    if (recoveryTokenHash !== previous.recoveryTokenHash) loadState().catch(ignoreError);
  });

  return {
    ...store,
    async createRecoveryKey() {
      const recoveryKey = cryptography.getRandomBytes(RECOVERY_KEY_LENGTH);
      const createdAt = await session.getVault().runTransaction(async (transaction) => {
        const { sql, keys } = transaction;
        // The new key supersedes the previous one whatever the clock says.
        const updatedAt = Math.max(Date.now(), ((await readRecoverySlot(sql))?.updatedAt ?? 0) + 1);
        await writeRecoverySlot(
          sql,
          createRecoverySlot(cryptography, { recoveryKey, vaultKey: keys.vaultKey, updatedAt }),
        );
        await writeRecoveryPrompt(transaction, "unconfirmed");
        return updatedAt;
      });
      store.setState({ hasRecoveryKey: true, createdAt, prompt: "unconfirmed" });
      await sync.restartSync();
      return formatRecoveryKey(recoveryKey);
    },
    async verifyRecoveryKey(recoveryKey) {
      const vaultKey = await unwrapVaultKey(recoveryKey);
      vaultKey?.fill(0);
      return vaultKey !== null;
    },
    async resetPin(recoveryKey, newPin) {
      const vaultKey = await unwrapVaultKey(recoveryKey);
      if (!vaultKey) throw new Error('recoveryKey does not open key slot "recovery"');
      await session.recoverVault(vaultKey, newPin);
    },
    async dismissPrompt() {
      await session.getVault().runTransaction((transaction) => writeRecoveryPrompt(transaction, "none"));
      store.setState({ prompt: "none" });
    },
  };
}

import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";
import { createStore } from "zustand/vanilla";

import { DecryptionError, KEY_LENGTH } from "@/crypto/envelope";
import { createPinSlot } from "@/crypto/pinSlot";
import type { Services } from "@/services";
import type { Database } from "@/storage/database";
import { readKeySlot, unwrapKeySlot, type VaultKeys, writeVaultKeys } from "@/storage/keySlots";
import { deleteAllRows } from "@/storage/migrations";
import { type PinRejection, readPinAttempts, resetPinAttempts, verifyPin } from "@/storage/pinVerification";
import { createTaskQueue } from "@/storage/taskQueue";
import { openVault, type Vault, VaultLockedError } from "@/storage/vault";
import { deleteVaultMeta, readVaultMeta, type VaultMeta, writeVaultMeta } from "@/storage/vaultMeta";

import type { ReadonlyStore } from "./store";

export interface SessionState {
  /**
   * - `keysUnavailable`: a vault exists, but its PIN slot or key slot is missing or damaged.
   * - `readFailed`: the database or keychain could not be read; `loadSession` tries again.
   */
  status: "loading" | "onboarding" | "locked" | "unlocked" | "keysUnavailable" | "readFailed";
  biometricEnabled: boolean;
  autoLockSec: number;
  lockoutUntil: number | null;
  /** Erasing locks first, so the lock screen has to report its failure. */
  hasEraseFailed: boolean;
}

export type PinResult = { status: "accepted" } | { status: "keysUnavailable" } | PinRejection;
export type BiometricResult = "accepted" | "cancelled" | "invalidated" | "keysUnavailable";

/** Starts when the vault unlocks. The function that it returns runs on lock and drops its decrypted state. */
type UnlockedEffect = (vault: Vault) => (() => void) | undefined;

export interface SessionStore extends ReadonlyStore<SessionState> {
  loadSession: () => Promise<void>;
  /** Reads `lockoutUntil` again, which a clock change or the iOS autofill extension can outdate. */
  reloadLockout: () => Promise<void>;
  createVault: (pin: string) => Promise<void>;
  /** Unlocks a locked vault. For an unlocked one it only confirms the PIN, under the same lockout. */
  submitPin: (pin: string) => Promise<PinResult>;
  /** Unlocks a locked vault. For an unlocked one it only confirms the owner. */
  submitBiometrics: (promptMessage: string) => Promise<BiometricResult>;
  /** Sets `newPin` and unlocks. `vaultKey` must come from this vault's recovery slot. */
  recoverVault: (vaultKey: Uint8Array, newPin: string) => Promise<void>;
  lockVault: () => void;
  eraseVault: () => Promise<void>;
  changePin: (newPin: string) => Promise<void>;
  enableBiometrics: (promptMessage: string) => Promise<void>;
  disableBiometrics: () => Promise<void>;
  setAutoLockSec: (autoLockSec: number) => Promise<void>;
  /** Throws VaultLockedError unless unlocked. */
  getVault: () => Vault;
  addUnlockedEffect: (effect: UnlockedEffect) => void;
}

const INITIAL_STATE: SessionState = {
  status: "loading",
  biometricEnabled: false,
  autoLockSec: 60,
  lockoutUntil: null,
  hasEraseFailed: false,
};

/** The one owner of the lock state and of the open vault. */
export function createSessionStore(services: Services, database: Database): SessionStore {
  const { biometrics, cryptography, keychain } = services;
  const store = createStore(() => INITIAL_STATE);
  // Each action reads and then writes the keychain, so they must not interleave.
  const enqueueTask = createTaskQueue();
  const effects: UnlockedEffect[] = [];
  let cleanups: ReturnType<UnlockedEffect>[] = [];
  let vault: Vault | null = null;
  let pendingBiometricResult: Promise<BiometricResult> | null = null;

  function getVault(): Vault {
    if (!vault) throw new VaultLockedError();
    return vault;
  }

  async function unlockVault(masterKey: Uint8Array): Promise<void> {
    store.setState({ lockoutUntil: null, hasEraseFailed: false });
    if (vault) return;
    const openedVault = await openVault(database, cryptography, masterKey);
    vault = openedVault;
    cleanups = effects.map((effect) => effect(openedVault));
    store.setState({ status: "unlocked" });
  }

  function lockVault(): void {
    if (!vault) return;
    store.setState({ status: "locked" });
    // In reverse, so that each store stops before the stores that it reads are emptied.
    for (const cleanup of cleanups.splice(0).reverse()) cleanup?.();
    vault.close();
    vault = null;
  }

  async function requireVaultMeta(): Promise<VaultMeta> {
    const meta = await readVaultMeta(keychain);
    if (!meta) throw new DecryptionError("VaultMeta is missing from the keychain");
    return meta;
  }

  async function saveVaultMeta(meta: VaultMeta): Promise<void> {
    await writeVaultMeta(keychain, meta);
    store.setState({ biometricEnabled: meta.biometricEnabled, autoLockSec: meta.autoLockSec });
  }

  async function updateVaultMeta(changes: Partial<VaultMeta>): Promise<void> {
    await saveVaultMeta({ ...(await requireVaultMeta()), ...changes });
  }

  /** The key slots are committed last, so an interrupted setup or recovery can be repeated. */
  async function installKeys(pin: string, keys: VaultKeys): Promise<void> {
    const pinSlot = await createPinSlot(cryptography, pin, keys.masterKey);
    await biometrics.deleteSecret();
    await resetPinAttempts(keychain);
    await saveVaultMeta({
      schemaVersion: 1,
      ...pinSlot,
      biometricEnabled: false,
      autoLockSec: store.getState().autoLockSec,
    });
    await database.runTransaction((sql) => writeVaultKeys(sql, cryptography, keys));
    await unlockVault(keys.masterKey);
  }

  function reportUnavailableKeys(error: unknown): "keysUnavailable" {
    if (!(error instanceof DecryptionError)) throw error;
    if (!vault) store.setState({ status: "keysUnavailable" });
    return "keysUnavailable";
  }

  async function hasStoredVault(): Promise<boolean> {
    return (await database.runTransaction((sql) => readKeySlot(sql, "vaultKey"))) !== null;
  }

  async function readStoredSession(): Promise<Partial<SessionState>> {
    // The database decides, because keychain items survive a reinstall on iOS.
    if (!(await hasStoredVault())) return { status: "onboarding" };
    const meta = await readVaultMeta(keychain);
    if (!meta) return { status: "keysUnavailable" };
    const { lockoutUntil } = await readPinAttempts(keychain);
    return {
      status: "locked",
      biometricEnabled: meta.biometricEnabled,
      autoLockSec: meta.autoLockSec,
      lockoutUntil,
    };
  }

  async function loadSession(): Promise<void> {
    store.setState(await readStoredSession().catch(() => ({ status: "readFailed" as const })));
  }

  async function reloadLockout(): Promise<void> {
    const { lockoutUntil } = await readPinAttempts(keychain);
    store.setState({ lockoutUntil });
  }

  async function createVault(pin: string): Promise<void> {
    if (await hasStoredVault()) throw new Error('key slot "vaultKey" exists; createVault would overwrite it');
    await installKeys(pin, {
      masterKey: cryptography.getRandomBytes(KEY_LENGTH),
      vaultKey: cryptography.getRandomBytes(KEY_LENGTH),
    });
  }

  async function submitPin(pin: string): Promise<PinResult> {
    const verification = await verifyPin(services, pin, await requireVaultMeta());
    if (verification.status === "lockedOut") store.setState({ lockoutUntil: verification.lockoutUntil });
    if (verification.status !== "accepted") return verification;
    await unlockVault(verification.masterKey);
    return { status: "accepted" };
  }

  async function submitBiometrics(promptMessage: string): Promise<BiometricResult> {
    const result = await biometrics.readSecret(promptMessage);
    if (result.status === "invalidated") await updateVaultMeta({ biometricEnabled: false });
    if (result.status !== "read") return result.status;
    await resetPinAttempts(keychain);
    store.setState({ biometricEnabled: true });
    await unlockVault(fromBase64(result.secret));
    return "accepted";
  }

  async function recoverVault(vaultKey: Uint8Array, newPin: string): Promise<void> {
    const masterKey = await database
      .runTransaction((sql) => unwrapKeySlot(sql, cryptography, "masterKey", vaultKey))
      .catch((error: unknown) => {
        if (!(error instanceof DecryptionError)) throw error;
        // A new master key loses only device-local data.
        return cryptography.getRandomBytes(KEY_LENGTH);
      });
    await installKeys(newPin, { masterKey, vaultKey });
  }

  async function eraseVault(): Promise<void> {
    lockVault();
    await database.runTransaction(deleteAllRows).catch((error: unknown) => {
      store.setState({ hasEraseFailed: true });
      throw error;
    });
    store.setState({ ...INITIAL_STATE, status: "onboarding" });
    await biometrics.deleteSecret();
    await deleteVaultMeta(keychain);
  }

  async function changePin(newPin: string): Promise<void> {
    // A copy, because a lock during the derivation zeroes the original.
    const masterKey = getVault().getKeys().masterKey.slice();
    const pinSlot = await createPinSlot(cryptography, newPin, masterKey);
    masterKey.fill(0);
    // Not read from the keychain, because biometrics can unlock a vault whose VaultMeta is missing.
    const { biometricEnabled, autoLockSec } = store.getState();
    await saveVaultMeta({ schemaVersion: 1, ...pinSlot, biometricEnabled, autoLockSec });
  }

  async function enableBiometrics(promptMessage: string): Promise<void> {
    await biometrics.storeSecret(toBase64(getVault().getKeys().masterKey), promptMessage);
    await updateVaultMeta({ biometricEnabled: true });
  }

  async function disableBiometrics(): Promise<void> {
    await biometrics.deleteSecret();
    await updateVaultMeta({ biometricEnabled: false });
  }

  return {
    ...store,
    loadSession: () => enqueueTask(loadSession),
    reloadLockout: () => enqueueTask(reloadLockout),
    createVault: (pin) => enqueueTask(() => createVault(pin)),
    submitPin: (pin) =>
      enqueueTask(() => submitPin(pin).catch((error: unknown) => ({ status: reportUnavailableKeys(error) }))),
    submitBiometrics(promptMessage) {
      // The app and the autofill picker can both ask when Android resumes, and one prompt serves both.
      pendingBiometricResult ??= enqueueTask(() =>
        submitBiometrics(promptMessage).catch(reportUnavailableKeys),
      ).finally(() => {
        pendingBiometricResult = null;
      });
      return pendingBiometricResult;
    },
    recoverVault: (vaultKey, newPin) => enqueueTask(() => recoverVault(vaultKey, newPin)),
    lockVault,
    eraseVault: () => enqueueTask(eraseVault),
    changePin: (newPin) => enqueueTask(() => changePin(newPin)),
    enableBiometrics: (promptMessage) => enqueueTask(() => enableBiometrics(promptMessage)),
    disableBiometrics: () => enqueueTask(disableBiometrics),
    setAutoLockSec: (autoLockSec) => enqueueTask(() => updateVaultMeta({ autoLockSec })),
    getVault,
    addUnlockedEffect: (effect) => effects.push(effect),
  };
}

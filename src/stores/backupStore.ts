import { dequal } from "dequal/lite";
import { createStore } from "zustand/vanilla";

import type { FrameListener } from "@/crypto/backupFile";
import { pickValidSettings } from "@/domain/settings";
import type { Services } from "@/services";
import {
  type Backup,
  decryptBackup,
  encryptBackup,
  readAllRecords,
  type RestoreMode,
  restoreRecords,
} from "@/storage/backup";

import type { CoreStores } from "./coreStores";
import { ignoreError, type ReadonlyStore } from "./store";

const COLLECTION = "backup";
const KEY = "times";

/** `progress` is between 0 and 1. */
type ProgressHandler = (progress: number) => void;

interface BackupTimes {
  lastBackupAt: number | null;
  reminderDismissedAt: number | null;
}

interface BackupState extends BackupTimes {
  /** When the times were read after unlock, or null before that. */
  loadedAt: number | null;
}

export interface BackupStore extends ReadonlyStore<BackupState> {
  /** Returns the encrypted file, after decrypting it again and comparing it with the vault. */
  createBackup: (password: string, onProgress?: ProgressHandler) => Promise<Uint8Array>;
  /** Changes nothing. Throws DecryptionError for a wrong password or a damaged file. */
  openBackup: (file: Uint8Array, password: string, onProgress?: ProgressHandler) => Promise<Backup>;
  restoreBackup: (backup: Backup, mode: RestoreMode, onProgress?: ProgressHandler) => Promise<void>;
  recordBackup: () => Promise<void>;
  dismissReminder: () => Promise<void>;
}

const LOCKED_STATE: BackupState = { lastBackupAt: null, reminderDismissedAt: null, loadedAt: null };

function createFrameListener(onProgress: ProgressHandler | undefined): FrameListener {
  return (completedCount, frameCount) => {
    onProgress?.(completedCount / frameCount);
    return new Promise((resolve) => setTimeout(resolve));
  };
}

export function createBackupStore(
  { cryptography }: Services,
  { session, settings, usageEvents }: CoreStores,
): BackupStore {
  const store = createStore(() => LOCKED_STATE);

  session.addUnlockedEffect((vault) => {
    vault
      .runTransaction(({ localData }) => localData.getValue<BackupTimes>(COLLECTION, KEY))
      .then((times) => store.setState({ ...LOCKED_STATE, ...times, loadedAt: Date.now() }), ignoreError);
    return () => store.setState(LOCKED_STATE);
  });

  async function saveTimes(changes: Partial<BackupTimes>): Promise<void> {
    const { lastBackupAt, reminderDismissedAt } = { ...store.getState(), ...changes };
    await session
      .getVault()
      .runTransaction(({ localData }) =>
        localData.setValue(COLLECTION, KEY, { lastBackupAt, reminderDismissedAt }),
      );
    store.setState(changes);
  }

  async function createBackup(password: string, onProgress?: ProgressHandler): Promise<Uint8Array> {
    const records = await session.getVault().runTransaction(readAllRecords);
    const backup = { createdAt: Date.now(), settings: settings.getState(), records };
    const file = await encryptBackup(
      cryptography,
      password,
      backup,
      createFrameListener((progress) => onProgress?.(progress / 2)),
    );
    const decryptedBackup = await decryptBackup(
      cryptography,
      password,
      file,
      createFrameListener((progress) => onProgress?.((1 + progress) / 2)),
    );
    if (!dequal(decryptedBackup, backup))
      throw new Error(`backup of ${records.length} records differs after decryption`);
    return file;
  }

  async function restoreBackup(
    backup: Backup,
    mode: RestoreMode,
    onProgress?: ProgressHandler,
  ): Promise<void> {
    const vault = session.getVault();
    const wasEmpty = vault.listItems().length === 0;
    await vault.runTransaction((transaction) =>
      restoreRecords(transaction, backup, {
        mode,
        createUuid: cryptography.createUuid,
        onProgress: (completedCount, totalCount) => onProgress?.(completedCount / totalCount),
      }),
    );

    // The items are committed, so a failure below must not report that the restore failed.
    if (wasEmpty) await saveTimes({ lastBackupAt: backup.createdAt }).catch(ignoreError);
    if (wasEmpty || mode === "replace") {
      // Consent to send or expose data is given on each phone.
      const { analyticsConsent, showQuickTypeSuggestions } = settings.getState();
      await settings
        .updateSettings({ ...pickValidSettings(backup.settings), analyticsConsent, showQuickTypeSuggestions })
        .catch(ignoreError);
    }
  }

  return {
    ...store,
    createBackup,
    openBackup: (file, password, onProgress) =>
      decryptBackup(cryptography, password, file, createFrameListener(onProgress)),
    restoreBackup,
    recordBackup() {
      usageEvents.recordEvent("backup_created");
      return saveTimes({ lastBackupAt: Date.now() });
    },
    dismissReminder: () => saveTimes({ reminderDismissedAt: Date.now() }),
  };
}

import type { Vault } from "@/storage/vault";

import { ignoreError } from "./store";

/** One envelope holds this many values, which bounds the work between two database calls. */
const PAGE_SIZE = 2500;

type Page<Value> = [password: string, value: Value][];

/**
 * Values derived from passwords, kept in the vault's encrypted device-local data. The key is the password
 * itself, so a value can never apply to a changed password, however and whenever the change arrived.
 */
export interface PasswordCache<Value> {
  /** Reads the stored values once. Await it before the first `setValue`. An unreadable cache is empty. */
  loadValues: () => Promise<void>;
  getValue: (password: string) => Value | undefined;
  setValue: (password: string, value: Value) => void;
  deleteUnusedValues: (isPasswordUsed: (password: string) => boolean) => void;
  /** Writes only after a change. The next call repeats a failed write. */
  saveValues: () => Promise<void>;
}

export function createPasswordCache<Value>(vault: Vault, collection: string): PasswordCache<Value> {
  let values = new Map<string, Value>();
  let loadPromise: Promise<void> | undefined;
  let hasUnsavedChanges = false;

  async function readPages(): Promise<void> {
    const pages = await vault.runTransaction(({ localData }) =>
      localData.listValues<Page<Value>>(collection),
    );
    values = new Map(pages.flat());
  }

  function writePages(): Promise<void> {
    return vault.runTransaction(async ({ localData }) => {
      const pairs = Array.from(values);
      await localData.deleteCollection(collection);
      for (let offset = 0; offset < pairs.length; offset += PAGE_SIZE) {
        await localData.setValue(collection, String(offset), pairs.slice(offset, offset + PAGE_SIZE));
      }
    });
  }

  return {
    loadValues: () => (loadPromise ??= readPages().catch(ignoreError)),
    getValue: (password) => values.get(password),
    setValue(password, value) {
      values.set(password, value);
      hasUnsavedChanges = true;
    },
    deleteUnusedValues(isPasswordUsed) {
      for (const password of values.keys()) {
        if (isPasswordUsed(password)) continue;
        values.delete(password);
        hasUnsavedChanges = true;
      }
    },
    async saveValues() {
      if (!hasUnsavedChanges) return;
      hasUnsavedChanges = false;
      try {
        await writePages();
      } catch {
        hasUnsavedChanges = true;
      }
    },
  };
}

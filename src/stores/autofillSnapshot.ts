import { shallow } from "zustand/vanilla/shallow";

import { createEnvelopeCipher } from "@/crypto/envelope";
import { isFillableEntry } from "@/domain/autofill/matchRule";
import {
  createSnapshotLogin,
  type CredentialIdentity,
  listCredentialIdentities,
  type Snapshot,
  type SnapshotLogin,
} from "@/domain/autofill/snapshot";
import type { Entry } from "@/domain/entries/entry";
import type { Item } from "@/domain/item";
import type { Services } from "@/services";
import type { AutofillExtension } from "@/services/autofill";
import { createTaskQueue } from "@/storage/taskQueue";
import type { Vault } from "@/storage/vault";

import type { CoreStores } from "./coreStores";
import { ignoreError } from "./store";

const SNAPSHOT_PURPOSE = "autofill";
const SNAPSHOT_ID = "snapshot";
const WRITE_DELAY_MS = 500;
/** How many logins are converted between two frames. */
const BATCH_SIZE = 100;

function listFillableEntries(items: Item[]): Entry[] {
  return items.filter((item) => item.kind === "entry").filter(isFillableEntry);
}

/** Keeps the iOS extension's snapshot and QuickType suggestions equal to the vault's logins. */
export function startSnapshotUpdates(
  extension: AutofillExtension,
  { appLifecycle, cryptography }: Services,
  { session, settings }: CoreStores,
): void {
  // A deletion must not be overtaken by the write that preceded it.
  const enqueueTask = createTaskQueue();

  async function deleteSharedData(): Promise<void> {
    await Promise.all([extension.deleteSnapshot(), extension.replaceIdentities([])]);
  }

  async function writeSharedData(envelope: Uint8Array, identities: CredentialIdentity[]): Promise<void> {
    try {
      await extension.writeSnapshot(envelope);
    } catch (error) {
      // The previous snapshot would offer trashed logins and old passwords.
      await deleteSharedData();
      throw error;
    }
    await extension.replaceIdentities(identities);
  }

  function observeVault(vault: Vault): () => void {
    const aesGcm = cryptography.createAesGcm(vault.getKeys().masterKey);
    const cipher = createEnvelopeCipher(aesGcm, SNAPSHOT_PURPOSE, cryptography.getRandomBytes);
    const loginCache = new WeakMap<Entry, SnapshotLogin>();
    let writtenLogins: SnapshotLogin[] | null = null;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function getLogin(entry: Entry): SnapshotLogin {
      const login = loginCache.get(entry) ?? createSnapshotLogin(entry);
      loginCache.set(entry, login);
      return login;
    }

    function writeIfChanged(items: Item[]): void {
      const logins = listFillableEntries(items).map(getLogin);
      if (shallow(logins, writtenLogins)) return;
      const envelope = cipher.encryptJson(SNAPSHOT_ID, { version: 1, logins } satisfies Snapshot);
      const identities = settings.getState().showQuickTypeSuggestions
        ? logins.flatMap(listCredentialIdentities)
        : [];
      writtenLogins = logins;
      enqueueTask(() => writeSharedData(envelope, identities)).catch(() => (writtenLogins = null));
    }

    /** A transaction runs after the saves that are already queued, and keeps the key valid through a lock. */
    function flushSnapshot(): void {
      clearTimeout(timer);
      vault.runTransaction(async (transaction) => writeIfChanged(transaction.listItems())).catch(ignoreError);
    }

    function convertInBatches(entries: Entry[]): void {
      if (entries.length <= BATCH_SIZE) return flushSnapshot();
      for (const entry of entries.slice(0, BATCH_SIZE)) getLogin(entry);
      timer = setTimeout(() => convertInBatches(entries.slice(BATCH_SIZE)));
    }

    function scheduleWrite(): void {
      // Timers stop in the background.
      if (appLifecycle.getVisibility() === "background") return flushSnapshot();
      clearTimeout(timer);
      timer = setTimeout(
        () =>
          convertInBatches(listFillableEntries(vault.listItems()).filter((entry) => !loginCache.has(entry))),
        WRITE_DELAY_MS,
      );
    }

    // Every unlock writes once, which repairs a write that the system interrupted.
    scheduleWrite();
    vault.addChangeListener(scheduleWrite);
    const unsubscribeFromLifecycle = appLifecycle.subscribe((visibility) => {
      if (visibility !== "active") flushSnapshot();
      // iOS empties QuickType when the provider is turned off, and ignores identities until it is on again.
      else if (settings.getState().showQuickTypeSuggestions) writtenLogins = null;
    });
    const unsubscribeFromSettings = settings.subscribe((current, previous) => {
      if (current.showQuickTypeSuggestions === previous.showQuickTypeSuggestions) return;
      writtenLogins = null;
      flushSnapshot();
    });
    return () => {
      unsubscribeFromLifecycle();
      unsubscribeFromSettings();
      flushSnapshot();
    };
  }

  session.addUnlockedEffect(observeVault);
  session.subscribe((current, previous) => {
    if (current.status === "onboarding" && previous.status !== "onboarding") {
      enqueueTask(deleteSharedData).catch(ignoreError);
    }
  });
}

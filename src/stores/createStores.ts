import type { Services } from "@/services";

import { type AuditStore, createAuditStore } from "./auditStore";
import { type AutofillStore, createAutofillStore } from "./autofillStore";
import { type BackupStore, createBackupStore } from "./backupStore";
import { type CoreStores, createCoreStores } from "./coreStores";
import { createGeneratorStore, type GeneratorStore } from "./generatorStore";
import { createRatesStore, type RatesStore } from "./ratesStore";
import { createRecoveryStore, type RecoveryStore } from "./recoveryStore";
import { createReminderStore, type ReminderStore } from "./reminderStore";
import { startSearchIndexing } from "./searchIndexing";
import { createSiteIconStore, type SiteIconStore } from "./siteIconStore";
import { ignoreError } from "./store";
import { createSuggestionStore, type SuggestionStore } from "./suggestionStore";
import { createSyncStore, type SyncStore } from "./syncStore";
import { createTrashStore, type TrashStore } from "./trashStore";

export interface Stores extends CoreStores {
  audit: AuditStore;
  autofill: AutofillStore;
  backup: BackupStore;
  generator: GeneratorStore;
  rates: RatesStore;
  recovery: RecoveryStore;
  reminders: ReminderStore;
  siteIcons: SiteIconStore;
  suggestions: SuggestionStore;
  sync: SyncStore;
  trash: TrashStore;
}

/** Stores live outside React, because the app and Android's autofill picker are two roots that share them. */
export function createStores(services: Services): Stores {
  const coreStores = createCoreStores(services);
  startSearchIndexing(coreStores);
  const sync = createSyncStore(services, coreStores);
  return {
    ...coreStores,
    audit: createAuditStore(services, coreStores),
    autofill: createAutofillStore(services, coreStores),
    backup: createBackupStore(services, coreStores),
    generator: createGeneratorStore(services, coreStores),
    rates: createRatesStore(services, coreStores),
    recovery: createRecoveryStore(services, coreStores, sync),
    reminders: createReminderStore(services, coreStores),
    siteIcons: createSiteIconStore(services, coreStores),
    suggestions: createSuggestionStore(services, coreStores),
    sync,
    trash: createTrashStore(services, coreStores, sync),
  };
}

/** Reads what the first screen needs. Unreadable settings leave the defaults; the session reports its own errors. */
export async function loadStores(stores: Stores): Promise<void> {
  await Promise.all([
    stores.settings.loadSettings().catch(ignoreError),
    stores.entitlement.loadEntitlement().catch(ignoreError),
  ]);
  stores.locale.updateLocale();
  await stores.session.loadSession();
}

import type { Services } from "@/services";
import { createDatabase, type Database } from "@/storage/database";

import { type AutoLock, createAutoLock } from "./autoLock";
import { createEditorDrafts, type EditorDrafts } from "./editorDrafts";
import { createEntitlementStore, type EntitlementStore } from "./entitlementStore";
import { createLocaleStore, type LocaleStore } from "./localeStore";
import { createRouteRequestStore, type RouteRequestStore } from "./routeRequestStore";
import { createSessionStore, type SessionStore } from "./sessionStore";
import { createSettingsStore, type SettingsStore } from "./settingsStore";
import { createUsageEvents, type UsageEvents } from "./usageEvents";
import { createVaultStore, type VaultStore } from "./vaultStore";

/** The stores that the feature stores are built on. */
export interface CoreStores {
  autoLock: AutoLock;
  database: Database;
  editorDrafts: EditorDrafts;
  entitlement: EntitlementStore;
  locale: LocaleStore;
  routeRequests: RouteRequestStore;
  session: SessionStore;
  settings: SettingsStore;
  usageEvents: UsageEvents;
  vault: VaultStore;
}

export function createCoreStores(services: Services): CoreStores {
  const database = createDatabase(services.openSqlConnection);
  const session = createSessionStore(services, database);
  // The first lifecycle listener, so that the others see the lock state after auto-lock.
  const autoLock = createAutoLock(session, services);
  // The first unlocked effect, so that the others see the item lists.
  const vault = createVaultStore(session);
  const settings = createSettingsStore(services);
  const routeRequests = createRouteRequestStore();
  return {
    autoLock,
    database,
    editorDrafts: createEditorDrafts(session, database, routeRequests, services.appLifecycle),
    entitlement: createEntitlementStore(services, autoLock),
    locale: createLocaleStore(services, settings),
    routeRequests,
    session,
    settings,
    usageEvents: createUsageEvents(services.analytics, settings),
    vault,
  };
}

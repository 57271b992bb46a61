import { createStore } from "zustand/vanilla";

import type { Services } from "@/services";
import type { AutofillExtension, AutofillStatus } from "@/services/autofill";

import { startSnapshotUpdates } from "./autofillSnapshot";
import type { CoreStores } from "./coreStores";
import { ignoreError, type ReadonlyStore } from "./store";

const PROMPT_DISMISSED_KEY = "autofillPromptDismissed";

interface AutofillState {
  /** Null until the system has answered. */
  status: AutofillStatus | null;
  isPromptDismissed: boolean;
}

export interface AutofillStore extends ReadonlyStore<AutofillState> {
  refreshStatus: () => Promise<void>;
  openSystemSettings: () => Promise<void>;
  openChromeSettings: () => Promise<void>;
  dismissPrompt: () => void;
}

/** Gives the iOS extension the app's language and theme, at launch and whenever they change. */
function startConfigurationUpdates(
  extension: AutofillExtension,
  { locale: { i18n }, settings }: CoreStores,
): void {
  function writeConfiguration(): void {
    const configuration = { language: i18n.language, theme: settings.getState().theme };
    extension.writeConfiguration(JSON.stringify(configuration)).catch(ignoreError);
  }

  i18n.on("languageChanged", writeConfiguration);
  settings.subscribe((current, previous) => {
    if (current.theme !== previous.theme) writeConfiguration();
  });
}

export function createAutofillStore(services: Services, stores: CoreStores): AutofillStore {
  const { appLifecycle, autofill, preferences } = services;
  const { autoLock, session } = stores;
  const store = createStore<AutofillState>(() => ({ status: null, isPromptDismissed: true }));

  async function refreshStatus(): Promise<void> {
    store.setState({ status: await autofill.getStatus() });
  }

  async function loadPromptState(): Promise<void> {
    store.setState({ isPromptDismissed: (await preferences.getItem(PROMPT_DISMISSED_KEY)) !== null });
  }

  session.addUnlockedEffect(() => {
    Promise.all([refreshStatus(), loadPromptState()]).catch(ignoreError);
    return appLifecycle.subscribe((visibility) => {
      if (visibility === "active") refreshStatus().catch(ignoreError);
    });
  });
  session.subscribe(({ status }) => {
    if (status === "onboarding") preferences.removeItem(PROMPT_DISMISSED_KEY).catch(ignoreError);
  });
  if (autofill.extension) {
    startConfigurationUpdates(autofill.extension, stores);
    startSnapshotUpdates(autofill.extension, services, stores);
  }

  return {
    ...store,
    refreshStatus,
    openSystemSettings: () => autoLock.runWithSystemDialog(autofill.openSystemSettings).then(refreshStatus),
    openChromeSettings: () => autoLock.runWithSystemDialog(autofill.openChromeSettings).then(refreshStatus),
    dismissPrompt() {
      store.setState({ isPromptDismissed: true });
      preferences.setItem(PROMPT_DISMISSED_KEY, "true").catch(ignoreError);
    },
  };
}

import type { Analytics, UsageEventName } from "@/services/analytics";

import type { SettingsStore } from "./settingsStore";
import { ignoreError } from "./store";

export interface UsageEvents {
  /** Sends `name` only with the user's consent, and drops it on failure. */
  recordEvent: (name: UsageEventName) => void;
}

export function createUsageEvents(analytics: Analytics, settings: SettingsStore): UsageEvents {
  return {
    recordEvent(name) {
      if (settings.getState().analyticsConsent) analytics.sendEvent(name).catch(ignoreError);
    },
  };
}

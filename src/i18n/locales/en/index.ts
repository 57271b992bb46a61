import autofillMessages from "./autofill.json";
import backupMessages from "./backup.json";
import categoriesMessages from "./categories.json";
import commonMessages from "./common.json";
import entriesMessages from "./entries.json";
import exportMessages from "./export.json";
import historyMessages from "./history.json";
import importMessages from "./import.json";
import lockMessages from "./lock.json";
import onboardingMessages from "./onboarding.json";
import premiumMessages from "./premium.json";
import recoveryMessages from "./recovery.json";
import securityMessages from "./security.json";
import settingsMessages from "./settings.json";
import subscriptionsMessages from "./subscriptions.json";
import syncMessages from "./sync.json";
import totpMessages from "./totp.json";
import trashMessages from "./trash.json";
import uiMessages from "./ui.json";

export const englishMessages = {
  common: commonMessages,
  ui: uiMessages,
  onboarding: onboardingMessages,
  lock: lockMessages,
  settings: settingsMessages,
  categories: categoriesMessages,
  history: historyMessages,
  trash: trashMessages,
  entries: entriesMessages,
  subscriptions: subscriptionsMessages,
  security: securityMessages,
  totp: totpMessages,
  import: importMessages,
  export: exportMessages,
  backup: backupMessages,
  sync: syncMessages,
  recovery: recoveryMessages,
  autofill: autofillMessages,
  premium: premiumMessages,
};

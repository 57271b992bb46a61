import "./pluralRules";
import { createInstance, type i18n as I18n } from "i18next";

import type { Language } from "@/domain/settings";

import { loadLanguage } from "./loadLanguage";

/** Returns an instance without messages; `activateLanguage` adds them. */
export function createI18n(): I18n {
  const i18n = createInstance();
  void i18n.init({
    resources: {},
    initAsync: false,
    // Every language is complete, so no fallback language is loaded.
    fallbackLng: false,
    // React Native renders values as text, not as HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

export function activateLanguage(i18n: I18n, language: Language): void {
  if (!i18n.hasResourceBundle(language, "translation")) {
    i18n.addResourceBundle(language, "translation", loadLanguage(language));
  }
  void i18n.changeLanguage(language);
}

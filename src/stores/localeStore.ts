import { dequal } from "dequal/lite";
import type { i18n as I18n } from "i18next";
import { createStore } from "zustand/vanilla";

import { type AppLocale, resolveLocale } from "@/domain/locale";
import { activateLanguage, createI18n } from "@/i18n/createI18n";
import type { Services } from "@/services";

import type { SettingsStore } from "./settingsStore";
import type { ReadonlyStore } from "./store";

export interface LocaleStore extends ReadonlyStore<AppLocale> {
  i18n: I18n;
  /** Loads the messages of the active language. Call it once the settings are read. */
  updateLocale: () => void;
}

/** Follows the language setting and the phone's languages. */
export function createLocaleStore(
  { getDeviceLocales, appLifecycle }: Services,
  settings: SettingsStore,
): LocaleStore {
  const i18n = createI18n();

  function getLocale(): AppLocale {
    return resolveLocale(
      settings.getState().language,
      getDeviceLocales().map((locale) => locale.languageTag),
    );
  }

  const store = createStore(getLocale);

  function updateLocale(): void {
    const locale = getLocale();
    if (i18n.language !== locale.language) activateLanguage(i18n, locale.language);
    if (!dequal(locale, store.getState())) store.setState(locale);
  }

  settings.subscribe(updateLocale);
  appLifecycle.subscribe(updateLocale);
  return { ...store, i18n, updateLocale };
}

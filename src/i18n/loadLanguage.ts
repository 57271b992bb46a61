import type { Language } from "@/domain/settings";

/** `require` defers each file, so that only the active language is parsed. */
const MESSAGE_LOADERS: Record<Language, () => object> = {
  en: () => require("./locales/en.json"),
  es: () => require("./locales/es.json"),
  fr: () => require("./locales/fr.json"),
  de: () => require("./locales/de.json"),
  it: () => require("./locales/it.json"),
  "pt-BR": () => require("./locales/pt-BR.json"),
  nl: () => require("./locales/nl.json"),
  pl: () => require("./locales/pl.json"),
  sv: () => require("./locales/sv.json"),
  tr: () => require("./locales/tr.json"),
  ja: () => require("./locales/ja.json"),
  ko: () => require("./locales/ko.json"),
  "zh-Hans": () => require("./locales/zh-Hans.json"),
  hi: () => require("./locales/hi.json"),
  id: () => require("./locales/id.json"),
};

export function loadLanguage(language: Language): object {
  return MESSAGE_LOADERS[language]();
}

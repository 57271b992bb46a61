import "@formatjs/intl-pluralrules/locale-data/en.js";
import type { Language } from "@/domain/settings";

import englishMessages from "./locales/en.json";

export function loadLanguage(_language: Language): object {
  return englishMessages;
}

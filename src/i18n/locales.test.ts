import { LANGUAGES } from "@/domain/settings";

import { activateLanguage, createI18n } from "./createI18n";
import { loadLanguage } from "./loadLanguage";

/** Returns each message as its dotted key and its sorted placeholders. */
function listPlaceholders(messages, keyPrefix = "") {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === "string" && value !== ""
      ? [[keyPrefix + key, [...new Set(value.match(/\{\{.*?\}\}/g))].sort()]]
      : listPlaceholders(value, `${keyPrefix}${key}.`),
  );
}

function listExpectedPlaceholders(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return listPlaceholders(loadLanguage("en"))
    .filter(([key]) => !key.endsWith("_one"))
    .flatMap(([key, placeholders]) =>
      key.endsWith("_other")
        ? pluralCategories.map((category) => [key.replace(/other$/, category), placeholders])
        : [[key, placeholders]],
    );
}

test.each(LANGUAGES)("%s has every key, plural form and placeholder", (language) => {
  expect(Object.fromEntries(listPlaceholders(loadLanguage(language)))).toEqual(
    Object.fromEntries(listExpectedPlaceholders(language)),
  );
});

describe("without Intl.Locale, as on Hermes", () => {
  const { Locale } = Intl;
  beforeEach(() => {
    delete Intl.Locale;
  });
  afterEach(() => {
    Intl.Locale = Locale;
  });

  test.each([
    ["en", 1, "1 entry"],
    ["fr", 0, "0 entrée"],
    ["pl", 22, "22 wpisy"],
    ["pl", 25, "25 wpisów"],
    ["pt-BR", 2, "2 entradas"],
    ["zh-Hans", 1, "1 个条目"],
  ])("%s has the plural form for %i", (language, count, expectedText) => {
    const i18n = createI18n();

    activateLanguage(i18n, language);

    expect(i18n.t("entries.vault.count", { count })).toBe(expectedText);
  });
});

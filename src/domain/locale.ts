import { type Language, LANGUAGES, type Settings } from "./settings";

export interface AppLocale {
  language: Language;
  /** BCP 47 tag for dates, numbers and currencies. */
  formatLocale: string;
}

function findLanguage(languageTag: string): Language | undefined {
  // Android before 15 reports Indonesian by its former code, "in".
  const languageCode = languageTag.split("-")[0]?.replace(/^in$/, "id");
  return LANGUAGES.find((language) => language.split("-")[0] === languageCode);
}

/** Formats follow the phone's region where it has the app's language, so en-GB users see day before month. */
export function resolveLocale(
  languageSetting: Settings["language"],
  deviceLanguageTags: string[],
): AppLocale {
  const language =
    languageSetting === "system"
      ? (deviceLanguageTags.map(findLanguage).find(Boolean) ?? "en")
      : languageSetting;
  return {
    language,
    formatLocale: deviceLanguageTags.find((tag) => findLanguage(tag) === language) ?? language,
  };
}

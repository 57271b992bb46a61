import { boolean, type InferType, number, object, string } from "yup";

import { CURRENCY_CODES } from "./subscriptions/currency";

export const LANGUAGES = [
  "en",
  "es",
  "fr",
  "de",
  "it",
  "pt-BR",
  "nl",
  "pl",
  "sv",
  "tr",
  "ja",
  "ko",
  "zh-Hans",
  "hi",
  "id",
] as const;
export type Language = (typeof LANGUAGES)[number];

export const THEMES = ["system", "light", "dark"] as const;
export const MIN_TEXT_SCALE = 0.85;
export const MAX_TEXT_SCALE = 1.4;

const settingsSchema = object({
  homeCurrency: string().oneOf(CURRENCY_CODES).required(),
  theme: string().oneOf(THEMES).required(),
  textScale: number().min(MIN_TEXT_SCALE).max(MAX_TEXT_SCALE).required(),
  language: string()
    .oneOf(["system", ...LANGUAGES] as const)
    .required(),
  analyticsConsent: boolean().required(),
  showSiteIcons: boolean().required(),
  checkBreachesAutomatically: boolean().required(),
  showReminderDetails: boolean().required(),
  showQuickTypeSuggestions: boolean().required(),
});
export type Settings = InferType<typeof settingsSchema>;

export function createDefaultSettings(deviceCurrencyCode: string | null | undefined): Settings {
  return {
    homeCurrency: CURRENCY_CODES.find((code) => code === deviceCurrencyCode) ?? "USD",
    theme: "system",
    textScale: 1,
    language: "system",
    analyticsConsent: false,
    showSiteIcons: true,
    checkBreachesAutomatically: true,
    showReminderDetails: false,
    showQuickTypeSuggestions: false,
  };
}

/** Drops the unknown and invalid properties of settings that were read from storage or a backup. */
export function pickValidSettings(values: Record<string, unknown>): Partial<Settings> {
  const names = Object.keys(settingsSchema.fields) as (keyof Settings)[];
  const validNames = names.filter((name) =>
    settingsSchema.pick([name]).isValidSync(values, { strict: true }),
  );
  return Object.fromEntries(validNames.map((name) => [name, values[name]]));
}

import { resolveLocale } from "./locale";

test.each([
  ["system", ["de-CH", "en-US"], { language: "de", formatLocale: "de-CH" }],
  ["system", ["fi-FI", "sv-FI"], { language: "sv", formatLocale: "sv-FI" }],
  ["system", ["pt-PT"], { language: "pt-BR", formatLocale: "pt-PT" }],
  ["system", ["zh-Hans-CN"], { language: "zh-Hans", formatLocale: "zh-Hans-CN" }],
  ["system", ["fi-FI"], { language: "en", formatLocale: "en" }],
  ["ja", ["en-GB"], { language: "ja", formatLocale: "ja" }],
  ["en", ["fr-FR", "en-GB"], { language: "en", formatLocale: "en-GB" }],
])("the setting %s on a phone with %j resolves to %j", (setting, deviceLanguageTags, expectedLocale) => {
  expect(resolveLocale(setting, deviceLanguageTags)).toEqual(expectedLocale);
});

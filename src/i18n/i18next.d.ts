import type englishMessages from "./locales/en.json";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof englishMessages };
  }
}

import { array, boolean, number, object, string } from "yup";

import {
  DEFAULT_PASSPHRASE_OPTIONS,
  generatePassphrase,
  MAX_WORD_COUNT,
  MIN_WORD_COUNT,
  type PassphraseOptions,
  WORD_SEPARATORS,
} from "./passphrase";
import {
  CHARACTER_CLASSES,
  DEFAULT_PASSWORD_OPTIONS,
  generatePassword,
  MAX_GENERATED_LENGTH,
  MIN_GENERATED_LENGTH,
  type PasswordOptions,
} from "./password";
import type { GetRandomBytes } from "./randomChoice";

export const GENERATOR_MODES = ["password", "passphrase"] as const;

export interface GeneratorSettings {
  mode: (typeof GENERATOR_MODES)[number];
  passwordOptions: PasswordOptions;
  passphraseOptions: PassphraseOptions;
}

export const DEFAULT_GENERATOR_SETTINGS: GeneratorSettings = {
  mode: "password",
  passwordOptions: DEFAULT_PASSWORD_OPTIONS,
  passphraseOptions: DEFAULT_PASSPHRASE_OPTIONS,
};

const generatorSettingsSchema = object({
  mode: string().oneOf(GENERATOR_MODES).required(),
  passwordOptions: object({
    length: number().integer().min(MIN_GENERATED_LENGTH).max(MAX_GENERATED_LENGTH).required(),
    characterClasses: array(string().oneOf(CHARACTER_CLASSES).required()).min(1).required(),
    shouldExcludeLookAlikes: boolean().required(),
  }).required(),
  passphraseOptions: object({
    wordCount: number().integer().min(MIN_WORD_COUNT).max(MAX_WORD_COUNT).required(),
    separator: string()
      .oneOf(WORD_SEPARATORS.map(({ character }) => character))
      .required(),
    shouldCapitalize: boolean().required(),
    shouldAppendDigit: boolean().required(),
  }).required(),
});

/** Throws unless `json` holds settings that the generator accepts. */
export function parseGeneratorSettings(json: string): GeneratorSettings {
  return generatorSettingsSchema.validateSync(JSON.parse(json), { strict: true });
}

export function generateSecret(settings: GeneratorSettings, getRandomBytes: GetRandomBytes): string {
  return settings.mode === "password"
    ? generatePassword(settings.passwordOptions, getRandomBytes)
    : generatePassphrase(settings.passphraseOptions, getRandomBytes);
}

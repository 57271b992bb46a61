import { type GetRandomBytes, pickRandomElement } from "./randomChoice";

export const MIN_GENERATED_LENGTH = 8;
export const MAX_GENERATED_LENGTH = 64;

export const CHARACTER_CLASSES = ["uppercase", "lowercase", "digits", "symbols"] as const;
export type CharacterClass = (typeof CHARACTER_CLASSES)[number];

const ALPHABETS: Record<CharacterClass, string> = {
  uppercase: "ABCDEFGHIJKLMNOPQRSTUVWXYZ",
  lowercase: "abcdefghijklmnopqrstuvwxyz",
  digits: "0123456789",
  // No quotes, brackets, slashes or spaces, which many sites reject.
  symbols: "!#$%&*+-=?@^_",
};
const LOOK_ALIKE_PATTERN = /[0Oo1Il]/g;

export interface PasswordOptions {
  length: number;
  characterClasses: readonly CharacterClass[];
  shouldExcludeLookAlikes: boolean;
}

export const DEFAULT_PASSWORD_OPTIONS: PasswordOptions = {
  length: 20,
  characterClasses: CHARACTER_CLASSES,
  shouldExcludeLookAlikes: false,
};

/** Picks uniformly from the passwords that contain every one of `options.characterClasses`. */
export function generatePassword(options: PasswordOptions, getRandomBytes: GetRandomBytes): string {
  const { length, characterClasses, shouldExcludeLookAlikes } = options;
  if (!(length >= MIN_GENERATED_LENGTH && length <= MAX_GENERATED_LENGTH)) {
    throw new RangeError(
      `length ${length} is not between ${MIN_GENERATED_LENGTH} and ${MAX_GENERATED_LENGTH}`,
    );
  }
  const alphabets = characterClasses.map((name) =>
    shouldExcludeLookAlikes ? ALPHABETS[name].replace(LOOK_ALIKE_PATTERN, "") : ALPHABETS[name],
  );
  const allCharacters = alphabets.join("");
  // A candidate that lacks a class is discarded, since inserting a character would bias the result.
  for (;;) {
    const candidate = Array.from({ length }, () => pickRandomElement(allCharacters, getRandomBytes));
    if (alphabets.every((alphabet) => candidate.some((character) => alphabet.includes(character)))) {
      return candidate.join("");
    }
  }
}

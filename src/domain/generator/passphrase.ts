import { loadWordLists } from "../audit/wordLists";
import { type GetRandomBytes, pickRandomElement } from "./randomChoice";

export const MIN_WORD_COUNT = 4;
export const MAX_WORD_COUNT = 10;

export const WORD_SEPARATORS = [
  { name: "hyphen", character: "-" },
  { name: "period", character: "." },
  { name: "space", character: " " },
] as const;

export interface PassphraseOptions {
  wordCount: number;
  separator: string;
  shouldCapitalize: boolean;
  shouldAppendDigit: boolean;
}

export const DEFAULT_PASSPHRASE_OPTIONS: PassphraseOptions = {
  wordCount: 6,
  separator: "-",
  shouldCapitalize: false,
  shouldAppendDigit: false,
};

/** Picks from the EFF's long word list, whose 7,776 words give 12.9 bits each. */
export function generatePassphrase(options: PassphraseOptions, getRandomBytes: GetRandomBytes): string {
  const wordList = loadWordLists().dictionary["diceware-common"];
  const words = Array.from({ length: options.wordCount }, () => {
    const word = pickRandomElement(wordList, getRandomBytes);
    return options.shouldCapitalize ? word.charAt(0).toUpperCase() + word.slice(1) : word;
  });
  const digit = options.shouldAppendDigit ? pickRandomElement("0123456789", getRandomBytes) : "";
  return words.join(options.separator) + digit;
}

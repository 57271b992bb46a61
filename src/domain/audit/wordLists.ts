import type * as CommonLanguage from "@zxcvbn-ts/language-common";

/** Evaluates the package on first use, which keeps its 57,000 words out of startup and unlock. */
export function loadWordLists(): typeof CommonLanguage {
  return require("@zxcvbn-ts/language-common") as typeof CommonLanguage;
}

import { ZxcvbnFactory } from "@zxcvbn-ts/core";

import { loadWordLists } from "./wordLists";

export type StrengthScore = 0 | 1 | 2 | 3 | 4;

export const MAX_WEAK_SCORE = 1;
const MIN_PASSWORD_LENGTH = 8;
/** zxcvbn's duration grows faster than the length, so only this many leading characters are scored. */
const MAX_SCORED_LENGTH = 64;

let estimator: ZxcvbnFactory | undefined;

export function createStrengthEstimator(): ZxcvbnFactory {
  const { dictionary, adjacencyGraphs } = loadWordLists();
  return new ZxcvbnFactory({ dictionary, graphs: adjacencyGraphs, maxLength: MAX_SCORED_LENGTH });
}

/** zxcvbn's score, at most MAX_WEAK_SCORE for a short password. The first call indexes the word lists. */
export function scorePassword(password: string): StrengthScore {
  estimator ??= createStrengthEstimator();
  const { score, password: scoredText } = estimator.check(password);
  const isShort = Array.from(scoredText).length < MIN_PASSWORD_LENGTH;
  return isShort && score > MAX_WEAK_SCORE ? MAX_WEAK_SCORE : score;
}

/** zxcvbn keeps its last input, and separately the last repeated substring. Scoring a repeat replaces both. */
export function clearLastScoredPassword(): void {
  estimator?.check("aaaa");
}

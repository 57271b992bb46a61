/** How many leading hex digits of a password's SHA-1 leave the phone. */
const HASH_PREFIX_LENGTH = 5;
const HASH_SUFFIX_LENGTH = 35;
const RANGE_ROW_PATTERN = /^[\dA-F]{35}:\d+$/;
const RECENT_RESULT_AGE_MS = 7 * 24 * 60 * 60 * 1000;

export interface BreachResult {
  /** How often the password occurs in known breaches. 0 means that none was found. */
  breachCount: number;
  checkedAt: number;
}

export function splitHash(sha1Hex: string): { prefix: string; suffix: string } {
  const hash = sha1Hex.toUpperCase();
  return { prefix: hash.slice(0, HASH_PREFIX_LENGTH), suffix: hash.slice(HASH_PREFIX_LENGTH) };
}

/**
 * Returns the breach count by hash suffix, without the padding rows, whose count is 0. Every range has rows,
 * so any other `body`, such as an empty one or a captive portal's page, throws instead of reading as safe.
 */
export function parseBreachRange(body: string): Map<string, number> {
  const breachCounts = new Map<string, number>();
  for (const row of body.trim().toUpperCase().split(/\r?\n/)) {
    if (!RANGE_ROW_PATTERN.test(row)) throw new Error("range body has a row that is not SUFFIX:COUNT");
    const breachCount = Number(row.slice(HASH_SUFFIX_LENGTH + 1));
    if (breachCount > 0) breachCounts.set(row.slice(0, HASH_SUFFIX_LENGTH), breachCount);
  }
  return breachCounts;
}

/** A result dated in the future comes from a wrong clock and is not recent. */
export function isRecentResult(result: BreachResult | null, now: number): boolean {
  return result !== null && result.checkedAt <= now && now - result.checkedAt < RECENT_RESULT_AGE_MS;
}

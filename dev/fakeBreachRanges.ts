import { sha1 } from "@noble/hashes/legacy.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";

import { splitHash } from "@/domain/audit/breachRange";
import type { BreachRanges } from "@/services/breachRanges";

/** The counts are invented. */
const BREACH_COUNTS = {
  "123456": 42_000_000,
  password: 10_400_000,
  qwerty: 9_800_000,
  letmein: 610_000,
  "P@ssw0rd123": 52_000,
  hunter2: 24_000,
  "correct horse battery staple": 380,
};
const PADDING_ROW_COUNT = 8;

export interface FakeBreachRanges extends BreachRanges {
  setIsReachable: (isReachable: boolean) => void;
}

function hashText(text: string): ReturnType<typeof splitHash> {
  return splitHash(bytesToHex(sha1(utf8ToBytes(text))));
}

/** Returns what Pwned Passwords would answer with `Add-Padding` if it knew only BREACH_COUNTS. */
export function createRangeBody(prefix: string): string {
  const breachedRows = Object.entries(BREACH_COUNTS).flatMap(([password, breachCount]) => {
    const hash = hashText(password);
    return hash.prefix === prefix ? `${hash.suffix}:${breachCount}` : [];
  });
  const paddingRows = Array.from(
    { length: PADDING_ROW_COUNT },
    (_, rowIndex) => `${hashText(`${prefix}:${rowIndex}`).suffix}:0`,
  );
  return [...breachedRows, ...paddingRows].sort().join("\r\n");
}

export function createFakeBreachRanges(): FakeBreachRanges {
  let isReachable = true;
  return {
    async fetchRange(prefix) {
      if (!isReachable) throw new Error("fetchRange failed because isReachable is false");
      return createRangeBody(prefix);
    },
    setIsReachable(value) {
      isReachable = value;
    },
  };
}

import { parseBreachRange, splitHash } from "@/domain/audit/breachRange";
import type { Services } from "@/services";

import { createTimeSlicer } from "./timeSlicer";

const MAX_CONCURRENT_REQUESTS = 4;
/** Ends a lookup without a connection early, while a single failed range does not. */
const MAX_CONSECUTIVE_FAILURES = 4;

type LookupServices = Pick<Services, "breachRanges" | "cryptography">;

interface HashedPassword {
  password: string;
  suffix: string;
}

interface LookupOptions {
  signal: AbortSignal;
  onResult: (password: string, breachCount: number) => void;
}

async function groupByHashPrefix(
  { cryptography }: LookupServices,
  passwords: string[],
  signal: AbortSignal,
): Promise<Map<string, HashedPassword[]>> {
  const groups = new Map<string, HashedPassword[]>();
  const slicer = createTimeSlicer(signal);
  for (const password of passwords) {
    if (slicer.isSliceExpired()) await slicer.waitForNextSlice();
    const { prefix, suffix } = splitHash(await cryptography.hashSha1(password));
    groups.set(prefix, [...(groups.get(prefix) ?? []), { password, suffix }]);
  }
  return groups;
}

/**
 * Requests each hash prefix of `passwords` once, in their order, and reports results as they arrive.
 * Rejects unless every password got a result. Nothing is requested or reported after `signal` aborts.
 */
export async function lookUpBreaches(
  services: LookupServices,
  passwords: string[],
  { signal, onResult }: LookupOptions,
): Promise<void> {
  const groups = await groupByHashPrefix(services, passwords, signal);
  const pendingGroups = groups.entries();
  let answeredCount = 0;
  let consecutiveFailureCount = 0;

  // The workers share one iterator, so each group goes to exactly one of them.
  async function runWorker(): Promise<void> {
    for (const [prefix, group] of pendingGroups) {
      if (signal.aborted || consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURES) return;
      try {
        const breachCounts = parseBreachRange(await services.breachRanges.fetchRange(prefix, signal));
        if (signal.aborted) return;
        for (const { password, suffix } of group) onResult(password, breachCounts.get(suffix) ?? 0);
        answeredCount += 1;
        consecutiveFailureCount = 0;
      } catch {
        consecutiveFailureCount += 1;
      }
    }
  }

  await Promise.all(Array.from({ length: MAX_CONCURRENT_REQUESTS }, runWorker));
  if (answeredCount < groups.size) throw new Error(`${answeredCount} of ${groups.size} ranges were answered`);
}

import { getFailureReason, SyncError } from "./syncError";

/** Bounds the request rate however many saves or live events arrive. */
const MIN_RUN_INTERVAL_MS = 1000;
const INITIAL_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 120_000;

export interface SyncScheduler {
  /** Runs as soon as the current run and the delay after it have ended. Requests are coalesced. */
  requestRun: () => void;
  /** Skips the backoff, but not a Retry-After. Resolves when the run has ended, and never rejects. */
  runNow: () => Promise<void>;
}

/** Doubles with each failure. The upper half is random, so that phones do not retry together after an outage. */
function getBackoffMs(failureCount: number): number {
  const maxDelayMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return (maxDelayMs * (1 + Math.random())) / 2;
}

/** Calls `runSync` one run at a time, and retries it when it rejects, until `signal` aborts. */
export function createSyncScheduler(runSync: () => Promise<void>, signal: AbortSignal): SyncScheduler {
  let currentRun: Promise<void> | null = null;
  let delay: { timer: ReturnType<typeof setTimeout>; isRequiredByServer: boolean } | null = null;
  let isRunRequested = false;
  let failureCount = 0;

  function clearDelay(): void {
    clearTimeout(delay?.timer);
    delay = null;
  }

  function finishRun(delayMs: number, retryAfterMs = 0): void {
    currentRun = null;
    if (signal.aborted) return;
    const timer = setTimeout(() => {
      delay = null;
      if (isRunRequested) requestRun();
    }, retryAfterMs + delayMs);
    delay = { timer, isRequiredByServer: retryAfterMs > 0 };
  }

  function handleSuccess(): void {
    failureCount = 0;
    finishRun(MIN_RUN_INTERVAL_MS);
  }

  function handleFailure(error: unknown): void {
    failureCount += 1;
    // Waiting does not make a revoked token valid.
    isRunRequested = getFailureReason(error) !== "unauthorized";
    finishRun(getBackoffMs(failureCount), error instanceof SyncError ? error.retryAfterMs : 0);
  }

  function requestRun(): void {
    isRunRequested = true;
    if (currentRun || delay || signal.aborted) return;
    isRunRequested = false;
    currentRun = runSync().then(handleSuccess, handleFailure);
  }

  signal.addEventListener("abort", clearDelay);
  return {
    requestRun,
    async runNow() {
      await currentRun;
      if (!delay?.isRequiredByServer) clearDelay();
      requestRun();
      await currentRun;
    },
  };
}

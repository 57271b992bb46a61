export const MIN_PIN_LENGTH = 6;
export const MAX_PIN_LENGTH = 12;

const ATTEMPT_COUNT_BEFORE_LOCKOUT = 5;
const FIRST_LOCKOUT_DURATION_MS = 30_000;

export interface PinAttempts {
  failedAttempts: number;
  lockoutUntil: number | null;
}

export const NO_PIN_ATTEMPTS: PinAttempts = { failedAttempts: 0, lockoutUntil: null };

function getLockoutDurationMs(failedAttempts: number): number {
  if (failedAttempts < ATTEMPT_COUNT_BEFORE_LOCKOUT) return 0;
  return FIRST_LOCKOUT_DURATION_MS * 2 ** (failedAttempts - ATTEMPT_COUNT_BEFORE_LOCKOUT);
}

export function addFailedAttempt(attempts: PinAttempts, now: number): PinAttempts {
  const failedAttempts = attempts.failedAttempts + 1;
  const lockoutDurationMs = getLockoutDurationMs(failedAttempts);
  return { failedAttempts, lockoutUntil: lockoutDurationMs > 0 ? now + lockoutDurationMs : null };
}

/** Limits the remaining lockout to its full duration, so that a clock that moved back does not extend it. */
export function clampLockout(attempts: PinAttempts, now: number): PinAttempts {
  const latestLockoutUntil = now + getLockoutDurationMs(attempts.failedAttempts);
  return (attempts.lockoutUntil ?? 0) > latestLockoutUntil
    ? { ...attempts, lockoutUntil: latestLockoutUntil }
    : attempts;
}

export function countRemainingAttempts(attempts: PinAttempts): number {
  return Math.max(0, ATTEMPT_COUNT_BEFORE_LOCKOUT - attempts.failedAttempts);
}

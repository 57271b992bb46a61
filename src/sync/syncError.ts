export type SyncErrorReason =
  | "unreachable"
  | "timeout"
  | "unauthorized"
  | "rateLimited"
  | "serverError"
  | "invalidResponse"
  | "deviceLimitReached"
  | "pairingNotFound"
  | "pairingAlreadyClaimed"
  | "recoveryNotFound"
  | "recoveryConflict"
  | "wrongPasscode"
  | "premiumRequired";

/** An expected failure of sync, pairing or recovery. Any other error comes from the phone's own storage. */
export class SyncError extends Error {
  override name = "SyncError";

  constructor(
    readonly reason: SyncErrorReason,
    /** The server's Retry-After, or 0. */
    readonly retryAfterMs = 0,
  ) {
    super(`sync operation failed with reason "${reason}"`);
  }
}

export type FailureReason = SyncErrorReason | "storage";

export function getFailureReason(error: unknown): FailureReason {
  return error instanceof SyncError ? error.reason : "storage";
}

/** Returns a rejection handler that resolves with `value` for a SyncError with `reason`, and rethrows the rest. */
export function mapFailure<const Value>(reason: SyncErrorReason, value: Value): (error: unknown) => Value {
  return (error) => {
    if (getFailureReason(error) !== reason) throw error;
    return value;
  };
}

export interface BreachRanges {
  /**
   * Returns the unvalidated `SUFFIX:COUNT` rows of the SHA-1 hashes that start with `prefix`, which is five
   * uppercase hex digits. Rejects when offline, on a timeout or an error status, and when `signal` aborts.
   */
  fetchRange: (prefix: string, signal: AbortSignal) => Promise<string>;
}

import { utf8toString } from "@exodus/bytes/utf8.js";
import { concatBytes } from "@noble/hashes/utils.js";

import type { BreachRanges } from "@/services/breachRanges";

const RANGE_URL = "https://api.pwnedpasswords.com/range/";
const REQUEST_TIMEOUT_MS = 10_000;

const REQUEST_HEADERS = {
  // Padding rows keep the size of the response from identifying the prefix.
  "Add-Padding": "true",
  // Keeps the prefix out of the system's HTTP cache, which is not encrypted.
  "Cache-Control": "no-store",
  "User-Agent": "Keydue",
};

/**
 * On Android, expo/fetch's `text()` resolves with a partial body when the connection drops or `signal` aborts,
 * and a password in the missing rows would read as safe. Its stream rejects instead.
 */
async function readCompleteText({ body }: Response, signal: AbortSignal): Promise<string> {
  if (!body) return "";
  const reader = body.getReader();
  // Ends a pending read, which expo/fetch never does for a body that failed before its first read.
  signal.addEventListener("abort", () => void reader.cancel().catch(() => undefined));
  const chunks: Uint8Array[] = [];
  while (!signal.aborted) {
    const { done, value } = await reader.read();
    if (done) break;
    chunks.push(value);
  }
  if (signal.aborted) throw new Error("signal aborted before the response body was complete");
  return utf8toString(concatBytes(...chunks));
}

export const breachRanges: BreachRanges = {
  async fetchRange(prefix, callerSignal) {
    const signal = AbortSignal.any([callerSignal, AbortSignal.timeout(REQUEST_TIMEOUT_MS)]);
    const response = await fetch(RANGE_URL + prefix, {
      headers: REQUEST_HEADERS,
      credentials: "omit",
      redirect: "error",
      signal,
    });
    if (response.status !== 200) {
      throw new Error(`range response has status ${response.status}, expected 200`);
    }
    return readCompleteText(response, signal);
  },
};

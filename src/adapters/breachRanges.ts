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

/** `fetchResponse` must reject an incomplete body, since a password in the missing rows would read as safe. */
export function createBreachRanges(
  fetchResponse: (url: string, init: RequestInit) => Promise<Response>,
): BreachRanges {
  return {
    async fetchRange(prefix, callerSignal) {
      const response = await fetchResponse(RANGE_URL + prefix, {
        headers: REQUEST_HEADERS,
        credentials: "omit",
        signal: AbortSignal.any([callerSignal, AbortSignal.timeout(REQUEST_TIMEOUT_MS)]),
      });
      if (response.status !== 200) {
        throw new Error(`range response has status ${response.status}, expected 200`);
      }
      return response.text();
    },
  };
}

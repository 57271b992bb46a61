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

export const breachRanges: BreachRanges = {
  async fetchRange(prefix, signal) {
    const response = await fetch(RANGE_URL + prefix, {
      headers: REQUEST_HEADERS,
      credentials: "omit",
      redirect: "error",
      signal: AbortSignal.any([signal, AbortSignal.timeout(REQUEST_TIMEOUT_MS)]),
    });
    if (response.status !== 200)
      throw new Error(`range response has status ${response.status}, expected 200`);
    return response.text();
  },
};

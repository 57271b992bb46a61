import createClient, { type Client } from "openapi-fetch";

import type { components, paths } from "./api.generated";

const DEFAULT_TIMEOUT_MS = 15_000;

export type ApiSchemas = components["schemas"];

interface ApiClientOptions {
  syncToken?: string;
  /** Aborts every request of the client. */
  signal?: AbortSignal;
  /** Per request, the response body included. */
  timeoutMs?: number;
}

/** A typed client for the server. A network failure or timeout rejects; an HTTP error resolves with `error`. */
export function createApiClient(
  baseUrl: string,
  { syncToken, signal, timeoutMs = DEFAULT_TIMEOUT_MS }: ApiClientOptions = {},
): Client<paths> {
  return createClient<paths>({
    baseUrl,
    headers: syncToken ? { Authorization: `Bearer ${syncToken}` } : {},
    fetch(request) {
      const timeoutSignal = AbortSignal.timeout(timeoutMs);
      return fetch(request, {
        credentials: "omit",
        // A redirect could lead from HTTPS to HTTP or to another host.
        redirect: "error",
        signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
      });
    },
  });
}

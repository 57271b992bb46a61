import createClient, { type Client } from "openapi-fetch";

import type { components, paths } from "./api.generated";

const DEFAULT_TIMEOUT_MS = 15_000;

export type ApiSchemas = components["schemas"];

interface ApiClientOptions {
  syncToken?: string;
  /** Aborts every request of the client. */
  signal?: AbortSignal;
  /** Replaces the default timeout, for a caller that must tell a timeout from other failures. */
  timeoutSignal?: AbortSignal;
}

/** A typed client for the server. A network failure or timeout rejects; an HTTP error resolves with `error`. */
export function createApiClient(
  baseUrl: string,
  { syncToken, signal, ...options }: ApiClientOptions = {},
): Client<paths> {
  return createClient<paths>({
    baseUrl,
    headers: syncToken ? { Authorization: `Bearer ${syncToken}` } : {},
    fetch(request) {
      const timeoutSignal = options.timeoutSignal ?? AbortSignal.timeout(DEFAULT_TIMEOUT_MS);
      return fetch(request, {
        credentials: "omit",
        // A redirect could lead from HTTPS to HTTP or to another host.
        redirect: "error",
        signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
      });
    },
  });
}

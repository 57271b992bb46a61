import type { Analytics } from "@/services/analytics";
import { createApiClient } from "@/sync/apiClient";

/** The client has no sync token and sends no cookies, so the request identifies no phone or vault. */
export function createAnalytics(apiUrl: string | null): Analytics {
  return {
    async sendEvent(name) {
      if (apiUrl !== null) await createApiClient(apiUrl).POST("/events", { body: { name } });
    },
  };
}

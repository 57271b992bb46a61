import type { Analytics } from "@/services/analytics";

export function createAnalytics(apiUrl: string | null): Analytics {
  return {
    async sendEvent(name) {
      if (apiUrl) await fetch(`${apiUrl}/events`, { method: "POST", body: JSON.stringify({ name }) });
    },
  };
}

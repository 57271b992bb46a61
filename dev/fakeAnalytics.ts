import type { Analytics, UsageEventName } from "@/services/analytics";

export interface FakeAnalytics extends Analytics {
  sentEvents: UsageEventName[];
}

export function createFakeAnalytics(): FakeAnalytics {
  const sentEvents: UsageEventName[] = [];
  return { sentEvents, sendEvent: async (name) => void sentEvents.push(name) };
}

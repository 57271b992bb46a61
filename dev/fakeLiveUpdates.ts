import type { LiveUpdates } from "@/services/liveUpdates";

export type FakeLiveUpdates = LiveUpdates;

export function createFakeLiveUpdates(): FakeLiveUpdates {
  return {};
}

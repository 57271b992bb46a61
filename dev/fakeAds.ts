import type { Ads } from "@/services/ads";

export type FakeAds = Ads;

export function createFakeAds(): FakeAds {
  return {};
}

import { type Ads, BANNER_IDS } from "@/services/ads";

export const ads: Ads = {
  loadBanner: async () => BANNER_IDS[Math.floor(Math.random() * BANNER_IDS.length)] ?? null,
};

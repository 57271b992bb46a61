import type { Ads } from "@/services/ads";

export const ads: Ads = {};

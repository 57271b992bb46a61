/** Keydue's own banners. Their text and icons are bundled, so showing one makes no request. */
export const BANNER_IDS = ["unlimited", "sync", "noAds"] as const;
export type BannerId = (typeof BANNER_IDS)[number];

export interface Ads {
  /** Takes no argument, so a banner cannot be personalized. Resolves with null when there is none to show. */
  loadBanner: () => Promise<BannerId | null>;
}

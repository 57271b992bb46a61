import type { Ads } from "@/services/ads";

export interface FakeAds extends Ads {
  /** Applies to the next load. A slot loads when it mounts, such as after an unlock. */
  setIsFailing: (isFailing: boolean) => void;
}

/** Always returns the same banner, so that tests and screenshots are deterministic. */
export function createFakeAds(): FakeAds {
  let isFailing = false;
  return {
    async loadBanner() {
      if (isFailing) throw new Error("loadBanner failed because isFailing is true");
      return "unlimited";
    },
    setIsFailing(value) {
      isFailing = value;
    },
  };
}

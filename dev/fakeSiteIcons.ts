import type { SiteIcons } from "@/services/siteIcons";

export type FakeSiteIcons = SiteIcons;

export function createFakeSiteIcons(): FakeSiteIcons {
  return {};
}

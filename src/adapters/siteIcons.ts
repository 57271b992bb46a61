import type { SiteIcons } from "@/services/siteIcons";

export const siteIcons: SiteIcons = {};

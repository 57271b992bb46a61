import type { Entry } from "../entries/entry";
import { parseSiteUrl, type SiteUrl } from "../siteUrl";

/** Returns the first of the entry's URLs that is a website. */
export function findEntrySite(entry: Entry): SiteUrl | null {
  return entry.urls.map(parseSiteUrl).find((site) => site !== null) ?? null;
}

/**
 * Returns the W3C well-known URL that a site redirects to its change-password form.
 * Returns null for a device on a local network, such as a router, which has none.
 */
export function getChangePasswordUrl(site: SiteUrl): string | null {
  if (!site.isPublic) return null;
  const origin = site.scheme === "https" ? new URL(site.href).origin : `https://${site.host}`;
  return `${origin}/.well-known/change-password`;
}

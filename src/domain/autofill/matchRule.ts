import type { Entry } from "../entries/entry";
import { isTrashed } from "../itemBase";
import { parseSiteUrl, type SiteUrl } from "../siteUrl";
import sharedDomains from "./sharedDomains.generated.json";

/** One saved site, in a form that the iOS extension can evaluate without the Public Suffix List. */
export interface MatchRule {
  host: string;
  /** This domain and its subdomains match too. Null when only `host` matches. */
  domain: string | null;
  requiresHttps: boolean;
}

export type MatchLevel = "host" | "domain" | "none";

/** Domains with a public suffix beneath them, whose subdomains can belong to unrelated owners. */
const SHARED_DOMAINS = new Set(sharedDomains);

export function isFillableEntry(entry: Entry): boolean {
  return entry.type === "login" && !isTrashed(entry);
}

export function createMatchRules(urls: string[]): MatchRule[] {
  return urls.flatMap((url) => {
    const site = parseSiteUrl(url);
    if (!site) return [];
    const domain = site.domain !== null && SHARED_DOMAINS.has(site.domain) ? null : site.domain;
    return { host: site.host, domain, requiresHttps: site.scheme === "https" };
  });
}

export function getMatchLevel(
  rules: MatchRule[],
  { scheme, host }: Pick<SiteUrl, "scheme" | "host">,
): MatchLevel {
  const allowedRules = rules.filter((rule) => scheme === "https" || !rule.requiresHttps);
  if (allowedRules.some((rule) => rule.host === host)) return "host";
  const isInDomain = allowedRules.some(
    ({ domain }) => domain !== null && (host === domain || host.endsWith(`.${domain}`)),
  );
  return isInDomain ? "domain" : "none";
}

import type { Entry } from "../entries/entry";
import { parseSiteUrl } from "../siteUrl";
import { parseAppUrl } from "./appUrl";
import { createMatchRules, getMatchLevel, isFillableEntry, type MatchLevel } from "./matchRule";

/** Returns the logins saved for the site `requestUrl`. Those with its exact host come first. */
export function findMatchingEntries(entries: Entry[], requestUrl: string): Entry[] {
  const site = parseSiteUrl(requestUrl);
  if (!site) return [];

  // Parsing is the slow step. Only a URL that contains the domain, or that needs Punycode, can match.
  const candidatePattern = new RegExp(`${site.domain ?? site.host}|[\\u0080-\\uffff]`, "i");
  const isCandidateUrl = (url: string): boolean => candidatePattern.test(url);
  const entriesByLevel: Record<MatchLevel, Entry[]> = { host: [], domain: [], none: [] };
  for (const entry of entries) {
    if (entry.urls.some(isCandidateUrl) && isFillableEntry(entry)) {
      entriesByLevel[getMatchLevel(createMatchRules(entry.urls), site)].push(entry);
    }
  }
  return [...entriesByLevel.host, ...entriesByLevel.domain];
}

/** Returns the logins saved for an Android app. Anyone can reuse a package name, so the certificate must match too. */
export function findAppEntries(entries: Entry[], packageName: string, certificateHashes: string[]): Entry[] {
  function isRequestingApp(url: string): boolean {
    const app = url.includes(packageName) ? parseAppUrl(url) : null;
    return app?.packageName === packageName && certificateHashes.some((hash) => hash === app.certificateHash);
  }
  return entries.filter((entry) => entry.urls.some(isRequestingApp) && isFillableEntry(entry));
}

import type { Entry } from "../entries/entry";
import { getDisplayHost, parseSiteUrl } from "../siteUrl";
import { formatAppUrl } from "./appUrl";
import { isVerifiedBrowser } from "./browsers";
import { findAppEntries, findMatchingEntries } from "./matching";
import type { AutofillCaller } from "./request";

/** Who receives a filled password. `url` is what an entry stores in order to match the target. */
export type AutofillTarget = { name: string } & (
  | { kind: "site"; url: string; isHttps: boolean }
  | { kind: "app"; url: string; packageName: string; certificateHashes: string[] }
  | { kind: "unverified"; url: null; packageName: string }
);

export function resolveTarget(caller: AutofillCaller): AutofillTarget {
  const { appName: name, packageName, certificates, webOrigin } = caller;
  const isBrowser = isVerifiedBrowser(caller);
  const site = isBrowser && webOrigin !== null ? parseSiteUrl(webOrigin) : null;
  if (site)
    return { kind: "site", name: getDisplayHost(site), url: site.href, isHttps: site.scheme === "https" };

  const certificateHashes = certificates.map((certificate) => certificate.sha512);
  const [newestHash] = certificateHashes;
  // A browser or a web view can show any site, so its package must not stand in for the page.
  if (isBrowser || webOrigin !== null || !newestHash)
    return { kind: "unverified", name, url: null, packageName };
  return { kind: "app", name, url: formatAppUrl(packageName, newestHash), packageName, certificateHashes };
}

export function findTargetEntries(entries: Entry[], target: AutofillTarget): Entry[] {
  if (target.kind === "site") return findMatchingEntries(entries, target.url);
  if (target.kind === "app") return findAppEntries(entries, target.packageName, target.certificateHashes);
  return [];
}

/** The URL that links an existing login to `target`. An http site has none, so that it always needs a confirmation. */
export function getLinkUrl(target: AutofillTarget): string | null {
  return target.kind === "site" && !target.isHttps ? null : target.url;
}

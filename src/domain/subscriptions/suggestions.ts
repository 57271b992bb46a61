import type { Entry } from "../entries/entry";
import { foldText } from "../foldText";
import { parseSiteUrl } from "../siteUrl";
import { KNOWN_SERVICE_HOSTS } from "./knownServices";
import type { Subscription } from "./subscription";

export interface Suggestion {
  serviceName: string;
  login: Entry;
}

const SERVICE_NAMES_BY_HOST = new Map(
  Object.entries(KNOWN_SERVICE_HOSTS).flatMap(([name, hosts]) => hosts.map((host) => [host, name] as const)),
);

// Entries are immutable, so after a save only the changed entry's URLs are parsed again.
const serviceNameCache = new WeakMap<Entry, string | undefined>();

function findServiceNameByUrl(url: string): string | undefined {
  const site = parseSiteUrl(url);
  if (!site?.domain) return undefined;
  return SERVICE_NAMES_BY_HOST.get(site.host) ?? SERVICE_NAMES_BY_HOST.get(site.domain);
}

export function findServiceName(entry: Entry): string | undefined {
  if (!serviceNameCache.has(entry))
    serviceNameCache.set(entry, entry.urls.map(findServiceNameByUrl).find(Boolean));
  return serviceNameCache.get(entry);
}

/** Surrounds each word with spaces, so that `includes` matches whole words only. */
function delimitWords(name: string): string {
  return ` ${foldText(name)} `.replace(/[^a-z\d]+/g, " ");
}

/** One login for each known service that no subscription links to or is named after. */
export function listSuggestions(
  entries: Entry[],
  subscriptions: Subscription[],
  dismissedServiceNames: string[],
): Suggestion[] {
  const linkedEntryIds = new Set(subscriptions.map((subscription) => subscription.linkedEntryId));
  const subscriptionNames = subscriptions.map((subscription) => delimitWords(subscription.name)).join("\n");
  const excludedNames = new Set(dismissedServiceNames);
  const loginsByServiceName = new Map<string, Entry>();
  for (const entry of entries) {
    const serviceName = entry.type === "login" ? findServiceName(entry) : undefined;
    if (!serviceName) continue;
    if (linkedEntryIds.has(entry.id)) excludedNames.add(serviceName);
    if (!loginsByServiceName.has(serviceName)) loginsByServiceName.set(serviceName, entry);
  }
  return Array.from(loginsByServiceName, ([serviceName, login]) => ({ serviceName, login })).filter(
    ({ serviceName }) =>
      !excludedNames.has(serviceName) && !subscriptionNames.includes(delimitWords(serviceName)),
  );
}

import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";

import type { SiteIcons } from "@/services/siteIcons";
import type { Vault } from "@/storage/vault";

const COLLECTION = "siteIcons";
const ICON_LIFETIME_MS = 30 * millisecondsInDay;
const MISSING_ICON_LIFETIME_MS = 7 * millisecondsInDay;
/** Short, because the cause is usually that the phone is offline. */
const UNREACHABLE_SITE_LIFETIME_MS = millisecondsInHour;

export interface CachedIcon {
  /** Null records a failure. */
  dataUri: string | null;
  expiresAt: number;
}

export function readCachedIcon(vault: Vault, host: string): Promise<CachedIcon | null> {
  return vault.runTransaction(({ localData }) => localData.getValue<CachedIcon>(COLLECTION, host));
}

export function writeCachedIcon(vault: Vault, host: string, icon: CachedIcon): Promise<void> {
  return vault.runTransaction(({ localData }) => localData.setValue(COLLECTION, host, icon));
}

export function deleteCachedIcons(vault: Vault, hosts: string[]): Promise<void> {
  return vault.runTransaction(async ({ localData }) => {
    for (const host of hosts) await localData.deleteValue(COLLECTION, host);
  });
}

export function clearIconCache(vault: Vault): Promise<void> {
  return vault.runTransaction(({ localData }) => localData.deleteCollection(COLLECTION));
}

/** Never rejects. An unreachable site keeps `previousDataUri`. */
export async function refreshIcon(
  siteIcons: SiteIcons,
  host: string,
  previousDataUri: string | null,
  signal: AbortSignal,
): Promise<CachedIcon> {
  try {
    const dataUri = await siteIcons.fetchIcon(host, signal);
    return { dataUri, expiresAt: Date.now() + (dataUri ? ICON_LIFETIME_MS : MISSING_ICON_LIFETIME_MS) };
  } catch {
    return { dataUri: previousDataUri, expiresAt: Date.now() + UNREACHABLE_SITE_LIFETIME_MS };
  }
}

import { createStore } from "zustand/vanilla";

import { findIconHost } from "@/domain/entries/siteIcon";
import type { Services } from "@/services";
import type { ItemChange, Vault } from "@/storage/vault";

import type { CoreStores } from "./coreStores";
import {
  type CachedIcon,
  clearIconCache,
  deleteCachedIcons,
  readCachedIcon,
  refreshIcon,
  writeCachedIcon,
} from "./siteIconCache";
import { ignoreError, type ReadonlyStore } from "./store";

const MAX_CONCURRENT_DOWNLOAD_COUNT = 4;
/** Above this many decrypted icons, the oldest that is not on screen is dropped from memory. */
const MAX_LOADED_ICON_COUNT = 200;

interface SiteIconState {
  iconsByHost: ReadonlyMap<string, CachedIcon>;
}

export interface SiteIconStore extends ReadonlyStore<SiteIconState> {
  /** Loads the icon of `host` for a visible row. The returned function cancels a download that has not started. */
  watchHost: (host: string) => () => void;
}

/** The work of one period in which the vault is unlocked and icons are turned on. */
interface IconLoader {
  vault: Vault;
  controller: AbortController;
  /** Icons share the transaction queue with saves, so only one read is queued at a time. */
  isReading: boolean;
  downloadingHosts: Set<string>;
}

function listDeletedHosts(changes: ItemChange[]): string[] {
  return changes.flatMap(({ previous, current }) =>
    !current && previous?.kind === "entry" ? (findIconHost(previous.urls) ?? []) : [],
  );
}

export function createSiteIconStore(
  { siteIcons }: Services,
  { session, settings }: CoreStores,
): SiteIconStore {
  const store = createStore<SiteIconState>(() => ({ iconsByHost: new Map() }));
  const watcherCounts = new Map<string, number>();
  let activeLoader: IconLoader | null = null;

  function publishIcon(host: string, icon: CachedIcon): void {
    const iconsByHost = new Map(store.getState().iconsByHost).set(host, icon);
    for (const loadedHost of iconsByHost.keys()) {
      if (iconsByHost.size <= MAX_LOADED_ICON_COUNT) break;
      if (!watcherCounts.has(loadedHost)) iconsByHost.delete(loadedHost);
    }
    store.setState({ iconsByHost });
    loadWatchedIcons();
  }

  async function readIcon(loader: IconLoader, host: string): Promise<void> {
    loader.isReading = true;
    const icon = await readCachedIcon(loader.vault, host).catch(() => null);
    loader.isReading = false;
    if (loader === activeLoader) publishIcon(host, icon ?? { dataUri: null, expiresAt: 0 });
  }

  async function downloadIcon(loader: IconLoader, host: string, expiredIcon: CachedIcon): Promise<void> {
    loader.downloadingHosts.add(host);
    const icon = await refreshIcon(siteIcons, host, expiredIcon.dataUri, loader.controller.signal);
    if (loader !== activeLoader) return;
    await writeCachedIcon(loader.vault, host, icon).catch(ignoreError);
    loader.downloadingHosts.delete(host);
    if (loader === activeLoader) publishIcon(host, icon);
  }

  /** Cache reads do not count as downloads, so that a stored icon never waits for a slow site. */
  function loadWatchedIcons(): void {
    if (!activeLoader) return;
    const { downloadingHosts } = activeLoader;
    for (const host of watcherCounts.keys()) {
      if (downloadingHosts.has(host)) continue;
      const icon = store.getState().iconsByHost.get(host);
      if (!icon && !activeLoader.isReading) void readIcon(activeLoader, host);
      if (icon && icon.expiresAt <= Date.now() && downloadingHosts.size < MAX_CONCURRENT_DOWNLOAD_COUNT) {
        void downloadIcon(activeLoader, host, icon);
      }
    }
  }

  function startLoader(vault: Vault): void {
    activeLoader = {
      vault,
      controller: new AbortController(),
      isReading: false,
      downloadingHosts: new Set(),
    };
    loadWatchedIcons();
  }

  function stopLoader(): void {
    activeLoader?.controller.abort();
    activeLoader = null;
    store.setState({ iconsByHost: new Map() });
  }

  session.addUnlockedEffect((vault) => {
    function applySetting(): void {
      stopLoader();
      if (settings.getState().showSiteIcons) startLoader(vault);
      else clearIconCache(vault).catch(ignoreError);
    }

    applySetting();
    const unsubscribe = settings.subscribe((state, previousState) => {
      if (state.showSiteIcons !== previousState.showSiteIcons) applySetting();
    });
    // An icon would show which site a permanently deleted entry was for.
    vault.addChangeListener((changes) => {
      const hosts = listDeletedHosts(changes);
      if (hosts.length > 0) deleteCachedIcons(vault, hosts).catch(ignoreError);
    });
    return () => {
      unsubscribe();
      stopLoader();
    };
  });

  return {
    ...store,
    watchHost(host) {
      watcherCounts.set(host, (watcherCounts.get(host) ?? 0) + 1);
      loadWatchedIcons();
      return () => {
        const remainingCount = (watcherCounts.get(host) ?? 0) - 1;
        if (remainingCount > 0) watcherCounts.set(host, remainingCount);
        else watcherCounts.delete(host);
      };
    },
  };
}

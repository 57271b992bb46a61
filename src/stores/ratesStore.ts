import { createStore } from "zustand/vanilla";

import { isRateCache, isRateCacheStale, type RateCache } from "@/domain/subscriptions/exchangeRates";
import type { Services } from "@/services";
import { createApiClient } from "@/sync/apiClient";

import type { CoreStores } from "./coreStores";
import { ignoreError, type ReadonlyStore } from "./store";

const RATES_KEY = "rates";

interface RatesState {
  cache: RateCache | null;
  isRefreshing: boolean;
}

export interface RatesStore extends ReadonlyStore<RatesState> {
  /** Runs by itself when a subscription needs rates and the cache is stale. A failure keeps the cache. */
  refreshRates: () => Promise<void>;
}

export function createRatesStore(
  { apiUrl, appLifecycle, preferences }: Services,
  { session, settings, vault }: CoreStores,
): RatesStore {
  const store = createStore<RatesState>(() => ({ cache: null, isRefreshing: false }));
  const cacheLoad = loadCache().catch(ignoreError);
  let lockController = new AbortController();
  let pendingDownload: Promise<void> | null = null;

  async function loadCache(): Promise<void> {
    const cache: unknown = JSON.parse((await preferences.getItem(RATES_KEY)) ?? "null");
    if (isRateCache(cache)) store.setState({ cache });
  }

  function needsRates(): boolean {
    const { cache } = store.getState();
    if (cache && !isRateCacheStale(cache, Date.now())) return false;
    const { homeCurrency } = settings.getState();
    return vault.getState().subscriptions.some(({ currency }) => currency !== homeCurrency);
  }

  async function downloadRates(baseUrl: string): Promise<void> {
    store.setState({ isRefreshing: true });
    try {
      const { data } = await createApiClient(baseUrl, { signal: lockController.signal }).GET("/rates");
      const cache = { ...data, cachedAt: Date.now() };
      if (!isRateCache(cache)) return;
      store.setState({ cache });
      await preferences.setItem(RATES_KEY, JSON.stringify(cache));
    } finally {
      pendingDownload = null;
      store.setState({ isRefreshing: false });
    }
  }

  async function refreshRates(): Promise<void> {
    if (apiUrl === null) return;
    pendingDownload ??= downloadRates(apiUrl).catch(ignoreError);
    await pendingDownload;
  }

  async function refreshStaleRates(): Promise<void> {
    await cacheLoad;
    if (needsRates()) await refreshRates();
  }

  vault.subscribe((state, previous) => {
    if (state.subscriptions !== previous.subscriptions) void refreshStaleRates();
  });
  settings.subscribe((state, previous) => {
    if (state.homeCurrency !== previous.homeCurrency) void refreshStaleRates();
  });
  appLifecycle.subscribe((visibility) => {
    if (visibility === "active") void refreshStaleRates();
  });
  session.addUnlockedEffect(() => {
    lockController = new AbortController();
    return () => lockController.abort();
  });
  session.subscribe(({ status }) => {
    if (status !== "onboarding") return;
    store.setState({ cache: null });
    preferences.removeItem(RATES_KEY).catch(ignoreError);
  });

  return { ...store, refreshRates };
}

import { useMemo } from "react";
import { useStore } from "zustand";

import type { Conversion } from "@/domain/subscriptions/exchangeRates";
import { useStores } from "@/hooks/appContext";

export function useConversion(): Conversion {
  const { rates, settings } = useStores();
  const homeCurrency = useStore(settings, (state) => state.homeCurrency);
  const cache = useStore(rates, (state) => state.cache);
  return useMemo(() => ({ homeCurrency, rates: cache?.rates ?? {} }), [homeCurrency, cache]);
}

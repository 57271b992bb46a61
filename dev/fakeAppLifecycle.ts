import { createStore } from "zustand/vanilla";

import type { AppLifecycle, AppVisibility } from "@/services/appLifecycle";

export interface FakeAppLifecycle extends AppLifecycle {
  setVisibility: (visibility: AppVisibility) => void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const store = createStore<AppVisibility>(() => "active");
  return { getVisibility: store.getState, subscribe: store.subscribe, setVisibility: store.setState };
}

import { createStore } from "zustand/vanilla";

import type { RouteRequest, TabRoutes } from "@/routes";

import type { ReadonlyStore } from "./store";

interface RouteRequestState {
  requests: RouteRequest[];
  /** The tab that unlocking returns to. */
  lastTab: keyof TabRoutes;
}

/** Lets code outside the navigator, such as a notification handler, open a screen once the vault is unlocked. */
export interface RouteRequestStore extends ReadonlyStore<RouteRequestState> {
  requestRoute: (request: RouteRequest) => void;
  /** Returns the pending requests, oldest first, and clears them. */
  takeRequests: () => RouteRequest[];
  setLastTab: (lastTab: keyof TabRoutes) => void;
}

export function createRouteRequestStore(): RouteRequestStore {
  const store = createStore<RouteRequestState>(() => ({ requests: [], lastTab: "Vault" }));
  return {
    ...store,
    requestRoute: (request) => store.setState(({ requests }) => ({ requests: [...requests, request] })),
    setLastTab: (lastTab) => store.setState({ lastTab }),
    takeRequests() {
      const { requests } = store.getState();
      store.setState({ requests: [] });
      return requests;
    },
  };
}

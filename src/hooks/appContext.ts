import { createContext, use } from "react";

import type { Services } from "@/services";
import type { Stores } from "@/stores/createStores";

export interface AppDependencies {
  services: Services;
  stores: Stores;
}

export const AppContext = createContext<AppDependencies | null>(null);

function useAppDependencies(): AppDependencies {
  const dependencies = use(AppContext);
  if (!dependencies) throw new Error("AppContext is null: the component is outside AppProviders");
  return dependencies;
}

export function useServices(): Services {
  return useAppDependencies().services;
}

export function useStores(): Stores {
  return useAppDependencies().stores;
}

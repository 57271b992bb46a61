import type { ReactNode } from "react";

import type { AppDependencies } from "@/hooks/appContext";

import { AppProviders } from "./navigation/AppProviders";
import { RootNavigator } from "./navigation/RootNavigator";

export function App({ services, stores }: AppDependencies): ReactNode {
  return (
    <AppProviders services={services} stores={stores}>
      <RootNavigator />
    </AppProviders>
  );
}

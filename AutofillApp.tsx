import type { ReactNode } from "react";

import type { AppDependencies } from "@/hooks/appContext";

import { AppProviders } from "./navigation/AppProviders";

/** The root of Android's autofill activity. */
export function AutofillApp({ services, stores }: AppDependencies & { requestId: string }): ReactNode {
  return (
    <AppProviders services={services} stores={stores}>
      {null}
    </AppProviders>
  );
}

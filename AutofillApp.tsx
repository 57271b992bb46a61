import { type ReactNode, useLayoutEffect, useState } from "react";

import { type Picker, PickerContext } from "@/features/autofill/pickerContext";
import type { AppDependencies } from "@/hooks/appContext";

import { AppProviders } from "./navigation/AppProviders";
import { AutofillNavigator } from "./navigation/AutofillNavigator";

/** The root of Android's autofill activity. */
export function AutofillApp({
  services,
  stores,
  requestId,
}: AppDependencies & { requestId: string }): ReactNode {
  const { autofill } = services;
  // Above AppProviders, which remounts its children on lock and unlock.
  const [picker] = useState<Picker>(() => ({
    request: autofill.getRequest(requestId),
    completeFill: (credentials) => autofill.completeFill(requestId, credentials),
    closePicker: () => void autofill.closePicker(requestId),
  }));

  useLayoutEffect(() => stores.autoLock.lockIfExpired(), [stores]);

  return (
    <PickerContext value={picker}>
      <AppProviders services={services} stores={stores}>
        <AutofillNavigator />
      </AppProviders>
    </PickerContext>
  );
}

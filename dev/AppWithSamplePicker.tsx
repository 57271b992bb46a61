import { type ReactNode, useMemo } from "react";
import { useStore } from "zustand";

import { App } from "../App";
import { AutofillApp } from "../AutofillApp";
import { sampleAutofill } from "./controls/autofillControls";
import type { DevApp } from "./devEnvironment";

/** Shows the autofill picker instead of the app while a sample request is open. */
export function AppWithSamplePicker({ services, stores }: DevApp): ReactNode {
  const requestId = useStore(sampleAutofill.openRequestId);
  const pickerServices = useMemo(() => ({ ...services, autofill: sampleAutofill }), [services]);
  if (requestId === null) return <App services={services} stores={stores} />;
  return <AutofillApp key={requestId} services={pickerServices} stores={stores} requestId={requestId} />;
}

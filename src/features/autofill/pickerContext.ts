import { createContext, use } from "react";

import type { AutofillRequest, Credentials } from "@/domain/autofill/request";

export interface Picker {
  /** Null when the request has expired. */
  request: AutofillRequest | null;
  completeFill: (credentials: Credentials) => Promise<void>;
  closePicker: () => void;
}

/** A context instead of route params, because a request to save holds a password. */
export const PickerContext = createContext<Picker | null>(null);

export function usePicker(): Picker {
  const picker = use(PickerContext);
  if (!picker) throw new Error("PickerContext is null: the component is outside AutofillApp");
  return picker;
}

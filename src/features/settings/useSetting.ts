import { useStore } from "zustand";

import type { Settings } from "@/domain/settings";
import { useStores } from "@/hooks/appContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";

/** A failed write reverts the value and shows a toast. */
export function useSetting<Name extends keyof Settings>(
  name: Name,
): [value: Settings[Name], setValue: (value: Settings[Name]) => void] {
  const { settings } = useStores();
  const [setValue] = useAsyncAction((value: Settings[Name]) => settings.updateSettings({ [name]: value }));
  return [useStore(settings, (state) => state[name]), setValue];
}

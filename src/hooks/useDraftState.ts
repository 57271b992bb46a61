import { useRoute } from "@react-navigation/native";
import { useEffect, useState } from "react";

import type { RouteRequest } from "@/routes";

import { useStores } from "./appContext";

/**
 * `useState` for a screen that the user leaves in order to copy or paste in another app. If the vault locks
 * meanwhile, the screen reopens after the unlock with its value, which must be JSON. Null stores nothing.
 */
export function useDraftState<Value>(initialValue: Value): [Value, (value: Value) => void] {
  const { editorDrafts } = useStores();
  const { name, params } = useRoute();
  const [value, setValue] = useState(
    () =>
      (editorDrafts.getDraftValues({ name, params } as RouteRequest) as Value | undefined) ?? initialValue,
  );

  useEffect(() => {
    if (value === null) editorDrafts.discardDraft();
    else editorDrafts.setDraft({ route: { name, params } as RouteRequest, values: value });
  }, [editorDrafts, name, params, value]);
  useEffect(() => editorDrafts.discardDraft, [editorDrafts]);

  return [value, setValue];
}

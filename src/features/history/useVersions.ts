import { useCallback, useEffect, useState } from "react";

import { useStores } from "@/hooks/appContext";
import type { ItemRecord } from "@/storage/record";

export interface Versions {
  status: "loading" | "failed" | "loaded";
  /** Newest first. Empty for an item that was deleted permanently. */
  records: ItemRecord[];
  reloadVersions: () => void;
}

/** Reads the item's history, and again whenever the vault changes. */
export function useVersions(itemId: string): Versions {
  const { vault } = useStores();
  const [state, setState] = useState<Omit<Versions, "reloadVersions">>({ status: "loading", records: [] });

  const reloadVersions = useCallback(() => {
    vault.listVersions(itemId).then(
      (records) => setState({ status: "loaded", records }),
      () => setState({ status: "failed", records: [] }),
    );
  }, [vault, itemId]);

  useEffect(() => {
    reloadVersions();
    return vault.subscribe(reloadVersions);
  }, [vault, reloadVersions]);

  return { ...state, reloadVersions };
}

import { clearSearchIndex, indexEntries } from "@/domain/entries/search";

import type { CoreStores } from "./coreStores";

/** Lets the list that follows an unlock or an import render first. */
const START_DELAY_MS = 200;
const BATCH_SIZE = 500;

/** Builds the search index in short batches, so that no keystroke has to, and drops it on lock. */
export function startSearchIndexing({ session, vault }: CoreStores): void {
  session.addUnlockedEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function indexBatch(startIndex: number): void {
      const { entries } = vault.getState();
      const endIndex = startIndex + BATCH_SIZE;
      indexEntries(entries.slice(startIndex, endIndex));
      if (endIndex < entries.length) timer = setTimeout(() => indexBatch(endIndex), 0);
    }

    function scheduleIndexing(): void {
      clearTimeout(timer);
      timer = setTimeout(() => indexBatch(0), START_DELAY_MS);
    }

    scheduleIndexing();
    const unsubscribe = vault.subscribe((state, previousState) => {
      if (state.entries.length > previousState.entries.length) scheduleIndexing();
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
      clearSearchIndex();
    };
  });
}

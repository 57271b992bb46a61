import type { StoreApi } from "zustand/vanilla";

/** What zustand's `useStore` needs. Only a store's own actions set its state. */
export type ReadonlyStore<State> = Omit<StoreApi<State>, "setState">;

/** For background work that a later run repeats, such as refreshing a cache, so its failure needs no message. */
export function ignoreError(): void {}

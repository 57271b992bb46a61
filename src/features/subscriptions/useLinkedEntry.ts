import type { Entry } from "@/domain/entries/entry";
import { isTrashed } from "@/domain/itemBase";
import { useItem } from "@/hooks/useItem";

/** Undefined while the entry is in the trash, and after it is deleted. */
export function useLinkedEntry(entryId: string | null | undefined): Entry | undefined {
  const entry = useItem<Entry>(entryId);
  return entry && !isTrashed(entry) ? entry : undefined;
}

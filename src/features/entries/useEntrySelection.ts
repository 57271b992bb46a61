import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { BackHandler, Platform } from "react-native";

interface EntrySelection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Enters selection mode if necessary. */
  selectEntries: (entryIds: string[]) => void;
  toggleEntry: (entryId: string) => void;
  endSelection: () => void;
}

export function useEntrySelection(): EntrySelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = selectedIds !== null;

  const toggleEntry = useCallback((entryId: string) => {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(entryId)) ids.add(entryId);
      return ids;
    });
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== "android") return undefined;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return {
    selectedIds,
    selectEntries: (entryIds) =>
      setSelectedIds((previousIds) => new Set([...(previousIds ?? []), ...entryIds])),
    toggleEntry,
    endSelection: () => setSelectedIds(null),
  };
}

import { memo, type ReactNode } from "react";

import { AuditBadge } from "@/components/AuditBadge";
import { EntryRow } from "@/components/EntryRow";
import type { Entry } from "@/domain/entries/entry";
import { getAccessibilityActionProps, SwipeableRow } from "@/ui/SwipeableRow";

import { useEntryActions } from "./useEntryActions";

interface VaultEntryRowProps {
  entry: Entry;
  onOpen: (entryId: string) => void;
  onOpenMenu: (entryId: string) => void;
}

/** Memoized, so that typing in the search bar renders only the rows that appear. */
export const VaultEntryRow = memo(function VaultEntryRow({
  entry,
  onOpen,
  onOpenMenu,
}: VaultEntryRowProps): ReactNode {
  const { copyMainSecret, toggleFavorite, deleteEntry } = useEntryActions(entry);
  const actions = [copyMainSecret, toggleFavorite, deleteEntry].filter((action) => action !== null);
  return (
    <SwipeableRow rowKey={entry.id} actions={actions}>
      <EntryRow
        entry={entry}
        value={<AuditBadge entry={entry} />}
        onPress={() => onOpen(entry.id)}
        onLongPress={() => onOpenMenu(entry.id)}
        {...getAccessibilityActionProps(actions)}
      />
    </SwipeableRow>
  );
});

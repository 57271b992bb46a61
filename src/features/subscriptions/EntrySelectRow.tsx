import ChevronsUpDownIcon from "lucide-react-native/icons/chevrons-up-down";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { EntryPickerSheet } from "@/components/EntryPickerSheet";
import type { EntryType } from "@/domain/entries/entry";
import { getEntrySummary } from "@/domain/entries/entrySummary";
import { searchEntries } from "@/domain/entries/search";
import { useStores } from "@/hooks/appContext";
import { Button } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";

import { useLinkedEntry } from "./useLinkedEntry";

interface EntrySelectRowProps {
  title: string;
  entryType: EntryType;
  /** Entries that match this query are listed first. */
  suggestionQuery?: string;
  value: string | null;
  onChange: (entryId: string | null) => void;
}

export function EntrySelectRow({
  title,
  entryType,
  suggestionQuery = "",
  value,
  onChange,
}: EntrySelectRowProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedEntry = useLinkedEntry(value);
  const entries = useStore(useStores().vault, (state) => state.entries);
  const options = useMemo(() => {
    if (!isOpen) return [];
    const orderedEntries = new Set([...searchEntries(entries, suggestionQuery), ...entries]);
    return [...orderedEntries].filter((entry) => entry.type === entryType);
  }, [isOpen, entries, entryType, suggestionQuery]);

  function removeLink(): void {
    setIsOpen(false);
    onChange(null);
  }

  return (
    <>
      <ListRow
        title={title}
        subtitle={selectedEntry ? getEntrySummary(selectedEntry) : undefined}
        value={selectedEntry?.title ?? t(value ? "subscriptions.linkRemoved" : "entries.notSet")}
        trailing={<Icon icon={ChevronsUpDownIcon} color="secondaryText" size={16} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <EntryPickerSheet
          title={title}
          entries={options}
          onSelect={(entry) => onChange(entry.id)}
          onClose={() => setIsOpen(false)}
          footer={
            value !== null && (
              <Button variant="secondary" label={t("subscriptions.editor.removeLink")} onPress={removeLink} />
            )
          }
        />
      )}
    </>
  );
}

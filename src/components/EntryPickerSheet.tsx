import { FlashList } from "@shopify/flash-list";
import KeyRoundIcon from "lucide-react-native/icons/key-round";
import SearchIcon from "lucide-react-native/icons/search";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Entry } from "@/domain/entries/entry";
import { searchEntries } from "@/domain/entries/search";
import { Card } from "@/ui/Card";
import { EmptyState } from "@/ui/EmptyState";
import { SearchBar } from "@/ui/SearchBar";
import { Sheet } from "@/ui/Sheet";

import { EntryRow } from "./EntryRow";

interface EntryPickerSheetProps {
  title: string;
  entries: Entry[];
  /** Called after `onClose`. */
  onSelect: (entry: Entry) => void;
  onClose: () => void;
  /** Buttons below the list. */
  footer?: ReactNode;
}

export function EntryPickerSheet({
  title,
  entries,
  onSelect,
  onClose,
  footer,
}: EntryPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const matches = searchEntries(entries, query);

  function selectEntry(entry: Entry): void {
    onClose();
    onSelect(entry);
  }

  if (entries.length === 0) {
    return (
      <Sheet title={title} onClose={onClose} footer={footer}>
        <EmptyState icon={KeyRoundIcon} title={t("entries.nothingToChoose")} />
      </Sheet>
    );
  }
  return (
    <Sheet isFullHeight title={title} onClose={onClose} footer={footer}>
      <SearchBar label={t("entries.search.entries")} value={query} onChangeText={setQuery} />
      <FlashList
        data={matches}
        keyExtractor={(entry) => entry.id}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderItem={({ item: entry, index }) => (
          <Card isFirst={index === 0} isLast={index === matches.length - 1}>
            <EntryRow entry={entry} onPress={() => selectEntry(entry)} />
          </Card>
        )}
        ListEmptyComponent={
          <EmptyState
            icon={SearchIcon}
            title={t("entries.search.noMatchTitle")}
            message={t("entries.search.noMatchMessage", { query: query.trim() })}
          />
        }
      />
    </Sheet>
  );
}

import ListChecksIcon from "lucide-react-native/icons/list-checks";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Entry } from "@/domain/entries/entry";
import { ActionSheet } from "@/ui/ActionSheet";

import { useEntryActions } from "./useEntryActions";

interface EntryMenuProps {
  entry: Entry;
  onSelect: () => void;
  onClose: () => void;
}

export function EntryMenu({ entry, onSelect, onClose }: EntryMenuProps): ReactNode {
  const { t } = useTranslation();
  const { copyActions, editEntry, toggleFavorite, deleteEntry } = useEntryActions(entry);
  const selectEntry = { label: t("entries.actions.select"), icon: ListChecksIcon, onPress: onSelect };
  const actions = [...copyActions, editEntry, toggleFavorite, selectEntry, deleteEntry];
  return <ActionSheet title={entry.title} actions={actions} onClose={onClose} />;
}

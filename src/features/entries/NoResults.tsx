import FolderOpenIcon from "lucide-react-native/icons/folder-open";
import SearchIcon from "lucide-react-native/icons/search";
import TimerIcon from "lucide-react-native/icons/timer";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { EntryFilter } from "@/domain/entries/entryFilter";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { EmptyState } from "@/ui/EmptyState";

interface NoResultsProps {
  query: string;
  filter: EntryFilter;
  onClearFilter: () => void;
}

/** Says why a vault that has entries lists none. */
export function NoResults({ query, filter, onClearFilter }: NoResultsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  if (query !== "") {
    return (
      <EmptyState
        icon={SearchIcon}
        title={t("entries.search.noMatchTitle")}
        message={t("entries.search.noMatchMessage", { query })}
        action={
          filter.kind === "all" ? undefined : { label: t("entries.search.searchAll"), onPress: onClearFilter }
        }
      />
    );
  }
  if (filter.kind === "codes") {
    return (
      <EmptyState
        icon={TimerIcon}
        title={t("entries.noCodes.title")}
        message={t("entries.noCodes.message")}
        action={{
          label: t("entries.noCodes.import"),
          onPress: () => navigation.navigate("AuthenticatorImport"),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon={FolderOpenIcon}
      title={t("entries.emptyFilter.title")}
      action={{ label: t("entries.emptyFilter.showAll"), onPress: onClearFilter }}
    />
  );
}

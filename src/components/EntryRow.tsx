import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Entry } from "@/domain/entries/entry";
import { getEntrySummary } from "@/domain/entries/entrySummary";
import { ListRow, type ListRowProps } from "@/ui/ListRow";
import { useIsNarrowLayout } from "@/ui/useIsNarrowLayout";

import { EntryIcon } from "./EntryIcon";

interface EntryRowProps extends Omit<ListRowProps, "title"> {
  entry: Entry;
}

export function EntryRow({ entry, ...rowProps }: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  return (
    <ListRow
      isTruncated
      title={entry.title}
      subtitle={getEntrySummary(entry) || t(`entries.types.${entry.type}`)}
      leading={!isNarrow && <EntryIcon entry={entry} />}
      {...rowProps}
    />
  );
}

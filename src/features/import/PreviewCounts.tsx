import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { type ImportRow, isMalformedRow, type SkippedRow } from "@/domain/import/importResult";
import { useFormatLocale } from "@/hooks/useDateFormat";
import { Card } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import type { ColorName } from "@/ui/tokens";

import type { ImportPreview } from "./useImportFlow";

const MAX_LISTED_ROW_COUNT = 200;
const MAX_QUOTED_VALUE_LENGTH = 40;

interface CountRowProps {
  title: string;
  count: number;
  color?: ColorName;
  onPress?: () => void;
}

function CountRow({ title, count, color, onPress }: CountRowProps): ReactNode {
  const locale = useFormatLocale();
  if (count === 0) return null;
  const countText = (
    <Text variant="strong" color={color}>
      {count.toLocaleString(locale)}
    </Text>
  );
  return (
    <ListRow
      accessible
      aria-label={`${title}, ${count}`}
      title={title}
      trailing={countText}
      hasChevron={Boolean(onPress)}
      onPress={onPress}
    />
  );
}

interface ListedCountRowProps<Row> extends Pick<CountRowProps, "title" | "color"> {
  rows: Row[];
  renderRow: (row: Row) => ReactNode;
}

/** A count that opens the list of its rows. */
function ListedCountRow<Row>({ title, color, rows, renderRow }: ListedCountRowProps<Row>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const unlistedCount = rows.length - MAX_LISTED_ROW_COUNT;
  return (
    <>
      <CountRow title={title} count={rows.length} color={color} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <Section footnote={unlistedCount > 0 ? t("import.rows.more", { count: unlistedCount }) : undefined}>
            {rows.slice(0, MAX_LISTED_ROW_COUNT).map(renderRow)}
          </Section>
        </Sheet>
      )}
    </>
  );
}

interface PreviewCountsProps {
  preview: ImportPreview;
  /** The new rows that fit the plan. */
  addedCount: number;
  addedTitle: string;
}

/** Accounts for every row of the file. */
export function PreviewCounts({ preview, addedCount, addedTitle }: PreviewCountsProps): ReactNode {
  const { t } = useTranslation();
  const { newRows, duplicateCount, skippedRows } = preview;

  function renderSkippedRow({ rowNumber, reason, name, value = "" }: SkippedRow): ReactNode {
    return (
      <ListRow
        key={rowNumber}
        title={
          name
            ? t("import.rows.named", { number: rowNumber, name: name.slice(0, MAX_QUOTED_VALUE_LENGTH) })
            : t("import.rows.number", { number: rowNumber })
        }
        subtitle={t(`import.skipReasons.${reason}`, { value: value.slice(0, MAX_QUOTED_VALUE_LENGTH) })}
      />
    );
  }

  function renderWarnedRow({ kind, rowNumber, warnings, values }: ImportRow): ReactNode {
    return warnings.map((warning) => (
      <ListRow
        key={`${rowNumber} ${warning}`}
        title={t("import.rows.named", {
          number: rowNumber,
          name: kind === "entry" ? values.title : values.name,
        })}
        subtitle={t(`import.warnings.${warning}`)}
      />
    ));
  }

  return (
    <Card>
      <CountRow title={addedTitle} count={addedCount} />
      <CountRow title={t("import.counts.duplicates")} count={duplicateCount} />
      <CountRow title={t("import.counts.overLimit")} count={newRows.length - addedCount} color="warning" />
      <ListedCountRow
        title={t("import.counts.malformed")}
        color="danger"
        rows={skippedRows.filter(isMalformedRow)}
        renderRow={renderSkippedRow}
      />
      <ListedCountRow
        title={t("import.counts.leftOut")}
        rows={skippedRows.filter((row) => !isMalformedRow(row))}
        renderRow={renderSkippedRow}
      />
      <ListedCountRow
        title={t("import.counts.warned")}
        color="warning"
        rows={newRows.slice(0, addedCount).filter((row) => row.warnings.length > 0)}
        renderRow={renderWarnedRow}
      />
    </Card>
  );
}

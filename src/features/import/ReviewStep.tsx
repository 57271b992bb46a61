import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ImportRow } from "@/domain/import/importResult";
import { formatMoney } from "@/domain/subscriptions/amount";
import { useDateFormat, useFormatLocale } from "@/hooks/useDateFormat";
import { useRemainingCapacity } from "@/hooks/usePlanLimit";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { ListScreenLayout } from "@/ui/ListScreenLayout";
import { LetterTile } from "@/ui/Tile";
import { useIsNarrowLayout } from "@/ui/useIsNarrowLayout";

import { OverLimitBanner } from "./OverLimitBanner";
import { PreviewCounts } from "./PreviewCounts";
import type { ImportPreview } from "./useImportFlow";

/** It has a letter tile, since fetching a site icon would contact a site that the user has not saved yet. */
function PreviewRow({ row }: { row: ImportRow }): ReactNode {
  const { t } = useTranslation();
  const locale = useFormatLocale();
  const { formatDate } = useDateFormat();
  const isNarrow = useIsNarrowLayout();
  const rowProps =
    row.kind === "entry"
      ? { title: row.values.title, subtitle: row.values.username || t(`entries.types.${row.values.type}`) }
      : {
          title: row.values.name,
          subtitle: `${formatDate(row.values.nextRenewal)} · ${t(`subscriptions.cycles.${row.values.cycle}`)}`,
          value: formatMoney(row.values.amount, row.values.currency, locale),
          isTruncated: !isNarrow,
        };
  return <ListRow isTruncated leading={<LetterTile name={rowProps.title} />} {...rowProps} />;
}

interface ReviewStepProps {
  fileName: string;
  preview: ImportPreview;
  onSave: (rowCount: number) => void;
  onBack: () => void;
}

export function ReviewStep({ fileName, preview, onSave, onBack }: ReviewStepProps): ReactNode {
  const { t } = useTranslation();
  const { kind, newRows } = preview;
  const rows = newRows.slice(0, useRemainingCapacity(kind));
  const overLimitCount = newRows.length - rows.length;
  return (
    <ListScreenLayout
      title={
        newRows.length > 0
          ? t(`import.${kind}.found`, { count: newRows.length })
          : t("import.review.nothingNew")
      }
      subtitle={t("import.review.source", { fileName })}
      onBack={onBack}
      listHeader={
        <>
          <PreviewCounts preview={preview} addedCount={rows.length} addedTitle={t("import.counts.ready")} />
          {overLimitCount > 0 && <OverLimitBanner kind={kind} count={overLimitCount} />}
        </>
      }
      data={rows}
      keyExtractor={(row) => String(row.rowNumber)}
      renderItem={({ item, index }) => (
        <Card isFirst={index === 0} isLast={index === rows.length - 1}>
          <PreviewRow row={item} />
        </Card>
      )}
      footer={
        rows.length > 0 ? (
          <Button
            label={t(`import.${kind}.add`, { count: rows.length })}
            onPress={() => onSave(rows.length)}
          />
        ) : (
          <Button label={t("import.review.chooseAnother")} variant="secondary" onPress={onBack} />
        )
      }
    />
  );
}

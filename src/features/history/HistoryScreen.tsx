import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { getVersionChange } from "@/domain/history";
import { getItemName } from "@/domain/item";
import { useStores } from "@/hooks/appContext";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useItem } from "@/hooks/useItem";
import type { ScreenProps } from "@/routes";
import type { ItemRecord } from "@/storage/record";
import { ignoreError } from "@/stores/store";
import { Badge } from "@/ui/Badge";
import { Card } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { ListScreenLayout } from "@/ui/ListScreenLayout";
import { Text } from "@/ui/Text";

import { formatFieldNames } from "./formatFieldNames";
import { useVersions } from "./useVersions";
import { VersionsPlaceholder } from "./VersionsPlaceholder";

export function HistoryScreen({ navigation, route }: ScreenProps<"History">): ReactNode {
  const { itemId } = route.params;
  const { t } = useTranslation();
  const { sync } = useStores();
  const { formatDateTime } = useDateFormat();
  const item = useItem(itemId);
  const versions = useVersions(itemId);
  const { records } = versions;

  useEffect(() => {
    sync.dismissConflict(itemId).catch(ignoreError);
  }, [sync, itemId]);

  function formatChange(record: ItemRecord, recordIndex: number): string {
    // After a sync conflict, the parent is not the next older record.
    const parent = records.find(({ id }) => id === record.parentId) ?? records[recordIndex + 1];
    const change = getVersionChange(parent?.item, record.item);
    return change.type === "edited"
      ? t("history.changes.edited", { fields: formatFieldNames(t, change.fields) })
      : t(`history.changes.${change.type}`);
  }

  return (
    <ListScreenLayout
      title={t("common.history")}
      subtitle={item && getItemName(item)}
      onBack={() => navigation.goBack()}
      listHeader={records.length === 0 && <VersionsPlaceholder versions={versions} />}
      listFooter={
        records.length > 0 && (
          <Text variant="secondary" isCentered>
            {t("history.footnote")}
          </Text>
        )
      }
      data={records}
      keyExtractor={(record) => record.id}
      renderItem={({ item: record, index }) => (
        <Card isFirst={index === 0} isLast={index === records.length - 1}>
          <ListRow
            hasChevron
            title={formatChange(record, index)}
            subtitle={formatDateTime(record.item.updatedAt)}
            value={index === 0 && <Badge tone="success" label={t("history.current")} />}
            onPress={() => navigation.navigate("VersionPreview", { itemId, recordId: record.id })}
          />
        </Card>
      )}
    />
  );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { listChangedFields } from "@/domain/history";
import type { Item } from "@/domain/item";
import { useStores } from "@/hooks/appContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useItem } from "@/hooks/useItem";
import type { ScreenProps } from "@/routes";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { ScreenLayout } from "@/ui/ScreenLayout";
import { useToast } from "@/ui/toast";

import { formatFieldNames } from "./formatFieldNames";
import { useVersions } from "./useVersions";
import { VersionFields } from "./VersionFields";
import { VersionsPlaceholder } from "./VersionsPlaceholder";

export function VersionPreviewScreen({ navigation, route }: ScreenProps<"VersionPreview">): ReactNode {
  const { itemId, recordId } = route.params;
  const { t } = useTranslation();
  const { vault } = useStores();
  const { showToast } = useToast();
  const { formatDateTime } = useDateFormat();
  const currentItem = useItem(itemId);
  const versions = useVersions(itemId);
  const version = versions.records.find(({ id }) => id === recordId)?.item;

  const [undoRestore] = useAsyncAction((replacedItem: Item) => vault.saveItems([replacedItem]));
  const [restoreVersion, isRestoring] = useAsyncAction(async (restoredItem: Item, replacedItem: Item) => {
    // A version that was in the trash restores its fields only.
    await vault.saveItems([{ ...restoredItem, deletedAt: null }]);
    navigation.goBack();
    showToast(t("history.restored", { date: formatDateTime(restoredItem.updatedAt) }), {
      label: t("common.undo"),
      onPress: () => undoRestore(replacedItem),
    });
  });

  if (!version || !currentItem) {
    return (
      <ScreenLayout onBack={() => navigation.goBack()}>
        <VersionsPlaceholder versions={versions} />
      </ScreenLayout>
    );
  }

  const isCurrent = versions.records[0]?.id === recordId;
  const changedFields = listChangedFields(version, currentItem);
  const canRestore = changedFields.length > 0;
  return (
    <ScreenLayout
      title={t(isCurrent ? "history.currentVersion" : "history.earlierVersion")}
      subtitle={formatDateTime(version.updatedAt)}
      onBack={() => navigation.goBack()}
      footer={
        canRestore && (
          <Button
            label={t("history.restore")}
            isLoading={isRestoring}
            onPress={() => restoreVersion(version, currentItem)}
          />
        )
      }
    >
      {canRestore && (
        <Banner
          tone="accent"
          message={t("history.differences", { fields: formatFieldNames(t, changedFields) })}
        />
      )}
      {!canRestore && !isCurrent && <Banner message={t("history.noDifferences")} />}
      <VersionFields item={version} />
    </ScreenLayout>
  );
}

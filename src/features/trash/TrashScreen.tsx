import Trash2Icon from "lucide-react-native/icons/trash-2";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { getItemName, type Item } from "@/domain/item";
import { countRemainingDays } from "@/domain/trash";
import { useStores } from "@/hooks/appContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useRestorableItems } from "@/hooks/useRestorableItems";
import type { ScreenProps } from "@/routes";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { ConfirmationSheet } from "@/ui/ConfirmationSheet";
import { EmptyState } from "@/ui/EmptyState";
import { ListScreenLayout } from "@/ui/ListScreenLayout";
import { useToast } from "@/ui/toast";

import { TrashRow } from "./TrashRow";

function DeleteConfirmationSheet({ items, onClose }: { items: Item[]; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { trash } = useStores();
  const { showToast } = useToast();
  const count = items.length;
  const name = count === 1 && items[0] ? getItemName(items[0]) : null;
  const [deleteItems] = useAsyncAction(async () => {
    await trash.deleteItems(items);
    showToast(name === null ? t("trash.deletedMany", { count }) : t("trash.deleted", { name }));
  });
  return (
    <ConfirmationSheet
      title={name === null ? t("trash.deleteManyTitle", { count }) : t("trash.deleteTitle", { name })}
      message={t("trash.deleteMessage")}
      confirmLabel={t("trash.deletePermanently")}
      onConfirm={deleteItems}
      onClose={onClose}
    />
  );
}

export function TrashScreen({ navigation }: ScreenProps<"Trash">): ReactNode {
  const { t } = useTranslation();
  const { trash, vault } = useStores();
  const { showToast } = useToast();
  const items = useRestorableItems();
  const firstSeenTimes = useStore(trash, (state) => state.firstSeenTimes);
  const [now] = useState(Date.now);
  const [itemsToDelete, setItemsToDelete] = useState<Item[] | null>(null);

  const [restoreItem] = useAsyncAction(async (item: Item) => {
    await vault.restoreFromTrash([item.id]);
    showToast(t("trash.restored", { name: getItemName(item) }));
  });

  const [restoreAllItems, isRestoringAll] = useAsyncAction(async () => {
    await trash.restoreItems(items);
    showToast(t("trash.restoredAll"));
  });

  const listHeader = (
    <>
      {items.length === 0 && (
        <EmptyState icon={Trash2Icon} title={t("trash.empty.title")} message={t("trash.empty.message")} />
      )}
      {items.length > 1 && (
        <Button
          variant="secondary"
          label={t("trash.restoreAll")}
          isLoading={isRestoringAll}
          onPress={restoreAllItems}
        />
      )}
    </>
  );

  return (
    <>
      <ListScreenLayout
        title={t("trash.title")}
        subtitle={t("trash.subtitle")}
        onBack={() => navigation.goBack()}
        footer={
          items.length > 0 && (
            <Button variant="danger" label={t("trash.emptyTrash")} onPress={() => setItemsToDelete(items)} />
          )
        }
        listHeader={listHeader}
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <Card isFirst={index === 0} isLast={index === items.length - 1}>
            <TrashRow
              item={item}
              remainingDayCount={countRemainingDays(item, firstSeenTimes, now)}
              onRestore={() => restoreItem(item)}
              onDelete={() => setItemsToDelete([item])}
            />
          </Card>
        )}
      />
      {itemsToDelete && (
        <DeleteConfirmationSheet items={itemsToDelete} onClose={() => setItemsToDelete(null)} />
      )}
    </>
  );
}

import { useTranslation } from "react-i18next";

import { getItemName, type Item } from "@/domain/item";
import { getLocalDate } from "@/domain/subscriptions/calendarDate";
import { listStillBilledSubscriptions } from "@/domain/subscriptions/links";
import { useToast } from "@/ui/toast";

import { useStores } from "./appContext";
import { useAsyncAction } from "./useAsyncAction";

/** Returns a function that trashes `items`, calls `onMoved` after the commit, and offers Undo. */
export function useMoveToTrash(): (items: Item[], onMoved?: () => void) => void {
  const { t } = useTranslation();
  const { vault } = useStores();
  const { showToast } = useToast();
  const [restoreItems] = useAsyncAction(vault.restoreFromTrash);

  /** Deleting a login cancels nothing, so the message names the subscriptions that are still billed. */
  function formatMessage(items: Item[]): string {
    const billedSubscriptions = listStillBilledSubscriptions(
      vault.getState().subscriptions,
      items.map((item) => item.id),
      getLocalDate(Date.now()),
    );
    const subscriptions = billedSubscriptions.map(getItemName).join(", ");
    const [firstItem] = items;
    if (firstItem && items.length === 1) {
      const name = getItemName(firstItem);
      return t(subscriptions ? "trash.movedStillBilled" : "trash.moved", { name, subscriptions });
    }
    const count = items.length;
    return t(subscriptions ? "trash.movedManyStillBilled" : "trash.movedMany", { count, subscriptions });
  }

  const [moveToTrash] = useAsyncAction(async (items: Item[], onMoved?: () => void) => {
    const itemIds = items.map((item) => item.id);
    await vault.moveToTrash(itemIds);
    onMoved?.();
    showToast(formatMessage(items), { label: t("common.undo"), onPress: () => restoreItems(itemIds) });
  });
  return moveToTrash;
}

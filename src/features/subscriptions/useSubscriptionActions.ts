import PencilIcon from "lucide-react-native/icons/pencil";
import TrashIcon from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";

import type { Subscription } from "@/domain/subscriptions/subscription";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useMoveToTrash } from "@/hooks/useMoveToTrash";
import type { RowAction } from "@/ui/SwipeableRow";

/** The actions that both a list row and the detail screen offer. */
export function useSubscriptionActions(
  subscription: Subscription,
): Record<"editAction" | "deleteAction", RowAction> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const moveToTrash = useMoveToTrash();
  return {
    editAction: {
      label: t("common.edit"),
      icon: PencilIcon,
      onPress: () => navigation.navigate("SubscriptionEditor", { subscriptionId: subscription.id }),
    },
    deleteAction: {
      label: t("common.delete"),
      icon: TrashIcon,
      tone: "danger",
      onPress: () => moveToTrash([subscription]),
    },
  };
}

import GitForkIcon from "lucide-react-native/icons/git-fork";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useStores } from "@/hooks/appContext";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { Banner } from "@/ui/Banner";

/** Shows while the item has a sync conflict. Opening its history dismisses the conflict. */
export function ConflictBanner({ itemId }: { itemId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasConflict = useStore(useStores().sync, (state) => state.conflictItemIds.includes(itemId));

  if (!hasConflict) return null;
  return (
    <Banner
      tone="warning"
      icon={GitForkIcon}
      message={t("sync.conflict.message")}
      action={{ label: t("sync.conflict.action"), onPress: () => navigation.navigate("History", { itemId }) }}
    />
  );
}

import GitForkIcon from "lucide-react-native/icons/git-fork";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { getItemName } from "@/domain/item";
import { useStores } from "@/hooks/appContext";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useItem } from "@/hooks/useItem";
import { ListRow } from "@/ui/ListRow";
import { Section } from "@/ui/Section";
import { IconTile } from "@/ui/Tile";

/** A bulk edit can cause hundreds of conflicts. The rest appear as these are dismissed. */
const MAX_VISIBLE_CONFLICT_COUNT = 5;

function ConflictRow({ itemId }: { itemId: string }): ReactNode {
  const navigation = useAppNavigation();
  const item = useItem(itemId);
  if (!item) return null;
  return (
    <ListRow
      hasChevron
      isTruncated
      leading={<IconTile icon={GitForkIcon} tone="warning" />}
      title={getItemName(item)}
      onPress={() => navigation.navigate("History", { itemId })}
    />
  );
}

export function ConflictSection(): ReactNode {
  const { t } = useTranslation();
  const itemIds = useStore(useStores().sync, (state) => state.conflictItemIds);
  const hiddenCount = itemIds.length - MAX_VISIBLE_CONFLICT_COUNT;

  if (itemIds.length === 0) return null;
  return (
    <Section
      label={t("sync.conflict.title")}
      footnote={hiddenCount > 0 ? t("sync.conflict.more", { count: hiddenCount }) : undefined}
    >
      {itemIds.slice(0, MAX_VISIBLE_CONFLICT_COUNT).map((itemId) => (
        <ConflictRow key={itemId} itemId={itemId} />
      ))}
    </Section>
  );
}

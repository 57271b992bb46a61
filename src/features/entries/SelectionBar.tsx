import CheckCheckIcon from "lucide-react-native/icons/check-check";
import FolderInputIcon from "lucide-react-native/icons/folder-input";
import TrashIcon from "lucide-react-native/icons/trash";
import XIcon from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CategorySheet } from "@/components/CategorySheet";
import type { Entry } from "@/domain/entries/entry";
import { useStores } from "@/hooks/appContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useMoveToTrash } from "@/hooks/useMoveToTrash";
import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";
import { useToast } from "@/ui/toast";
import { SPACING } from "@/ui/tokens";
import { useIsNarrowLayout } from "@/ui/useIsNarrowLayout";

interface SelectionBarProps {
  selectedEntries: Entry[];
  onSelectAll: () => void;
  onDone: () => void;
}

export function SelectionBar({ selectedEntries, onSelectAll, onDone }: SelectionBarProps): ReactNode {
  const { t } = useTranslation();
  const { vault } = useStores();
  const { showToast } = useToast();
  const moveToTrash = useMoveToTrash();
  const [isChoosingCategory, setIsChoosingCategory] = useState(false);
  const isNarrow = useIsNarrowLayout();
  const count = selectedEntries.length;
  const countText = t("entries.selection.count", { count });

  const [restoreCategories] = useAsyncAction((previousEntries: Entry[]) =>
    vault.saveItems(
      previousEntries.flatMap(({ id, categoryId }) => {
        const item = vault.getItem(id);
        return item?.kind === "entry" ? { ...item, categoryId } : [];
      }),
    ),
  );

  const [moveToCategory] = useAsyncAction(async (categoryId: string | null) => {
    const entryIds = selectedEntries.map((entry) => entry.id);
    await vault.updateItems(entryIds, { categoryId });
    onDone();
    const category = vault.getState().categories.find(({ id }) => id === categoryId);
    const message = category
      ? t("entries.selection.moved", { count, category: category.name })
      : t("entries.selection.uncategorized", { count });
    showToast(message, { label: t("common.undo"), onPress: () => restoreCategories(selectedEntries) });
  });

  return (
    <View style={styles.bar}>
      <IconButton icon={XIcon} label={t("entries.selection.end")} onPress={onDone} />
      <Text variant="control" aria-live="polite" aria-label={countText} style={styles.count}>
        {isNarrow ? count : countText}
      </Text>
      <IconButton icon={CheckCheckIcon} label={t("entries.selection.selectAll")} onPress={onSelectAll} />
      {count > 0 && (
        <>
          <IconButton
            icon={FolderInputIcon}
            label={t("entries.selection.move")}
            onPress={() => setIsChoosingCategory(true)}
          />
          <IconButton
            icon={TrashIcon}
            color="danger"
            label={t("common.delete")}
            onPress={() => moveToTrash(selectedEntries, onDone)}
          />
        </>
      )}
      {isChoosingCategory && (
        <CategorySheet
          itemKind="entry"
          onChange={moveToCategory}
          onClose={() => setIsChoosingCategory(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  count: { flex: 1, paddingLeft: SPACING.xs },
});

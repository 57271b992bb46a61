import CheckCheckIcon from "lucide-react-native/icons/check-check";
import FolderInputIcon from "lucide-react-native/icons/folder-input";
import TrashIcon from "lucide-react-native/icons/trash";
import XIcon from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { CategorySheet } from "@/components/CategorySheet";
import type { Entry } from "@/domain/entries/entry";
import { useStores } from "@/hooks/appContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useMoveToTrash } from "@/hooks/useMoveToTrash";
import { Text } from "@/ui/Text";
import { useToast } from "@/ui/toast";
import { Toolbar, type ToolbarAction } from "@/ui/Toolbar";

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
  const count = selectedEntries.length;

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

  const actions: ToolbarAction[] = [
    { label: t("common.cancel"), icon: XIcon, onPress: onDone },
    { label: t("entries.selection.selectAll"), icon: CheckCheckIcon, onPress: onSelectAll },
    {
      label: t("entries.selection.move"),
      caption: t("entries.fields.categoryId"),
      icon: FolderInputIcon,
      isDisabled: count === 0,
      onPress: () => setIsChoosingCategory(true),
    },
    {
      label: t("common.delete"),
      icon: TrashIcon,
      tone: "danger",
      isDisabled: count === 0,
      onPress: () => moveToTrash(selectedEntries, onDone),
    },
  ];

  return (
    <>
      <Text variant="control" isCentered aria-live="polite">
        {t("entries.selection.count", { count })}
      </Text>
      <Toolbar actions={actions} />
      {isChoosingCategory && (
        <CategorySheet
          itemKind="entry"
          onChange={moveToCategory}
          onClose={() => setIsChoosingCategory(false)}
        />
      )}
    </>
  );
}

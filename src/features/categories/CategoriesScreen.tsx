import PlusIcon from "lucide-react-native/icons/plus";
import TagIcon from "lucide-react-native/icons/tag";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { CategoryEditorSheet } from "@/components/CategoryEditorSheet";
import { ItemIcon } from "@/components/ItemIcon";
import type { Category } from "@/domain/category";
import { useStores } from "@/hooks/appContext";
import { useCategories } from "@/hooks/useCategories";
import { useMoveToTrash } from "@/hooks/useMoveToTrash";
import type { ScreenProps } from "@/routes";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { EmptyState } from "@/ui/EmptyState";
import { IconButton } from "@/ui/IconButton";
import { ListRow } from "@/ui/ListRow";
import { ListScreenLayout } from "@/ui/ListScreenLayout";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { Text } from "@/ui/Text";

const ITEM_KINDS = ["entry", "subscription"] as const;

function CategoryRow({ category, onPress }: { category: Category; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const items = useStore(useStores().vault, (state) =>
    category.itemKind === "entry" ? state.entries : state.subscriptions,
  );
  const itemCount = items.filter((item) => item.categoryId === category.id).length;
  return (
    <ListRow
      hasChevron
      leading={<ItemIcon item={category} />}
      title={category.name}
      subtitle={t(`categories.itemCount.${category.itemKind}`, { count: itemCount })}
      onPress={onPress}
    />
  );
}

export function CategoriesScreen({ navigation, route }: ScreenProps<"Categories">): ReactNode {
  const { t } = useTranslation();
  const [itemKind, setItemKind] = useState(route.params.itemKind);
  const [isAdding, setIsAdding] = useState(false);
  const [editedCategory, setEditedCategory] = useState<Category | null>(null);
  const categories = useCategories(itemKind);
  const moveToTrash = useMoveToTrash();

  const listHeader = (
    <>
      <SegmentedControl
        label={t("categories.title")}
        options={ITEM_KINDS.map((value) => ({ value, label: t(`categories.kinds.${value}`) }))}
        value={itemKind}
        onChange={setItemKind}
      />
      {categories.length === 0 && (
        <EmptyState
          icon={TagIcon}
          title={t("categories.empty.title")}
          message={t(`categories.empty.${itemKind}`)}
          action={{ label: t("categories.empty.action"), onPress: () => setIsAdding(true) }}
        />
      )}
    </>
  );

  return (
    <>
      <ListScreenLayout
        title={t("categories.title")}
        onBack={() => navigation.goBack()}
        actions={<IconButton icon={PlusIcon} label={t("categories.new")} onPress={() => setIsAdding(true)} />}
        listHeader={listHeader}
        data={categories}
        keyExtractor={(category) => category.id}
        renderItem={({ item, index }) => (
          <Card isFirst={index === 0} isLast={index === categories.length - 1}>
            <CategoryRow category={item} onPress={() => setEditedCategory(item)} />
          </Card>
        )}
      />
      {isAdding && <CategoryEditorSheet itemKind={itemKind} onClose={() => setIsAdding(false)} />}
      {editedCategory && (
        <CategoryEditorSheet
          itemKind={itemKind}
          category={editedCategory}
          onClose={() => setEditedCategory(null)}
        >
          <Button
            variant="danger"
            label={t("categories.delete")}
            onPress={() => moveToTrash([editedCategory], () => setEditedCategory(null))}
          />
          <Text variant="secondary" isCentered>
            {t("categories.deleteHint")}
          </Text>
        </CategoryEditorSheet>
      )}
    </>
  );
}

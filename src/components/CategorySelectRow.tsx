import ChevronsUpDownIcon from "lucide-react-native/icons/chevrons-up-down";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Category } from "@/domain/category";
import { useCategories } from "@/hooks/useCategories";
import { Icon } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";

import { CategorySheet } from "./CategorySheet";

interface CategorySelectRowProps {
  itemKind: Category["itemKind"];
  value: string | null;
  onChange: (categoryId: string | null) => void;
}

/** A row of a Card. A trashed or deleted category shows as "No category". */
export function CategorySelectRow({ itemKind, value, onChange }: CategorySelectRowProps): ReactNode {
  const { t } = useTranslation();
  const category = useCategories(itemKind).find(({ id }) => id === value);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t("categories.category")}
        value={category?.name ?? t("categories.none")}
        trailing={<Icon icon={ChevronsUpDownIcon} color="secondaryText" size={16} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CategorySheet
          itemKind={itemKind}
          value={category?.id ?? null}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

import PlusIcon from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Category } from "@/domain/category";
import { useCategories } from "@/hooks/useCategories";
import { Button } from "@/ui/Button";
import { ColorDot } from "@/ui/ColorDot";
import { type Option, OptionSheet } from "@/ui/OptionSheet";
import { useTheme } from "@/ui/theme";

import { CategoryEditorSheet } from "./CategoryEditorSheet";

interface CategorySheetProps {
  itemKind: Category["itemKind"];
  /** Null is "No category". Omit it to select nothing. */
  value?: string | null;
  /** Called after `onClose`. */
  onChange: (categoryId: string | null) => void;
  onClose: () => void;
}

/** Selects a category, or adds one and selects it. */
export function CategorySheet({ itemKind, value, onChange, onClose }: CategorySheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const categories = useCategories(itemKind);
  const [isAdding, setIsAdding] = useState(false);
  if (isAdding) return <CategoryEditorSheet itemKind={itemKind} onSaved={onChange} onClose={onClose} />;

  const options: Option<string | null>[] = [
    { value: null, label: t("categories.none"), leading: <ColorDot color={colors.border} /> },
    ...categories.map(({ id, name, color }) => ({
      value: id,
      label: name,
      leading: <ColorDot color={color} />,
    })),
  ];
  return (
    <OptionSheet
      title={t("categories.category")}
      options={options}
      value={value}
      onChange={onChange}
      onClose={onClose}
    >
      <Button
        variant="secondary"
        icon={PlusIcon}
        label={t("categories.new")}
        onPress={() => setIsAdding(true)}
      />
    </OptionSheet>
  );
}

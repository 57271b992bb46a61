import { yupResolver } from "@hookform/resolvers/yup";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { type Category, createCategory, getCategoryColor, MAX_CATEGORY_NAME_LENGTH } from "@/domain/category";
import { type CategoryFormValues, type CategoryNameError, createCategorySchema } from "@/domain/categoryName";
import { useServices, useStores } from "@/hooks/appContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useCategories } from "@/hooks/useCategories";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { FormTextField } from "@/ui/FormTextField";
import { Sheet } from "@/ui/Sheet";

import { CategoryColorPicker } from "./CategoryColorPicker";

interface CategoryEditorSheetProps {
  itemKind: Category["itemKind"];
  /** Omit it to add a category. */
  category?: Category;
  /** Called after `onClose`. */
  onSaved?: (categoryId: string) => void;
  onClose: () => void;
  /** Shown below the fields. */
  children?: ReactNode;
}

export function CategoryEditorSheet({
  itemKind,
  category,
  onSaved,
  onClose,
  children,
}: CategoryEditorSheetProps): ReactNode {
  const { t } = useTranslation();
  const { cryptography } = useServices();
  const { vault } = useStores();
  const otherCategories = useCategories(itemKind).filter(({ id }) => id !== category?.id);
  const { control, handleSubmit } = useForm<CategoryFormValues>({
    defaultValues: {
      name: category?.name ?? "",
      color: category?.color ?? getCategoryColor(otherCategories.length),
    },
    resolver: yupResolver(createCategorySchema(otherCategories)),
  });
  const { field: colorField } = useController({ control, name: "color" });

  async function saveValues(values: CategoryFormValues): Promise<void> {
    const savedCategory = category
      ? { ...category, ...values }
      : createCategory(cryptography.createUuid(), Date.now(), { ...values, itemKind });
    await vault.saveItems([savedCategory]);
    onClose();
    onSaved?.(savedCategory.id);
  }

  const [saveForm, isSaving] = useAsyncAction(() => handleSubmit(saveValues)());

  return (
    <Sheet
      title={t(category ? "categories.edit" : "categories.new")}
      onClose={onClose}
      footer={<Button label={t("categories.save")} isLoading={isSaving} onPress={saveForm} />}
    >
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t("categories.name")}
          autoFocus={!category}
          enterKeyHint="done"
          onSubmitEditing={saveForm}
          translateError={(errorCode) =>
            t(`categories.errors.${errorCode as CategoryNameError}`, { max: MAX_CATEGORY_NAME_LENGTH })
          }
        />
        <CategoryColorPicker value={colorField.value} onChange={colorField.onChange} />
      </Card>
      {children}
    </Sheet>
  );
}

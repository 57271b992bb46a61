import PlusIcon from "lucide-react-native/icons/plus";
import XIcon from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useController, useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { MAX_CUSTOM_FIELD_COUNT } from "@/domain/entries/entryFormSchema";
import { ActionRow } from "@/ui/ActionSheet";
import { Card } from "@/ui/Card";
import { IconButton } from "@/ui/IconButton";
import { SwitchRow } from "@/ui/SwitchRow";

import { type EntryControlProps, EntryTextField } from "./EntryTextField";

interface CustomFieldCardProps extends EntryControlProps {
  index: number;
  /** For an imported value with line breaks, which a single-line input can drop when it is edited. */
  isMultiline: boolean;
  onRemove: () => void;
}

function CustomFieldCard({ control, index, isMultiline, onRemove }: CustomFieldCardProps): ReactNode {
  const { t } = useTranslation();
  const { value: isHidden, onChange } = useController({
    control,
    name: `customFields.${index}.isHidden`,
  }).field;
  const number = index + 1;
  return (
    <Card>
      <EntryTextField
        control={control}
        name={`customFields.${index}.name`}
        label={t("entries.customField.name", { number })}
        trailing={
          <IconButton
            variant="plain"
            icon={XIcon}
            label={t("entries.customField.remove", { number })}
            onPress={onRemove}
          />
        }
      />
      <EntryTextField
        control={control}
        name={`customFields.${index}.value`}
        label={t("entries.customField.value", { number })}
        isVerbatim
        isSecret={isHidden}
        // A multiline input cannot be masked.
        multiline={isMultiline && !isHidden}
        readOnly={isMultiline && isHidden}
        hint={isMultiline && isHidden ? t("entries.customField.multilineHint") : undefined}
      />
      <SwitchRow title={t("entries.customField.hide")} value={isHidden} onChange={onChange} />
    </Card>
  );
}

export function CustomFields({ control }: EntryControlProps): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: "customFields" });
  return (
    <>
      {fields.map(({ id, value }, index) => (
        <CustomFieldCard
          key={id}
          control={control}
          index={index}
          isMultiline={value.includes("\n")}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_CUSTOM_FIELD_COUNT && (
        <Card>
          <ActionRow
            icon={PlusIcon}
            label={t("entries.customField.add")}
            onPress={() => append({ name: "", value: "", isHidden: false })}
          />
        </Card>
      )}
    </>
  );
}

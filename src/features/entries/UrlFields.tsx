import PlusIcon from "lucide-react-native/icons/plus";
import XIcon from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { MAX_URL_COUNT } from "@/domain/entries/entryFormSchema";
import { ActionRow } from "@/ui/ActionSheet";
import { Card } from "@/ui/Card";
import { IconButton } from "@/ui/IconButton";

import { type EntryControlProps, EntryTextField } from "./EntryTextField";

export function UrlFields({ control }: EntryControlProps): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: "urls" });
  return (
    <Card>
      {fields.map(({ id }, index) => {
        const label =
          index === 0 ? t("entries.fields.urls") : t("entries.editor.numberedUrl", { number: index + 1 });
        const removeButton = (
          <IconButton
            variant="plain"
            icon={XIcon}
            label={t("entries.removeField", { field: label })}
            onPress={() => remove(index)}
          />
        );
        return (
          <EntryTextField
            key={id}
            control={control}
            name={`urls.${index}.value`}
            label={label}
            placeholder="example.com"
            inputMode="url"
            isVerbatim
            trailing={fields.length > 1 && removeButton}
          />
        );
      })}
      {fields.length < MAX_URL_COUNT && (
        <ActionRow icon={PlusIcon} label={t("entries.editor.addUrl")} onPress={() => append({ value: "" })} />
      )}
    </Card>
  );
}

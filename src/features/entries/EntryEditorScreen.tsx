import { yupResolver } from "@hookform/resolvers/yup";
import { type ReactNode, useState } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { CategorySelectRow } from "@/components/CategorySelectRow";
import { EditorScreen } from "@/components/EditorScreen";
import { TotpField } from "@/components/TotpField";
import { createEntry, type Entry } from "@/domain/entries/entry";
import { listTextFieldNames } from "@/domain/entries/entryFields";
import { createEntryForm, type EntryForm } from "@/domain/entries/entryForm";
import { entryFormSchema } from "@/domain/entries/entryFormSchema";
import { useServices, useStores } from "@/hooks/appContext";
import type { RootRoutes, ScreenProps } from "@/routes";
import { saveEntryForm } from "@/stores/saveEntryForm";
import { Card } from "@/ui/Card";
import { SwitchRow } from "@/ui/SwitchRow";
import { useToast } from "@/ui/toast";

import { CustomFields } from "./CustomFields";
import { EntryTextField } from "./EntryTextField";
import { PasswordField } from "./PasswordField";
import { TemplateField } from "./TemplateField";
import { UrlFields } from "./UrlFields";

/** The entry as it was when the editor opened, or a blank one. Later changes by sync do not disturb the form. */
function useOpenedEntry(params: RootRoutes["EntryEditor"]): Entry {
  const { cryptography } = useServices();
  const { vault } = useStores();
  const [entry] = useState(() => {
    if ("type" in params) return createEntry(cryptography.createUuid(), Date.now(), params);
    const item = vault.getItem(params.entryId);
    // A draft can outlive an entry that another phone deleted permanently.
    return item?.kind === "entry" ? item : createEntry(params.entryId, Date.now(), {});
  });
  return entry;
}

export function EntryEditorScreen({ route }: ScreenProps<"EntryEditor">): ReactNode {
  const { t } = useTranslation();
  const { editorDrafts, session, usageEvents } = useStores();
  const { showToast } = useToast();
  const { params } = route;
  const entry = useOpenedEntry(params);
  const form = useForm<EntryForm>({
    defaultValues: createEntryForm(entry),
    resolver: yupResolver(entryFormSchema),
  });
  const { control } = form;
  const isNew = "type" in params;
  const isLogin = entry.type === "login";
  const fieldNames = listTextFieldNames(entry);
  // A restored draft can already hold the generated password that the user gave to the site.
  const shouldOpenGenerator =
    !isNew && params.shouldOpenGenerator === true && !editorDrafts.getDraftValues(route);

  async function saveValues(values: EntryForm): Promise<void> {
    await saveEntryForm(session.getVault(), values, entry);
    if (isNew) usageEvents.recordEvent("entry_created");
    showToast(t("entries.editor.saved", { title: values.title.trim() }));
  }

  return (
    <EditorScreen
      title={isNew ? t(`entries.editor.new.${entry.type}`) : t("entries.editor.edit")}
      form={form}
      saveValues={saveValues}
    >
      <Card>
        <EntryTextField
          control={control}
          name="title"
          label={t("entries.fields.title")}
          autoCorrect={false}
          autoFocus={isNew}
        />
      </Card>
      {fieldNames.length > 0 && (
        <Card>
          {fieldNames.map((name) =>
            name === "password" ? (
              <PasswordField key={name} control={control} shouldOpenGenerator={shouldOpenGenerator} />
            ) : (
              <TemplateField key={name} control={control} name={name} />
            ),
          )}
        </Card>
      )}
      {(isLogin || entry.urls.length > 0) && <UrlFields control={control} />}
      {(isLogin || entry.totpSecret !== null) && (
        <Card>
          <TotpField control={control} name="totp" />
        </Card>
      )}
      <Card>
        {/* Autocorrect is off because keyboards learn the words that they correct. */}
        <EntryTextField
          control={control}
          name="notes"
          label={t("entries.fields.notes")}
          multiline
          scrollEnabled={false}
          autoCorrect={false}
        />
      </Card>
      <CustomFields control={control} />
      <Card>
        <Controller
          control={control}
          name="categoryId"
          render={({ field }) => (
            <CategorySelectRow itemKind="entry" value={field.value} onChange={field.onChange} />
          )}
        />
        <Controller
          control={control}
          name="favorite"
          render={({ field }) => (
            <SwitchRow title={t("entries.fields.favorite")} value={field.value} onChange={field.onChange} />
          )}
        />
      </Card>
    </EditorScreen>
  );
}

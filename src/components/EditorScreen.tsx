import { type NavigationAction, useIsFocused, usePreventRemove, useRoute } from "@react-navigation/native";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useStores } from "@/hooks/appContext";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import type { RouteRequest } from "@/routes";
import { ConfirmationSheet } from "@/ui/ConfirmationSheet";
import { FormLayout } from "@/ui/FormLayout";

interface EditorScreenProps<Values extends FieldValues> {
  title: string;
  /** Its values must be JSON, because they are stored as the draft. */
  form: UseFormReturn<Values>;
  saveValues: (values: Values) => Promise<void>;
  /** Leaves the editor after the commit. By default it goes back. */
  onSaved?: () => void;
  children: ReactNode;
}

function useEditorDraft<Values extends FieldValues>(
  { getValues, reset, subscribe }: UseFormReturn<Values>,
  isDirty: boolean,
): void {
  const { editorDrafts } = useStores();
  const { name, params } = useRoute();
  const isFocused = useIsFocused();

  useEffect(() => {
    const route = { name, params } as RouteRequest;
    const draftValues = editorDrafts.getDraftValues(route);
    if (draftValues) reset(draftValues as Values, { keepDefaultValues: true });
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => editorDrafts.setDraft({ route, values }),
    });
  }, [editorDrafts, name, params, reset, subscribe]);
  // An editor that opened above this one has replaced or discarded the draft.
  const restoreDraft = useEffectEvent(() => {
    if (isDirty) editorDrafts.setDraft({ route: { name, params } as RouteRequest, values: getValues() });
  });
  useEffect(() => {
    if (isFocused) restoreDraft();
  }, [isFocused]);
  useEffect(() => editorDrafts.discardDraft, [editorDrafts]);
}

/** What every editor does: save once, keep the form after a failure, survive a lock, and ask before discarding. */
export function EditorScreen<Values extends FieldValues>({
  title,
  form,
  saveValues,
  onSaved,
  children,
}: EditorScreenProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { editorDrafts } = useStores();
  const navigation = useAppNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const [saveStatus, setSaveStatus] = useState<"unsaved" | "failed" | "saved">("unsaved");
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  useEditorDraft(form, isDirty);
  usePreventRemove(isDirty && saveStatus !== "saved", ({ data }) => setBlockedAction(data.action));

  const [saveForm, isSaving] = useAsyncAction(
    form.handleSubmit(async (values) => {
      await saveValues(values);
      editorDrafts.deleteDraft();
      setSaveStatus("saved");
    }),
    () => setSaveStatus("failed"),
  );

  // In an effect, so that usePreventRemove has released the screen first.
  const leaveEditor = useEffectEvent(() => (onSaved ? onSaved() : navigation.goBack()));
  useEffect(() => {
    if (saveStatus === "saved") leaveEditor();
  }, [saveStatus]);

  return (
    <FormLayout
      title={title}
      onClose={() => navigation.goBack()}
      onSave={saveForm}
      isSaving={isSaving || saveStatus === "saved"}
      errorMessage={saveStatus === "failed" ? t("common.saveFailed") : undefined}
    >
      {children}
      {blockedAction && (
        <ConfirmationSheet
          title={t("common.discard.title")}
          message={t("common.discard.message")}
          confirmLabel={t("common.discard.confirm")}
          cancelLabel={t("common.discard.cancel")}
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </FormLayout>
  );
}

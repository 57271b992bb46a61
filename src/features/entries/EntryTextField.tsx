import type { ReactNode } from "react";
import type { Control, FieldPathByValue } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { KeyboardController } from "react-native-keyboard-controller";

import type { EntryForm } from "@/domain/entries/entryForm";
import { type EntryErrorCode, MAX_LENGTHS } from "@/domain/entries/entryFormSchema";
import { FormTextField } from "@/ui/FormTextField";
import type { TextFieldProps } from "@/ui/TextField";

const NEXT_KEY_PROPS: Partial<TextFieldProps> = {
  enterKeyHint: "next",
  submitBehavior: "submit",
  onSubmitEditing: () => KeyboardController.setFocusTo("next"),
};

export interface EntryControlProps {
  control: Control<EntryForm>;
}

interface EntryTextFieldProps extends TextFieldProps, EntryControlProps {
  name: FieldPathByValue<EntryForm, string>;
}

function useTranslateEntryError(): (errorCode: string) => string {
  const { t } = useTranslation();
  return (errorCode) => {
    const code = errorCode as EntryErrorCode;
    return code === "nameLength" || code === "valueLength" || code === "notesLength"
      ? t("entries.errors.tooLong", { maxLength: MAX_LENGTHS[code] })
      : t(`entries.errors.${code}`);
  };
}

/** It sets no `maxLength`, which would silently cut off pasted text. */
export function EntryTextField(props: EntryTextFieldProps): ReactNode {
  const translateError = useTranslateEntryError();
  return (
    <FormTextField {...(!props.multiline && NEXT_KEY_PROPS)} {...props} translateError={translateError} />
  );
}

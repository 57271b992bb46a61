import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/ui/Card";
import { TextField } from "@/ui/TextField";

import { PasteButton } from "./PasteButton";

const KEY_PLACEHOLDER = "XXXX-XXXX-XXXX-…";

export type RecoveryKeyError = "mistyped" | "wrongKey";

interface RecoveryKeyFieldProps {
  value: string;
  error: RecoveryKeyError | null;
  onChange: (value: string) => void;
  onSubmit: () => void;
}

export function RecoveryKeyField({ value, error, onChange, onSubmit }: RecoveryKeyFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <TextField
        isVerbatim
        multiline
        autoCapitalize="characters"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        label={t("recovery.title")}
        placeholder={KEY_PLACEHOLDER}
        hint={t("recovery.field.hint")}
        errorMessage={error ? t(`recovery.field.${error}`) : undefined}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={() => onSubmit()}
        trailing={<PasteButton label={t("recovery.field.paste")} onPaste={onChange} />}
      />
    </Card>
  );
}

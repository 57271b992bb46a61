import WandSparklesIcon from "lucide-react-native/icons/wand-sparkles";
import { type ReactNode, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { GeneratorSheet } from "@/components/GeneratorSheet";
import { PasswordStrengthMeter } from "@/components/PasswordStrengthMeter";
import { IconButton } from "@/ui/IconButton";

import { type EntryControlProps, EntryTextField } from "./EntryTextField";

interface PasswordFieldProps extends EntryControlProps {
  shouldOpenGenerator: boolean;
}

export function PasswordField({ control, shouldOpenGenerator }: PasswordFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: "password" }).field;
  const [isGeneratorOpen, setIsGeneratorOpen] = useState(shouldOpenGenerator);

  function openGenerator(): void {
    Keyboard.dismiss();
    setIsGeneratorOpen(true);
  }

  return (
    <>
      <EntryTextField
        control={control}
        name="password"
        label={t("entries.fields.password")}
        isSecret
        trailing={
          <IconButton
            variant="plain"
            icon={WandSparklesIcon}
            label={t("entries.editor.generatePassword")}
            onPress={openGenerator}
          />
        }
      >
        <PasswordStrengthMeter password={value} />
      </EntryTextField>
      {isGeneratorOpen && <GeneratorSheet onUse={onChange} onClose={() => setIsGeneratorOpen(false)} />}
    </>
  );
}

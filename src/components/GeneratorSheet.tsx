import RefreshCwIcon from "lucide-react-native/icons/refresh-cw";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import {
  GENERATOR_MODES,
  generateSecret,
  type GeneratorSettings,
} from "@/domain/generator/generatorSettings";
import { useServices, useStores } from "@/hooks/appContext";
import { useCopySecret } from "@/hooks/useCopySecret";
import { Button } from "@/ui/Button";
import { Card, PaddedCard } from "@/ui/Card";
import { FieldRow } from "@/ui/FieldRow";
import { IconButton } from "@/ui/IconButton";
import { SecretText } from "@/ui/SecretText";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { Sheet } from "@/ui/Sheet";
import { SPACING } from "@/ui/tokens";

import { PassphraseOptionRows, PasswordOptionRows } from "./GeneratorOptions";
import { PasswordStrengthMeter } from "./PasswordStrengthMeter";

interface GeneratorSheetProps {
  /** Also called for Copy, so that the password is in the form's draft. Without it the sheet only offers Copy. */
  onUse?: (password: string) => void;
  onClose: () => void;
}

export function GeneratorSheet({ onUse, onClose }: GeneratorSheetProps): ReactNode {
  const { t } = useTranslation();
  const { getRandomBytes } = useServices().cryptography;
  const { generator } = useStores();
  const copySecret = useCopySecret();
  const [settings, setSettings] = useState(generator.getState().settings);
  const lastCopiedSecret = useStore(generator, (state) => state.lastCopiedSecret);
  const [secret, setSecret] = useState(() => generateSecret(settings, getRandomBytes));

  function regenerateSecret(changes?: Partial<GeneratorSettings>): void {
    const nextSettings = { ...settings, ...changes };
    setSettings(nextSettings);
    setSecret(generateSecret(nextSettings, getRandomBytes));
  }

  function copyGeneratedSecret(): void {
    generator.saveSettings(settings);
    generator.saveCopiedSecret(secret);
    onUse?.(secret);
    copySecret(t(`security.generator.modes.${settings.mode}`), secret);
  }

  function submitSecret(): void {
    generator.saveSettings(settings);
    onUse?.(secret);
    onClose();
  }

  const footer = (
    <View style={styles.buttons}>
      <View style={styles.button}>
        <Button
          variant={onUse ? "secondary" : "primary"}
          label={t("common.copy")}
          onPress={copyGeneratedSecret}
        />
      </View>
      {onUse && (
        <View style={styles.button}>
          <Button label={t("security.generator.use")} onPress={submitSecret} />
        </View>
      )}
    </View>
  );

  return (
    <Sheet title={t("security.generator.title")} onClose={onClose} footer={footer}>
      <PaddedCard style={styles.preview}>
        <View style={styles.secretRow}>
          <View style={styles.secret}>
            <SecretText value={secret} />
          </View>
          <IconButton
            variant="plain"
            icon={RefreshCwIcon}
            label={t("security.generator.regenerate")}
            onPress={regenerateSecret}
          />
        </View>
        <PasswordStrengthMeter password={secret} />
      </PaddedCard>
      {lastCopiedSecret !== null && lastCopiedSecret !== secret && (
        <Card>
          <FieldRow
            isSecret
            label={t("security.generator.lastCopied")}
            value={lastCopiedSecret}
            onCopy={() => copySecret(t("entries.fields.password"), lastCopiedSecret)}
          />
        </Card>
      )}
      <SegmentedControl
        label={t("security.generator.mode")}
        options={GENERATOR_MODES.map((mode) => ({
          label: t(`security.generator.modes.${mode}`),
          value: mode,
        }))}
        value={settings.mode}
        onChange={(mode) => regenerateSecret({ mode })}
      />
      {settings.mode === "password" ? (
        <PasswordOptionRows
          options={settings.passwordOptions}
          onChange={(passwordOptions) => regenerateSecret({ passwordOptions })}
        />
      ) : (
        <PassphraseOptionRows
          options={settings.passphraseOptions}
          onChange={(passphraseOptions) => regenerateSecret({ passphraseOptions })}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { gap: SPACING.sm, paddingTop: SPACING.sm },
  secretRow: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, marginRight: -SPACING.md },
  secret: { flex: 1 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: "40%" },
});

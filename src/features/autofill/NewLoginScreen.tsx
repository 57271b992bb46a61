import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Credentials } from "@/domain/autofill/request";
import type { AutofillTarget } from "@/domain/autofill/target";
import { createEntry } from "@/domain/entries/entry";
import { FREE_ITEM_LIMITS } from "@/domain/planLimits";
import { useServices, useStores } from "@/hooks/appContext";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useCopySecret } from "@/hooks/useCopySecret";
import { useRemainingCapacity } from "@/hooks/usePlanLimit";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { FieldRow } from "@/ui/FieldRow";
import { ScreenLayout } from "@/ui/ScreenLayout";
import { TextField } from "@/ui/TextField";

import { usePicker } from "./pickerContext";
import { usePickerHeader } from "./usePickerHeader";

interface NewLoginScreenProps {
  target: AutofillTarget;
  credentials: Credentials;
}

export function NewLoginScreen({ target, credentials }: NewLoginScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const header = usePickerHeader(target);
  const { closePicker } = usePicker();
  const { cryptography } = useServices();
  const { usageEvents, vault } = useStores();
  const copySecret = useCopySecret();
  const remainingCapacity = useRemainingCapacity("entry");
  const [title, setTitle] = useState(target.name);
  const [username, setUsername] = useState(credentials.username);
  // The screen stays visible while the activity closes, and must not save again or report a full plan.
  const [isSaved, setIsSaved] = useState(false);

  const [saveLogin, isSaving] = useAsyncAction(async () => {
    const entry = createEntry(cryptography.createUuid(), Date.now(), {
      title: title.trim() || target.name,
      username: username.trim(),
      password: credentials.password,
      urls: target.url === null ? [] : [target.url],
    });
    await vault.saveItems([entry]);
    setIsSaved(true);
    usageEvents.recordEvent("entry_created");
    closePicker();
  });

  const isBusy = isSaving || isSaved;
  const isPlanFull = remainingCapacity === 0 && !isBusy;
  const passwordLabel = t("entries.fields.password");
  const footer = isPlanFull ? (
    <Button
      label={t("autofill.save.upgrade")}
      onPress={() => navigation.navigate("Premium", { reason: "entryLimit" })}
    />
  ) : (
    <Button label={t("common.save")} isLoading={isBusy} onPress={saveLogin} />
  );
  return (
    <ScreenLayout title={t("autofill.save.title")} {...header} footer={footer}>
      {isPlanFull && (
        <Banner tone="warning" message={t("autofill.save.limit", { limit: FREE_ITEM_LIMITS.entry })} />
      )}
      <Card>
        <TextField
          label={t("entries.fields.title")}
          placeholder={target.name}
          value={title}
          onChangeText={setTitle}
        />
        <TextField
          isVerbatim
          keyboardType="email-address"
          label={t("entries.fields.username")}
          value={username}
          onChangeText={setUsername}
        />
        <FieldRow
          isSecret
          label={passwordLabel}
          value={credentials.password}
          onCopy={() => copySecret(passwordLabel, credentials.password)}
        />
      </Card>
    </ScreenLayout>
  );
}

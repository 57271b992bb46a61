import CircleIcon from "lucide-react-native/icons/circle";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { EntryRow } from "@/components/EntryRow";
import type { AutofillTarget } from "@/domain/autofill/target";
import type { Entry } from "@/domain/entries/entry";
import { useStores } from "@/hooks/appContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { FieldRow } from "@/ui/FieldRow";
import { Icon } from "@/ui/Icon";
import { ScreenLayout } from "@/ui/ScreenLayout";
import { Section } from "@/ui/Section";

import { usePicker } from "./pickerContext";
import { usePickerHeader } from "./usePickerHeader";

interface UpdateLoginScreenProps {
  target: AutofillTarget;
  /** The logins that `password` can belong to. */
  entries: Entry[];
  password: string;
  onSaveAsNew: () => void;
}

export function UpdateLoginScreen({
  target,
  entries,
  password,
  onSaveAsNew,
}: UpdateLoginScreenProps): ReactNode {
  const { t } = useTranslation();
  const header = usePickerHeader(target);
  const { closePicker } = usePicker();
  const { vault } = useStores();
  const [selectedEntry, setSelectedEntry] = useState(entries.length === 1 ? entries[0] : undefined);

  const [updatePassword, isUpdating] = useAsyncAction(async () => {
    if (!selectedEntry) return;
    await vault.updateItems([selectedEntry.id], { password });
    closePicker();
  });

  const footer = (
    <>
      <Button
        label={t("autofill.save.update")}
        isDisabled={!selectedEntry}
        isLoading={isUpdating}
        onPress={updatePassword}
      />
      <Button variant="text" label={t("autofill.save.saveAsNew")} onPress={onSaveAsNew} />
    </>
  );
  return (
    <ScreenLayout title={t("autofill.save.updateTitle")} {...header} footer={footer}>
      <Section label={t("autofill.save.chooseLogin")} footnote={t("autofill.save.historyHint")}>
        {entries.map((entry) => (
          <EntryRow
            key={entry.id}
            entry={entry}
            role="radio"
            aria-checked={entry === selectedEntry}
            trailing={
              entry === selectedEntry ? (
                <Icon icon={CircleCheckIcon} />
              ) : (
                <Icon icon={CircleIcon} color="control" />
              )
            }
            onPress={() => setSelectedEntry(entry)}
          />
        ))}
      </Section>
      <Card>
        <FieldRow isSecret label={t("autofill.save.newPassword")} value={password} />
      </Card>
    </ScreenLayout>
  );
}

import type { ReactNode } from "react";

import { AutofillPrompt } from "@/features/autofill/AutofillPrompt";
import { BackupReminder } from "@/features/backup/BackupReminder";
import { EntryDetailScreen } from "@/features/entries/EntryDetailScreen";
import { EntryEditorScreen } from "@/features/entries/EntryEditorScreen";
import { TemplatePickerScreen } from "@/features/entries/TemplatePickerScreen";
import { VaultScreen } from "@/features/entries/VaultScreen";
import { AdBanner } from "@/features/premium/AdBanner";
import { RecoveryKeyPrompt } from "@/features/recovery/RecoveryKeyPrompt";
import { LinkedSubscriptions } from "@/features/subscriptions/LinkedSubscriptions";

import { SHEET_SCREEN_OPTIONS, Stack } from "./stack";

/** Each prompt renders its children when it has nothing to show, so the outermost that applies wins. */
const vaultPrompt = (
  <BackupReminder>
    <RecoveryKeyPrompt>
      <AutofillPrompt />
    </RecoveryKeyPrompt>
  </BackupReminder>
);

export function VaultTab(): ReactNode {
  return <VaultScreen prompt={vaultPrompt} adBanner={<AdBanner />} />;
}

export const entryScreens = (
  <>
    <Stack.Screen name="TemplatePicker" component={TemplatePickerScreen} />
    <Stack.Screen name="EntryDetail">
      {(props) => <EntryDetailScreen {...props} LinkedSubscriptions={LinkedSubscriptions} />}
    </Stack.Screen>
    <Stack.Screen name="EntryEditor" component={EntryEditorScreen} options={SHEET_SCREEN_OPTIONS} />
  </>
);

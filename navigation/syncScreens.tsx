import { RecoveryKeyScreen } from "@/features/recovery/RecoveryKeyScreen";
import { ResetPinScreen } from "@/features/recovery/ResetPinScreen";
import { AddPhoneScreen } from "@/features/sync/AddPhoneScreen";
import { JoinVaultScreen } from "@/features/sync/JoinVaultScreen";
import { RecoverFromCloudScreen } from "@/features/sync/RecoverFromCloudScreen";
import { SyncScreen } from "@/features/sync/SyncScreen";

import { Stack } from "./stack";

export const syncScreens = (
  <>
    <Stack.Screen name="Sync" component={SyncScreen} />
    <Stack.Screen name="AddPhone" component={AddPhoneScreen} />
    <Stack.Screen name="JoinVault" component={JoinVaultScreen} />
    <Stack.Screen name="RecoverFromCloud" component={RecoverFromCloudScreen} />
    <Stack.Screen name="RecoveryKey" component={RecoveryKeyScreen} />
  </>
);

export const lockedRecoveryScreens = (
  <Stack.Screen name="ResetPinWithRecoveryKey" component={ResetPinScreen} />
);

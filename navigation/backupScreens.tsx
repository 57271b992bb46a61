import { BackupScreen } from "@/features/backup/BackupScreen";
import { RestoreBackupScreen } from "@/features/backup/RestoreBackupScreen";

import { Stack } from "./stack";

export const backupScreens = (
  <>
    <Stack.Screen name="Backup" component={BackupScreen} />
    <Stack.Screen name="RestoreBackup" component={RestoreBackupScreen} />
  </>
);

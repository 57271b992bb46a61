import { type ReactNode, useState } from "react";

import type { Backup } from "@/storage/backup";

import { BackupPreview } from "./BackupPreview";
import { OpenBackupForm } from "./OpenBackupForm";

export function RestoreBackupScreen(): ReactNode {
  const [openedBackup, setOpenedBackup] = useState<Backup | null>(null);
  return openedBackup ? (
    <BackupPreview openedBackup={openedBackup} />
  ) : (
    <OpenBackupForm onOpened={setOpenedBackup} />
  );
}

export type BackupRoutes = { Backup: undefined; RestoreBackup: undefined };

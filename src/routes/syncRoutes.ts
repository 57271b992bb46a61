export type SyncRoutes = {
  Sync: undefined;
  JoinVault: undefined;
  RecoverFromCloud: undefined;
  RecoveryKey: undefined;
  ResetPinWithRecoveryKey: undefined;
};

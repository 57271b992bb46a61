export type SyncRoutes = {
  Sync: undefined;
  AddPhone: undefined;
  JoinVault: undefined;
  RecoverFromCloud: undefined;
  RecoveryKey: undefined;
  ResetPinWithRecoveryKey: undefined;
};

/** The screens that bring an existing vault onto a new phone. */
export type VaultSourceRoute = "RestoreBackup" | "JoinVault" | "RecoverFromCloud";

export type SettingsRoutes = {
  Onboarding: undefined;
  Setup: { nextRoute: VaultSourceRoute } | undefined;
  Lock: undefined;
  ForgotPin: undefined;
  /** The caller confirms the owner first. */
  ChangePin: undefined;
  Trash: undefined;
  History: { itemId: string };
  VersionPreview: { itemId: string; recordId: string };
  Categories: { itemKind: "entry" | "subscription" };
  Privacy: undefined;
  Licenses: undefined;
};

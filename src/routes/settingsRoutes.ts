export type SettingsRoutes = {
  Onboarding: undefined;
  Lock: undefined;
  ChangePin: undefined;
  Trash: undefined;
  History: { itemId: string };
  Categories: { itemKind: "entry" | "subscription" };
  Privacy: undefined;
};

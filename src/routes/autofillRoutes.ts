export type AutofillRoutes = {
  AutofillSetup: undefined;
  /** Exists only in the navigator of Android's autofill activity. */
  AutofillPicker: undefined;
};

export type AutofillRoutes = { AutofillSetup: undefined };

export type SecurityRoutes = { AuthenticatorImport: undefined };

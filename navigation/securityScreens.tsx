import { AuthenticatorImportScreen } from "@/features/totp/AuthenticatorImportScreen";

import { Stack } from "./stack";

export { SecurityScreen as SecurityTab } from "@/features/security/SecurityScreen";

export const securityScreens = (
  <Stack.Screen name="AuthenticatorImport" component={AuthenticatorImportScreen} />
);

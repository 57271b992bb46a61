import { AuthenticationType, supportedAuthenticationTypesAsync } from "expo-local-authentication";
import * as SecureStore from "expo-secure-store";

import type { Biometrics } from "@/services/biometrics";

import { KEYCHAIN_OPTIONS } from "./keychain";

const SECRET_KEY = "masterKey";
const SECRET_OPTIONS: SecureStore.SecureStoreOptions = {
  ...KEYCHAIN_OPTIONS,
  keychainService: "keydue.biometric",
  requireAuthentication: true,
};

export const biometrics: Biometrics = {
  async getEnrolledType() {
    if (!SecureStore.canUseBiometricAuthentication()) return null;
    const types = await supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FINGERPRINT) ? "fingerprint" : "face";
  },
  storeSecret: (secret, authenticationPrompt) =>
    SecureStore.setItemAsync(SECRET_KEY, secret, { ...SECRET_OPTIONS, authenticationPrompt }),
  readSecret: (authenticationPrompt) =>
    SecureStore.getItemAsync(SECRET_KEY, { ...SECRET_OPTIONS, authenticationPrompt }).then(
      (secret) => (secret === null ? { status: "invalidated" } : { status: "read", secret }),
      // expo-secure-store rejects for a cancelled, failed or locked-out prompt alike.
      () => ({ status: "cancelled" }),
    ),
  deleteSecret: () => SecureStore.deleteItemAsync(SECRET_KEY, SECRET_OPTIONS),
};

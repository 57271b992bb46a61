import type { Biometrics, BiometricType } from "@/services/biometrics";
import type { KeyValueStorage } from "@/services/keyValueStorage";

const SECRET_KEY = "biometricSecret";

export interface FakeBiometrics extends Biometrics {
  enrolledType: BiometricType | null;
  /** Stands for the system prompt, and resolves to whether the user passed it. */
  showPrompt: () => Promise<boolean>;
}

export function createFakeBiometrics(keychain: KeyValueStorage): FakeBiometrics {
  const biometrics: FakeBiometrics = {
    enrolledType: "face",
    showPrompt: async () => true,
    getEnrolledType: async () => biometrics.enrolledType,
    storeSecret: (secret) => keychain.setItem(SECRET_KEY, secret),
    async readSecret() {
      const secret = await keychain.getItem(SECRET_KEY);
      if (secret === null) return { status: "invalidated" };
      return (await biometrics.showPrompt()) ? { status: "read", secret } : { status: "cancelled" };
    },
    deleteSecret: () => keychain.removeItem(SECRET_KEY),
  };
  return biometrics;
}

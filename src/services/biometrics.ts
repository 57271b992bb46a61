export type BiometricType = "face" | "fingerprint";

export type BiometricReadResult =
  | { status: "read"; secret: string }
  | { status: "cancelled" }
  /** The enrolled biometrics changed, so the system discarded the secret. */
  | { status: "invalidated" };

/** One keychain item that the system releases only after biometric authentication. */
export interface Biometrics {
  getEnrolledType: () => Promise<BiometricType | null>;
  /** Rejects when the user cancels Android's prompt. */
  storeSecret: (secret: string, promptMessage: string) => Promise<void>;
  readSecret: (promptMessage: string) => Promise<BiometricReadResult>;
  deleteSecret: () => Promise<void>;
}

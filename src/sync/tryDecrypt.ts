import { DecryptionError } from "@/crypto/envelope";

/** Returns the result of `decrypt`, or null when its envelope fails authentication. */
export function tryDecrypt<Plaintext>(decrypt: () => Plaintext): Plaintext | null {
  try {
    return decrypt();
  } catch (error) {
    if (error instanceof DecryptionError) return null;
    throw error;
  }
}

import { gcm } from "@noble/ciphers/aes.js";

import type { AesGcm, Cryptography } from "@/services/cryptography";

import { createEnvelopeCipher, type EnvelopeCipher } from "./envelope";

export function createNobleAesGcm(key: Uint8Array): AesGcm {
  return {
    encrypt: (nonce, plaintext, associatedData) => gcm(key, nonce, associatedData).encrypt(plaintext),
    decrypt: (nonce, ciphertext, associatedData) => gcm(key, nonce, associatedData).decrypt(ciphertext),
  };
}

/** Wraps other keys under `wrappingKey`. The envelope id is the name of the key slot. */
export function createKeySlotCipher(cryptography: Cryptography, wrappingKey: Uint8Array): EnvelopeCipher {
  return createEnvelopeCipher(createNobleAesGcm(wrappingKey), "keySlot", cryptography.getRandomBytes);
}

import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";
import { equalBytes } from "@noble/ciphers/utils.js";

import type { Cryptography } from "@/services/cryptography";

import { derivePasswordKey, deriveSubkey, PBKDF2_ITERATION_COUNT, SALT_LENGTH } from "./keyDerivation";
import { createKeySlotCipher } from "./keyWrapping";

const SLOT_NAME = "pin";
const PIN_HASH_LABEL = "pinHash";
const WRAPPING_KEY_LABEL = "pinWrappingKey";

/** The master key wrapped under the PIN. `salt`, `pinHash` and `wrappedKey` are base64. */
export interface PinSlot {
  iterationCount: number;
  salt: string;
  pinHash: string;
  wrappedKey: string;
}

export async function createPinSlot(
  cryptography: Cryptography,
  pin: string,
  masterKey: Uint8Array,
): Promise<PinSlot> {
  const salt = cryptography.getRandomBytes(SALT_LENGTH);
  const pinKey = await derivePasswordKey(cryptography, pin, salt, PBKDF2_ITERATION_COUNT);
  const cipher = createKeySlotCipher(cryptography, deriveSubkey(pinKey, WRAPPING_KEY_LABEL));
  return {
    iterationCount: PBKDF2_ITERATION_COUNT,
    salt: toBase64(salt),
    pinHash: toBase64(deriveSubkey(pinKey, PIN_HASH_LABEL)),
    wrappedKey: toBase64(cipher.encryptBytes(SLOT_NAME, masterKey)),
  };
}

/** Returns the master key, or null for a wrong PIN. Throws DecryptionError when `slot.wrappedKey` is damaged. */
export async function openPinSlot(
  cryptography: Cryptography,
  pin: string,
  slot: PinSlot,
): Promise<Uint8Array | null> {
  const pinKey = await derivePasswordKey(cryptography, pin, fromBase64(slot.salt), slot.iterationCount);
  if (!equalBytes(deriveSubkey(pinKey, PIN_HASH_LABEL), fromBase64(slot.pinHash))) return null;
  const cipher = createKeySlotCipher(cryptography, deriveSubkey(pinKey, WRAPPING_KEY_LABEL));
  return cipher.decryptBytes(SLOT_NAME, fromBase64(slot.wrappedKey));
}

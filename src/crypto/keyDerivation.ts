import { utf8fromString } from "@exodus/bytes/utf8.js";
import { hkdf } from "@noble/hashes/hkdf.js";
import { sha256 } from "@noble/hashes/sha2.js";

import type { Cryptography } from "@/services/cryptography";

import { KEY_LENGTH } from "./envelope";

export const PBKDF2_ITERATION_COUNT = 600_000;
export const SALT_LENGTH = 16;

/** PBKDF2-SHA256 of a PIN, passcode or password. NFKC makes the result independent of the keyboard. */
export function derivePasswordKey(
  cryptography: Cryptography,
  password: string,
  salt: Uint8Array,
  iterationCount: number,
): Promise<Uint8Array> {
  return cryptography.derivePbkdf2Key(utf8fromString(password.normalize("NFKC")), salt, iterationCount);
}

/** HKDF-SHA256 with no salt and the info `keydue:<label>`. */
export function deriveSubkey(inputKey: Uint8Array, label: string): Uint8Array {
  return hkdf(sha256, inputKey, undefined, utf8fromString(`keydue:${label}`), KEY_LENGTH);
}

import { utf8fromString, utf8toString } from "@exodus/bytes/utf8.js";

import type { AesGcm, Cryptography } from "@/services/cryptography";

export const KEY_LENGTH = 32;
export const TAG_LENGTH = 16;
const FORMAT_VERSION = 1;
const NONCE_LENGTH = 12;
const HEADER_LENGTH = 1 + NONCE_LENGTH;
const MIN_ENVELOPE_LENGTH = HEADER_LENGTH + TAG_LENGTH;

/** The envelope is truncated, altered, of an unknown version, or belongs to another key, purpose or id. */
export class DecryptionError extends Error {
  override name = "DecryptionError";
}

/**
 * Reads and writes `formatVersion (1) | nonce (12) | ciphertext | tag (16)` for one key and purpose.
 * The associated data is the UTF-8 of `keydue:<formatVersion>:<purpose>:<id>`.
 */
export interface EnvelopeCipher {
  encryptBytes: (id: string, plaintext: Uint8Array) => Uint8Array;
  decryptBytes: (id: string, envelope: Uint8Array) => Uint8Array;
  encryptJson: (id: string, value: unknown) => Uint8Array;
  decryptJson: (id: string, envelope: Uint8Array) => unknown;
}

export function createEnvelopeCipher(
  aesGcm: AesGcm,
  purpose: string,
  getRandomBytes: Cryptography["getRandomBytes"],
): EnvelopeCipher {
  const associatedDataPrefix = `keydue:${FORMAT_VERSION}:${purpose}:`;

  function encryptBytes(id: string, plaintext: Uint8Array): Uint8Array {
    const nonce = getRandomBytes(NONCE_LENGTH);
    const ciphertext = aesGcm.encrypt(nonce, plaintext, utf8fromString(associatedDataPrefix + id));
    const envelope = new Uint8Array(HEADER_LENGTH + ciphertext.length);
    envelope[0] = FORMAT_VERSION;
    envelope.set(nonce, 1);
    envelope.set(ciphertext, HEADER_LENGTH);
    return envelope;
  }

  function decryptBytes(id: string, envelope: Uint8Array): Uint8Array {
    if (envelope.length < MIN_ENVELOPE_LENGTH) {
      throw new DecryptionError(
        `envelope length ${envelope.length} is below MIN_ENVELOPE_LENGTH (${MIN_ENVELOPE_LENGTH})`,
      );
    }
    if (envelope[0] !== FORMAT_VERSION) {
      throw new DecryptionError(`envelope formatVersion ${envelope[0]} is not ${FORMAT_VERSION}`);
    }
    const associatedData = utf8fromString(associatedDataPrefix + id);
    try {
      return aesGcm.decrypt(
        envelope.subarray(1, HEADER_LENGTH),
        envelope.subarray(HEADER_LENGTH),
        associatedData,
      );
    } catch (error) {
      throw new DecryptionError(`envelope with purpose "${purpose}" failed authentication`, { cause: error });
    }
  }

  return {
    encryptBytes,
    decryptBytes,
    encryptJson: (id, value) => encryptBytes(id, utf8fromString(JSON.stringify(value))),
    decryptJson: (id, envelope) => JSON.parse(utf8toString(decryptBytes(id, envelope))),
  };
}

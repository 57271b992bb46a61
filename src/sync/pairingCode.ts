import { fromBase32crockford, toBase32crockford } from "@exodus/bytes/base32.js";
import { utf8fromString, utf8toString } from "@exodus/bytes/utf8.js";
import { concatBytes } from "@noble/ciphers/utils.js";

import { type EnvelopeCipher, KEY_LENGTH } from "@/crypto/envelope";
import { derivePasswordKey, PBKDF2_ITERATION_COUNT, SALT_LENGTH } from "@/crypto/keyDerivation";
import { createKeySlotCipher } from "@/crypto/keyWrapping";
import type { Cryptography } from "@/services/cryptography";

import { formatInGroups, normalizeBase32, removeSeparators } from "./base32Text";
import { TOKEN_LENGTH } from "./connection";
import { tryDecrypt } from "./tryDecrypt";

/** The digit is the format version. */
const CODE_PREFIX = "KEYDUE1";
/** 145 bytes: the salt (16) and an envelope (29) around the secrets (100). */
const CODE_CHARACTER_COUNT = 232;
const ENVELOPE_ID = "pairingCode";
const PASSCODE_LENGTH = 10;
const PASSCODE_GROUP_LENGTH = 5;

interface PairingSecrets {
  transferKey: Uint8Array;
  pairingToken: Uint8Array;
  deviceId: string;
}

export interface PairingInput {
  code: string;
  passcode: string;
}

/** Returns `salt | envelope`, or null when `text` is not a complete pairing code. */
export function parsePairingCode(text: string): Uint8Array | null {
  const compactText = removeSeparators(text);
  if (!compactText.startsWith(CODE_PREFIX)) return null;
  const characters = normalizeBase32(compactText.slice(CODE_PREFIX.length), CODE_CHARACTER_COUNT);
  return characters ? fromBase32crockford(characters) : null;
}

export function parsePasscode(text: string): string | null {
  return normalizeBase32(text, PASSCODE_LENGTH);
}

async function createCodeCipher(
  cryptography: Cryptography,
  passcode: string,
  salt: Uint8Array,
): Promise<EnvelopeCipher> {
  return createKeySlotCipher(
    cryptography,
    await derivePasswordKey(cryptography, passcode, salt, PBKDF2_ITERATION_COUNT),
  );
}

/** Encrypts the secrets under a new random passcode. */
export async function createPairingCode(
  cryptography: Cryptography,
  { transferKey, pairingToken, deviceId }: PairingSecrets,
): Promise<PairingInput> {
  const passcode = toBase32crockford(cryptography.getRandomBytes(PASSCODE_LENGTH)).slice(0, PASSCODE_LENGTH);
  const salt = cryptography.getRandomBytes(SALT_LENGTH);
  const cipher = await createCodeCipher(cryptography, passcode, salt);
  const envelope = cipher.encryptBytes(
    ENVELOPE_ID,
    concatBytes(transferKey, pairingToken, utf8fromString(deviceId)),
  );
  return {
    code: `${CODE_PREFIX}-${toBase32crockford(concatBytes(salt, envelope))}`,
    passcode: formatInGroups(passcode, PASSCODE_GROUP_LENGTH),
  };
}

/** Returns null when `input.passcode` does not open `input.code`. */
export async function openPairingCode(
  cryptography: Cryptography,
  input: PairingInput,
): Promise<PairingSecrets | null> {
  const bytes = parsePairingCode(input.code);
  const passcode = parsePasscode(input.passcode);
  if (!bytes || !passcode) return null;
  const cipher = await createCodeCipher(cryptography, passcode, bytes.slice(0, SALT_LENGTH));
  const secrets = tryDecrypt(() => cipher.decryptBytes(ENVELOPE_ID, bytes.subarray(SALT_LENGTH)));
  if (!secrets) return null;
  return {
    transferKey: secrets.slice(0, KEY_LENGTH),
    pairingToken: secrets.slice(KEY_LENGTH, KEY_LENGTH + TOKEN_LENGTH),
    deviceId: utf8toString(secrets.subarray(KEY_LENGTH + TOKEN_LENGTH)),
  };
}

import { toBase64, toBase64url } from "@exodus/bytes/base64.js";
import { utf8fromString, utf8toString } from "@exodus/bytes/utf8.js";
import { concatBytes, equalBytes } from "@noble/ciphers/utils.js";
import { hmac } from "@noble/hashes/hmac.js";
import { sha256 } from "@noble/hashes/sha2.js";

import type { EnvelopeCipher } from "@/crypto/envelope";
import { deriveSubkey } from "@/crypto/keyDerivation";
import { createKeySlotCipher } from "@/crypto/keyWrapping";
import type { Cryptography } from "@/services/cryptography";
import type { SqlConnection } from "@/services/sqlConnection";
import { readKeySlot, writeKeySlot } from "@/storage/keySlots";

import type { ApiSchemas } from "./apiClient";
import { decodeUntrustedBase64, recoverySlotSchema } from "./apiResponses";
import { tryDecrypt } from "./tryDecrypt";

const SLOT_NAME = "recovery";
const MAC_LENGTH = 32;

/**
 * The same value on every phone and on the server. `wrappedKey` is `envelope | mac`: the vault key under the
 * recovery key, then an HMAC under the vault key, which lets a phone verify a slot without its recovery key.
 */
export type RecoverySlot = ApiSchemas["RecoverySlot"];

/** Proves possession of `recoveryKey` to the server. It cannot unwrap the vault key. */
export function deriveRecoveryToken(recoveryKey: Uint8Array): Uint8Array {
  return deriveSubkey(recoveryKey, "recoveryToken");
}

function createSlotCipher(cryptography: Cryptography, recoveryKey: Uint8Array): EnvelopeCipher {
  return createKeySlotCipher(cryptography, deriveSubkey(recoveryKey, "recoveryWrappingKey"));
}

function computeMac(
  vaultKey: Uint8Array,
  { recoveryTokenHash, updatedAt }: Omit<RecoverySlot, "wrappedKey">,
  envelope: Uint8Array,
): Uint8Array {
  const message = concatBytes(utf8fromString(`${recoveryTokenHash}:${updatedAt}:`), envelope);
  return hmac(sha256, deriveSubkey(vaultKey, "recoverySlotMac"), message);
}

function splitWrappedKey(slot: RecoverySlot): { envelope: Uint8Array; mac: Uint8Array } {
  const bytes = decodeUntrustedBase64(slot.wrappedKey);
  return { envelope: bytes.subarray(0, -MAC_LENGTH), mac: bytes.subarray(-MAC_LENGTH) };
}

export function createRecoverySlot(
  cryptography: Cryptography,
  { recoveryKey, vaultKey, updatedAt }: { recoveryKey: Uint8Array; vaultKey: Uint8Array; updatedAt: number },
): RecoverySlot {
  const header = { recoveryTokenHash: toBase64url(sha256(deriveRecoveryToken(recoveryKey))), updatedAt };
  const envelope = createSlotCipher(cryptography, recoveryKey).encryptBytes(SLOT_NAME, vaultKey);
  return { ...header, wrappedKey: toBase64(concatBytes(envelope, computeMac(vaultKey, header, envelope))) };
}

/** Tells whether a holder of `vaultKey` created every field of `slot`. */
export function isAuthenticSlot(slot: RecoverySlot, vaultKey: Uint8Array): boolean {
  const { envelope, mac } = splitWrappedKey(slot);
  return equalBytes(mac, computeMac(vaultKey, slot, envelope));
}

/** Returns the vault key, or null when `slot` does not belong to `recoveryKey`. */
export function openRecoverySlot(
  cryptography: Cryptography,
  slot: RecoverySlot,
  recoveryKey: Uint8Array,
): Uint8Array | null {
  const { envelope } = splitWrappedKey(slot);
  return tryDecrypt(() => createSlotCipher(cryptography, recoveryKey).decryptBytes(SLOT_NAME, envelope));
}

/** Needs no key, so it works while the vault is locked. A damaged slot reads as absent. */
export async function readRecoverySlot(sql: SqlConnection): Promise<RecoverySlot | null> {
  const bytes = await readKeySlot(sql, SLOT_NAME);
  if (!bytes) return null;
  try {
    return recoverySlotSchema.validateSync(JSON.parse(utf8toString(bytes)), { strict: true });
  } catch {
    return null;
  }
}

export function writeRecoverySlot(
  sql: SqlConnection,
  { recoveryTokenHash, wrappedKey, updatedAt }: RecoverySlot,
): Promise<void> {
  return writeKeySlot(
    sql,
    SLOT_NAME,
    utf8fromString(JSON.stringify({ recoveryTokenHash, wrappedKey, updatedAt })),
  );
}

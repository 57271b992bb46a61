import { fromBase32crockford, toBase32crockford } from "@exodus/bytes/base32.js";
import { sha256 } from "@noble/hashes/sha2.js";

import { formatInGroups, normalizeBase32 } from "./base32Text";

export const RECOVERY_KEY_LENGTH = 20;
const KEY_CHARACTER_COUNT = 32;
const CHECKSUM_CHARACTER_COUNT = 4;
const GROUP_LENGTH = 4;

function computeChecksum(recoveryKey: Uint8Array): string {
  return toBase32crockford(sha256(recoveryKey)).slice(0, CHECKSUM_CHARACTER_COUNT);
}

/** Nine groups of four characters. The last group is the checksum. */
export function formatRecoveryKey(recoveryKey: Uint8Array): string {
  return formatInGroups(toBase32crockford(recoveryKey) + computeChecksum(recoveryKey), GROUP_LENGTH);
}

/** Returns null when `text` is incomplete or mistyped. */
export function parseRecoveryKey(text: string): Uint8Array | null {
  const characters = normalizeBase32(text, KEY_CHARACTER_COUNT + CHECKSUM_CHARACTER_COUNT);
  if (!characters) return null;
  const recoveryKey = fromBase32crockford(characters.slice(0, KEY_CHARACTER_COUNT));
  return characters.endsWith(computeChecksum(recoveryKey)) ? recoveryKey : null;
}

import { fromBase64, toBase64, toBase64url } from "@exodus/bytes/base64.js";

import { KEY_LENGTH } from "@/crypto/envelope";
import { createKeySlotCipher } from "@/crypto/keyWrapping";
import type { Cryptography } from "@/services/cryptography";

import type { ApiSchemas } from "./apiClient";
import { decodeUntrustedBase64 } from "./apiResponses";
import { type SyncContext, TOKEN_LENGTH } from "./connection";
import { createPairingCode, type PairingInput } from "./pairingCode";
import { readRecoverySlot, type RecoverySlot } from "./recoverySlot";
import { mapFailure, SyncError } from "./syncError";
import { tryDecrypt } from "./tryDecrypt";

const PAIRING_LIFETIME_MS = 600_000;
const ENVELOPE_ID = "pairing";

export interface PairingOffer extends PairingInput {
  /** The id that the new phone gets. */
  deviceId: string;
  /** On this phone's clock. The server enforces its own. */
  expiresAt: number;
}

export type PairingStatus = ApiSchemas["PairingProgress"]["status"] | "expired";

/** What a phone needs in order to join a vault. */
export interface SharedKeys {
  vaultKey: Uint8Array;
  recoverySlot: RecoverySlot | null;
}

type SharedKeysJson = Omit<SharedKeys, "vaultKey"> & { vaultKey: string };

/** Leaves the wrapped keys on the server. The key that unwraps them is only in the returned code. */
export async function createPairingOffer({
  api,
  cryptography,
  runTransaction,
}: SyncContext): Promise<PairingOffer> {
  const deviceId = cryptography.createUuid();
  const pairingToken = cryptography.getRandomBytes(TOKEN_LENGTH);
  const transferKey = cryptography.getRandomBytes(KEY_LENGTH);
  const input = await createPairingCode(cryptography, { deviceId, pairingToken, transferKey });
  const envelope = await runTransaction(async ({ keys, sql }) => {
    const json: SharedKeysJson = {
      vaultKey: toBase64(keys.vaultKey),
      recoverySlot: await readRecoverySlot(sql),
    };
    return createKeySlotCipher(cryptography, transferKey).encryptJson(ENVELOPE_ID, json);
  });
  const expiresAt = Date.now() + PAIRING_LIFETIME_MS;
  await api.createPairing({
    deviceId,
    pairingToken: toBase64url(pairingToken),
    wrappedKey: toBase64(envelope),
  });
  return { ...input, deviceId, expiresAt };
}

/** Throws SyncError unless the holder of `transferKey` created `wrappedKey`. */
export function unwrapSharedKeys(
  cryptography: Cryptography,
  transferKey: Uint8Array,
  wrappedKey: string,
): SharedKeys {
  const cipher = createKeySlotCipher(cryptography, transferKey);
  const json = tryDecrypt(
    () => cipher.decryptJson(ENVELOPE_ID, decodeUntrustedBase64(wrappedKey)) as SharedKeysJson,
  );
  if (!json) throw new SyncError("invalidResponse");
  return { vaultKey: fromBase64(json.vaultKey), recoverySlot: json.recoverySlot };
}

export function getPairingStatus({ api }: SyncContext, deviceId: string): Promise<PairingStatus> {
  return api.getPairing(deviceId).then(({ status }) => status, mapFailure("pairingNotFound", "expired"));
}

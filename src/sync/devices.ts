import { toBase64 } from "@exodus/bytes/base64.js";

import { createEnvelopeCipher, type EnvelopeCipher } from "@/crypto/envelope";
import type { Cryptography } from "@/services/cryptography";

import { decodeUntrustedBase64 } from "./apiResponses";
import { requireConnection, type SyncContext, updateConnection } from "./connection";
import { tryDecrypt } from "./tryDecrypt";

export const MAX_DEVICE_NAME_LENGTH = 40;

export interface Device {
  id: string;
  /** Null for a phone that has not finished joining, and for a name that fails authentication. */
  name: string | null;
  createdAt: number;
  lastSeenAt: number;
}

function createNameCipher(cryptography: Cryptography, vaultKey: Uint8Array): EnvelopeCipher {
  return createEnvelopeCipher(cryptography.createAesGcm(vaultKey), "deviceName", cryptography.getRandomBytes);
}

export async function listDevices({ api, cryptography, runTransaction }: SyncContext): Promise<Device[]> {
  const { devices } = await api.listDevices();
  return runTransaction(async ({ keys }) => {
    const cipher = createNameCipher(cryptography, keys.vaultKey);
    return devices.map(({ id, encryptedName, createdAt, lastSeenAt }) => ({
      id,
      name: tryDecrypt(() => cipher.decryptJson(id, decodeUntrustedBase64(encryptedName ?? "")) as string),
      createdAt,
      lastSeenAt,
    }));
  });
}

export async function renameDevice(
  { api, cryptography, runTransaction }: SyncContext,
  deviceId: string,
  name: string,
): Promise<void> {
  const envelope = await runTransaction(async ({ keys }) =>
    createNameCipher(cryptography, keys.vaultKey).encryptJson(
      deviceId,
      name.slice(0, MAX_DEVICE_NAME_LENGTH),
    ),
  );
  await api.renameDevice(deviceId, toBase64(envelope));
}

/** Sends the requests that follow this phone's enrollment. Both are idempotent, so a failure repeats them. */
export async function finishDeviceSetup(context: SyncContext): Promise<void> {
  const { deviceId, pendingSetup } = await context.runTransaction(requireConnection);
  if (!pendingSetup) return;
  await renameDevice(context, deviceId, pendingSetup.deviceName);
  if (pendingSetup.shouldConfirmPairing) await context.api.confirmPairing(deviceId);
  await context.runTransaction((transaction) => updateConnection(transaction, { pendingSetup: null }));
}

import { toBase64url } from "@exodus/bytes/base64.js";
import { equalBytes } from "@noble/ciphers/utils.js";

import type { Services } from "@/services";
import { enqueueAllRecords } from "@/storage/outbox";
import type { Vault } from "@/storage/vault";

import { type Credentials, readConnection, TOKEN_LENGTH, writeConnection } from "./connection";
import { writeJoinedRecordIds } from "./joinedRecords";
import { openPairingCode, type PairingInput } from "./pairingCode";
import { type SharedKeys, unwrapSharedKeys } from "./pairingOffer";
import { adoptRecoverySlot } from "./recoveryExchange";
import { writeRecoveryPrompt } from "./recoveryPrompt";
import { deriveRecoveryToken, openRecoverySlot } from "./recoverySlot";
import { createSyncApi } from "./syncApi";
import { SyncError } from "./syncError";

// Each way to enroll has three steps: persist credentials, send one idempotent request, commit one transaction.
// A crash or a lost response before the commit leaves the vault as it was, and a retry reuses the credentials.

const PENDING_COLLECTION = "pendingCredentials";

export interface EnrollmentContext extends Pick<Services, "apiUrl" | "cryptography"> {
  vault: Vault;
  deviceName: string;
}

interface Enrollment {
  credentials: Credentials;
  /** Absent when this phone creates the vault on the server. */
  sharedKeys?: SharedKeys;
  shouldConfirmPairing?: boolean;
}

function reserveCredentials(
  { cryptography, vault }: EnrollmentContext,
  attemptKey: string,
  deviceId = cryptography.createUuid(),
): Promise<Credentials> {
  return vault.runTransaction(async ({ localData }) => {
    const storedCredentials = await localData.getValue<Credentials>(PENDING_COLLECTION, attemptKey);
    if (storedCredentials) return storedCredentials;
    const credentials = { deviceId, syncToken: toBase64url(cryptography.getRandomBytes(TOKEN_LENGTH)) };
    await localData.setValue(PENDING_COLLECTION, attemptKey, credentials);
    return credentials;
  });
}

async function commitEnrollment(
  { apiUrl, vault, deviceName }: EnrollmentContext,
  { credentials, sharedKeys, shouldConfirmPairing = false }: Enrollment,
): Promise<void> {
  const unusedCredentials = await vault.runTransaction(async (transaction) => {
    if (sharedKeys && !equalBytes(sharedKeys.vaultKey, transaction.keys.vaultKey)) {
      await writeJoinedRecordIds(transaction, await transaction.replaceVaultKey(sharedKeys.vaultKey));
      await writeRecoveryPrompt(transaction, "offer");
    } else {
      await enqueueAllRecords(transaction.sql);
    }
    if (sharedKeys?.recoverySlot) await adoptRecoverySlot(transaction, sharedKeys.recoverySlot);

    const earlierCredentials = await transaction.localData.listValues<Credentials>(PENDING_COLLECTION);
    const previousConnection = await readConnection(transaction);
    if (previousConnection) earlierCredentials.push(previousConnection);
    await transaction.localData.deleteCollection(PENDING_COLLECTION);
    await writeConnection(transaction, {
      ...credentials,
      isEnabled: true,
      cursor: 0,
      lastSyncAt: null,
      pendingSetup: { deviceName, shouldConfirmPairing },
      uploadedRecoveryTokenHash: null,
      unsentRecordIds: [],
    });
    return earlierCredentials.filter(({ deviceId }) => deviceId !== credentials.deviceId);
  });

  // An abandoned attempt may have registered a device. If revoking it fails, the user can remove it from the list.
  await Promise.allSettled(
    unusedCredentials.map(({ deviceId, syncToken }) =>
      createSyncApi(apiUrl, { syncToken }).revokeDevice(deviceId),
    ),
  );
}

/** Creates the vault on the server, with this phone as its first device, unless the phone has one. */
export async function enrollFirstDevice(context: EnrollmentContext): Promise<void> {
  if (await context.vault.runTransaction(readConnection)) return;
  const credentials = await reserveCredentials(context, "registration");
  await createSyncApi(context.apiUrl).registerDevice(credentials);
  await commitEnrollment(context, { credentials });
}

export async function enrollWithPairingCode(context: EnrollmentContext, input: PairingInput): Promise<void> {
  const secrets = await openPairingCode(context.cryptography, input);
  if (!secrets) throw new SyncError("wrongPasscode");
  const { deviceId, pairingToken, transferKey } = secrets;
  // The vault can lock between the commit and its confirmation on screen, so the user may submit a code twice.
  if ((await context.vault.runTransaction(readConnection))?.deviceId === deviceId) return;

  const credentials = await reserveCredentials(context, `pairing:${deviceId}`, deviceId);
  const { wrappedKey } = await createSyncApi(context.apiUrl).claimPairing(deviceId, {
    pairingToken: toBase64url(pairingToken),
    syncToken: credentials.syncToken,
  });
  const sharedKeys = unwrapSharedKeys(context.cryptography, transferKey, wrappedKey);
  await commitEnrollment(context, { credentials, sharedKeys, shouldConfirmPairing: true });
}

export async function enrollWithRecoveryKey(
  context: EnrollmentContext,
  recoveryKey: Uint8Array,
): Promise<void> {
  const recoveryToken = toBase64url(deriveRecoveryToken(recoveryKey));
  const credentials = await reserveCredentials(context, `recovery:${recoveryToken}`);
  const recoverySlot = await createSyncApi(context.apiUrl).claimRecovery({ ...credentials, recoveryToken });
  const vaultKey = openRecoverySlot(context.cryptography, recoverySlot, recoveryKey);
  if (!vaultKey) throw new SyncError("invalidResponse");
  await commitEnrollment(context, { credentials, sharedKeys: { vaultKey, recoverySlot } });
}

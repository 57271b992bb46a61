import type { VaultTransaction } from "@/storage/vaultTransaction";

import { requireConnection, type SyncContext, updateConnection } from "./connection";
import { writeRecoveryPrompt } from "./recoveryPrompt";
import { isAuthenticSlot, readRecoverySlot, type RecoverySlot, writeRecoverySlot } from "./recoverySlot";

/** Stores `slot` unless it is forged or older than the stored one. Returns whether it is the stored slot now. */
export async function adoptRecoverySlot(transaction: VaultTransaction, slot: RecoverySlot): Promise<boolean> {
  if (!isAuthenticSlot(slot, transaction.keys.vaultKey)) return false;
  const localSlot = await readRecoverySlot(transaction.sql);
  if (localSlot?.wrappedKey === slot.wrappedKey) return true;
  if (localSlot && localSlot.updatedAt > slot.updatedAt) return false;
  await writeRecoverySlot(transaction.sql, slot);
  await writeRecoveryPrompt(transaction, localSlot ? "replaced" : "none");
  return true;
}

/** Gives the newer slot to the side that lacks it. Returns false when the server keeps a forged or outdated one. */
export async function exchangeRecoverySlot({ api, runTransaction }: SyncContext): Promise<boolean> {
  const downloadedSlot = await api.getRecoverySlot();
  const localSlot = await runTransaction(({ sql }) => readRecoverySlot(sql));
  const shouldUpload = localSlot && (!downloadedSlot || localSlot.updatedAt > downloadedSlot.updatedAt);
  const serverSlot = shouldUpload ? await api.putRecoverySlot(localSlot) : downloadedSlot;
  if (!serverSlot) return true;

  return runTransaction(async (transaction) => {
    const isAdopted = await adoptRecoverySlot(transaction, serverSlot);
    const uploadedRecoveryTokenHash = isAdopted ? serverSlot.recoveryTokenHash : null;
    const connection = await requireConnection(transaction);
    if (connection.uploadedRecoveryTokenHash !== uploadedRecoveryTokenHash) {
      await updateConnection(transaction, { uploadedRecoveryTokenHash });
    }
    return isAdopted;
  });
}

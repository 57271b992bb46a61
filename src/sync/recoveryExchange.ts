import type { VaultTransaction } from "@/storage/vaultTransaction";

import { requireConnection, type SyncContext, updateConnection } from "./connection";
import { writeRecoveryPrompt } from "./recoveryPrompt";
import { isAuthenticSlot, readRecoverySlot, type RecoverySlot, writeRecoverySlot } from "./recoverySlot";
import { mapFailure } from "./syncError";

/**
 * - `mismatch`: the server keeps a forged or outdated slot.
 * - `recoveryConflict`: the recovery key belongs to a vault that this phone has left.
 */
export type RecoveryProblem = "mismatch" | "recoveryConflict";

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

/** Gives the newer slot to the side that lacks it. */
export async function exchangeRecoverySlot({
  api,
  runTransaction,
}: SyncContext): Promise<RecoveryProblem | null> {
  const downloadedSlot = await api.getRecoverySlot();
  const localSlot = await runTransaction(({ sql }) => readRecoverySlot(sql));
  const shouldUpload = localSlot && (!downloadedSlot || localSlot.updatedAt > downloadedSlot.updatedAt);
  const serverSlot = shouldUpload
    ? await api.putRecoverySlot(localSlot).catch(mapFailure("recoveryConflict", "recoveryConflict"))
    : downloadedSlot;
  if (!serverSlot) return null;
  if (serverSlot === "recoveryConflict") return serverSlot;

  return runTransaction(async (transaction) => {
    const isAdopted = await adoptRecoverySlot(transaction, serverSlot);
    const uploadedRecoveryTokenHash = isAdopted ? serverSlot.recoveryTokenHash : null;
    const connection = await requireConnection(transaction);
    if (connection.uploadedRecoveryTokenHash !== uploadedRecoveryTokenHash) {
      await updateConnection(transaction, { uploadedRecoveryTokenHash });
    }
    return isAdopted ? null : "mismatch";
  });
}

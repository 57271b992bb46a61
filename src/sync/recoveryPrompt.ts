import type { VaultTransaction } from "@/storage/vaultTransaction";

const COLLECTION = "recovery";
const KEY = "prompt";

/**
 * What the user has yet to be told about the recovery key.
 * - `offer`: the vault has none.
 * - `unconfirmed`: one was created, and the user has not confirmed saving it.
 * - `replaced`: another phone replaced it.
 */
export type RecoveryPrompt = "offer" | "unconfirmed" | "replaced" | "none";

export async function readRecoveryPrompt({ localData }: VaultTransaction): Promise<RecoveryPrompt> {
  return (await localData.getValue<RecoveryPrompt>(COLLECTION, KEY)) ?? "offer";
}

export function writeRecoveryPrompt({ localData }: VaultTransaction, prompt: RecoveryPrompt): Promise<void> {
  return localData.setValue(COLLECTION, KEY, prompt);
}

import { createEntry, DEFAULT_TOTP_PARAMETERS, type Entry } from "@/domain/entries/entry";
import { isTrashed } from "@/domain/itemBase";
import { getRemainingCapacity, type Tier } from "@/domain/planLimits";
import type { TransferAccount } from "@/domain/totp/transferCode";
import { planTransfer } from "@/domain/totp/transferPlan";
import type { ItemRecord } from "@/storage/record";
import type { Vault } from "@/storage/vault";

interface TransferOptions {
  tier: Tier;
  /** The title of a new login whose account has neither issuer nor name. */
  defaultTitle: string;
  createUuid: () => string;
}

export interface TransferResult {
  createdRecords: ItemRecord[];
  attachedLogins: Entry[];
}

/** Plans again inside the transaction, so that a code which synced after the preview is not overwritten. */
export function importTransfer(
  vault: Vault,
  accounts: TransferAccount[],
  { tier, defaultTitle, createUuid }: TransferOptions,
): Promise<TransferResult> {
  return vault.runTransaction(async (transaction) => {
    const entries = transaction
      .listItems()
      .filter((item) => item.kind === "entry")
      .filter((entry) => !isTrashed(entry));
    const createdLogins: Entry[] = [];
    const attachedLogins: Entry[] = [];
    for (const planned of planTransfer(
      accounts,
      entries,
      getRemainingCapacity(tier, "entry", entries.length),
    )) {
      if (planned.outcome === "attach") attachedLogins.push({ ...planned.login, ...planned.parameters });
      if (planned.outcome !== "create") continue;
      const { issuer, accountName } = planned.account;
      const values = {
        title: issuer || accountName || defaultTitle,
        username: accountName,
        ...planned.parameters,
      };
      createdLogins.push(createEntry(createUuid(), Date.now(), values));
    }
    await transaction.saveItems([...attachedLogins, ...createdLogins]);
    const createdRecords = createdLogins.flatMap((login) => transaction.getCurrentRecord(login.id) ?? []);
    return { createdRecords, attachedLogins };
  });
}

/** Keeps whatever changed since the import: an edited new login, and a code that was replaced. */
export function undoTransfer(
  vault: Vault,
  { createdRecords, attachedLogins }: TransferResult,
): Promise<void> {
  return vault.runTransaction(async (transaction) => {
    const restoredLogins = attachedLogins.flatMap(({ id, totpSecret }) => {
      const login = transaction.getCurrentRecord(id)?.item;
      const hasImportedCode = login?.kind === "entry" && login.totpSecret === totpSecret;
      return hasImportedCode ? { ...login, ...DEFAULT_TOTP_PARAMETERS } : [];
    });
    const uneditedRecords = createdRecords.filter(
      ({ id, item }) => transaction.getCurrentRecord(item.id)?.id === id,
    );
    await transaction.saveItems(restoredLogins);
    await transaction.deleteItemsPermanently(uneditedRecords.map(({ item }) => item.id));
  });
}

import { groupByKey, takeMatch } from "../candidateGroups";
import type { Entry } from "../entries/entry";
import { foldText } from "../foldText";
import type { Subscription } from "../subscriptions/subscription";
import { mapInBatches, type ReportProgress } from "./batches";
import { getSiteName } from "./entryRow";
import type { EntryRow, ImportRow, SubscriptionRow } from "./importResult";

type EntryValues = EntryRow["values"];

const PORT_PATTERN = /:\d+(?=[/?#]|$)/;

/** Entries can be duplicates only when their keys are equal. Exporters title the same login differently. */
export function getEntryKey({ type, title, username, password, urls, notes, fields }: EntryValues): string {
  if (type !== "login")
    return [type, title, password, notes, ...Object.values(fields).filter(Boolean).sort()].join("\n");
  const [url] = urls;
  // One host can run a different service on each port.
  const site = url ? getSiteName(url) + (PORT_PATTERN.exec(url)?.[0] ?? "") : foldText(title);
  return [type, username, password, site].join("\n");
}

export function getSubscriptionKey({ name, amount, currency, cycle }: SubscriptionRow["values"]): string {
  return [foldText(name), Number(amount), currency, cycle].join("\n");
}

/** True when importing `values` would add nothing to `entry`. */
function containsValues(entry: Entry, values: EntryValues): boolean {
  return (
    entry.notes.includes(values.notes) &&
    (!values.totpSecret || entry.totpSecret === values.totpSecret) &&
    values.urls.slice(values.type === "login" ? 1 : 0).every((url) => entry.urls.includes(url)) &&
    values.customFields.every(({ value }) => entry.customFields.some((field) => field.value === value))
  );
}

/**
 * Omits the rows that repeat an earlier row exactly, and those that the vault already has. An item of the vault
 * accounts for one row only, so a second import adds exactly the rows that the first one skipped.
 */
export function selectNewRows(
  rows: ImportRow[],
  vault: { entries: Entry[]; subscriptions: Subscription[] },
  reportProgress: ReportProgress = () => undefined,
): Promise<ImportRow[]> {
  const entriesByKey = groupByKey(vault.entries, getEntryKey);
  const subscriptionsByKey = groupByKey(vault.subscriptions, getSubscriptionKey);
  const seenRows = new Set<string>();

  function isDuplicate(row: ImportRow): boolean {
    const rowText = JSON.stringify([row.categoryName, row.values]);
    if (seenRows.has(rowText)) return true;
    seenRows.add(rowText);
    return row.kind === "entry"
      ? takeMatch(entriesByKey.get(getEntryKey(row.values)), (entry) => containsValues(entry, row.values))
      : takeMatch(subscriptionsByKey.get(getSubscriptionKey(row.values)), () => true);
  }

  return mapInBatches(rows, (row) => (isDuplicate(row) ? null : row), reportProgress);
}

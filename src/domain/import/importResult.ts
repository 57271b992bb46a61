import type { Entry } from "../entries/entry";
import { isTooLargeToSync } from "../itemSize";
import type { Subscription } from "../subscriptions/subscription";

export const MAX_IMPORT_ROW_COUNT = 50_000;
export const MAX_IMPORT_BYTE_COUNT = 50_000_000;

export type RejectionReason =
  | "archive"
  | "backup"
  | "damaged"
  | "empty"
  | "encoding"
  | "encrypted"
  | "spreadsheet"
  | "tooLarge"
  | "unsupported";

/** The whole file is refused. */
export class FileRejectedError extends Error {
  override name = "FileRejectedError";

  constructor(readonly reason: RejectionReason) {
    super(`import file rejected with reason "${reason}"`);
  }
}

const MALFORMED_REASONS = [
  "unclosedQuote",
  "mergedRows",
  "tooManyCells",
  "rowTooLarge",
  "missingName",
  "missingAmount",
  "invalidAmount",
  "invalidCurrency",
  "invalidCycle",
  "cycleMismatch",
  "invalidDate",
] as const;
export type SkipReason = (typeof MALFORMED_REASONS)[number] | "deleted" | "notAnEntry" | "total";

/** `rowNumber` counts from 1 as a spreadsheet does, including the header and blank rows. */
export interface SkippedRow {
  rowNumber: number;
  reason: SkipReason;
  /** The name of a subscription. */
  name?: string;
  /** The rejected cell of a subscription. Never a secret. */
  value?: string;
}

export function isMalformedRow({ reason }: SkippedRow): boolean {
  return MALFORMED_REASONS.some((malformedReason) => malformedReason === reason);
}

/** The row is imported, and the user should check it. */
export type RowWarning =
  | "alteredValue"
  | "assumedCycle"
  | "assumedRenewal"
  | "assumedThousands"
  | "attachment"
  | "encodedPassword"
  | "invalidTotp"
  | "mergedRows"
  | "passkey"
  | "reprompt";

interface RowBase {
  rowNumber: number;
  /** Empty when the row has no category. */
  categoryName: string;
  warnings: RowWarning[];
}

export interface EntryRow extends RowBase {
  kind: "entry";
  values: Pick<
    Entry,
    "type" | "title" | "username" | "password" | "urls" | "notes" | "fields" | "customFields"
  > &
    Partial<Entry>;
}

export interface SubscriptionRow extends RowBase {
  kind: "subscription";
  values: Pick<Subscription, "name" | "amount" | "currency" | "cycle" | "startDate" | "nextRenewal"> &
    Partial<Subscription>;
  /** Ids differ between vaults, so a file names the entries that a subscription links to. */
  links: { entryTitle: string; entryUsername: string; cardTitle: string };
}

export type ImportRow = EntryRow | SubscriptionRow;
export type RowResult = ImportRow | SkippedRow;

/** An item that is too large to sync is reported instead of imported. */
export function skipOversizedRow(result: RowResult): RowResult {
  if ("reason" in result) return result;
  return isTooLargeToSync(result.values) ? { rowNumber: result.rowNumber, reason: "rowTooLarge" } : result;
}

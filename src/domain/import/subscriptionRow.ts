import { foldText } from "../foldText";
import { isIsoDate } from "../isoDate";
import { parseAmount } from "../subscriptions/amount";
import { type CurrencyCode, getFractionDigitCount } from "../subscriptions/currency";
import { MAX_REMIND_DAYS_BEFORE, type PriceChange } from "../subscriptions/subscription";
import { CellPool } from "./cellPool";
import { parseBoolean } from "./cellText";
import type { Cell, SubscriptionField } from "./columns";
import { isBlank } from "./csvRows";
import { type DateOrder, findNextOccurrence, parseTimestamp, readDate } from "./dateText";
import type { RowWarning, SkippedRow, SkipReason, SubscriptionRow } from "./importResult";
import { isJsonObject, parseJsonArray } from "./jsonValue";
import {
  type AmountLabel,
  type DecimalSeparator,
  parseCurrency,
  parseCycle,
  type PriceReading,
  readPrice,
} from "./priceText";

export const DATE_FIELDS = ["startDate", "nextRenewal", "trialEndDate", "endDate"] as const;

const TOTAL_NAME_PATTERN =
  /^(?:(?:grand |sub|monthly |yearly )?totals?|sum|summe|gesamt|totale|totaal|summa|suma|razem|toplam|jumlah|合計|合计):?$/;

/** What the file as a whole, or the user, says about how to read each row. */
export interface SubscriptionConventions {
  today: string;
  dateOrder: DateOrder;
  /** Null when no amount in the file shows it. */
  decimalSeparator: DecimalSeparator | null;
  homeCurrency: CurrencyCode;
  amountLabels: Map<string, AmountLabel>;
}

function isPriceChange(change: unknown): change is PriceChange {
  return (
    isJsonObject(change) &&
    typeof change.effectiveDate === "string" &&
    isIsoDate(change.effectiveDate) &&
    typeof change.amount === "string" &&
    parseAmount(change.amount, "en") === change.amount
  );
}

function parsePriceChanges(text: string): PriceChange[] | null {
  const changes = parseJsonArray(text.trim());
  if (!changes?.every(isPriceChange)) return null;
  return changes.sort((first, second) => Date.parse(first.effectiveDate) - Date.parse(second.effectiveDate));
}

function parseRemindDays(text: string): number | null {
  const dayCount = Number(text);
  return Number.isInteger(dayCount) && dayCount >= 0 && dayCount <= MAX_REMIND_DAYS_BEFORE ? dayCount : null;
}

/** No supported currency has three decimals, so "1.299" is 1299 unless the file's other amounts disagree. */
function chooseAmount({ amounts }: PriceReading, decimalSeparator: DecimalSeparator | null): string {
  return amounts[decimalSeparator ?? (amounts.point.includes(".") ? "comma" : "point")];
}

/** Builds a subscription from the cells of one row. A value that fits no field is added to the notes. */
export function createSubscriptionRow(
  rowNumber: number,
  cells: Cell<SubscriptionField>[],
  { today, dateOrder, decimalSeparator, homeCurrency, amountLabels }: SubscriptionConventions,
): SubscriptionRow | SkippedRow {
  const pool = new CellPool(cells.filter((cell) => cell.column.field === "notes" || !isBlank(cell.value)));
  const name = pool.takeValue("name").trim();
  const skipRow = (reason: SkipReason, value: string): SkippedRow => ({
    rowNumber,
    reason,
    name,
    value: value.trim(),
  });

  if (!name) return { rowNumber, reason: "missingName" };

  const isTotalRow = TOTAL_NAME_PATTERN.test(foldText(name)) && !pool.hasAnyField(["cycle", ...DATE_FIELDS]);
  if (isTotalRow) return { rowNumber, reason: "total" };

  const rowCycleText = takeCycleText(pool);
  // A sheet can have a monthly and a yearly cost, of which only one is charged.
  const chargedCycles = [null, parseCycle(rowCycleText)];
  const amountCell =
    pool.takeCell("amount", ({ column }) =>
      chargedCycles.includes(amountLabels.get(column.label)?.cycle ?? null),
    ) ?? pool.takeCell("amount");
  if (!amountCell) return { rowNumber, reason: "missingAmount", name };
  const amountText = amountCell.value;
  const amountLabel = amountLabels.get(amountCell.column.label);
  const price = readPrice(amountText);
  if (!price) return skipRow("invalidAmount", amountText);

  const labelCurrencyText = amountLabel?.currencyText || homeCurrency;
  const labelCurrency = parseCurrency(labelCurrencyText, homeCurrency);
  if (!labelCurrency) return skipRow("invalidCurrency", labelCurrencyText);
  const currencyText = pool.takeValue("currency") || price.currencyText || labelCurrency;
  const currency = parseCurrency(currencyText, labelCurrency);
  if (!currency) return skipRow("invalidCurrency", currencyText);
  // Any other text around the digits, as in "#DIV/0!", means that they are not the price.
  if (price.currencyText && !parseCurrency(price.currencyText, currency))
    return skipRow("invalidAmount", amountText);

  const cycleText = rowCycleText || price.cycleText || amountLabel?.cycle || takeUnlabeledCycleText(pool);
  const cycle = cycleText ? parseCycle(cycleText) : "monthly";
  if (!cycle) return skipRow("invalidCycle", cycleText);
  if (!price.cycleText && amountLabel?.cycle && amountLabel.cycle !== cycle)
    return skipRow("cycleMismatch", amountCell.column.label);

  function parseDate(text: string): string | null {
    const readings = readDate(text);
    return readings[dateOrder] ?? readings.dayFirst ?? readings.monthFirst;
  }
  const takeDate = (field: SubscriptionField): string | null =>
    parseDate(pool.takeCell(field, ({ value }) => parseDate(value) !== null)?.value ?? "");
  const [startDate, renewalDate, trialEndDate = null, endDate = null] = DATE_FIELDS.map(takeDate);
  const nextRenewal =
    renewalDate ?? pool.takeParsedValue("nextRenewal", (text) => findNextOccurrence(text, cycle, today));
  // A text without a digit, such as "N/A", means that there is no date.
  const dates = { startDate, nextRenewal, trialEndDate, endDate };
  const invalidDate = DATE_FIELDS.filter((field) => !dates[field])
    .map((field) => pool.peekValue(field))
    .find((text) => /\d/.test(text));
  if (invalidDate) return skipRow("invalidDate", invalidDate);

  const warnings: RowWarning[] = [];
  const isAmbiguousAmount =
    price.amounts.point !== price.amounts.comma && getFractionDigitCount(currency) > 0;
  if (isAmbiguousAmount && !decimalSeparator) warnings.push("assumedThousands");
  if (!cycleText) warnings.push("assumedCycle");
  if (!startDate && !nextRenewal) warnings.push("assumedRenewal");

  const active = takeActiveFlag(pool);
  const remindDaysBefore = pool.takeParsedValue("remindDaysBefore", parseRemindDays);
  const createdAt = pool.takeParsedValue("createdAt", parseTimestamp);
  const categoryName = pool.takeValue("category").trim();
  const links = {
    entryTitle: pool.takeValue("linkedEntry"),
    entryUsername: pool.takeValue("linkedUsername"),
    cardTitle: pool.takeValue("linkedCard"),
  };
  const values = {
    name,
    amount: chooseAmount(price, decimalSeparator),
    currency,
    cycle,
    startDate: startDate ?? nextRenewal ?? today,
    nextRenewal: nextRenewal ?? startDate ?? today,
    trialEndDate,
    endDate,
    active,
    // On an active subscription, as in Wallos, this date is a deadline for cancelling.
    cancellationDate: active ? null : takeDate("cancellationDate"),
    priceChanges: pool.takeParsedValue("priceChanges", parsePriceChanges) ?? [],
    ...(remindDaysBefore !== null && { remindDaysBefore }),
    ...(createdAt !== null && { createdAt }),
    // Last, because it takes whatever remains.
    notes: takeNotes(pool),
  };
  return { kind: "subscription", rowNumber, categoryName, warnings, values, links };
}

/** The cycle can be a count and a unit in two columns. */
function takeCycleText(pool: CellPool<SubscriptionField>): string {
  const count = pool.takeCell("cycle", ({ value }) => /^\d+$/.test(value.trim()))?.value.trim() ?? "";
  const unitCell = pool.takeCell("cycle");
  if (!unitCell) return count;
  return count === "" || count === "1" ? unitCell.value : `${count} ${unitCell.value}`;
}

/** Finds a word such as "Annual" under any label, such as "Plan". A duration can be a trial's or a contract's. */
function takeUnlabeledCycleText(pool: CellPool<SubscriptionField>): string {
  return pool.takeCell(null, ({ value }) => !/\d/.test(value) && parseCycle(value) !== null)?.value ?? "";
}

function takeActiveFlag(pool: CellPool<SubscriptionField>): boolean {
  const isActive = pool.takeParsedValue("active", parseBoolean) ?? true;
  // Wallos writes the flag in two columns.
  if (parseBoolean(pool.peekValue("active")) === isActive) pool.takeValue("active");
  return isActive;
}

function takeNotes(pool: CellPool<SubscriptionField>): string {
  const notes = pool.takeValue("notes");
  const otherLines = pool.listRemainingCells().map(({ column, value }) => `${column.label}: ${value.trim()}`);
  return [notes, ...otherLines].filter(Boolean).join("\n");
}

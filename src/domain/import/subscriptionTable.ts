import { unescapeTextCell } from "../export/csvCells";
import { SUBSCRIPTION_CSV_HEADER } from "../export/subscriptionCsv";
import type { CurrencyCode } from "../subscriptions/currency";
import { applyMappedFields, type ColumnMapping, MAPPED_FIELDS } from "./columnMapping";
import {
  type Column,
  createCells,
  normalizeLabel,
  resolveEntryColumn,
  resolveSubscriptionColumn,
  type SubscriptionField,
} from "./columns";
import { listExtraValues } from "./csvRows";
import { type CsvTable, hasLabels } from "./csvTable";
import { type DateOrder, readDate } from "./dateText";
import type { RowReader } from "./entryTable";
import { type DecimalSeparator, readAmountLabel } from "./priceText";
import { createSubscriptionRow, DATE_FIELDS, type SubscriptionConventions } from "./subscriptionRow";

/** A date of the file, and the ISO date that it is under each order. */
export type AmbiguousDate = Record<"text" | DateOrder, string>;

export interface SubscriptionOptions {
  /** An ISO date. */
  today: string;
  homeCurrency: CurrencyCode;
  mapping?: ColumnMapping;
  dateOrder?: DateOrder;
}

const WALLOS_LABELS = ["nextpayment", "paymentmethod", "paidby"];
const HTML_ENTITIES: Record<string, string> = {
  "&amp;": "&",
  "&lt;": "<",
  "&gt;": ">",
  "&quot;": '"',
  "&#039;": "'",
};

/** Wallos stores and exports text as PHP's `htmlspecialchars` encodes it. */
function unescapeWallosCell(value: string): string {
  return value.replace(/&[#\w]+;/g, (entity) => HTML_ENTITIES[entity] ?? entity);
}

/** A file with passwords is read as entries, so that they do not end up in a subscription's notes. */
export function isSubscriptionHeader(header: string[]): boolean {
  const fields = header.map((label) => resolveSubscriptionColumn(label).field);
  const hasPassword = header.some((label) => resolveEntryColumn(label).field === "password");
  return !hasPassword && (fields.includes("amount") || fields.includes("cycle"));
}

function listDistinctValues(
  table: CsvTable,
  columns: Column<SubscriptionField>[],
  fields: readonly (SubscriptionField | null)[],
): string[] {
  const values = columns.flatMap((column, index) =>
    fields.includes(column.field) ? table.rows.map((row) => row.cells[index]?.trim() ?? "") : [],
  );
  return [...new Set(values)];
}

/** A day above 12 shows the order. Returns a date to ask about when no date does, or when two disagree. */
function inferDateOrder(dateTexts: string[]): DateOrder | AmbiguousDate {
  const provenOrders = new Set<DateOrder>();
  let ambiguousDate: AmbiguousDate | undefined;
  for (const text of dateTexts) {
    const { dayFirst, monthFirst } = readDate(text);
    if (dayFirst === monthFirst) continue;
    if (dayFirst && monthFirst) ambiguousDate ??= { text, dayFirst, monthFirst };
    else provenOrders.add(dayFirst ? "dayFirst" : "monthFirst");
  }
  const [provenOrder = "dayFirst"] = provenOrders;
  return ambiguousDate && provenOrders.size !== 1 ? ambiguousDate : provenOrder;
}

function inferDecimalSeparator(amountTexts: string[]): DecimalSeparator | null {
  const hasPoint = amountTexts.some((text) => /\d\.\d{1,2}(?![\d.,])/.test(text));
  const hasComma = amountTexts.some((text) => /\d,\d{1,2}(?![\d.,])/.test(text));
  if (hasPoint === hasComma) return null;
  return hasPoint ? "point" : "comma";
}

/** Returns the date to ask about when the order of day and month is unknown. */
export function createSubscriptionReader(
  table: CsvTable,
  options: SubscriptionOptions,
): RowReader | AmbiguousDate {
  const { today, homeCurrency, mapping } = options;
  const labeledColumns = table.header.map(resolveSubscriptionColumn);
  const columns = mapping
    ? applyMappedFields(labeledColumns, MAPPED_FIELDS.subscription, mapping)
    : labeledColumns;
  const dateOrder = options.dateOrder ?? inferDateOrder(listDistinctValues(table, columns, DATE_FIELDS));
  if (typeof dateOrder !== "string") return dateOrder;

  const isOwnExport = hasLabels(table.header, SUBSCRIPTION_CSV_HEADER.map(normalizeLabel));
  const isWallosExport = hasLabels(table.header, WALLOS_LABELS);
  const conventions: SubscriptionConventions = {
    today,
    dateOrder,
    decimalSeparator: isOwnExport
      ? "point"
      : inferDecimalSeparator(listDistinctValues(table, columns, ["amount"])),
    homeCurrency,
    amountLabels: new Map(columns.map(({ label }) => [label, readAmountLabel(label, homeCurrency)])),
  };

  function unescapeCell(value: string): string {
    if (isOwnExport) return unescapeTextCell(value);
    return isWallosExport ? unescapeWallosCell(value) : value;
  }

  return (row) => {
    if (listExtraValues(row, columns.length).length > 0)
      return { rowNumber: row.rowNumber, reason: "tooManyCells" };
    return createSubscriptionRow(
      row.rowNumber,
      createCells(columns, row.cells.map(unescapeCell)),
      conventions,
    );
  };
}

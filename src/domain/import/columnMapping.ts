import { resemblesUrl } from "./cellText";
import { type Column, type EntryField, resolveEntryColumn, resolveSubscriptionColumn } from "./columns";
import { isBlank } from "./csvRows";
import type { CsvTable } from "./csvTable";
import type { ImportRow } from "./importResult";

/** The fields that the user can assign. Other columns are still read by their labels. */
export const MAPPED_FIELDS = {
  entry: ["title", "url", "username", "password", "notes", "totp", "category"],
  subscription: ["name", "amount", "currency", "cycle", "nextRenewal", "category", "notes"],
} as const;
export type MappedField = (typeof MAPPED_FIELDS)[ImportRow["kind"]][number];

export interface ColumnMapping {
  kind: ImportRow["kind"];
  hasHeader: boolean;
  columnIndexes: Partial<Record<MappedField, number>>;
}

export interface ColumnSample {
  /** The cell of the first row, which may be a header. */
  firstValue: string;
  /** The first value below it. */
  nextValue: string;
}

const MAX_MAPPED_COLUMN_COUNT = 60;
const SAMPLE_ROW_COUNT = 100;

/** The usual orders of files without a header, by the index of their URL column. */
const HEADERLESS_ORDERS: Record<number, MappedField[]> = {
  0: ["url", "username", "password", "notes"],
  1: ["title", "url", "username", "password", "notes"],
  3: ["title", "username", "password", "url", "notes"],
};

/** The index of the row that is the header if the user says that there is one. Titles precede it. */
function findFirstTableRowIndex({ rows }: CsvTable): number {
  return rows.findIndex((row) => row.cells.filter((cell) => !isBlank(cell)).length > 1);
}

function promoteFirstRow(table: CsvTable): CsvTable {
  if (table.header.length > 0) return table;
  const rowIndex = findFirstTableRowIndex(table);
  return { header: table.rows[rowIndex]?.cells ?? [], rows: table.rows.slice(rowIndex + 1) };
}

export function listColumnSamples(table: CsvTable): ColumnSample[] {
  const { header, rows } = promoteFirstRow(table);
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const columnCount = Math.max(header.length, ...sampleRows.map((row) => row.cells.length));
  return Array.from({ length: Math.min(columnCount, MAX_MAPPED_COLUMN_COUNT) }, (_, index) => ({
    firstValue: header[index] ?? "",
    nextValue: sampleRows.map((row) => row.cells[index]).find(Boolean) ?? "",
  }));
}

/** Prefills the mapping from the labels that are recognized, or else from where the URLs are. */
export function suggestMapping(samples: ColumnSample[], kind: ColumnMapping["kind"]): ColumnMapping {
  const resolveColumn = kind === "entry" ? resolveEntryColumn : resolveSubscriptionColumn;
  const hasHeader = !samples.some(
    ({ firstValue }) => resemblesUrl(firstValue) || /@|^[\d.,]+$/.test(firstValue),
  );
  const urlIndex = samples.findIndex(({ firstValue, nextValue }) =>
    `${firstValue}${nextValue}`.includes("://"),
  );
  // Older Zoho Vault files leave these two columns without a label.
  const unlabeledFields = ["username", "password"];
  const fields: (string | null)[] = hasHeader
    ? samples.map(({ firstValue, nextValue }, index) => {
        if (index === urlIndex && !resolveColumn(firstValue).field) return "url";
        return !firstValue && nextValue ? (unlabeledFields.shift() ?? null) : resolveColumn(firstValue).field;
      })
    : (HEADERLESS_ORDERS[urlIndex] ?? []).slice(0, samples.length);
  const assignedFields = MAPPED_FIELDS[kind].filter((field) => fields.includes(field));
  const columnIndexes = Object.fromEntries(assignedFields.map((field) => [field, fields.indexOf(field)]));
  return { kind, hasHeader, columnIndexes };
}

/** Assigns the column at `columnIndex` to `field` alone. Null leaves `field` without a column. */
export function assignColumn(
  mapping: ColumnMapping,
  field: MappedField,
  columnIndex: number | null,
): ColumnMapping {
  const otherAssignments = Object.entries(mapping.columnIndexes).filter(
    ([otherField, otherIndex]) => otherField !== field && otherIndex !== columnIndex,
  );
  const assignment = columnIndex === null ? {} : { [field]: columnIndex };
  return { ...mapping, columnIndexes: { ...Object.fromEntries(otherAssignments), ...assignment } };
}

export function isMappingComplete({ kind, columnIndexes }: ColumnMapping): boolean {
  const hasField = (field: MappedField): boolean => field in columnIndexes;
  if (kind === "subscription") return hasField("name") && hasField("amount");
  return (
    (hasField("title") || hasField("url") || hasField("username")) &&
    (hasField("password") || hasField("notes"))
  );
}

/** Gives `table` a header as wide as its rows. A column without a label is numbered. */
export function applyMappedHeader(table: CsvTable, { hasHeader }: ColumnMapping): CsvTable {
  const header = listColumnSamples(table).map(
    ({ firstValue }, index) => (hasHeader && firstValue) || `#${index + 1}`,
  );
  if (hasHeader) return { header, rows: promoteFirstRow(table).rows };
  const firstRow = { rowNumber: 1, cells: table.header, hasUnclosedQuote: false, mayBeSeveralRows: false };
  return { header, rows: table.header.length > 0 ? [firstRow, ...table.rows] : table.rows };
}

/** The user's choice decides each of `mappedFields`. Other columns keep the field of their label. */
export function applyMappedFields<Field extends string>(
  columns: Column<Field>[],
  mappedFields: readonly (Field & MappedField)[],
  { columnIndexes }: ColumnMapping,
): Column<Field>[] {
  return columns.map((column, index) => {
    const field = mappedFields.find((mappedField) => columnIndexes[mappedField] === index);
    if (field) return { ...column, field, rank: 0 };
    return mappedFields.some((mappedField) => mappedField === column.field)
      ? { ...column, field: null }
      : column;
  });
}

/** True when a column could be the password, the username or the site, and its label does not say which. */
export function hasAmbiguousColumns(columns: Column<EntryField>[]): boolean {
  const hasAnyField = (...fields: (EntryField | null)[]): boolean =>
    columns.some(({ field }) => fields.includes(field));
  const passwordRanks = columns.filter(({ field }) => field === "password").map(({ rank }) => rank);
  if (new Set(passwordRanks).size < passwordRanks.length) return true;
  if (hasAnyField("cardNumber", "number", "firstName", "fullName", "ssid")) return false;
  if (!hasAnyField("password")) return hasAnyField(null) || !hasAnyField("notes", "totp", "url", "username");
  if (hasAnyField("username", "email")) return hasAnyField(null) && !hasAnyField("title", "url");
  // These labels name the entry in some files and the user in others.
  return hasAnyField(null, "identifier") || columns.some(({ label }) => /account/i.test(label));
}

import type { Category } from "../category";
import { type Entry, TEMPLATE_FIELD_NAMES } from "../entries/entry";
import { formatTotpUri } from "../totp/totpInput";
import { encodeCsv, formatExactCell, formatListCell, formatTextCell, resemblesFormula } from "./csvCells";

/** The label of each template field, such as `card_number` for `cardNumber`. */
export const TEMPLATE_COLUMNS = Object.values(TEMPLATE_FIELD_NAMES)
  .flat()
  .map((name) => ({ name, label: name.replace(/[A-Z]/g, "_$&").toLowerCase() }));

/** The first five labels are Chrome's, which other password managers recognize. */
export const ENTRY_CSV_HEADER = [
  "name",
  "url",
  "username",
  "password",
  "note",
  "totp",
  "folder",
  "favorite",
  "type",
  "additional_urls",
  "custom_fields",
  "created_at",
  "password_changed_at",
  ...TEMPLATE_COLUMNS.map(({ label }) => label),
];

function formatTemplateCells(fields: Entry["fields"]): string {
  return TEMPLATE_COLUMNS.map(({ name }) => formatTextCell(fields[name] ?? "")).join();
}

/** Most entries are logins, which have no template fields. */
const EMPTY_TEMPLATE_CELLS = formatTemplateCells({});

function formatEntryLine(entry: Entry, categoryName: string): string {
  return [
    formatTextCell(entry.title),
    formatTextCell(entry.urls[0] ?? ""),
    formatExactCell(entry.username),
    formatExactCell(entry.password),
    formatTextCell(entry.notes),
    formatTextCell(formatTotpUri(entry, entry.title)),
    formatTextCell(categoryName),
    entry.favorite ? "1" : "",
    entry.type,
    formatListCell(entry.urls.slice(1)),
    formatListCell(entry.customFields),
    new Date(entry.createdAt).toISOString(),
    new Date(entry.passwordChangedAt).toISOString(),
    Object.keys(entry.fields).length === 0 ? EMPTY_TEMPLATE_CELLS : formatTemplateCells(entry.fields),
  ].join();
}

export function exportEntriesCsv(entries: Entry[], categories: Category[]): Uint8Array {
  const categoryNames = new Map(categories.map(({ id, name }) => [id, name]));
  return encodeCsv(
    ENTRY_CSV_HEADER,
    entries.map((entry) => formatEntryLine(entry, categoryNames.get(entry.categoryId ?? "") ?? "")),
  );
}

/** Counts the entries whose username or password is exported exactly although a spreadsheet would run it. */
export function countFormulaCredentials(entries: Entry[]): number {
  return entries.filter((entry) => resemblesFormula(entry.username) || resemblesFormula(entry.password))
    .length;
}

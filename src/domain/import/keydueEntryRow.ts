import { type CustomField, ENTRY_TYPES } from "../entries/entry";
import { unescapeTextCell } from "../export/csvCells";
import { ENTRY_CSV_HEADER, TEMPLATE_COLUMNS } from "../export/entryCsv";
import { parseTotpInput } from "../totp/totpInput";
import { parseBoolean } from "./cellText";
import { normalizeLabel } from "./columns";
import { type CsvRow, listExtraValues } from "./csvRows";
import { hasLabels } from "./csvTable";
import { parseTimestamp } from "./dateText";
import type { EntryRow } from "./importResult";
import { formatJsonValue, isJsonObject, parseJsonArray } from "./jsonValue";

function isCustomField(field: unknown): field is CustomField {
  return (
    isJsonObject(field) &&
    typeof field.name === "string" &&
    typeof field.value === "string" &&
    typeof field.isHidden === "boolean"
  );
}

/**
 * Returns a function that reads the app's own export exactly, without trimming or inferring anything, or null
 * for another header. The function returns null for a row that was edited into another form.
 */
export function createKeydueRowReader(header: string[]): ((row: CsvRow) => EntryRow | null) | null {
  const labels = header.map(normalizeLabel);
  const hasOtherLabels = labels.filter(Boolean).length > ENTRY_CSV_HEADER.length;
  if (hasOtherLabels || !hasLabels(header, ENTRY_CSV_HEADER.map(normalizeLabel))) return null;
  const columnIndexes = new Map(
    ENTRY_CSV_HEADER.map((label) => [label, labels.indexOf(normalizeLabel(label))]),
  );

  return (row) => {
    if (listExtraValues(row, header.length).length > 0) return null;
    const { rowNumber, cells } = row;
    const getCell = (label: string): string => cells[columnIndexes.get(label) ?? -1] ?? "";
    const getText = (label: string): string => unescapeTextCell(getCell(label));
    const type = ENTRY_TYPES.find((entryType) => entryType === getCell("type"));
    const totp = parseTotpInput(getCell("totp"));
    const additionalUrls = parseJsonArray(getCell("additional_urls") || "[]");
    const customFields = parseJsonArray(getCell("custom_fields") || "[]");
    if (!type || totp.status === "invalid" || !additionalUrls || !customFields?.every(isCustomField))
      return null;

    const createdAt = parseTimestamp(getCell("created_at"));
    const passwordChangedAt = parseTimestamp(getCell("password_changed_at"));
    const filledColumns = TEMPLATE_COLUMNS.filter(({ label }) => getCell(label));
    const values = {
      type,
      title: getText("name"),
      username: getCell("username"),
      password: getCell("password"),
      urls: [getText("url"), ...additionalUrls.map(formatJsonValue)].filter(Boolean),
      notes: getText("note"),
      fields: Object.fromEntries(filledColumns.map(({ name, label }) => [name, getText(label)])),
      customFields,
      favorite: parseBoolean(getCell("favorite")) ?? false,
      ...totp.parameters,
      ...(createdAt !== null && { createdAt }),
      ...(passwordChangedAt !== null && { passwordChangedAt }),
    };
    return { kind: "entry", rowNumber, categoryName: getText("folder"), warnings: [], values };
  };
}

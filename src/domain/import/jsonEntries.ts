import { mapInBatches, type ReportProgress } from "./batches";
import {
  type Column,
  createCustomCell,
  createEntryCell,
  type EntryCell,
  type EntryField,
  resolveEntryColumn,
} from "./columns";
import { createFieldCell } from "./embeddedCells";
import { createEntryRow } from "./entryRow";
import { FileRejectedError, MAX_IMPORT_ROW_COUNT, type RowResult, skipOversizedRow } from "./importResult";
import { formatJsonValue, isJsonObject, type JsonObject, listJsonObjects } from "./jsonValue";

const BITWARDEN_TYPES: Record<number, string> = {
  1: "login",
  2: "note",
  3: "card",
  4: "identity",
  5: "note",
};
/** Keys that are read separately, or that hold nothing that the user entered. */
const OMITTED_KEYS = new Set(["id", "type", "icon", "fido2Credentials", "attachments"]);
const MAX_NESTING_DEPTH = 8;

type ResolveColumn = (label: string) => Column<EntryField>;

/** Each value that `value` contains becomes a cell, labeled by its nearest key. */
function flattenValue(key: string, value: unknown, depth: number, resolveColumn: ResolveColumn): EntryCell[] {
  if (depth > MAX_NESTING_DEPTH) throw new FileRejectedError("unsupported");
  if (value === null || OMITTED_KEYS.has(key)) return [];
  if (key === "fields" && Array.isArray(value)) return listJsonObjects(value).map(createFieldCell);
  if (key === "passwordHistory") {
    return listJsonObjects(value).map(({ password }) =>
      createCustomCell(key, formatJsonValue(password), true),
    );
  }
  if (Array.isArray(value))
    return value.flatMap((element) => flattenValue(key, element, depth + 1, resolveColumn));
  if (isJsonObject(value)) {
    return Object.entries(value).flatMap(([name, child]) =>
      flattenValue(name, child, depth + 1, resolveColumn),
    );
  }
  return [{ column: resolveColumn(key), value: formatJsonValue(value) }];
}

function hasPasskey({ login }: JsonObject): boolean {
  return isJsonObject(login) && listJsonObjects(login.fido2Credentials).length > 0;
}

/** Reads the JSON export of Bitwarden or Enpass: `{folders or collections, items}`. */
export function readJsonEntries(content: unknown, reportProgress: ReportProgress): Promise<RowResult[]> {
  if (isJsonObject(content) && content.encrypted === true) throw new FileRejectedError("encrypted");
  if (!isJsonObject(content) || !Array.isArray(content.items)) throw new FileRejectedError("unsupported");
  if (content.items.length > MAX_IMPORT_ROW_COUNT) throw new FileRejectedError("tooLarge");

  const folders = [...listJsonObjects(content.folders), ...listJsonObjects(content.collections)];
  const folderCells = new Map(
    folders.map(({ id, uuid, name, title }) => [
      id ?? uuid,
      createEntryCell("folder", formatJsonValue(name ?? title)),
    ]),
  );
  const columnsByLabel = new Map<string, Column<EntryField>>();

  function resolveColumn(label: string): Column<EntryField> {
    const column = columnsByLabel.get(label) ?? resolveEntryColumn(label);
    columnsByLabel.set(label, column);
    return column;
  }

  function readItem(fileItem: unknown, index: number): RowResult {
    const rowNumber = index + 1;
    if (!isJsonObject(fileItem)) return { rowNumber, reason: "notAnEntry" };
    const item = "template_type" in fileItem ? convertEnpassItem(fileItem) : renameHonorific(fileItem);
    const type = BITWARDEN_TYPES[Number(item.type)] ?? item.type;
    const folderCell = folderCells.get(
      item.folderId ?? (Array.isArray(item.collectionIds) ? item.collectionIds[0] : null),
    );
    const row = createEntryRow(rowNumber, [
      { column: resolveColumn("type"), value: formatJsonValue(type) },
      ...(folderCell ? [folderCell] : []),
      ...flattenValue("", item, 0, resolveColumn),
    ]);
    if ("warnings" in row && hasPasskey(item)) row.warnings.push("passkey");
    if ("warnings" in row && listJsonObjects(item.attachments).length > 0) row.warnings.push("attachment");
    return skipOversizedRow(row);
  }

  return mapInBatches(content.items, readItem, reportProgress);
}

/** An identity's `title` is "Ms" or "Dr", not the title of the entry. */
function renameHonorific(item: JsonObject): JsonObject {
  if (!isJsonObject(item.identity)) return item;
  const { title = null, ...identity } = item.identity;
  return { ...item, identity: { honorific: title, ...identity } };
}

/** Gives an Enpass item Bitwarden's keys, and omits what Enpass derives from its other values. */
function convertEnpassItem({ category, folders, fields, ...item }: JsonObject): JsonObject {
  return {
    ...item,
    type: category,
    collectionIds: folders,
    fields: listJsonObjects(fields).filter((field) => !field.deleted),
    subtitle: null,
    template_type: null,
  };
}

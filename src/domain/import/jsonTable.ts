import type { CsvTable } from "./csvTable";
import { FileRejectedError, MAX_IMPORT_ROW_COUNT } from "./importResult";
import { formatJsonValue, isJsonObject } from "./jsonValue";

/** Objects that do not share their keys would give a table of quadratic size. */
const MAX_KEY_COUNT = 100;

/** Reads a JSON array such as Wallos's export, in which each object is a row and each key is a column. */
export function convertObjectsToTable(objects: unknown[]): CsvTable {
  if (objects.length > MAX_IMPORT_ROW_COUNT) throw new FileRejectedError("tooLarge");
  if (!objects.every(isJsonObject)) throw new FileRejectedError("unsupported");
  const header = [...new Set(objects.flatMap(Object.keys))];
  if (header.length > MAX_KEY_COUNT) throw new FileRejectedError("unsupported");
  const rows = objects.map((object, index) => ({
    rowNumber: index + 1,
    cells: header.map((key) => (Object.hasOwn(object, key) ? formatJsonValue(object[key]) : "")),
    hasUnclosedQuote: false,
    mayBeSeveralRows: false,
  }));
  return { header, rows };
}

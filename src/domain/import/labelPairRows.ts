import { resemblesUrl } from "./cellText";
import {
  createCells,
  createEntryCell,
  createUserLabeledCell,
  type EntryCell,
  normalizeLabel,
  resolveEntryColumn,
} from "./columns";
import { type CsvRow, isBlank } from "./csvRows";

// Enpass and Keeper files have no usable header. Each row holds fixed cells, then label and value pairs.

const ENPASS_LABEL_PATTERN = /^(?:Username|Login|E-?mail|Password|URL|Website|One-time code)$/;
const ENPASS_SENSITIVE_LABEL_PATTERN = /^\*(?:Password|CVC|PIN)$/;
const KEEPER_COLUMNS = ["Folder", "Title", "Username", "Password", "URL", "Notes", "Collection"].map(
  resolveEntryColumn,
);
const KEEPER_URL_INDEX = 4;
const MIN_KEEPER_CELL_COUNT = 6;

export function isEnpassHeader(cells: string[]): boolean {
  return cells.slice(0, 3).map(normalizeLabel).join() === "title,field,value";
}

/** An ordinary header also has such labels at odd indexes, so unmarked labels must recur in different rows. */
export function resemblesEnpassRows(rows: CsvRow[]): boolean {
  const countLabels = (row: CsvRow, pattern: RegExp): number =>
    row.cells.filter((cell, index) => index % 2 === 1 && pattern.test(cell)).length;
  if (rows.some((row) => countLabels(row, ENPASS_SENSITIVE_LABEL_PATTERN) > 0)) return true;
  const labeledRows = rows.filter((row) => countLabels(row, ENPASS_LABEL_PATTERN) >= 2);
  return new Set(labeledRows.map((row) => row.cells.join())).size >= 2;
}

export function resemblesKeeperRows(rows: CsvRow[]): boolean {
  if (rows.some((row) => row.cells.includes("TFC:Keeper"))) return true;
  const firstUrl = rows.map((row) => row.cells[KEEPER_URL_INDEX] ?? "").find((cell) => !isBlank(cell));
  return resemblesUrl(firstUrl ?? "") && rows.some((row) => row.cells.length >= MIN_KEEPER_CELL_COUNT);
}

function readLabelPairs(values: string[]): EntryCell[] {
  const cells: EntryCell[] = [];
  for (let index = 0; index < values.length; index += 2) {
    const [markedLabel = "", value = ""] = values.slice(index, index + 2);
    const label = markedLabel.replace(/^\*/, "");
    cells.push(createUserLabeledCell(label, value, label !== markedLabel || undefined));
  }
  return cells;
}

/** A row is a title, the pairs, then a note if one cell remains. */
export function readEnpassCells([title = "", ...values]: string[]): EntryCell[] {
  // A spreadsheet pads short rows with empty cells, which would turn the note into a label.
  while (values.at(-1) === "") values.pop();
  const lastValue = values.length % 2 === 1 ? (values.pop() ?? "") : "";
  const isLabel = ENPASS_LABEL_PATTERN.test(lastValue) || ENPASS_SENSITIVE_LABEL_PATTERN.test(lastValue);
  return [
    createEntryCell("Title", title),
    createEntryCell("Notes", isLabel ? "" : lastValue),
    ...readLabelPairs(values),
  ];
}

export function readKeeperCells(values: string[]): EntryCell[] {
  return [...createCells(KEEPER_COLUMNS, values), ...readLabelPairs(values.slice(KEEPER_COLUMNS.length))];
}

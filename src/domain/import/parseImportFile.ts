import { mapInBatches, type ReportProgress, scaleProgress } from "./batches";
import {
  applyMappedHeader,
  type ColumnMapping,
  type ColumnSample,
  isMappingComplete,
  listColumnSamples,
  suggestMapping,
} from "./columnMapping";
import type { CsvRow } from "./csvRows";
import { type CsvTable, parseCsvTable } from "./csvTable";
import { createEntryReader, createMappedEntryReader, type RowReader } from "./entryTable";
import { decodeFileText } from "./fileText";
import {
  FileRejectedError,
  type ImportRow,
  MAX_IMPORT_BYTE_COUNT,
  type RejectionReason,
  type RowResult,
  type SkippedRow,
  skipOversizedRow,
} from "./importResult";
import { readJsonEntries } from "./jsonEntries";
import { convertObjectsToTable } from "./jsonTable";
import { parseJson } from "./jsonValue";
import {
  type AmbiguousDate,
  createSubscriptionReader,
  isSubscriptionHeader,
  type SubscriptionOptions,
} from "./subscriptionTable";

export interface ImportOptions extends SubscriptionOptions {
  reportProgress?: ReportProgress;
}

export interface ParsedFile {
  status: "parsed";
  kind: ImportRow["kind"];
  rows: ImportRow[];
  skippedRows: SkippedRow[];
}

/** After a question, the caller parses again with the answer in the options. */
export type ImportQuestion =
  | { status: "needsMapping"; samples: ColumnSample[]; suggestedMapping: ColumnMapping }
  | { status: "needsDateOrder"; date: AmbiguousDate };

export type ParseResult = ParsedFile | ImportQuestion | { status: "rejected"; reason: RejectionReason };

/** The share of the progress that splitting a CSV file into cells takes. */
const SPLIT_PROGRESS = 0.3;

function groupResults(kind: ImportRow["kind"], results: RowResult[]): ParsedFile {
  if (results.length === 0) throw new FileRejectedError("empty");
  return {
    status: "parsed",
    kind,
    rows: results.filter((result) => "values" in result),
    skippedRows: results.filter((result) => "reason" in result),
  };
}

function chooseRowReader(
  kind: ImportRow["kind"],
  table: CsvTable,
  options: ImportOptions,
): RowReader | ImportQuestion {
  const { mapping } = options;
  const samples = listColumnSamples(table);
  if (samples.length < 2) throw new FileRejectedError("unsupported");
  const suggestedMapping = suggestMapping(samples, kind);
  const mappingQuestion = { status: "needsMapping", samples, suggestedMapping } as const;

  if (kind === "entry") {
    return mapping ? createMappedEntryReader(table, mapping) : (createEntryReader(table) ?? mappingQuestion);
  }
  if (!isMappingComplete(mapping ?? suggestedMapping)) return mappingQuestion;
  const readerOrDate = createSubscriptionReader(table, options);
  return typeof readerOrDate === "function" ? readerOrDate : { status: "needsDateOrder", date: readerOrDate };
}

function readCsvRow(row: CsvRow, readRow: RowReader): RowResult | null {
  if (row.hasUnclosedQuote) return { rowNumber: row.rowNumber, reason: "unclosedQuote" };
  const result = readRow(row);
  const checkedResult = result && skipOversizedRow(result);
  if (!row.mayBeSeveralRows) return checkedResult;
  return checkedResult && "warnings" in checkedResult
    ? { ...checkedResult, warnings: [...checkedResult.warnings, "mergedRows"] }
    : { rowNumber: row.rowNumber, reason: "mergedRows" };
}

async function readTable(
  fileTable: CsvTable,
  options: ImportOptions,
  reportProgress: ReportProgress,
): Promise<ParseResult> {
  if (fileTable.rows.length === 0) throw new FileRejectedError("empty");
  const { mapping } = options;
  const table = mapping ? applyMappedHeader(fileTable, mapping) : fileTable;
  const kind = mapping?.kind ?? (isSubscriptionHeader(table.header) ? "subscription" : "entry");
  const readRow = chooseRowReader(kind, table, options);
  if (typeof readRow !== "function") return readRow;
  return groupResults(
    kind,
    await mapInBatches(table.rows, (row) => readCsvRow(row, readRow), reportProgress),
  );
}

async function parseText(text: string, options: ImportOptions): Promise<ParseResult> {
  const { reportProgress = () => undefined } = options;
  if (/^\s*(?:\{\s*["}]|\[\s*[{\]])/.test(text)) {
    const content = parseJson(text);
    if (content === undefined) throw new FileRejectedError("damaged");
    if (Array.isArray(content)) return readTable(convertObjectsToTable(content), options, reportProgress);
    return groupResults("entry", await readJsonEntries(content, reportProgress));
  }
  if (/^\s*<[?!a-z]/i.test(text)) throw new FileRejectedError("unsupported");
  // UTF-16 without a byte order mark decodes as UTF-8, with a NUL beside each ASCII character.
  if (text.slice(0, 2).includes("\0")) throw new FileRejectedError("encoding");

  const table = await parseCsvTable(text, scaleProgress(reportProgress, 0, SPLIT_PROGRESS));
  return readTable(table, options, scaleProgress(reportProgress, SPLIT_PROGRESS, 1));
}

/** Reads a CSV or JSON file of entries or of subscriptions. */
export async function parseImportFile(bytes: Uint8Array, options: ImportOptions): Promise<ParseResult> {
  if (bytes.length > MAX_IMPORT_BYTE_COUNT) return { status: "rejected", reason: "tooLarge" };
  try {
    return await parseText(decodeFileText(bytes), options);
  } catch (error) {
    if (error instanceof FileRejectedError) return { status: "rejected", reason: error.reason };
    throw error;
  }
}

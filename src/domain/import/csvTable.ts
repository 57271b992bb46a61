import type { ReportProgress } from "./batches";
import { resemblesUrl } from "./cellText";
import { normalizeLabel, resolveEntryColumn, resolveSubscriptionColumn } from "./columns";
import { type CsvRow, isBlank, parseCsvBatches } from "./csvRows";
import { FileRejectedError, MAX_IMPORT_ROW_COUNT } from "./importResult";
import { isEnpassHeader, resemblesEnpassRows } from "./labelPairRows";

export interface CsvTable {
  /** Empty when no row is recognized as a header. */
  header: string[];
  rows: CsvRow[];
}

interface CsvLayout {
  delimiter: string;
  headerRow: CsvRow | undefined;
  sampleRows: CsvRow[];
}

const DELIMITERS = [",", ";", "\t", "|"];
const SAMPLE_LENGTH = 20_000;
const SAMPLE_ROW_COUNT = 30;
/** Each unclosed quote costs a batch, and a file with this many is not CSV. */
const MAX_UNCLOSED_QUOTE_COUNT = 200;
const KEEPASS_LABELS = ["account", "loginname", "password", "website", "comments"];

export function hasLabels(header: string[], normalizedLabels: string[]): boolean {
  const headerLabels = new Set(header.map(normalizeLabel));
  return normalizedLabels.every((label) => headerLabels.has(label));
}

function listFilledCells(row: CsvRow): string[] {
  return row.cells.filter((cell) => !isBlank(cell));
}

/** Returns the number of recognized labels, or 0 when the row does not look like a header. */
function scoreHeader(row: CsvRow): number {
  if (isEnpassHeader(row.cells)) return row.cells.length;
  const labels = listFilledCells(row);
  if (labels.some((label) => resemblesUrl(label) && !resolveEntryColumn(label).field)) return 0;
  const fields = labels.flatMap(
    (label) => resolveEntryColumn(label).field ?? resolveSubscriptionColumn(label).field ?? [],
  );
  const isHeader =
    fields.includes("password") || fields.includes("amount") || fields.length * 2 > labels.length;
  return isHeader && fields.length >= 2 ? fields.length : 0;
}

/** Rows above the header are titles, so each has fewer values than the header and none is a URL. */
function findHeaderRow(sampleRows: CsvRow[]): CsvRow | undefined {
  const headerRow = sampleRows.find((row) => scoreHeader(row) > 0);
  if (!headerRow || isEnpassHeader(headerRow.cells)) return headerRow;
  if (resemblesEnpassRows(sampleRows)) return undefined;
  const labelCount = listFilledCells(headerRow).length;
  const hasDataAbove = sampleRows
    .slice(0, sampleRows.indexOf(headerRow))
    .map(listFilledCells)
    .some((cells) => cells.length >= labelCount || (cells.length > 2 && cells.some(resemblesUrl)));
  return hasDataAbove ? undefined : headerRow;
}

function parseSampleRows(text: string, delimiter: string): CsvRow[] {
  const rows: CsvRow[] = [];
  for (const batch of parseCsvBatches(text.slice(0, SAMPLE_LENGTH), delimiter)) {
    rows.push(...batch.rows);
    if (rows.length >= SAMPLE_ROW_COUNT) break;
  }
  return rows.slice(0, SAMPLE_ROW_COUNT);
}

/** Chooses the delimiter that gives the best header or, without a header, the most cells. */
function detectLayout(text: string, delimiters: string[]): CsvLayout {
  const layouts = delimiters.map((delimiter) => {
    const rows = parseSampleRows(text, delimiter);
    const headerRow = findHeaderRow(rows);
    const cellCount = rows.reduce((count, row) => count + row.cells.length, 0);
    return {
      delimiter,
      headerRow,
      sampleRows: rows,
      cellCount,
      score: headerRow ? scoreHeader(headerRow) : 0,
    };
  });
  return layouts.reduce((best, layout) =>
    (layout.score - best.score || layout.cellCount - best.cellCount) > 0 ? layout : best,
  );
}

/** KeePass 1.x writes `\"` and `\\`. Any other backslash is literal. */
function convertKeePassEscapes(text: string): string {
  return text.replace(/\\["\\]/g, (escape) => (escape === '\\"' ? '""' : "\\"));
}

/** The data must have the spaces too, because otherwise a leading space belongs to a password. */
function hasSpacedDelimiters(sampleRows: CsvRow[], headerRow: CsvRow): boolean {
  const isSpaced = (cell: string): boolean => cell.startsWith(" ");
  const values = sampleRows
    .filter((row) => row.rowNumber > headerRow.rowNumber)
    .flatMap((row) => listFilledCells(row).slice(1));
  return (
    listFilledCells(headerRow).slice(1).every(isSpaced) && values.filter(isSpaced).length * 2 > values.length
  );
}

/** Removes one space after each `delimiter`. The pattern consumes quoted cells, which leaves them unchanged. */
function removeDelimiterSpaces(text: string, delimiter: string): string {
  return text.replace(new RegExp(`(?:([${delimiter}]) ?|^)("[^"]*(?:""[^"]*)*")?`, "gm"), "$1$2");
}

/** Converts the dialect of `text` to RFC 4180. */
function normalizeCsvText(text: string, { delimiter, headerRow, sampleRows }: CsvLayout): string {
  if (!headerRow) return text;
  const escapedText = hasLabels(headerRow.cells, KEEPASS_LABELS) ? convertKeePassEscapes(text) : text;
  return hasSpacedDelimiters(sampleRows, headerRow)
    ? removeDelimiterSpaces(escapedText, delimiter)
    : escapedText;
}

export async function parseCsvTable(fileText: string, reportProgress: ReportProgress): Promise<CsvTable> {
  // Excel's `sep=` line is blanked, not removed, so that row numbers match the file.
  const [separatorLine = "", declaredDelimiter] = /^"?sep=([,;\t|]).*/i.exec(fileText) ?? [];
  const text = fileText.slice(separatorLine.length);
  const layout = detectLayout(text, declaredDelimiter ? [declaredDelimiter] : DELIMITERS);
  const { delimiter, headerRow } = layout;
  const header = headerRow?.cells ?? [];
  const csvText = normalizeCsvText(text, layout);

  // Concatenated exports repeat their header.
  const isDataRow = ({ rowNumber, cells }: CsvRow): boolean =>
    !headerRow || (rowNumber > headerRow.rowNumber && header.some((label, index) => label !== cells[index]));

  const rows: CsvRow[] = [];
  let unclosedQuoteCount = 0;
  for (const batch of parseCsvBatches(csvText, delimiter)) {
    for (const row of batch.rows.filter(isDataRow)) rows.push(row);
    if (batch.rows.at(-1)?.hasUnclosedQuote) unclosedQuoteCount += 1;
    if (unclosedQuoteCount > MAX_UNCLOSED_QUOTE_COUNT) throw new FileRejectedError("damaged");
    if (rows.length > MAX_IMPORT_ROW_COUNT) throw new FileRejectedError("tooLarge");
    if (batch.endOffset < csvText.length) await reportProgress(batch.endOffset / csvText.length);
  }
  return { header, rows };
}

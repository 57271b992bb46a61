import Papa from "papaparse";

export interface CsvRow {
  rowNumber: number;
  cells: string[];
  hasUnclosedQuote: boolean;
  /** The row spans lines that each look like a row, as when a stray quote closes an unclosed one. */
  mayBeSeveralRows: boolean;
}

interface CsvBatch {
  rows: CsvRow[];
  /** The index in the text at which the next batch starts. */
  endOffset: number;
}

/** In characters. Each cell can keep the text of its batch in memory, so a batch is not given the whole file. */
const BATCH_LENGTH = 65_536;
const MIN_MERGED_ROW_CELL_COUNT = 3;

export function isBlank(cell: string): boolean {
  return cell.trim() === "";
}

/** The values of `row` that lie beyond a header of `columnCount` labels. */
export function listExtraValues(row: CsvRow, columnCount: number): string[] {
  return row.cells.slice(columnCount).filter((cell) => !isBlank(cell));
}

/** Rows are split at LF, so CRLF, CR CR LF and mixed endings leave CRs on an unquoted last cell. */
function removeLineEnding(cells: string[], rowText: string): void {
  const lastCell = cells.at(-1);
  if (!lastCell?.endsWith("\r") || rowText.trimEnd().endsWith('\r"')) return;
  cells[cells.length - 1] = lastCell.slice(0, lastCell.endsWith("\r\r") ? -2 : -1);
}

/** A delimiter before a space is not counted, because that is how a note's prose has it. */
function countCells(line: string, delimiter: string): number {
  return line.split(delimiter).filter((cell) => !cell.startsWith(" ")).length;
}

/** Allows for blank lines, for a short row, and for a quoted delimiter in the row that closes the quote. */
function resemblesSeveralRows(rowText: string, delimiter: string, cellCount: number): boolean {
  if (rowText.indexOf("\n") === rowText.length - 1) return false;
  const lines = rowText.split(/[\r\n]/).filter((line) => !isBlank(line));
  const minCellCount = Math.max(cellCount - 2, MIN_MERGED_ROW_CELL_COUNT);
  return lines.length > 1 && lines.every((line) => countCells(line, delimiter) >= minCellCount);
}

/**
 * Yields the rows of `text` that are not blank. A row with an unclosed quote ends its batch, and parsing
 * resumes at its second line, because the parser would read the following rows as part of the quoted cell.
 */
export function* parseCsvBatches(text: string, delimiter: string): Generator<CsvBatch> {
  const newline = /^[^\n\r]*\r(?!\r?\n)/.test(text) ? "\r" : "\n";
  const terminatedText = text + newline;
  const findLineEnd = (index: number): number =>
    terminatedText.indexOf(newline, Math.min(index, text.length)) + 1;
  let batchLength = BATCH_LENGTH;
  let offset = 0;
  let rowNumber = 0;
  let followsUnclosedQuote = false;

  while (offset < text.length) {
    const batchStart = offset;
    const batchEnd = findLineEnd(batchStart + batchLength);
    const rows: CsvRow[] = [];
    // The leading newline stops papaparse from removing a U+FEFF that starts the batch, which shifts `cursor`.
    Papa.parse<string[]>(newline + terminatedText.slice(batchStart, batchEnd), {
      delimiter,
      newline,
      step({ data: cells, errors: [error], meta }, parser) {
        const mayContinueInNextBatch = error?.code === "MissingQuotes" && batchEnd < text.length;
        if (mayContinueInNextBatch) return parser.abort();
        const rowEnd = error ? findLineEnd(offset) : batchStart + meta.cursor - 1;
        if (rowEnd === offset) return;
        const rowText = terminatedText.slice(offset, rowEnd);
        offset = rowEnd;
        rowNumber += 1;
        if (!error && cells.every(isBlank)) return;

        removeLineEnding(cells, rowText);
        // A line without delimiters after an unclosed quote is the remainder of that cell.
        followsUnclosedQuote = Boolean(error) || (followsUnclosedQuote && cells.length === 1);
        rows.push({
          rowNumber,
          cells: followsUnclosedQuote ? [] : cells,
          hasUnclosedQuote: followsUnclosedQuote,
          mayBeSeveralRows: resemblesSeveralRows(rowText, delimiter, cells.length),
        });
        if (error) parser.abort();
      },
    });
    // Without progress, the first row is longer than the batch.
    batchLength = offset === batchStart ? batchLength * 2 : BATCH_LENGTH;
    yield { rows, endOffset: offset };
  }
}

import Papa from "papaparse";

import { BATCH_SIZE } from "./batches";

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

function resemblesSeveralRows(rowText: string, delimiter: string, cellCount: number): boolean {
  if (cellCount < MIN_MERGED_ROW_CELL_COUNT) return false;
  const lines = rowText.trim().split("\n");
  return lines.length > 1 && lines.every((line) => line.split(delimiter).length >= cellCount);
}

/**
 * Yields the rows of `text` that are not blank. A row with an unclosed quote ends its batch, and parsing
 * resumes at its second line, because the parser would read the following rows as part of the quoted cell.
 */
export function* parseCsvBatches(text: string, delimiter: string): Generator<CsvBatch> {
  const newline = /^[^\n\r]*\r(?!\r?\n)/.test(text) ? "\r" : "\n";
  const terminatedText = text + newline;
  let offset = 0;
  let rowNumber = 0;
  let followsUnclosedQuote = false;

  while (offset < text.length) {
    const batchOffset = offset;
    const rows: CsvRow[] = [];
    // The leading newline stops papaparse from removing a U+FEFF that starts the batch, which shifts `cursor`.
    Papa.parse<string[]>(newline + terminatedText.slice(batchOffset), {
      delimiter,
      newline,
      // Fast mode would split the whole remaining text for every batch.
      fastMode: false,
      step({ data: cells, errors, meta }, parser) {
        const hasError = errors.length > 0;
        const rowEnd = hasError ? terminatedText.indexOf(newline, offset) + 1 : batchOffset + meta.cursor - 1;
        if (rowEnd === offset) return;
        const rowText = terminatedText.slice(offset, rowEnd);
        offset = rowEnd;
        rowNumber += 1;
        if (!hasError && cells.every(isBlank)) return;

        removeLineEnding(cells, rowText);
        // A line without delimiters after an unclosed quote is the remainder of that cell.
        followsUnclosedQuote = hasError || (followsUnclosedQuote && cells.length === 1);
        rows.push({
          rowNumber,
          cells: followsUnclosedQuote ? [] : cells,
          hasUnclosedQuote: followsUnclosedQuote,
          mayBeSeveralRows: resemblesSeveralRows(rowText, delimiter, cells.length),
        });
        if (hasError || rows.length === BATCH_SIZE) parser.abort();
      },
    });
    yield { rows, endOffset: offset };
  }
}

import { applyMappedFields, type ColumnMapping, hasAmbiguousColumns, MAPPED_FIELDS } from "./columnMapping";
import { type Column, createCells, type EntryField, normalizeLabel, resolveEntryColumn } from "./columns";
import { type CsvRow, listExtraValues } from "./csvRows";
import type { CsvTable } from "./csvTable";
import { createEntryRow } from "./entryRow";
import { type ExporterQuirk, findExporterQuirk } from "./exporterQuirks";
import type { RowResult } from "./importResult";
import { createKeydueRowReader } from "./keydueEntryRow";
import {
  isEnpassHeader,
  readEnpassCells,
  readKeeperCells,
  resemblesEnpassRows,
  resemblesKeeperRows,
} from "./labelPairRows";

/** Returns null for a row that only describes a folder. */
export type RowReader = (row: CsvRow) => RowResult | null;

const SAMPLE_ROW_COUNT = 500;

function resolveColumns(header: string[], quirk: ExporterQuirk | undefined): Column<EntryField>[] {
  const fieldOverrides = new Map(Object.entries(quirk?.fieldOverrides ?? {}));
  return header.map(resolveEntryColumn).map((column) => {
    const field = fieldOverrides.get(normalizeLabel(column.label));
    return field === undefined ? column : { ...column, field };
  });
}

function createColumnReader(columns: Column<EntryField>[], quirk: ExporterQuirk = {}): RowReader {
  return (row) => {
    const cells = createCells(columns, row.cells);
    const extraValues = listExtraValues(row, columns.length);
    if (extraValues.length > 0) {
      // An unquoted delimiter shifts the cells after it, so the password may be cut short.
      if (!quirk.readExtraCells) return { rowNumber: row.rowNumber, reason: "tooManyCells" };
      cells.push(...quirk.readExtraCells(extraValues));
    }
    const entryCells = quirk.rewriteCells ? quirk.rewriteCells(cells, row) : cells;
    if (!entryCells) return null;
    const result = createEntryRow(row.rowNumber, entryCells);
    if ("reason" in result) return result;
    const warning = quirk.findWarning?.(result);
    return warning ? { ...result, warnings: [...result.warnings, warning] } : result;
  };
}

export function createMappedEntryReader({ header }: CsvTable, mapping: ColumnMapping): RowReader {
  return createColumnReader(applyMappedFields(header.map(resolveEntryColumn), MAPPED_FIELDS.entry, mapping));
}

/** Returns null when the user has to map the columns. */
export function createEntryReader(table: CsvTable): RowReader | null {
  const { header } = table;
  const sampleRows = table.rows.slice(0, SAMPLE_ROW_COUNT);
  if (header.length === 0 ? resemblesEnpassRows(sampleRows) : isEnpassHeader(header)) {
    return (row) => createEntryRow(row.rowNumber, readEnpassCells(row.cells));
  }
  if (header.length === 0) {
    return resemblesKeeperRows(sampleRows)
      ? (row) => createEntryRow(row.rowNumber, readKeeperCells(row.cells))
      : null;
  }

  const quirk = findExporterQuirk(table);
  const columns = resolveColumns(header, quirk);
  const mayHaveUnlabeledPassword =
    !columns.some(({ field }) => field === "password") &&
    sampleRows.some((row) => listExtraValues(row, columns.length).length > 0);
  const filledColumns = columns.filter(
    ({ field }, index) => field !== null || table.rows.some((row) => row.cells[index]),
  );
  if (!quirk && (mayHaveUnlabeledPassword || hasAmbiguousColumns(filledColumns))) return null;

  const readKeydueRow = createKeydueRowReader(header);
  const readColumns = createColumnReader(columns, quirk);
  return (row) => readKeydueRow?.(row) ?? readColumns(row);
}

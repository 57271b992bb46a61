// Prints what the importer reads from each file into an empty vault, as one JSON line. The output has passwords.

import { readFile } from "node:fs/promises";
import { parseArgs } from "node:util";

import { DEFAULT_TOTP_PARAMETERS } from "@/domain/entries/entry";
import { isMappingComplete } from "@/domain/import/columnMapping";
import { selectNewRows } from "@/domain/import/duplicates";
import { type ImportOptions, type ParsedFile, parseImportFile } from "@/domain/import/parseImportFile";

const USAGE = "usage: npm run -s import:preview -- [--day-first | --month-first] FILE...";
/** Stands for the current date, which a subscription without dates gets, so that the output is reproducible. */
const PLACEHOLDER_TODAY = "2000-01-01";

async function describeFile({ rows, skippedRows }: ParsedFile): Promise<object> {
  const newRows = await selectNewRows(rows, { entries: [], subscriptions: [] });
  return {
    entries: newRows
      .filter((row) => row.kind === "entry")
      .map((row) => ({ ...DEFAULT_TOTP_PARAMETERS, ...row.values, category: row.categoryName })),
    subscriptions: newRows
      .filter((row) => row.kind === "subscription")
      .map((row) => ({ ...row.values, category: row.categoryName })),
    duplicateCount: rows.length - newRows.length,
    warnings: newRows.flatMap(({ rowNumber, warnings }) =>
      warnings.map((warning) => ({ rowNumber, warning })),
    ),
    skippedRows,
  };
}

async function previewBytes(bytes: Uint8Array, options: ImportOptions): Promise<object> {
  const result = await parseImportFile(bytes, options);
  switch (result.status) {
    case "parsed":
      return describeFile(result);
    case "rejected":
      throw new Error(`file rejected with reason "${result.reason}"`);
    case "needsDateOrder":
      throw new Error(`date "${result.date.text}" is ambiguous: pass --day-first or --month-first`);
    case "needsMapping": {
      const mapping = result.suggestedMapping;
      if (!isMappingComplete(mapping) || !("password" in mapping.columnIndexes))
        throw new Error("columns are ambiguous: the app asks the user to map them");
      // The app asks the user to confirm this mapping first.
      return { ...(await previewBytes(bytes, { ...options, mapping })), suggestedMapping: mapping };
    }
  }
}

async function printPreviews(): Promise<void> {
  const { values: flags, positionals: paths } = parseArgs({
    options: { "day-first": { type: "boolean" }, "month-first": { type: "boolean" } },
    allowPositionals: true,
  });
  if (paths.length === 0) {
    console.error(USAGE);
    process.exitCode = 2;
  }
  const options: ImportOptions = { today: PLACEHOLDER_TODAY, homeCurrency: "USD" };
  if (flags["day-first"]) options.dateOrder = "dayFirst";
  if (flags["month-first"]) options.dateOrder = "monthFirst";

  for (const path of paths) {
    try {
      console.log(JSON.stringify(await previewBytes(await readFile(path), options)));
    } catch (error) {
      console.log(JSON.stringify({ error: error instanceof Error ? error.message : String(error) }));
      process.exitCode = 1;
    }
  }
}

void printPreviews();

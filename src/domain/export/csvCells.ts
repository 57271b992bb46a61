const QUOTED_CELL_PATTERN = /[",;\t\r\n]|^\s|\s$/;
/** The starts that OWASP lists under CSV injection, including the full-width forms. */
const FORMULA_START = "(?:[\\t\\r\\n]|\\s*[=+\\-@＝＋－＠])";
const FORMULA_PATTERN = new RegExp(`^${FORMULA_START}`);
/** Also matches text that already looks escaped, which makes escaping reversible. */
const ESCAPED_TEXT_PATTERN = new RegExp(`^'*${FORMULA_START}`);

export function resemblesFormula(value: string): boolean {
  return FORMULA_PATTERN.test(value);
}

/** Quotes as RFC 4180 does, and changes nothing else. `Papa.unparse` cannot exempt a column from escaping. */
export function formatExactCell(value: string): string {
  return QUOTED_CELL_PATTERN.test(value) ? `"${value.replaceAll('"', '""')}"` : value;
}

/** A leading apostrophe makes a spreadsheet show a formula as text. */
export function formatTextCell(value: string): string {
  if (value === "") return value;
  return formatExactCell(ESCAPED_TEXT_PATTERN.test(value) ? `'${value}` : value);
}

/** Removes the apostrophe that `formatTextCell` added. */
export function unescapeTextCell(value: string): string {
  return value.startsWith("'") && ESCAPED_TEXT_PATTERN.test(value) ? value.slice(1) : value;
}

/** An empty list is an empty cell. */
export function formatListCell(values: unknown[]): string {
  return values.length === 0 ? "" : formatExactCell(JSON.stringify(values));
}

/** UTF-8 without a byte order mark, which a CSV reader can take for part of the first label. */
export function encodeCsv(header: readonly string[], lines: string[]): Uint8Array {
  return new TextEncoder().encode([header.join(), ...lines, ""].join("\r\n"));
}

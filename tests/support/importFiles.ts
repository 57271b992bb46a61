import { parseImportFile } from "@/domain/import/parseImportFile";

export const CHROME_HEADER = "name,url,username,password,note";

export function encodeLines(lines: string[]) {
  return new TextEncoder().encode(lines.join("\n"));
}

/** The lines of a browser export with logins "Site 1" to "Site `rowCount`". */
export function buildChromeLines(rowCount: number) {
  const numbers = Array.from({ length: rowCount }, (_, index) => index + 1);
  return [
    CHROME_HEADER,
    ...numbers.map((number) => `Site ${number},https://site${number}.example/,user${number},pw-${number},`),
  ];
}

export function parseBytes(bytes: Uint8Array, options = {}) {
  return parseImportFile(bytes, { today: "2027-01-08", homeCurrency: "USD", ...options });
}

export function parseLines(lines: string[], options = {}) {
  return parseBytes(encodeLines(lines), options);
}

/** Returns the values of each imported row, with its `categoryName` and `warnings`. */
export async function importLines(lines: string[], options = {}) {
  const result = await parseLines(lines, options);
  if (result.status !== "parsed") throw new Error(`parse status is "${result.status}", expected "parsed"`);
  return result.rows.map(({ values, categoryName, warnings }) => ({ ...values, categoryName, warnings }));
}

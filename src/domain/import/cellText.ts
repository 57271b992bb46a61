import { MAX_CATEGORY_NAME_LENGTH } from "../category";
import { foldText } from "../foldText";
import { formatJsonValue, parseJsonArray } from "./jsonValue";

const TRUE_PATTERN =
  /^(?:1|x|y|t|true|yes|on|active|enabled|wahr|ja|aktiv|vrai|oui|si|sim|verdadero|vero|tak|evet)$/;
const FALSE_PATTERN =
  /^(?:0|n|f|false|no|off|inactive|not active|unsubscribed|stopped|disabled|paused|cancell?ed|expired|ended|falsch|nein|inaktiv|gekundigt|faux|non|nao|falso|nee|nej|nie|hayir)$/;
const URL_PATTERN = /^(?:[a-z][a-z\d+.-]*:\/\/\S|(?:(?:[a-z\d-]+\.)+[a-z]{2,}|\d+(?:\.\d+){3})(?:[:/]|$))/i;
/** What LastPass and Blur write for an entry without a URL. */
const PLACEHOLDER_URL_PATTERN = /^(?:https?:\/\/(?:sn)?|undefined)$/;

export function parseBoolean(text: string): boolean | null {
  // A spreadsheet can save 1 as "1.0".
  const word = foldText(text.trim()).replace(/[.,]0+$/, "");
  if (TRUE_PATTERN.test(word)) return true;
  return FALSE_PATTERN.test(word) ? false : null;
}

export function resemblesUrl(text: string): boolean {
  return URL_PATTERN.test(text.trim());
}

/** A comma can also be part of one URL, so a line is split only where the parts are URLs. */
function splitUrlLine(line: string): string[] {
  const parts = line.trim().split(/[\s,;]+/);
  return parts.every(resemblesUrl) ? parts : line.split(/[,;] ?(?=[a-z]+:\/\/)/i);
}

/** Reads one URL, a JSON array of URLs, or several with separators. */
export function parseUrls(text: string): string[] {
  const urls =
    parseJsonArray(text)?.map(formatJsonValue) ??
    (/[\s,;]/.test(text) ? text.split(/[\r\n]+/).flatMap(splitUrlLine) : [text]);
  return urls.map((url) => url.trim()).filter((url) => url !== "" && !PLACEHOLDER_URL_PATTERN.test(url));
}

/** A path that is too long keeps its end, which distinguishes it from its siblings. */
export function shortenCategoryName(name: string): string {
  if (name.length <= MAX_CATEGORY_NAME_LENGTH) return name;
  const end = name.slice(1 - MAX_CATEGORY_NAME_LENGTH);
  return `…${end.replace(/^[\udc00-\udfff]/, "")}`;
}

/** Categories are flat, so a nested folder becomes "Parent/Child". */
export function normalizeFolderPath(path: string): string {
  return path
    .split(/[/\\]/)
    .map((segment) => segment.trim())
    .filter(Boolean)
    .join("/");
}

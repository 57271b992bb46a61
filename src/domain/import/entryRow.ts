import { parseAppUrl } from "../autofill/appUrl";
import type { CustomField, Entry, TotpParameters } from "../entries/entry";
import { getDisplayHost, parseSiteUrl } from "../siteUrl";
import { parseTotpInput } from "../totp/totpInput";
import { CellPool } from "./cellPool";
import { normalizeFolderPath, parseBoolean, parseUrls } from "./cellText";
import type { EntryCell, EntryField } from "./columns";
import { isBlank } from "./csvRows";
import { parseTimestamp } from "./dateText";
import { expandEmbeddedCells } from "./embeddedCells";
import { takeEntryType, takeTemplateFields } from "./entryTemplate";
import type { EntryRow, RowWarning, SkippedRow } from "./importResult";

type EntryCellPool = CellPool<EntryField>;

const SECRET_FIELDS = new Set<EntryField | null>([
  "password",
  "totp",
  "cardNumber",
  "securityCode",
  "documentNumber",
]);
const UUID_PATTERN = /^\{?[\da-f-]{32,36}\}?$/i;
const SECRET_LABEL_PATTERN = /pass|pwd|pin\b|secret|key|token|recovery|hidden|answer|iban|account.?number/i;

/** What a spreadsheet makes of "=abc", of a long number and of a character in another encoding. */
const ALTERED_VALUE_PATTERN =
  /^#¿?[A-Z]{2,6}\?$|^#(?:ERROR|REF|VALUE)!$|^Err:\d{3}$|^\d(?:[.,]\d+)?E\+\d{2}$|\ufffd/;

/** The host of a site or the package of an app. Other text is returned unchanged. */
export function getSiteName(url: string): string {
  const site = parseSiteUrl(url);
  // A single word, as in a "Site" column of names, keeps its capitals.
  if (site && /[.:]/.test(url)) return getDisplayHost(site);
  return parseAppUrl(url)?.packageName ?? url;
}

function parseTotpParameters(text: string): TotpParameters | null {
  const result = parseTotpInput(text);
  return result.status === "valid" ? result.parameters : null;
}

function takeUrls(pool: EntryCellPool): string[] {
  const urlTexts = pool.takeAllValues("url");
  // "Address" can also mean a web address.
  if (/^https?:\/\//.test(pool.peekValue("address"))) urlTexts.push(pool.takeValue("address"));
  return [...new Set(urlTexts.flatMap(parseUrls))];
}

/** Without a folder the first tag is the category. Several tags also remain as a custom field. */
function takeCategoryName(pool: EntryCellPool): string {
  const folderPath = pool.takeValue("category");
  const tagsText = pool.peekValue("tags");
  if (folderPath) return normalizeFolderPath(folderPath);
  if (tagsText === "" || tagsText.includes("{")) return "";
  const [firstTag = "", ...otherTags] = tagsText.replace(/^\[|\]$|"/g, "").split(/[;,]/);
  if (otherTags.length === 0) pool.takeValue("tags");
  return normalizeFolderPath(firstTag);
}

/** Without a password date, the last change to the entry is the latest that it can be. */
function takeDates(pool: EntryCellPool): Partial<Entry> {
  const createdAt = pool.takeParsedValue("createdAt", parseTimestamp);
  const modifiedAt = pool.takeParsedValue("modifiedAt", parseTimestamp);
  const passwordChangedAt =
    pool.takeParsedValue("passwordChangedAt", parseTimestamp) ?? modifiedAt ?? createdAt;
  return { ...(createdAt && { createdAt }), ...(passwordChangedAt && { passwordChangedAt }) };
}

/** `usedValues` are those of the entry's main fields, which a second column often repeats. */
function listCustomFields(pool: EntryCellPool, usedValues: string[]): CustomField[] {
  return pool
    .listRemainingCells()
    .filter(({ column: { field }, value }) => {
      if (field === "metadata" || isBlank(value) || value === "[]") return false;
      if (field === "identifier" && UUID_PATTERN.test(value)) return false;
      if (field === "flag" || field === "deleted") return parseBoolean(value) !== false;
      return field === null || !usedValues.includes(value);
    })
    .map(({ column, value, isHidden }) => ({
      name: column.label,
      value,
      isHidden: isHidden ?? (SECRET_FIELDS.has(column.field) || SECRET_LABEL_PATTERN.test(column.label)),
    }));
}

function findSkipReason(pool: EntryCellPool): SkippedRow["reason"] | null {
  // Firefox stores its own sync keys as a login.
  if (pool.peekValue("url").trim() === "chrome://FirefoxAccounts") return "notAnEntry";
  const deletedText = pool.peekValue("deleted");
  return isBlank(deletedText) || parseBoolean(deletedText) === false ? null : "deleted";
}

/** Builds an entry from the cells of one row. A value that fits no field becomes a custom field. */
export function createEntryRow(rowNumber: number, cells: EntryCell[]): EntryRow | SkippedRow {
  const pool = new CellPool(cells.flatMap(expandEmbeddedCells));
  const reason = findSkipReason(pool);
  if (reason) return { rowNumber, reason };

  const type = takeEntryType(pool);
  const isLogin = type === "login";
  const username = isLogin ? pool.takeValue("username") || pool.takeValue("email") : "";
  const password = isLogin || type === "wifi" ? pool.takeValue("password") : "";
  const urls = takeUrls(pool);
  const totpParameters = isLogin ? pool.takeParsedValue("totp", parseTotpParameters) : null;
  const warnings: RowWarning[] = !totpParameters && pool.peekValue("totp") ? ["invalidTotp"] : [];
  const fields = takeTemplateFields(pool, type);
  if ([username, password, fields.cardNumber].some((value) => value && ALTERED_VALUE_PATTERN.test(value)))
    warnings.push("alteredValue");
  if (pool.takeParsedValue("reprompt", parseBoolean)) warnings.push("reprompt");
  const title =
    pool.takeValue("title").trim() ||
    (urls[0] ? getSiteName(urls[0]) : (fields.cardholderName ?? fields.fullName ?? fields.ssid ?? username));
  const categoryName = takeCategoryName(pool);
  const values = {
    type,
    title,
    username,
    password,
    urls,
    notes: pool.takeValue("notes"),
    fields,
    favorite: pool.takeParsedValue("favorite", parseBoolean) ?? false,
    ...totpParameters,
    ...takeDates(pool),
    // Last, because it takes whatever remains.
    customFields: listCustomFields(pool, [title, username, password]),
  };

  const hasFields = values.customFields.length > 0 || Object.keys(fields).length > 0;
  const hasContent = hasFields || title || password || values.notes || values.totpSecret;
  return hasContent
    ? { kind: "entry", rowNumber, categoryName, warnings, values }
    : { rowNumber, reason: "notAnEntry" };
}

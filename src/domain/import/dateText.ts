import { isExists } from "date-fns/isExists";

import { parseCardExpiry } from "../entries/card";
import { foldText } from "../foldText";
import { LANGUAGES } from "../settings";
import type { BillingCycle } from "../subscriptions/subscription";

export type DateOrder = "dayFirst" | "monthFirst";

/** The ISO date that a text means under each order, or null where it is not a date. */
export type DateReadings = Record<DateOrder, string | null>;

const DAY_MS = 86_400_000;
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);
/** Epoch times below this are seconds. As milliseconds it is a day in 1973. */
const MIN_EPOCH_MS = 1e11;
const MAX_EPOCH_MS = 1e13;
const MIN_MONTH_NAME_LENGTH = 3;
/** As in POSIX, the two-digit years from 69 are 1969 to 1999. */
const MIN_TWENTIETH_CENTURY_YEAR = 69;
const TIME_OF_DAY_PATTERN = /[t\s]\d{1,2}:\d{2}.*$/;

let monthNames: { name: string; month: number }[] | undefined;

function listMonthNames(): { name: string; month: number }[] {
  monthNames ??= LANGUAGES.flatMap((language) => {
    // With a day, languages that decline month names give the form that dates use.
    const format = new Intl.DateTimeFormat(language, { day: "numeric", month: "long" });
    return Array.from({ length: 12 }, (_, monthIndex) => ({
      name: listWords(foldText(format.format(new Date(2000, monthIndex, 15))))[0] ?? "",
      month: monthIndex + 1,
    }));
  });
  return monthNames;
}

function listWords(foldedText: string): string[] {
  return foldedText.split(/[\d\s,./-]+/).filter((word) => word.length >= MIN_MONTH_NAME_LENGTH);
}

/** The last match wins, because a weekday can precede the month and resemble one ("mar. 5 janv."). */
function findNamedMonth(foldedText: string): number | undefined {
  return listWords(foldedText)
    .flatMap((word) => listMonthNames().find(({ name }) => name.startsWith(word))?.month ?? [])
    .at(-1);
}

function listNumbers(text: string): number[] {
  return text.match(/\d+/g)?.map(Number) ?? [];
}

function padNumber(value: number): string {
  return String(value).padStart(2, "0");
}

function expandYear(year: number): number {
  if (year >= 100) return year;
  return year + (year < MIN_TWENTIETH_CENTURY_YEAR ? 2000 : 1900);
}

function formatIsoDate(year: number, month: number, day: number): string | null {
  const fullYear = expandYear(year);
  const isValid = fullYear >= 1900 && fullYear <= 9999 && isExists(fullYear, month - 1, day);
  return isValid ? `${fullYear}-${padNumber(month)}-${padNumber(day)}` : null;
}

function createReadings(dayFirst: string | null, monthFirst = dayFirst): DateReadings {
  return { dayFirst, monthFirst };
}

/** Reads numeric dates, month names in the app's languages and spreadsheet serial numbers. */
export function readDate(text: string): DateReadings {
  const dateText = foldText(text.trim())
    .replace(TIME_OF_DAY_PATTERN, "")
    .replace(/^(\d{4})(\d{2})(\d{2})$/, "$1-$2-$3");
  if (/^\d{5}(?:[.,]\d+)?$/.test(dateText)) {
    const date = new Date(SPREADSHEET_EPOCH_MS + Number.parseInt(dateText, 10) * DAY_MS);
    return createReadings(date.toISOString().slice(0, 10));
  }

  const [first, second, third, ...otherNumbers] = listNumbers(dateText);
  if (first === undefined || second === undefined || otherNumbers.length > 0) return createReadings(null);
  const isYearFirst = first > 31;
  if (third === undefined) {
    const month = findNamedMonth(dateText) ?? 0;
    return createReadings(
      isYearFirst ? formatIsoDate(first, month, second) : formatIsoDate(second, month, first),
    );
  }
  if (isYearFirst) return createReadings(first >= 1000 ? formatIsoDate(first, second, third) : null);
  return createReadings(formatIsoDate(third, second, first), formatIsoDate(third, first, second));
}

/** Returns the first date from `today` that matches "March 22" or, for a monthly `cycle`, "15th". */
export function findNextOccurrence(text: string, cycle: BillingCycle, today: string): string | null {
  const dayText = foldText(text.trim());
  const [day, ...otherNumbers] = listNumbers(dayText);
  const namedMonth = findNamedMonth(dayText);
  const isDayOfMonth = cycle === "monthly" && /^\d+(?:st|nd|rd|th|\.)?$/.test(dayText);
  if (day === undefined || otherNumbers.length > 0 || !(namedMonth || isDayOfMonth)) return null;
  const months = namedMonth ? [namedMonth] : Array.from({ length: 12 }, (_, index) => index + 1);
  const currentYear = Number.parseInt(today, 10);
  const dates = [currentYear, currentYear + 1].flatMap((year) =>
    months.flatMap((month) => formatIsoDate(year, month, day) ?? []),
  );
  return dates.find((date) => date >= today) ?? null;
}

function isAmbiguousDate({ dayFirst, monthFirst }: DateReadings): boolean {
  return dayFirst !== null && monthFirst !== null && dayFirst !== monthFirst;
}

export function parseUnambiguousDate(text: string): string | null {
  const readings = readDate(text);
  return isAmbiguousDate(readings) ? null : (readings.dayFirst ?? readings.monthFirst);
}

/** Converts epoch seconds, epoch milliseconds or a date to epoch milliseconds. */
export function parseTimestamp(text: string): number | null {
  const epochTime = Number(text);
  const epochMs = epochTime < MIN_EPOCH_MS ? epochTime * 1000 : epochTime;
  if (epochMs >= MIN_EPOCH_MS && epochMs < MAX_EPOCH_MS) return Math.round(epochMs);
  const isoText = text.trim().replace(" ", "T");
  const timestamp = Date.parse(
    /^\d{4}-\d{2}-\d{2}T\S+$/.test(isoText) ? isoText : (parseUnambiguousDate(text) ?? ""),
  );
  return Number.isNaN(timestamp) ? null : timestamp;
}

/** Converts "4/27", "0427", "2027-04" or "April,2027" to "04/2027". */
export function parseExpiryText(text: string): string | null {
  const expiryText = foldText(text.trim()).replace(/^(\d{2})(\d{2}|\d{4})$/, "$1/$2");
  const namedMonth = findNamedMonth(expiryText);
  const [first, second, ...otherNumbers] = [...(namedMonth ? [namedMonth] : []), ...listNumbers(expiryText)];
  if (first === undefined || second === undefined || otherNumbers.length > 0) return null;
  const [month, year] = first > 12 ? [second, first] : [first, second];
  return parseCardExpiry(`${padNumber(month)}/${expandYear(year)}`);
}

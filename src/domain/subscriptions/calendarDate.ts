import { lightFormat } from "date-fns/lightFormat";

// Calendar dates are ISO strings ("2027-01-31"), which compare in date order. Their arithmetic runs in UTC,
// because date-fns works in the local time zone, where a midnight or a whole day can be missing.

const DAY_MS = 86_400_000;

/** Takes a third of the time of `toISOString`, and a forecast calls it for every charge. */
export function formatUtcDate(timestamp: number): string {
  const date = new Date(timestamp);
  const month = date.getUTCMonth() + 1;
  const day = date.getUTCDate();
  return `${date.getUTCFullYear()}-${month < 10 ? "0" : ""}${month}-${day < 10 ? "0" : ""}${day}`;
}

/** The date that the phone's clock shows at `timestamp`. */
export function getLocalDate(timestamp: number): string {
  return lightFormat(timestamp, "yyyy-MM-dd");
}

export function addCalendarDays(date: string, dayCount: number): string {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** A day that the resulting month lacks becomes that month's last day. */
export function addCalendarMonths(date: string, monthCount: number): string {
  const utcDate = new Date(date);
  const year = utcDate.getUTCFullYear();
  const monthIndex = utcDate.getUTCMonth() + monthCount;
  const lastDayTimestamp = Date.UTC(year, monthIndex + 1, 0);
  return formatUtcDate(Math.min(Date.UTC(year, monthIndex, utcDate.getUTCDate()), lastDayTimestamp));
}

export function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/** Counts month boundaries, so January 31 to February 1 is one month. */
export function countMonthsBetween(fromDate: string, toDate: string): number {
  const from = new Date(fromDate);
  const to = new Date(toDate);
  return (to.getUTCFullYear() - from.getUTCFullYear()) * 12 + to.getUTCMonth() - from.getUTCMonth();
}

export function compareDates(firstDate: string, secondDate: string): number {
  if (firstDate === secondDate) return 0;
  return firstDate < secondDate ? -1 : 1;
}

export function getLaterDate(firstDate: string, secondDate: string): string {
  return firstDate > secondDate ? firstDate : secondDate;
}

export function getEarlierDate(firstDate: string, secondDate: string): string {
  return firstDate < secondDate ? firstDate : secondDate;
}

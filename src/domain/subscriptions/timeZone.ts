import { formatUtcDate } from "./calendarDate";

const HOUR_MS = 3_600_000;
const MINUTE_MS = 60_000;

export interface TimeZone {
  /** The calendar date at `timestamp`. */
  getDate: (timestamp: number) => string;
  /** The instant at which clocks show `hour` on `date`. */
  getTimestamp: (date: string, hour: number) => number;
}

/**
 * `name` is an IANA name, such as "Asia/Tokyo". This goes through Intl because Date on Hermes keeps
 * the previous time zone until the app restarts.
 */
export function createTimeZone(name: string): TimeZone {
  const dateTimeFormat = new Intl.DateTimeFormat("en-US", {
    timeZone: name,
    year: "numeric",
    month: "numeric",
    day: "numeric",
    hour: "numeric",
    minute: "numeric",
    hour12: false,
  });

  function calculateUtcOffsetMs(timestamp: number): number {
    const numbers = dateTimeFormat.format(timestamp).match(/\d+/g)?.map(Number) ?? [];
    const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = numbers;
    // Some engines print midnight as 24.
    return Date.UTC(year, month - 1, day, hour % 24, minute) - (timestamp - (timestamp % MINUTE_MS));
  }

  // Many reminders share a date, and on Hermes each `format` is a call into the platform's ICU.
  const offsetsByTimestamp = new Map<number, number>();

  function getUtcOffsetMs(timestamp: number): number {
    const offsetMs = offsetsByTimestamp.get(timestamp) ?? calculateUtcOffsetMs(timestamp);
    offsetsByTimestamp.set(timestamp, offsetMs);
    return offsetMs;
  }

  return {
    getDate: (timestamp) => formatUtcDate(timestamp + getUtcOffsetMs(timestamp)),
    getTimestamp(date, hour) {
      const utcTimestamp = Date.parse(date) + hour * HOUR_MS;
      // The first estimate can be on the other side of a daylight saving change.
      const estimate = utcTimestamp - getUtcOffsetMs(utcTimestamp);
      return utcTimestamp - getUtcOffsetMs(estimate);
    },
  };
}

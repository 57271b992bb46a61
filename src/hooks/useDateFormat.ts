import { useStore } from "zustand";

import { useStores } from "./appContext";

interface DateFormat {
  /** `date` is epoch milliseconds, or an ISO calendar date, which is shown as that day in every time zone. */
  formatDate: (date: number | string) => string;
  formatDateTime: (timestamp: number) => string;
}

const DATE_OPTIONS = { year: "numeric", month: "short", day: "numeric" } as const;
const DATE_TIME_OPTIONS = { ...DATE_OPTIONS, hour: "numeric", minute: "2-digit" } as const;

const dateFormatsByLocale = new Map<string, DateFormat>();

function createDateFormat(locale: string): DateFormat {
  // Only this formatter is reused: one for local time would keep the time zone that it was created in.
  const calendarDateFormatter = new Intl.DateTimeFormat(locale, { ...DATE_OPTIONS, timeZone: "UTC" });
  return {
    formatDate: (date) =>
      typeof date === "string"
        ? calendarDateFormatter.format(new Date(date))
        : new Date(date).toLocaleDateString(locale, DATE_OPTIONS),
    formatDateTime: (timestamp) => new Date(timestamp).toLocaleString(locale, DATE_TIME_OPTIONS),
  };
}

function getDateFormat(locale: string): DateFormat {
  const dateFormat = dateFormatsByLocale.get(locale) ?? createDateFormat(locale);
  dateFormatsByLocale.set(locale, dateFormat);
  return dateFormat;
}

export function useFormatLocale(): string {
  return useStore(useStores().locale, (state) => state.formatLocale);
}

export function useDateFormat(): DateFormat {
  return getDateFormat(useFormatLocale());
}

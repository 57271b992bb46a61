import { parseISO } from "date-fns/parseISO";
import { useStore } from "zustand";

import { useStores } from "./appContext";

interface DateFormat {
  /** `date` is epoch milliseconds, or an ISO calendar date, which is shown as that day in every time zone. */
  formatDate: (date: number | string) => string;
  formatDateTime: (timestamp: number) => string;
}

const DATE_OPTIONS = { year: "numeric", month: "short", day: "numeric" } as const;
const DATE_TIME_OPTIONS = { ...DATE_OPTIONS, hour: "numeric", minute: "2-digit" } as const;

export function useFormatLocale(): string {
  return useStore(useStores().locale, (state) => state.formatLocale);
}

export function useDateFormat(): DateFormat {
  const locale = useFormatLocale();
  return {
    formatDate: (date) =>
      (typeof date === "string" ? parseISO(date) : new Date(date)).toLocaleDateString(locale, DATE_OPTIONS),
    formatDateTime: (timestamp) => new Date(timestamp).toLocaleString(locale, DATE_TIME_OPTIONS),
  };
}

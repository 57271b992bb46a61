import { useMemo } from "react";

import { useFormatLocale } from "@/hooks/useDateFormat";

/** Both take an ISO calendar date. */
interface MonthFormat {
  formatMonth: (date: string) => string;
  formatShortMonth: (date: string) => string;
}

export function useMonthFormat(): MonthFormat {
  const locale = useFormatLocale();
  return useMemo(() => {
    const longFormat = new Intl.DateTimeFormat(locale, { month: "long", year: "numeric", timeZone: "UTC" });
    const shortFormat = new Intl.DateTimeFormat(locale, { month: "short", timeZone: "UTC" });
    return {
      formatMonth: (date) => longFormat.format(new Date(date)),
      formatShortMonth: (date) => shortFormat.format(new Date(date)),
    };
  }, [locale]);
}

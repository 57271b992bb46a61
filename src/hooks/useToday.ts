import { useEffect, useState } from "react";

import { createTimeZone } from "@/domain/subscriptions/timeZone";

import { useServices } from "./appContext";

const MINUTE_MS = 60_000;

function getToday(timeZoneName: string): string {
  return createTimeZone(timeZoneName).getDate(Date.now());
}

/** The local ISO date. It is read each minute and on return to the app, so it follows the clock and time zone. */
export function useToday(): string {
  const { appLifecycle, notifications } = useServices();
  const [today, setToday] = useState(() => getToday(notifications.getTimeZone()));

  useEffect(() => {
    const updateToday = (): void => setToday(getToday(notifications.getTimeZone()));
    const timer = setInterval(updateToday, MINUTE_MS);
    const unsubscribe = appLifecycle.subscribe(updateToday);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appLifecycle, notifications]);

  return today;
}

import { useCallback, useSyncExternalStore } from "react";

import { getLocalDate } from "@/domain/subscriptions/calendarDate";

import { useServices } from "./appContext";

const MINUTE_MS = 60_000;

function getToday(): string {
  return getLocalDate(Date.now());
}

/** The local ISO date. It is checked each minute and on return to the app, so it also follows a clock change. */
export function useToday(): string {
  const { appLifecycle } = useServices();
  const subscribe = useCallback(
    (checkDate: () => void) => {
      let timer: ReturnType<typeof setTimeout>;
      function checkEachMinute(): void {
        checkDate();
        timer = setTimeout(checkEachMinute, MINUTE_MS - (Date.now() % MINUTE_MS));
      }
      checkEachMinute();
      const unsubscribe = appLifecycle.subscribe(checkDate);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [appLifecycle],
  );
  return useSyncExternalStore(subscribe, getToday);
}

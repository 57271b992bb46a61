import { getCalendars } from "expo-localization";

/** The IANA name of the phone's current time zone. */
export function getTimeZoneName(): string {
  return getCalendars()[0].timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

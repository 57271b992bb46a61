import fc from "fast-check";

import { BILLING_CYCLES } from "@/domain/subscriptions/subscription";

export const PROPERTY_OPTIONS = { seed: 20_270_131, numRuns: 400 };

/** From UTC-11 to UTC+14, with changes at midnight, a 30-minute change and offsets of 30 and 45 minutes. */
export const timeZoneArbitrary = fc.constantFrom(
  "Pacific/Pago_Pago",
  "America/Adak",
  "America/Los_Angeles",
  "America/New_York",
  "America/Santiago",
  "America/St_Johns",
  "Europe/London",
  "Europe/Berlin",
  "Africa/Cairo",
  "Asia/Kolkata",
  "Asia/Tokyo",
  "Australia/Lord_Howe",
  "Pacific/Chatham",
  "Pacific/Kiritimati",
);

/** From 2023 to 2032, which has three leap years. Half of the dates are in the last four days of a month. */
export const dateArbitrary = fc
  .tuple(
    fc.integer({ min: 2023, max: 2032 }),
    fc.integer({ min: 0, max: 11 }),
    fc.oneof(fc.integer({ min: 1, max: 27 }), fc.integer({ min: -3, max: 0 })),
  )
  .map(([year, monthIndex, day]) => new Date(Date.UTC(year, monthIndex, day)).toISOString().slice(0, 10));

export const scheduleArbitrary = fc
  .tuple(fc.constantFrom(...BILLING_CYCLES), dateArbitrary)
  .map(([cycle, startDate]) => ({ active: true, cycle, startDate, nextRenewal: startDate }));

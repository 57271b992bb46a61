import { isTrashed } from "../itemBase";
import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  countMonthsBetween,
  getLaterDate,
} from "./calendarDate";
import type { BillingCycle, Subscription } from "./subscription";

const DAYS_PER_WEEK = 7;
const MONTHS_PER_CYCLE = { monthly: 1, quarterly: 3, yearly: 12 } as const;

type Schedule = Pick<
  Subscription,
  "active" | "cycle" | "startDate" | "nextRenewal" | "trialEndDate" | "endDate" | "deletedAt"
>;

export interface Renewal {
  subscription: Subscription;
  date: string;
}

export function addCycles(date: string, cycle: BillingCycle, cycleCount: number): string {
  return cycle === "weekly"
    ? addCalendarDays(date, cycleCount * DAYS_PER_WEEK)
    : addCalendarMonths(date, cycleCount * MONTHS_PER_CYCLE[cycle]);
}

/** The number of cycles from `anchorDate` to its first renewal on or after `date`. */
function countCyclesUntil(anchorDate: string, cycle: BillingCycle, date: string): number {
  if (date <= anchorDate) return 0;
  if (cycle === "weekly") return Math.ceil(countDaysBetween(anchorDate, date) / DAYS_PER_WEEK);
  const cycleCount = Math.floor(countMonthsBetween(anchorDate, date) / MONTHS_PER_CYCLE[cycle]);
  return addCycles(anchorDate, cycle, cycleCount) < date ? cycleCount + 1 : cycleCount;
}

/** Nothing is charged before the stored `nextRenewal`, or before the day on which a trial ends. */
function getEarliestRenewal({ nextRenewal, trialEndDate }: Schedule): string {
  return getLaterDate(nextRenewal, trialEndDate ?? nextRenewal);
}

/** Renewals are counted from one anchor, so that a short month does not shift the later ones. */
function getAnchorDate(schedule: Schedule): string {
  const { startDate, cycle } = schedule;
  const earliestRenewal = getEarliestRenewal(schedule);
  const cycleCount = countCyclesUntil(startDate, cycle, earliestRenewal);
  return addCycles(startDate, cycle, cycleCount) === earliestRenewal ? startDate : earliestRenewal;
}

/**
 * The dates on which `subscription` is charged from `fromDate` to `toDate`, both included.
 * The list, the forecast and the reminders take every date from here.
 */
export function listRenewalDates(subscription: Schedule, fromDate: string, toDate: string): string[] {
  if (!subscription.active || isTrashed(subscription)) return [];
  const { cycle, endDate } = subscription;
  const anchorDate = getAnchorDate(subscription);
  const rangeStart = getLaterDate(fromDate, getEarliestRenewal(subscription));
  const renewalDates: string[] = [];
  for (let cycleCount = countCyclesUntil(anchorDate, cycle, rangeStart); ; cycleCount += 1) {
    const renewalDate = addCycles(anchorDate, cycle, cycleCount);
    // A date after the year 9999 compares below `rangeStart`.
    const isInRange = renewalDate >= rangeStart && renewalDate <= toDate;
    if (!isInRange || (endDate && renewalDate >= endDate)) return renewalDates;
    renewalDates.push(renewalDate);
  }
}

/** The first charge on or after `fromDate`, or null when `subscription` is never charged again. */
export function findNextRenewal(subscription: Schedule, fromDate: string): string | null {
  const rangeStart = getLaterDate(fromDate, getEarliestRenewal(subscription));
  return listRenewalDates(subscription, rangeStart, addCycles(rangeStart, subscription.cycle, 1))[0] ?? null;
}

export function isInTrial({ trialEndDate }: Schedule, today: string): boolean {
  return today < (trialEndDate ?? today);
}

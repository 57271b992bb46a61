import { addCalendarDays, addCalendarMonths, compareDates, getEarlierDate } from "./calendarDate";
import { addCycles, findNextRenewal, listRenewalDates } from "./renewals";
import type { Subscription } from "./subscription";
import { createTimeZone, type TimeZone } from "./timeZone";

export const REMINDER_HOUR = 9;

/** iOS keeps at most 64 pending notifications. */
const MAX_REMINDER_COUNT = 60;
/** How far past its next renewal a subscription is planned. */
const PLANNED_MONTH_COUNT = 24;
/** The greatest difference between two time zones, from UTC-11 to UTC+14. */
const MAX_OVERDUE_MS = 25 * 3_600_000;

export interface DatedReminder {
  subscription: Subscription;
  renewalDate: string;
  reminderDate: string;
}

export interface Reminder extends DatedReminder {
  triggerAt: number;
  /** True for the last reminder before one that did not fit, and for every later one. */
  asksToOpenApp: boolean;
}

function compareReminders(first: DatedReminder, second: DatedReminder): number {
  return compareDates(first.reminderDate, second.reminderDate);
}

/** The first date whose reminder time is after `timestamp`. */
function getFirstReminderDate(timestamp: number, timeZone: TimeZone): string {
  const date = timeZone.getDate(timestamp);
  return timeZone.getTimestamp(date, REMINDER_HOUR) > timestamp ? date : addCalendarDays(date, 1);
}

function getReminderDate({ remindDaysBefore }: Subscription, renewalDate: string): string {
  return addCalendarDays(renewalDate, -remindDaysBefore);
}

/** A renewal that was entered after its reminder time, as a short trial often is, is announced at the next one. */
function findLateReminder(
  subscription: Subscription,
  fromDate: string,
  timeZone: TimeZone,
): DatedReminder | null {
  const enteredAt = subscription.rescheduledAt ?? subscription.createdAt;
  const reminderDate = getFirstReminderDate(enteredAt, timeZone);
  const renewalDate = reminderDate >= fromDate ? findNextRenewal(subscription, reminderDate) : null;
  if (!renewalDate) return null;
  const regularTriggerAt = timeZone.getTimestamp(getReminderDate(subscription, renewalDate), REMINDER_HOUR);
  return regularTriggerAt <= enteredAt ? { subscription, renewalDate, reminderDate } : null;
}

/** The subscription's first reminder on or after `fromDate`, then about `laterCount` more, at most one a day. */
function listReminders(
  subscription: Subscription,
  fromDate: string,
  laterCount: number,
  timeZone: TimeZone,
): DatedReminder[] {
  const earliestRenewal = addCalendarDays(fromDate, subscription.remindDaysBefore);
  const firstRenewal = findNextRenewal(subscription, earliestRenewal) ?? earliestRenewal;
  const toDate = getEarlierDate(
    // One more cycle, because cycles added to a clamped month end fall short of the renewal.
    addCycles(firstRenewal, subscription.cycle, laterCount + 1),
    addCalendarMonths(firstRenewal, PLANNED_MONTH_COUNT),
  );
  const lateReminder = findLateReminder(subscription, fromDate, timeZone);
  const regularReminders = listRenewalDates(subscription, firstRenewal, toDate)
    .map((renewalDate) => ({
      subscription,
      renewalDate,
      reminderDate: getReminderDate(subscription, renewalDate),
    }))
    .filter(({ reminderDate }) => reminderDate !== lateReminder?.reminderDate);
  return lateReminder ? [lateReminder, ...regularReminders].sort(compareReminders) : regularReminders;
}

/**
 * The reminders after `now` that the system can hold, earliest first. Every subscription's next reminder
 * is chosen before any later one.
 */
export function planReminders(subscriptions: Subscription[], now: number, timeZoneName: string): Reminder[] {
  const timeZone = createTimeZone(timeZoneName);
  const fromDate = getFirstReminderDate(now, timeZone);
  const billedSubscriptions = subscriptions.filter((subscription) => findNextRenewal(subscription, fromDate));
  const laterCount = Math.max(1, MAX_REMINDER_COUNT - billedSubscriptions.length);
  const reminderLists = billedSubscriptions.map((subscription) =>
    listReminders(subscription, fromDate, laterCount, timeZone),
  );

  const candidates = [
    ...reminderLists.flatMap((reminders) => reminders.slice(0, 1)).sort(compareReminders),
    ...reminderLists.flatMap((reminders) => reminders.slice(1)).sort(compareReminders),
  ];
  const plannedReminders = candidates.slice(0, MAX_REMINDER_COUNT).sort(compareReminders);
  const [firstOmitted] = candidates.slice(MAX_REMINDER_COUNT).sort(compareReminders);

  return plannedReminders.map((reminder, reminderIndex) => {
    const nextReminder = plannedReminders[reminderIndex + 1];
    return {
      ...reminder,
      triggerAt: timeZone.getTimestamp(reminder.reminderDate, REMINDER_HOUR),
      asksToOpenApp:
        !nextReminder || (firstOmitted !== undefined && compareReminders(firstOmitted, nextReminder) < 0),
    };
  });
}

/**
 * The reminders before `now` that the system may not have delivered yet: Android delivers late, and after
 * a move to the east 09:00 can have passed in the new time zone only.
 */
export function listOverdueReminders(
  subscriptions: Subscription[],
  now: number,
  timeZoneName: string,
): DatedReminder[] {
  const timeZone = createTimeZone(timeZoneName);
  const fromDate = getFirstReminderDate(now - MAX_OVERDUE_MS, timeZone);
  const firstPlannedDate = getFirstReminderDate(now, timeZone);
  return subscriptions
    .flatMap((subscription) => listReminders(subscription, fromDate, 0, timeZone))
    .filter(({ reminderDate }) => reminderDate < firstPlannedDate);
}

import { addCalendarDays, addCalendarMonths, compareDates, getEarlierDate } from "./calendarDate";
import { addCycles, findNextRenewal, listRenewalDates } from "./renewals";
import type { Subscription } from "./subscription";
import { createTimeZone, type TimeZone } from "./timeZone";

export const REMINDER_HOUR = 9;

/** iOS keeps at most 64 pending notifications. */
const MAX_REMINDER_COUNT = 60;
/** How far past its next renewal a subscription is planned. */
const PLANNED_MONTH_COUNT = 24;

interface DatedReminder {
  subscription: Subscription;
  renewalDate: string;
  reminderDate: string;
}

export interface Reminder extends DatedReminder {
  triggerAt: number;
  /** True for the last reminder before one that did not fit, and for every later one. */
  asksToOpenApp: boolean;
}

/** A trial can be shorter than its reminder period. It is then announced on the day after it was saved. */
function getReminderDate(subscription: Subscription, renewalDate: string, timeZone: TimeZone): string {
  const reminderDate = addCalendarDays(renewalDate, -subscription.remindDaysBefore);
  if (renewalDate !== subscription.trialEndDate) return reminderDate;
  if (timeZone.getTimestamp(reminderDate, REMINDER_HOUR) > subscription.updatedAt) return reminderDate;
  return getEarlierDate(addCalendarDays(timeZone.getDate(subscription.updatedAt), 1), renewalDate);
}

/** The subscription's first reminder on or after `fromDate`, then about `laterCount` more. */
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
  return listRenewalDates(subscription, fromDate, toDate)
    .map((renewalDate) => ({
      subscription,
      renewalDate,
      reminderDate: getReminderDate(subscription, renewalDate, timeZone),
    }))
    .filter(({ reminderDate }) => reminderDate >= fromDate);
}

function compareReminders(first: DatedReminder, second: DatedReminder): number {
  return compareDates(first.reminderDate, second.reminderDate);
}

/**
 * The reminders after `now` that the system can hold, earliest first. Every subscription's next reminder
 * is chosen before any later one.
 */
export function planReminders(subscriptions: Subscription[], now: number, timeZoneName: string): Reminder[] {
  const timeZone = createTimeZone(timeZoneName);
  const today = timeZone.getDate(now);
  const fromDate = timeZone.getTimestamp(today, REMINDER_HOUR) > now ? today : addCalendarDays(today, 1);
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

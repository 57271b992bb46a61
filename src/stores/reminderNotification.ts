import type { TFunction } from "i18next";

import { formatMoney } from "@/domain/subscriptions/amount";
import { countDaysBetween } from "@/domain/subscriptions/calendarDate";
import { getPriceOn } from "@/domain/subscriptions/prices";
import { type DatedReminder, type Reminder, REMINDER_HOUR } from "@/domain/subscriptions/reminderPlan";
import type { NotificationRequest, ScheduledNotification } from "@/services/notifications";

interface ReminderTextOptions {
  t: TFunction;
  formatLocale: string;
  /** Whether the text has the name and the amount, which the system stores unencrypted. */
  showsDetails: boolean;
}

function formatTitle(
  { subscription, renewalDate, reminderDate }: DatedReminder,
  { t, showsDetails }: ReminderTextOptions,
): string {
  const event = renewalDate === subscription.trialEndDate ? "trial" : "renewal";
  const keyPrefix = `subscriptions.reminders.${showsDetails ? "detailed" : "private"}.${event}` as const;
  const { name } = subscription;
  const count = countDaysBetween(reminderDate, renewalDate);
  if (count === 0) return t(`${keyPrefix}.today`, { name });
  return count === 1 ? t(`${keyPrefix}.tomorrow`, { name }) : t(`${keyPrefix}.inDays`, { name, count });
}

function formatBody(
  { subscription, renewalDate, asksToOpenApp }: Reminder,
  { t, formatLocale, showsDetails }: ReminderTextOptions,
): string {
  const bodyName = asksToOpenApp ? "lastBody" : "body";
  if (!showsDetails) return t(`subscriptions.reminders.private.${bodyName}`);
  const amount = formatMoney(getPriceOn(subscription, renewalDate), subscription.currency, formatLocale);
  return t(`subscriptions.reminders.detailed.${bodyName}`, { amount });
}

/** The part of a notification's id that is the same in every time zone. */
function getIdPrefix({ subscription, reminderDate }: DatedReminder): string {
  return `${subscription.id}_${reminderDate}_`;
}

/** The title is compared too, so that a name does not stay after `showsDetails` is turned off. */
export function isNotificationOfReminder(
  { id, title }: ScheduledNotification,
  reminder: DatedReminder,
  options: ReminderTextOptions,
): boolean {
  return id.startsWith(getIdPrefix(reminder)) && title === formatTitle(reminder, options);
}

export function createReminderNotification(
  reminder: Reminder,
  options: ReminderTextOptions,
): NotificationRequest {
  const { subscription, reminderDate, triggerAt } = reminder;
  return {
    id: `${getIdPrefix(reminder)}${triggerAt}`,
    title: formatTitle(reminder, options),
    body: formatBody(reminder, options),
    itemId: subscription.id,
    triggerAt,
    localTime: { date: reminderDate, hour: REMINDER_HOUR },
  };
}

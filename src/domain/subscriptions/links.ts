import type { Entry } from "../entries/entry";
import { addCalendarMonths, compareDates, countDaysBetween, getLaterDate } from "./calendarDate";
import { findNextRenewal, type Renewal } from "./renewals";
import type { Subscription } from "./subscription";

/** Every card expires before some renewal, so a later renewal than the next counts only this close to expiry. */
const CARD_EXPIRY_WARNING_DAY_COUNT = 60;
const CARD_EXPIRY_PATTERN = /^(0[1-9]|1[0-2])\/([12]\d{3})$/;

/** The subscriptions that are linked to one of `entryIds` and will be charged again. */
export function listStillBilledSubscriptions(
  subscriptions: Subscription[],
  entryIds: string[],
  today: string,
): Subscription[] {
  const linkedIds = new Set<string | null>(entryIds);
  return subscriptions.filter(
    (subscription) => linkedIds.has(subscription.linkedEntryId) && findNextRenewal(subscription, today),
  );
}

/** The subscriptions that have `entryId` as their login or as their card. */
export function listLinkedSubscriptions(subscriptions: Subscription[], entryId: string): Subscription[] {
  return subscriptions.filter(
    ({ linkedEntryId, paymentCardId }) => linkedEntryId === entryId || paymentCardId === entryId,
  );
}

/** A card works through the last day of its expiry month. */
function getFirstExpiredDate(card: Entry): string | null {
  const [, month, year] = CARD_EXPIRY_PATTERN.exec(card.fields.expiry ?? "") ?? [];
  return month && year ? addCalendarMonths(`${year}-${month}-01`, 1) : null;
}

/** The first renewal that `card` cannot pay, if it is the next one or the card expires soon. */
export function findRenewalAfterCardExpiry(
  subscription: Subscription,
  card: Entry,
  today: string,
): string | null {
  const firstExpiredDate = getFirstExpiredDate(card);
  if (subscription.paymentCardId !== card.id || !firstExpiredDate) return null;
  const renewalDate = findNextRenewal(subscription, getLaterDate(today, firstExpiredDate));
  const isExpiringSoon = countDaysBetween(today, firstExpiredDate) <= CARD_EXPIRY_WARNING_DAY_COUNT;
  return isExpiringSoon || renewalDate === findNextRenewal(subscription, today) ? renewalDate : null;
}

/** At most one renewal for each subscription, earliest first. */
export function listRenewalsAfterCardExpiry(
  subscriptions: Subscription[],
  card: Entry,
  today: string,
): Renewal[] {
  return subscriptions
    .flatMap((subscription) => {
      const date = findRenewalAfterCardExpiry(subscription, card, today);
      return date ? { subscription, date } : [];
    })
    .sort((first, second) => compareDates(first.date, second.date));
}

import type Big from "big.js";

import { addCalendarDays, addCalendarMonths, compareDates, getMonthStart } from "./calendarDate";
import { type Conversion, convertAmount } from "./exchangeRates";
import { getPriceOn, sumAmounts } from "./prices";
import { listRenewalDates, type Renewal } from "./renewals";
import type { Subscription } from "./subscription";

const FORECAST_MONTH_COUNT = 12;

export interface Charge extends Renewal {
  /** In the subscription's currency. */
  amount: string;
  /** Null when a rate is missing. */
  homeAmount: Big | null;
}

export interface ForecastMonth {
  /** The first day of the month. */
  startDate: string;
  total: Big;
  /** Earliest first. */
  charges: Charge[];
}

export interface Forecast {
  months: ForecastMonth[];
  total: Big;
  endDate: string;
  /** How many subscriptions are left out of the totals because a rate is missing. */
  unconvertedCount: number;
}

function listCharges(subscription: Subscription, dates: string[], conversion: Conversion): Charge[] {
  const charges: Charge[] = [];
  for (const date of dates) {
    const amount = getPriceOn(subscription, date);
    const previousCharge = charges.at(-1);
    // Decimal arithmetic is the slowest step, so each price is converted once.
    const homeAmount =
      previousCharge?.amount === amount
        ? previousCharge.homeAmount
        : convertAmount(amount, subscription.currency, conversion);
    charges.push({ subscription, date, amount, homeAmount });
  }
  return charges;
}

/** Covers the rest of this month, today included, and the next eleven months. */
export function calculateForecast(
  subscriptions: Subscription[],
  conversion: Conversion,
  today: string,
): Forecast {
  const firstMonthStart = getMonthStart(today);
  const endDate = addCalendarDays(addCalendarMonths(firstMonthStart, FORECAST_MONTH_COUNT), -1);
  const chargesByMonth = new Map<string, Charge[]>();
  for (let monthIndex = 0; monthIndex < FORECAST_MONTH_COUNT; monthIndex += 1) {
    chargesByMonth.set(addCalendarMonths(firstMonthStart, monthIndex), []);
  }

  let unconvertedCount = 0;
  for (const subscription of subscriptions) {
    const charges = listCharges(subscription, listRenewalDates(subscription, today, endDate), conversion);
    if (charges[0]?.homeAmount === null) unconvertedCount += 1;
    for (const charge of charges) chargesByMonth.get(getMonthStart(charge.date))?.push(charge);
  }

  const months = Array.from(chargesByMonth, ([startDate, charges]) => ({
    startDate,
    total: sumAmounts(charges.map((charge) => charge.homeAmount)),
    charges: charges.sort((first, second) => compareDates(first.date, second.date)),
  }));
  return { months, total: sumAmounts(months.map((month) => month.total)), endDate, unconvertedCount };
}

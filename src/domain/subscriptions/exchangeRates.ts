import Big from "big.js";
import { number, object, string } from "yup";

import { CURRENCY_CODES, type CurrencyCode } from "./currency";

const BASE_CURRENCY = "USD";
/** Far above any real rate. It keeps the quotient of two rates finite. */
const MAX_RATE = 1e12;
const MAX_CACHE_AGE_MS = 24 * 60 * 60 * 1000;

/** A millionth of a cent. Rounding there removes the floating-point error of the rates' quotient. */
const CONVERTED_DECIMAL_COUNT = 8;

/** Units of each currency per US dollar. */
type Rates = Partial<Record<CurrencyCode, number>>;

export interface RateCache {
  base: typeof BASE_CURRENCY;
  rates: Rates;
  /** When the server obtained the rates, as an ISO date and time. */
  fetchedAt: string;
  /** When this phone downloaded them, in epoch milliseconds. */
  cachedAt: number;
}

export interface Conversion {
  homeCurrency: CurrencyCode;
  rates: Rates;
}

const rateCacheSchema = object({
  base: string().oneOf([BASE_CURRENCY]).required(),
  rates: object(
    Object.fromEntries(
      CURRENCY_CODES.map((code) => [
        code,
        number()
          .min(1 / MAX_RATE)
          .max(MAX_RATE),
      ]),
    ),
  )
    .required()
    .test((rates) => CURRENCY_CODES.some((code) => code !== BASE_CURRENCY && rates[code])),
  fetchedAt: string()
    .required()
    .test((fetchedAt) => !Number.isNaN(Date.parse(fetchedAt))),
  cachedAt: number().required(),
}).required();

export function isRateCache(value: unknown): value is RateCache {
  return rateCacheSchema.isValidSync(value, { strict: true });
}

/** A cache from the future, after the clock was set back, is stale too. */
export function isRateCacheStale({ cachedAt }: RateCache, now: number): boolean {
  return now < cachedAt || now - cachedAt > MAX_CACHE_AGE_MS;
}

function getRate(rates: Rates, currency: CurrencyCode): number | undefined {
  return currency === BASE_CURRENCY ? 1 : rates[currency];
}

/** Returns `amount` in the home currency, or null when a rate is missing. */
export function convertAmount(
  amount: Big | string,
  currency: CurrencyCode,
  { homeCurrency, rates }: Conversion,
): Big | null {
  if (currency === homeCurrency) return new Big(amount);
  const sourceRate = getRate(rates, currency);
  const homeRate = getRate(rates, homeCurrency);
  if (!sourceRate || !homeRate) return null;
  return new Big(amount).times(homeRate / sourceRate).round(CONVERTED_DECIMAL_COUNT);
}

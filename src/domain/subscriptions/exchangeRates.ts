import Big from "big.js";
import { number, object, string } from "yup";

import { CURRENCY_CODES, type CurrencyCode } from "./currency";

const BASE_CURRENCY = "USD";
const MAX_CACHE_AGE_MS = 24 * 60 * 60 * 1000;

/** Division stops at 8 decimals, a millionth of a cent. The default of 20 takes twice as long. */
const ConvertedAmount = Big();
ConvertedAmount.DP = 8;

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
    Object.fromEntries(CURRENCY_CODES.map((code) => [code, number().positive().lessThan(Infinity)])),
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
  return sourceRate && homeRate ? new ConvertedAmount(amount).times(homeRate).div(sourceRate) : null;
}

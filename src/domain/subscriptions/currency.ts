export const CURRENCY_CODES = [
  "USD",
  "EUR",
  "GBP",
  "JPY",
  "CNY",
  "INR",
  "CAD",
  "AUD",
  "CHF",
  "KRW",
  "BRL",
  "MXN",
  "SEK",
  "NOK",
  "DKK",
  "PLN",
  "TRY",
  "IDR",
  "SGD",
  "HKD",
] as const;
export type CurrencyCode = (typeof CURRENCY_CODES)[number];

/** The rupiah has two decimals in ISO 4217, but no price uses them. */
const WHOLE_UNIT_CURRENCIES = new Set<CurrencyCode>(["JPY", "KRW", "IDR"]);

export function getFractionDigitCount(currency: CurrencyCode): number {
  return WHOLE_UNIT_CURRENCIES.has(currency) ? 0 : 2;
}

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

export function getFractionDigitCount(currency: CurrencyCode): number {
  return currency === "JPY" || currency === "KRW" ? 0 : 2;
}

import Big from "big.js";

import { type CurrencyCode, getFractionDigitCount } from "./currency";

/** With two decimals this stays below 2^53, so Intl, which takes a double on Hermes, prints every digit. */
const MAX_INTEGER_DIGIT_COUNT = 12;

const DEVANAGARI_DIGITS = "०१२३४५६७८९";
const SPACE_OR_APOSTROPHE_PATTERN = /[\s'’]/g;
/** Ungrouped digits, or groups of three (or of two, as in India) with one kind of separator. */
const INTEGER_PATTERN = /^(?:\d*|[1-9]\d{0,2}([., ])(?:\d{2,3}\1)*\d{3})$/;
const DECIMAL_PATTERN = /^(.*)([.,])(\d*)$/;

// Constructing a formatter on Hermes is a slow call into the platform.
const numberFormats = new Map<string, Intl.NumberFormat>();

function getNumberFormat(locale: string, options: Intl.NumberFormatOptions = {}): Intl.NumberFormat {
  const cacheKey = `${locale} ${JSON.stringify(options)}`;
  const numberFormat = numberFormats.get(cacheKey) ?? new Intl.NumberFormat(locale, options);
  numberFormats.set(cacheKey, numberFormat);
  return numberFormat;
}

/** Hermes has no `formatToParts` on iOS, so the separator is read from a formatted sample. */
function getDecimalSeparator(locale: string): string {
  return getNumberFormat(locale).format(1.5).includes(",") ? "," : ".";
}

function normalizeCharacters(text: string): string {
  return text
    .normalize("NFKC")
    .trim()
    .replace(/[०-९]/g, (digit) => String(DEVANAGARI_DIGITS.indexOf(digit)))
    .replace(SPACE_OR_APOSTROPHE_PATTERN, " ");
}

function joinDigits(integerText: string, fractionDigits: string): string | null {
  const integerDigits = integerText.replace(/\D/g, "").replace(/^0+/, "") || "0";
  if (integerDigits.length > MAX_INTEGER_DIGIT_COUNT) return null;
  return fractionDigits ? `${integerDigits}.${fractionDigits}` : integerDigits;
}

/**
 * Reads a non-negative amount as an exact decimal string, or returns null. Both "." and "," work as the
 * decimal separator, since a keypad can offer either; `locale` decides only an ambiguous text such as "1.299".
 */
export function parseAmount(text: string, locale: string): string | null {
  const numberText = normalizeCharacters(text);
  if (!/\d/.test(numberText)) return null;

  const hasOneDecimalSeparator = numberText.split(getDecimalSeparator(locale)).length === 2;
  if (!hasOneDecimalSeparator && INTEGER_PATTERN.test(numberText)) return joinDigits(numberText, "");

  const [, integerText = "", separator, fractionDigits = ""] = DECIMAL_PATTERN.exec(numberText) ?? [];
  if (!separator || integerText.includes(separator) || !INTEGER_PATTERN.test(integerText)) return null;
  return joinDigits(integerText, fractionDigits);
}

/** The editable text of `amount`, which `parseAmount` reads back unchanged. */
export function formatAmountInput(amount: string, locale: string): string {
  return amount.replace(".", getDecimalSeparator(locale));
}

/** Money is rounded only for display, half up. */
export function formatMoney(amount: Big | string, currency: CurrencyCode, locale: string): string {
  const digitCount = getFractionDigitCount(currency);
  return getNumberFormat(locale, {
    style: "currency",
    currency,
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  }).format(new Big(amount).round(digitCount).toNumber());
}

/** `share` is between 0 and 1. */
export function formatPercent(share: number, locale: string): string {
  return getNumberFormat(locale, { style: "percent", maximumFractionDigits: 0 }).format(share);
}

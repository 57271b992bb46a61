import { foldText } from "../foldText";
import { parseAmount } from "../subscriptions/amount";
import { CURRENCY_CODES, type CurrencyCode } from "../subscriptions/currency";
import type { BillingCycle } from "../subscriptions/subscription";

/** A shared symbol means the home currency when that is one of its currencies, and otherwise the first. */
const CURRENCY_SYMBOLS: [symbols: string[], currencies: (CurrencyCode | null)[]][] = [
  [["$"], ["USD", "CAD", "AUD", "MXN", "SGD", "HKD"]],
  [["¥"], ["JPY", "CNY"]],
  [["KR"], [null, "SEK", "NOK", "DKK"]],
  [["€", "EURO", "EUROS"], ["EUR"]],
  [["£"], ["GBP"]],
  [["US$"], ["USD"]],
  [["C$", "CA$"], ["CAD"]],
  [["A$", "AU$"], ["AUD"]],
  [["MX$", "MEX$"], ["MXN"]],
  [["S$"], ["SGD"]],
  [["HK$"], ["HKD"]],
  [["R$"], ["BRL"]],
  [["円", "JP¥"], ["JPY"]],
  [["元", "CN¥", "RMB"], ["CNY"]],
  [["₹", "RS"], ["INR"]],
  [["₩", "원"], ["KRW"]],
  [["FR"], ["CHF"]],
  [["ZŁ"], ["PLN"]],
  [["₺", "TL"], ["TRY"]],
  [["RP"], ["IDR"]],
];

/** Compared after `foldText`, without spaces and without a leading "every", "per" or "/". */
const CYCLE_NAMES: Record<BillingCycle, string> = {
  weekly: `weekly week wk 1week 7days wochentlich semanal hebdomadaire settimanale wekelijks tygodniowo veckovis
    haftalik mingguan 毎週 매주 每周 साप्ताहिक`,
  monthly: `monthly month mo 1month monatlich monat mensual mensuel mensile mensal maandelijks miesiecznie
    manadsvis aylik bulanan 毎月 月額 매월 每月 मासिक`,
  quarterly: `quarterly quarter 3month 3months 3monthly vierteljahrlich quartal trimestral trimestriel trimestrale kwartaal
    kwartalnie kvartalsvis ucaylik triwulanan 四半期 분기 每季度 त्रैमासिक`,
  yearly: `yearly year yr 1year 12month 12months annual annually jahrlich jahr anual annuel annuale jaarlijks rocznie
    arsvis yillik tahunan 毎年 年額 매년 每年 वार्षिक`,
};
const CYCLES_BY_NAME = new Map(
  Object.entries(CYCLE_NAMES).flatMap(([cycle, names]) =>
    names.split(/\s+/).map((name) => [foldText(name), cycle as BillingCycle] as const),
  ),
);

/** Common currencies that Keydue lacks. In a label, one of them must not pass for the home currency. */
const UNSUPPORTED_CURRENCY_PATTERN =
  /^(?:AED|ARS|BDT|BGN|CLP|COP|CZK|EGP|HUF|ILS|ISK|KES|MYR|NGN|NZD|PEN|PHP|PKR|RON|RUB|SAR|THB|TWD|UAH|VND|ZAR|kr|Kč|[₽₴₪₱₫₦฿])$/i;
const MAX_PRICE_LENGTH = 60;
const PRICE_PATTERN = /^([^\d(−-]*?)([.,]?\d(?:[\d\s.,'’]*\d)?)(?:[.,]-)?([^\d/]*)(?:\/(.+))?$/;

export type DecimalSeparator = "point" | "comma";

export interface PriceReading {
  /** The exact amount under each decimal separator. They differ only for a text such as "1.299". */
  amounts: Record<DecimalSeparator, string>;
  currencyText: string;
  cycleText: string;
}

/** Splits a text such as "1.299,00 €" or "$9.99/month". Returns null unless it holds one non-negative amount. */
export function readPrice(text: string): PriceReading | null {
  if (text.length > MAX_PRICE_LENGTH) return null;
  // The point of an abbreviation, as in "Rs.499", is not a decimal separator.
  const priceText = text
    .normalize("NFKC")
    .replace(/([a-z])\./gi, "$1")
    .replace(/ (?:per|a) /i, "/")
    .trim();
  const [, prefix = "", numberText = "", suffix = "", cycleText = ""] = PRICE_PATTERN.exec(priceText) ?? [];
  const point = parseAmount(numberText, "en");
  const comma = parseAmount(numberText, "de");
  if (point === null || comma === null) return null;
  return { amounts: { point, comma }, currencyText: suffix.trim() || prefix.trim(), cycleText };
}

export function parseCurrency(text: string, homeCurrency: CurrencyCode): CurrencyCode | null {
  const symbol = text.normalize("NFKC").trim().toUpperCase();
  const [, currencies = []] = CURRENCY_SYMBOLS.find(([symbols]) => symbols.includes(symbol)) ?? [];
  if (currencies.includes(homeCurrency)) return homeCurrency;
  return currencies[0] ?? CURRENCY_CODES.find((code) => code === symbol) ?? null;
}

export function parseCycle(text: string): BillingCycle | null {
  const name = foldText(text)
    .replace(/\s/g, "")
    .replace(/^(?:every|per|\/)/, "");
  return CYCLES_BY_NAME.get(name) ?? null;
}

/** What a label such as "Yearly cost (EUR)" says about the amounts in its column. */
export interface AmountLabel {
  /** Empty when the label names no currency. It can name an unsupported one. */
  currencyText: string;
  cycle: BillingCycle | null;
}

export function readAmountLabel(label: string, homeCurrency: CurrencyCode): AmountLabel {
  const words = label.split(/[\s()[\]/_,]+/);
  const [cycle = null, ...otherCycles] = new Set(words.map(parseCycle).filter(Boolean));
  return {
    currencyText:
      words.find((word) => parseCurrency(word, homeCurrency) ?? UNSUPPORTED_CURRENCY_PATTERN.test(word)) ??
      "",
    cycle: otherCycles.length === 0 ? cycle : null,
  };
}

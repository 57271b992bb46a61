const CARD_NUMBER_PATTERN = /^\d{12,19}$/;
const AMERICAN_EXPRESS_PATTERN = /^(3[47]\d{2})(\d{6})(\d{5})$/;
/** Without a separator the month needs both digits. */
const EXPIRY_PATTERN = /^(0[1-9]|1[0-2]|[1-9](?=\D))[\s/.-]*(?:20)?(\d{2})$/;

/** Returns `cardNumber` without spaces and hyphens, or null unless that leaves 12 to 19 digits. */
export function parseCardDigits(cardNumber: string): string | null {
  const digits = cardNumber.replace(/[\s-]/g, "");
  return CARD_NUMBER_PATTERN.test(digits) ? digits : null;
}

/** Groups the digits as the card prints them. Any other text is returned unchanged. */
export function formatCardNumber(cardNumber: string): string {
  const digits = parseCardDigits(cardNumber);
  if (!digits) return cardNumber;
  return AMERICAN_EXPRESS_PATTERN.test(digits)
    ? digits.replace(AMERICAN_EXPRESS_PATTERN, "$1 $2 $3")
    : digits.replace(/\d{4}(?=\d)/g, "$& ");
}

/** Reads "3/29", "0329" or "03-2029" as "03/2029". Returns null for any other text. */
export function parseCardExpiry(text: string): string | null {
  const [, month, year] = EXPIRY_PATTERN.exec(text.normalize("NFKC").trim()) ?? [];
  return month && year ? `${month.padStart(2, "0")}/20${year}` : null;
}

/** Pads a one-digit month and inserts the slash after it, since a number pad has no key for that. */
export function formatExpiryInput(text: string): string {
  return text.replace(/^[2-9]$/, "0$&").replace(/^(\d{2})(\d+)$/, "$1/$2");
}

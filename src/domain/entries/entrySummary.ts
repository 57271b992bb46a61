import { parseCardDigits } from "./card";
import type { Entry } from "./entry";

/** A non-secret value that tells entries with one title apart, or an empty string. */
export function getEntrySummary({ type, username, fields }: Entry): string {
  switch (type) {
    case "card": {
      const digits = parseCardDigits(fields.cardNumber ?? "");
      return digits ? `•••• ${digits.slice(-4)}` : "";
    }
    case "wifi":
      return fields.ssid ?? "";
    case "identity":
      return fields.fullName ?? "";
    default:
      return username;
  }
}

import { Secret, TOTP } from "otpauth";

import type { TotpParameters } from "../entries/entry";
import { findTotpErrorCause } from "./totpInput";

const STEAM_ALPHABET = "23456789BCDFGHJKMNPQRTVWXY";
/** Enough decimal digits for the whole 31-bit truncated HMAC, which Steam writes in its own alphabet. */
const FULL_VALUE_DIGIT_COUNT = 10;

function encodeSteamCode(value: number, characterCount: number): string {
  const base = STEAM_ALPHABET.length;
  return Array.from({ length: characterCount }, (_, characterIndex) =>
    STEAM_ALPHABET.charAt(Math.floor(value / base ** characterIndex) % base),
  ).join("");
}

/** Returns the code at `timestamp` (epoch milliseconds), or null when `parameters` cannot give the right one. */
export function generateTotpCode(parameters: TotpParameters, timestamp: number): string | null {
  if (!parameters.totpSecret || findTotpErrorCause(parameters)) return null;
  const isSteam = parameters.totpEncoder === "steam";
  const code = TOTP.generate({
    secret: Secret.fromBase32(parameters.totpSecret),
    algorithm: parameters.totpAlgorithm,
    digits: isSteam ? FULL_VALUE_DIGIT_COUNT : parameters.totpDigits,
    period: parameters.totpPeriod,
    timestamp,
  });
  return isSteam ? encodeSteamCode(Number(code), parameters.totpDigits) : code;
}

/** Splits a decimal code in two for reading. A five-character Steam code stays whole. */
export function groupTotpCode(code: string): string {
  if (code.length < 6) return code;
  const splitIndex = Math.floor(code.length / 2);
  return `${code.slice(0, splitIndex)} ${code.slice(splitIndex)}`;
}

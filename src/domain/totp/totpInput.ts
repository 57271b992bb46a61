import { DEFAULT_TOTP_PARAMETERS, type TotpParameters } from "../entries/entry";

export type TotpErrorCause =
  | "invalidSecret"
  | "incompleteSecret"
  | "missingSecret"
  | "counterBased"
  | "transferCode"
  | "unsupportedUri"
  | "unsupportedAlgorithm"
  | "unsupportedDigits"
  | "invalidPeriod";

export type TotpInputResult =
  | { status: "valid"; parameters: TotpParameters }
  | { status: "invalid"; cause: TotpErrorCause };

const MIN_DIGIT_COUNT = 6;
const MAX_DIGIT_COUNT = 8;
/** In base32 characters (40 bits). Sites use 16 or more, with a few exceptions. */
const MIN_SECRET_LENGTH = 8;
const BASE32_PATTERN = /^[A-Z2-7]+$/;
/** Hyphens and white space group the characters of a displayed secret, and `=` pads its end. */
const SECRET_FORMATTING_PATTERN = /[\s-]+|=[=\s]*$/g;
/** "#" starts no fragment: sites leave it unescaped in names, and the parameters after it change the code. */
const URI_PATTERN = /^([a-z][a-z\d+.-]*):\/\/([^/?]*)[^?]*(?:\?(.*))?/is;

const STEAM_PARAMETERS: TotpParameters = { ...DEFAULT_TOTP_PARAMETERS, totpDigits: 5, totpEncoder: "steam" };

/** Returns why `parameters` cannot give the right code, or null when they can. */
export function findTotpErrorCause(parameters: TotpParameters): TotpErrorCause | null {
  const { totpSecret, totpAlgorithm, totpDigits, totpPeriod, totpEncoder } = parameters;
  if (!totpSecret) return "missingSecret";
  if (!BASE32_PATTERN.test(totpSecret)) return "invalidSecret";
  if (totpSecret.length < MIN_SECRET_LENGTH) return "incompleteSecret";
  if (!["SHA1", "SHA256", "SHA512"].includes(totpAlgorithm)) return "unsupportedAlgorithm";
  if (!["decimal", "steam"].includes(totpEncoder)) return "unsupportedAlgorithm";
  if (!Number.isSafeInteger(totpPeriod) || totpPeriod < 1) return "invalidPeriod";
  const hasSupportedDigits =
    totpEncoder === "steam"
      ? totpDigits === STEAM_PARAMETERS.totpDigits
      : Number.isInteger(totpDigits) && totpDigits >= MIN_DIGIT_COUNT && totpDigits <= MAX_DIGIT_COUNT;
  return hasSupportedDigits ? null : "unsupportedDigits";
}

export function validateTotpParameters(parameters: TotpParameters): TotpInputResult {
  const cause = findTotpErrorCause(parameters);
  return cause ? { status: "invalid", cause } : { status: "valid", parameters };
}

/** Changes the case of ASCII only, since `toUpperCase` turns "ß" and "ı" into base32 letters. */
function normalizeSecret(text: string): string {
  return text.replace(SECRET_FORMATTING_PATTERN, "").replace(/[a-z]+/g, (letters) => letters.toUpperCase());
}

/** otpauth's `URI.parse` rejects empty labels and spaces in the secret, and ignores `encoder=steam`. */
function parseOtpauthUri(type: string, queryText: string): TotpInputResult {
  if (type === "hotp") return { status: "invalid", cause: "counterBased" };
  if (type !== "totp" && type !== "steam") return { status: "invalid", cause: "unsupportedUri" };

  // Names and values are case-insensitive, and a URI copied from HTML can have escaped separators.
  const query = new URLSearchParams(queryText.toLowerCase().replaceAll("&amp;", "&"));
  // Steam's own URIs name only the issuer, and Steam accepts no decimal code.
  const isSteamIssuer = query.get("issuer") === "steam" && Number(query.get("digits")) < MIN_DIGIT_COUNT;
  const encoder = query.get("encoder") || (type === "steam" || isSteamIssuer ? "steam" : "decimal");
  const defaults = encoder === "steam" ? STEAM_PARAMETERS : DEFAULT_TOTP_PARAMETERS;
  const algorithm = query.get("algorithm")?.toUpperCase().replace("-", "") || defaults.totpAlgorithm;
  return validateTotpParameters({
    totpSecret: normalizeSecret(query.get("secret") ?? ""),
    totpAlgorithm: algorithm as TotpParameters["totpAlgorithm"],
    totpDigits: Number(query.get("digits") || defaults.totpDigits),
    totpPeriod: Number(query.get("period") || defaults.totpPeriod),
    totpEncoder: encoder as TotpParameters["totpEncoder"],
  });
}

/** Reads a base32 secret, an `otpauth://` URI or a `steam://` secret. Blank `text` is valid and has no secret. */
export function parseTotpInput(text: string): TotpInputResult {
  const input = text.trim();
  if (!input) return { status: "valid", parameters: DEFAULT_TOTP_PARAMETERS };

  const [, scheme, authority = "", queryText = ""] = URI_PATTERN.exec(input) ?? [];
  switch (scheme?.toLowerCase()) {
    case undefined:
      return validateTotpParameters({ ...DEFAULT_TOTP_PARAMETERS, totpSecret: normalizeSecret(input) });
    case "otpauth":
      return parseOtpauthUri(authority.toLowerCase(), queryText);
    case "steam":
      return validateTotpParameters({
        ...STEAM_PARAMETERS,
        totpSecret: normalizeSecret(input.slice("steam://".length)),
      });
    case "otpauth-migration":
      return { status: "invalid", cause: "transferCode" };
    default:
      return { status: "invalid", cause: "unsupportedUri" };
  }
}

/** Returns an `otpauth://` URI that other authenticators read, or "" when `parameters` has no secret. */
export function formatTotpUri(parameters: TotpParameters, label: string): string {
  if (!parameters.totpSecret) return "";
  const query = new URLSearchParams({
    secret: parameters.totpSecret,
    algorithm: parameters.totpAlgorithm,
    digits: String(parameters.totpDigits),
    period: String(parameters.totpPeriod),
    ...(parameters.totpEncoder !== "decimal" && { encoder: parameters.totpEncoder }),
  });
  return `otpauth://totp/${encodeURIComponent(label)}?${query.toString()}`;
}

/** The inverse of `parseTotpInput`: the bare secret when all else is the default, otherwise a URI. */
export function formatTotpInput(parameters: TotpParameters): string {
  const hasDefaults = (["totpAlgorithm", "totpDigits", "totpPeriod", "totpEncoder"] as const).every(
    (name) => parameters[name] === DEFAULT_TOTP_PARAMETERS[name],
  );
  return hasDefaults ? (parameters.totpSecret ?? "") : formatTotpUri(parameters, "Keydue");
}

import { toBase32 } from "@exodus/bytes/base32.js";
import { fromBase64any } from "@exodus/bytes/base64.js";
import { PbfReader } from "pbf";

import { DEFAULT_TOTP_PARAMETERS } from "../entries/entry";
import { type TotpInputResult, validateTotpParameters } from "./totpInput";

const TRANSFER_URI_PATTERN = /^otpauth-migration:\/\/offline\/?\?(?:[^#]*&)?data=([^&#]*)/i;
/** Google Authenticator puts 10 accounts in a part. */
const MAX_PART_COUNT = 200;

// The field numbers and enum values of Google Authenticator's protocol buffer messages.
const PAYLOAD_FIELDS = { account: 1, partCount: 3, partIndex: 4, transferId: 5 };
const ACCOUNT_FIELDS = { secret: 1, label: 2, issuer: 3, algorithm: 4, digits: 5, type: 6 };
const HOTP_TYPE = 1;
const TOTP_TYPE = 2;
// Indexed by enum value. 0 is "unspecified", which means the default.
const ALGORITHMS = ["SHA1", "SHA1", "SHA256", "SHA512"] as const;
const DIGIT_COUNTS = [6, 6, 8];

export interface TransferAccount {
  issuer: string;
  accountName: string;
  totp: TotpInputResult;
}

/** The content of one QR code. The parts of one export have the same `transferId`. */
export interface TransferPart {
  transferId: number;
  partIndex: number;
  partCount: number;
  accounts: TransferAccount[];
}

export type TransferErrorCause = "notTransferCode" | "damagedCode" | "otherTransfer";

type TransferScanResult =
  | { status: "added"; parts: TransferPart[] }
  | { status: "repeated" }
  | { status: "rejected"; cause: TransferErrorCause };

const DEFAULT_ACCOUNT_MESSAGE = { secret: "", label: "", issuer: "", algorithm: 0, digits: 0, type: 0 };
type AccountMessage = typeof DEFAULT_ACCOUNT_MESSAGE;

function readAccountField(fieldNumber: number, message: AccountMessage, reader: PbfReader): void {
  if (fieldNumber === ACCOUNT_FIELDS.secret) {
    message.secret = toBase32(reader.readBytes(), { padding: false });
  }
  if (fieldNumber === ACCOUNT_FIELDS.label) message.label = reader.readString();
  if (fieldNumber === ACCOUNT_FIELDS.issuer) message.issuer = reader.readString();
  if (fieldNumber === ACCOUNT_FIELDS.algorithm) message.algorithm = reader.readVarint();
  if (fieldNumber === ACCOUNT_FIELDS.digits) message.digits = reader.readVarint();
  if (fieldNumber === ACCOUNT_FIELDS.type) message.type = reader.readVarint();
}

function convertTotpParameters(message: AccountMessage): TotpInputResult {
  const totpAlgorithm = ALGORITHMS[message.algorithm];
  const totpDigits = DIGIT_COUNTS[message.digits];
  if (message.type === HOTP_TYPE) return { status: "invalid", cause: "counterBased" };
  if (message.type > TOTP_TYPE || !totpAlgorithm) return { status: "invalid", cause: "unsupportedAlgorithm" };
  if (!totpDigits) return { status: "invalid", cause: "unsupportedDigits" };
  return validateTotpParameters({
    ...DEFAULT_TOTP_PARAMETERS,
    totpSecret: message.secret,
    totpAlgorithm,
    totpDigits,
  });
}

function readAccount(reader: PbfReader): TransferAccount {
  const message = reader.readMessage(readAccountField, { ...DEFAULT_ACCOUNT_MESSAGE });
  // The label is "issuer:account" or only the account.
  const colonIndex = message.label.indexOf(":");
  const labelIssuer = colonIndex < 0 ? "" : message.label.slice(0, colonIndex);
  return {
    issuer: message.issuer.trim() || labelIssuer.trim(),
    accountName: message.label.slice(colonIndex + 1).trim(),
    totp: convertTotpParameters(message),
  };
}

function readPayloadField(fieldNumber: number, part: TransferPart, reader: PbfReader): void {
  if (fieldNumber === PAYLOAD_FIELDS.account) part.accounts.push(readAccount(reader));
  if (fieldNumber === PAYLOAD_FIELDS.partCount) part.partCount = reader.readVarint() || 1;
  if (fieldNumber === PAYLOAD_FIELDS.partIndex) part.partIndex = reader.readVarint();
  if (fieldNumber === PAYLOAD_FIELDS.transferId) part.transferId = reader.readVarint(true);
}

/** Returns null when `data` is not a complete payload in percent-encoded base64. */
function decodePart(data: string): TransferPart | null {
  const part: TransferPart = { transferId: 0, partIndex: 0, partCount: 1, accounts: [] };
  try {
    const reader = new PbfReader(fromBase64any(decodeURIComponent(data)));
    reader.readFields(readPayloadField, part);
    // The reader passes the end of a truncated payload without throwing, which would shorten a secret.
    if (reader.pos !== reader.length) return null;
  } catch {
    return null;
  }
  const isValid =
    part.accounts.length > 0 && part.partIndex < part.partCount && part.partCount <= MAX_PART_COUNT;
  return isValid ? part : null;
}

/** Adds the part in the QR code's `text` to `parts`, which stay in the order of the export. */
export function addTransferPart(parts: TransferPart[], text: string): TransferScanResult {
  const [, data] = TRANSFER_URI_PATTERN.exec(text.trim()) ?? [];
  if (data === undefined) return { status: "rejected", cause: "notTransferCode" };
  const part = decodePart(data);
  if (!part) return { status: "rejected", cause: "damagedCode" };
  if (
    parts.some(({ transferId, partCount }) => transferId !== part.transferId || partCount !== part.partCount)
  ) {
    return { status: "rejected", cause: "otherTransfer" };
  }
  if (parts.some(({ partIndex }) => partIndex === part.partIndex)) return { status: "repeated" };
  return {
    status: "added",
    parts: [...parts, part].sort((first, second) => first.partIndex - second.partIndex),
  };
}

/** Returns the numbers, from 1, of the parts that are not in `parts`. Before the first scan that is part 1. */
export function listMissingPartNumbers(parts: TransferPart[]): number[] {
  const partNumbers = Array.from({ length: parts[0]?.partCount ?? 1 }, (_, partIndex) => partIndex + 1);
  return partNumbers.filter((partNumber) => !parts.some(({ partIndex }) => partIndex + 1 === partNumber));
}

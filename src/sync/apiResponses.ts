import { fromBase64 } from "@exodus/bytes/base64.js";
import { array, boolean, mixed, number, object, type Schema, string } from "yup";

import type { ApiSchemas } from "./apiClient";
import { SyncError, type SyncErrorReason } from "./syncError";

/** The latest time that a Date can hold. */
const MAX_TIMESTAMP_MS = 8.64e15;
const MAX_RETRY_AFTER_MS = 3_600_000;
const MAX_LISTED_DEVICE_COUNT = 100;

const REASONS_BY_ERROR_CODE = new Map<ApiSchemas["Error"]["code"] | undefined, SyncErrorReason>([
  ["device_limit_reached", "deviceLimitReached"],
  ["pairing_already_claimed", "pairingAlreadyClaimed"],
  ["pairing_not_found", "pairingNotFound"],
  ["recovery_conflict", "recoveryConflict"],
  ["recovery_not_found", "recoveryNotFound"],
  ["unauthorized", "unauthorized"],
]);

const unsignedInteger = number().integer().min(0).max(Number.MAX_SAFE_INTEGER).required();
const timestamp = unsignedInteger.max(MAX_TIMESTAMP_MS);

/** The server's `updatedAt` and `deleted` are not authenticated, so the client does not read them. */
export type EncryptedRecord = Pick<ApiSchemas["Record"], "id" | "ciphertext">;

// A page has up to 2,000 elements, which is too many for a yup schema per element.
function isEncryptedRecordList(value: unknown): value is EncryptedRecord[] {
  return (
    Array.isArray(value) &&
    value.every((record) => typeof record?.id === "string" && typeof record.ciphertext === "string")
  );
}

export const recordPageSchema = object({
  records: mixed(isEncryptedRecordList).required(),
  cursor: unsignedInteger,
  hasMore: boolean().required(),
  recordCount: unsignedInteger,
  deletedCount: unsignedInteger,
}).required();

export const batchResultSchema = object({
  rejected: array(object({ id: string().required() }).required()).required(),
}).required();

export const deviceSchema: Schema<ApiSchemas["Device"]> = object({
  id: string().uuid().required(),
  encryptedName: string().defined().nullable(),
  createdAt: timestamp,
  lastSeenAt: timestamp,
}).required();

export const deviceListSchema = object({
  devices: array(deviceSchema).max(MAX_LISTED_DEVICE_COUNT).required(),
}).required();

export const pairingSchema = object({ deviceId: string().required() }).required();

export const pairingProgressSchema: Schema<ApiSchemas["PairingProgress"]> = object({
  status: string().oneOf(["pending", "claimed", "completed"]).required(),
}).required();

export const pairingKeySchema: Schema<ApiSchemas["PairingKey"]> = object({
  wrappedKey: string().required(),
}).required();

export const recoverySlotSchema: Schema<ApiSchemas["RecoverySlot"]> = object({
  recoveryTokenHash: string()
    .matches(/^[\w-]{43}$/)
    .required(),
  wrappedKey: string().required(),
  updatedAt: timestamp,
}).required();

export const emptyBodySchema = mixed().oneOf([undefined]);

/** Returns no bytes for malformed `text`, which then fails authentication like any other forgery. */
export function decodeUntrustedBase64(text: string): Uint8Array {
  try {
    return fromBase64(text);
  } catch {
    return new Uint8Array();
  }
}

/** `header` is a number of seconds or an HTTP date. */
function parseRetryAfterMs(header: string | null): number {
  if (!header) return 0;
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return delayMs > 0 ? Math.min(delayMs, MAX_RETRY_AFTER_MS) : 0;
}

/** `body` can be anything, since a proxy may have answered. A proxy's 401 does not mean that the token is revoked. */
export function createResponseError(response: Response, body: unknown): SyncError {
  const errorCode = (body as Partial<ApiSchemas["Error"]> | null | undefined)?.code;
  return new SyncError(
    response.status === 429 ? "rateLimited" : (REASONS_BY_ERROR_CODE.get(errorCode) ?? "serverError"),
    parseRetryAfterMs(response.headers.get("Retry-After")),
  );
}

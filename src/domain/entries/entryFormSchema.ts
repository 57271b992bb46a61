import { utf8fromStringLoose } from "@exodus/bytes/utf8.js";
import { array, object, type ObjectSchema, string, type StringSchema, type TestContext } from "yup";

import { parseTotpInput } from "../totp/totpInput";
import { parseCardExpiry } from "./card";
import { TEXT_FIELD_NAMES } from "./entryFields";
import type { EntryForm, EntryValues } from "./entryForm";

/** In UTF-16 code units. Each key is also the error code for a value above that limit. */
export const MAX_LENGTHS = { nameLength: 200, valueLength: 5_000, notesLength: 20_000 } as const;
export const MAX_URL_COUNT = 30;
export const MAX_CUSTOM_FIELD_COUNT = 50;
/** All values together, as UTF-8 JSON. The server accepts records of up to 256 KiB. */
const MAX_ENTRY_BYTES = 96 * 1024;
/** Replaces MAX_ENTRY_BYTES for an entry that was imported above it, so that it stays editable. */
const MAX_IMPORTED_ENTRY_BYTES = 240 * 1024;

export type EntryErrorCode = keyof typeof MAX_LENGTHS | "titleRequired" | "invalidExpiry" | "entryTooLarge";

function getForm(context: TestContext): EntryForm {
  return context.from?.at(-1)?.value as EntryForm;
}

function countJsonBytes(value: unknown): number {
  return utf8fromStringLoose(JSON.stringify(value)).length;
}

/** A field that was imported above its limit stays editable: only the entry's total size applies to it. */
function createTextSchema(
  limitName: keyof typeof MAX_LENGTHS,
  listInitialTexts: (initialValues: EntryValues) => string[],
): StringSchema {
  const isTooLong = (text: string): boolean => text.length > MAX_LENGTHS[limitName];
  return string().test(
    limitName,
    limitName,
    (text = "", context) =>
      !isTooLong(text) || listInitialTexts(getForm(context).initialValues).some(isTooLong),
  );
}

const expirySchema = string().test(
  "invalidExpiry",
  "invalidExpiry",
  (text = "", context) =>
    text === getForm(context).initialValues.expiry || text.trim() === "" || parseCardExpiry(text) !== null,
);

const totpSchema = string().test((text = "", context) => {
  if (text === getForm(context).initialValues.totp) return true;
  const result = parseTotpInput(text);
  return result.status === "valid" || context.createError({ message: result.cause });
});

const notesSchema = createTextSchema("notesLength", ({ notes }) => [notes]).test(
  "entryTooLarge",
  "entryTooLarge",
  (_notes, context) => {
    const { entryId: _entryId, initialValues, ...values } = getForm(context);
    const initialByteCount = countJsonBytes(initialValues);
    const maxByteCount = initialByteCount > MAX_ENTRY_BYTES ? MAX_IMPORTED_ENTRY_BYTES : MAX_ENTRY_BYTES;
    return countJsonBytes(values) <= Math.max(maxByteCount, initialByteCount);
  },
);

/** Its messages are EntryErrorCode values, or for `totp` a TotpErrorCause. An unchanged value is never an error. */
export const entryFormSchema = object({
  ...Object.fromEntries(
    TEXT_FIELD_NAMES.map((name) => [name, createTextSchema("valueLength", (values) => [values[name]])]),
  ),
  title: createTextSchema("nameLength", ({ title }) => [title]).matches(/\S/, "titleRequired"),
  expiry: expirySchema,
  totp: totpSchema,
  urls: array(object({ value: createTextSchema("valueLength", ({ urls }) => urls.map((url) => url.value)) })),
  customFields: array(
    object({
      name: createTextSchema("nameLength", ({ customFields }) => customFields.map((field) => field.name)),
      value: createTextSchema("valueLength", ({ customFields }) => customFields.map((field) => field.value)),
    }),
  ),
  notes: notesSchema,
}) as unknown as ObjectSchema<EntryForm>;

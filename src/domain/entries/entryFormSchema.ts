import { array, object, type ObjectSchema, string, type StringSchema, type TestContext } from "yup";

import { isTooLargeToSync } from "../itemSize";
import { parseTotpInput } from "../totp/totpInput";
import { parseCardExpiry } from "./card";
import { TEXT_FIELD_NAMES } from "./entryFields";
import type { EntryForm, EntryValues } from "./entryForm";

/** In UTF-16 code units. Each key is also the error code for a value above that limit. */
export const MAX_LENGTHS = { nameLength: 200, valueLength: 5_000, notesLength: 20_000 } as const;
export const MAX_URL_COUNT = 30;
export const MAX_CUSTOM_FIELD_COUNT = 50;

export type EntryErrorCode = keyof typeof MAX_LENGTHS | "titleRequired" | "invalidExpiry" | "entryTooLarge";

function getForm(context: TestContext): EntryForm {
  return context.from?.at(-1)?.value as EntryForm;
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
    const { entryId: _entryId, initialValues: _initialValues, ...values } = getForm(context);
    return !isTooLargeToSync(values);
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

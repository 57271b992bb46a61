import { dequal } from "dequal/lite";

import { applyItemChanges } from "../item";
import { formatTotpInput, parseTotpInput } from "../totp/totpInput";
import { parseCardExpiry } from "./card";
import type { Entry, TotpParameters } from "./entry";
import { getFieldValue, isSecretField, TEXT_FIELD_NAMES, type TextFieldName } from "./entryFields";

/** An entry as the editor's inputs hold it. */
export interface EntryValues
  extends
    Record<TextFieldName, string>,
    Pick<Entry, "title" | "notes" | "customFields" | "categoryId" | "favorite"> {
  urls: { value: string }[];
  totp: string;
}

export interface EntryForm extends EntryValues {
  entryId: string;
  /** The values when editing began. They are part of the form so that a restored draft keeps them. */
  initialValues: EntryValues;
}

export function getEntryValues(entry: Entry): EntryValues {
  const textValues = Object.fromEntries(TEXT_FIELD_NAMES.map((name) => [name, getFieldValue(entry, name)]));
  const urls = entry.type === "login" && entry.urls.length === 0 ? [""] : entry.urls;
  return {
    ...(textValues as Record<TextFieldName, string>),
    title: entry.title,
    urls: urls.map((value) => ({ value })),
    totp: formatTotpInput(entry),
    customFields: entry.customFields,
    notes: entry.notes,
    categoryId: entry.categoryId,
    favorite: entry.favorite,
  };
}

export function createEntryForm(entry: Entry): EntryForm {
  const initialValues = getEntryValues(entry);
  return { ...initialValues, entryId: entry.id, initialValues };
}

/** Secrets are stored exactly as typed. */
function normalizeFieldValue(name: TextFieldName, value: string): string {
  if (isSecretField(name)) return value;
  return (name === "expiry" && parseCardExpiry(value)) || value.trim();
}

function readTotpParameters(text: string): TotpParameters {
  const result = parseTotpInput(text);
  if (result.status === "invalid") throw new Error(`totp was not validated: cause is ${result.cause}`);
  return result.parameters;
}

/**
 * Applies to `entry` only the values that differ from `form.initialValues`, so that an edit which sync
 * delivered in the meantime survives. `form` must satisfy `entryFormSchema`.
 */
export function applyEntryForm(entry: Entry, form: EntryForm, now: number): Entry {
  const isChanged = (name: keyof EntryValues): boolean => !dequal(form[name], form.initialValues[name]);
  const fields = { ...entry.fields };
  const changes: Partial<Entry> = { fields, ...(isChanged("totp") && readTotpParameters(form.totp)) };

  for (const name of TEXT_FIELD_NAMES.filter(isChanged)) {
    const value = normalizeFieldValue(name, form[name]);
    if (name === "username" || name === "password") changes[name] = value;
    else if (value === "") delete fields[name];
    else fields[name] = value;
  }
  if (isChanged("title")) changes.title = form.title.trim();
  if (isChanged("urls")) changes.urls = form.urls.map(({ value }) => value.trim()).filter(Boolean);
  if (isChanged("customFields")) {
    changes.customFields = form.customFields.filter(({ name, value }) => name !== "" || value !== "");
  }
  if (isChanged("notes")) changes.notes = form.notes;
  if (isChanged("categoryId")) changes.categoryId = form.categoryId;
  if (isChanged("favorite")) changes.favorite = form.favorite;
  return applyItemChanges(entry, changes, now) as Entry;
}

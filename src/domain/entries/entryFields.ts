import { dequal } from "dequal/lite";

import { parseCardDigits } from "./card";
import { type Entry, type EntryType, TEMPLATE_FIELD_NAMES, type TemplateFieldName } from "./entry";

/** The fields that hold one text value and that a template chooses among. */
export type TextFieldName = "username" | "password" | TemplateFieldName;

/** Every part of an entry that the user can change. Its label is `entries.fields.<name>`. */
export type EntryFieldName =
  | TextFieldName
  | "title"
  | "urls"
  | "totp"
  | "customFields"
  | "notes"
  | "categoryId"
  | "favorite";

const TEMPLATE_LAYOUTS: Record<EntryType, readonly TextFieldName[]> = {
  ...TEMPLATE_FIELD_NAMES,
  login: ["username", "password"],
  wifi: ["ssid", "password", "securityType"],
};

export const TEXT_FIELD_NAMES = [...new Set(Object.values(TEMPLATE_LAYOUTS).flat())];

const SECRET_FIELD_NAMES = new Set<TextFieldName>([
  "password",
  "cardNumber",
  "securityCode",
  "cardPin",
  "documentNumber",
]);

export function isSecretField(name: TextFieldName): boolean {
  return SECRET_FIELD_NAMES.has(name);
}

export function getFieldValue(entry: Entry, name: TextFieldName): string {
  return name === "username" || name === "password" ? entry[name] : (entry.fields[name] ?? "");
}

/** A card number loses its spaces, because payment forms often cut off a number that has them. */
export function getClipboardValue(entry: Entry, name: TextFieldName): string {
  const value = getFieldValue(entry, name);
  return name === "cardNumber" ? (parseCardDigits(value) ?? value) : value;
}

/** The template's fields in display order, then any other field with a value, as an import can produce. */
export function listTextFieldNames(entry: Entry): TextFieldName[] {
  const filledNames = TEXT_FIELD_NAMES.filter((name) => getFieldValue(entry, name) !== "");
  return [...new Set([...TEMPLATE_LAYOUTS[entry.type], ...filledNames])];
}

function getComparedValues(entry: Entry): Map<EntryFieldName, unknown> {
  return new Map<EntryFieldName, unknown>([
    ["title", entry.title],
    ...TEXT_FIELD_NAMES.map((name) => [name, getFieldValue(entry, name)] as const),
    ["urls", entry.urls],
    ["totp", [entry.totpSecret, entry.totpAlgorithm, entry.totpDigits, entry.totpPeriod, entry.totpEncoder]],
    ["customFields", entry.customFields],
    ["notes", entry.notes],
    ["categoryId", entry.categoryId],
    ["favorite", entry.favorite],
  ]);
}

export function listChangedEntryFields(previous: Entry, current: Entry): EntryFieldName[] {
  const previousValues = getComparedValues(previous);
  return [...getComparedValues(current)]
    .filter(([name, value]) => !dequal(value, previousValues.get(name)))
    .map(([name]) => name);
}

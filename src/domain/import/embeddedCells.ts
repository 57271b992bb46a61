import {
  createCustomCell,
  createEntryCell,
  createUserLabeledCell,
  type EntryCell,
  resolveEntryColumn,
} from "./columns";
import { formatJsonValue, isJsonObject, type JsonObject, parseJsonArray } from "./jsonValue";

const BITWARDEN_HIDDEN_FIELD_TYPE = 1;
/** Enpass lists the main values of a login or a card among its fields, under these types. */
const MAIN_FIELD_TYPE_PATTERN = /^(?:username|email|password|url|totp|cc(?:Name|Number|Expiry|Cvc|Pin))$/;

/** Splits each line at its first `separator`. A line without one continues the previous value. */
export function parseLabeledLines(text: string, separator: string): [label: string, value: string][] {
  const pairs: [string, string][] = [];
  for (const line of text.replace(/\r{0,2}\n$/, "").split(/\r{0,2}\n|\r/)) {
    const separatorIndex = line.indexOf(separator);
    const previousPair = pairs.at(-1);
    if (separatorIndex >= 0) {
      pairs.push([line.slice(0, separatorIndex), line.slice(separatorIndex + separator.length)]);
    } else if (previousPair) previousPair[1] += `\n${line}`;
    else pairs.push(["", line]);
  }
  return pairs;
}

/** Reads a field of the form `{name or label, value, type}`. */
export function createFieldCell({ name, label, value, type, sensitive }: JsonObject): EntryCell {
  const text = formatJsonValue(value);
  const fieldName = formatJsonValue(name ?? label);
  if (typeof type === "string" && MAIN_FIELD_TYPE_PATTERN.test(type))
    return { column: { ...resolveEntryColumn(type), label: fieldName || type }, value: text };
  const isHidden = type === BITWARDEN_HIDDEN_FIELD_TYPE || type === "hidden" || Boolean(sensitive);
  return createCustomCell(fieldName, text, isHidden);
}

function expandCustomFields(text: string): EntryCell[] {
  const fields = parseJsonArray(text);
  if (fields?.every(isJsonObject) && fields.every((field) => "value" in field))
    return fields.map(createFieldCell);
  return parseLabeledLines(text, text.includes(": ") ? ": " : ":").map(([label, value]) =>
    createCustomCell(label, value),
  );
}

/** LastPass stores cards, addresses and Wi-Fi networks as notes, and other exporters pass them on. */
function expandTypedNote(text: string): EntryCell[] {
  const notesMatch = /(?:\r{0,2}\n|\r)Notes:([^]*)$/.exec(text);
  const cells = parseLabeledLines(text.slice(0, notesMatch?.index), ":")
    // An empty date is written as its separators.
    .filter(([label, value]) => label !== "Language" && !/^,+$/.test(value))
    // "Title" is an honorific here, and "Name" is a person.
    .map(([label, value]) =>
      (/^(?:Title|Name)$/.test(label) ? createCustomCell : createUserLabeledCell)(label, value),
    );
  return [...cells, createEntryCell("Notes", notesMatch?.[1] ?? "")];
}

/** Replaces a cell that holds several fields with one cell for each. */
export function expandEmbeddedCells(cell: EntryCell): EntryCell | EntryCell[] {
  if (cell.column.field === "customFields") return expandCustomFields(cell.value);
  if (cell.column.field === "notes" && cell.value.startsWith("NoteType:")) return expandTypedNote(cell.value);
  return cell;
}

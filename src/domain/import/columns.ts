import { foldText } from "../foldText";
import { ENTRY_ALIASES, SUBSCRIPTION_ALIASES } from "./headerAliases";

export type EntryField = keyof typeof ENTRY_ALIASES;
export type SubscriptionField = keyof typeof SUBSCRIPTION_ALIASES;

export interface Column<Field> {
  label: string;
  /** Null when the label is not an alias. */
  field: Field | null;
  /** The index of the label among the aliases of its field. */
  rank: number;
}

/** Every format is reduced to a list of cells for each row. */
export interface Cell<Field> {
  column: Column<Field>;
  value: string;
  /** Set when the file says whether the value is a secret. */
  isHidden?: boolean;
}
export type EntryCell = Cell<EntryField>;

const BOOKKEEPING_FIELDS = new Set<EntryField | null>([
  "createdAt",
  "modifiedAt",
  "deleted",
  "flag",
  "identifier",
  "metadata",
]);

/** Also removes a remark in parentheses, as in "Price (EUR)". */
export function normalizeLabel(label: string): string {
  return foldText(label).replace(/\([^()]*\)|[\s\u200b!"#$'*./:?_’-]/g, "");
}

function createColumnResolver<Field extends string>(
  aliasesByField: Record<Field, string>,
): (label: string) => Column<Field> {
  const matchesByAlias = new Map<string, { field: Field; rank: number }>();
  for (const field of Object.keys(aliasesByField) as Field[]) {
    const aliases = aliasesByField[field].split(",");
    aliases.forEach((alias, rank) => matchesByAlias.set(normalizeLabel(alias), { field, rank }));
  }
  return (label) => {
    const match = matchesByAlias.get(normalizeLabel(label));
    return { label: label.trim(), field: match?.field ?? null, rank: match?.rank ?? 0 };
  };
}

export const resolveEntryColumn = createColumnResolver(ENTRY_ALIASES);
export const resolveSubscriptionColumn = createColumnResolver(SUBSCRIPTION_ALIASES);

export function createEntryCell(label: string, value: string): EntryCell {
  return { column: resolveEntryColumn(label), value };
}

/** The cell becomes a custom field even when `label` is an alias. */
export function createCustomCell(label: string, value: string, isHidden?: boolean): EntryCell {
  return { column: { label, field: null, rank: 0 }, value, isHidden };
}

/** For a `label` that the user may have chosen, so that "Scope" or "Trash" is not read as bookkeeping. */
export function createUserLabeledCell(label: string, value: string, isHidden?: boolean): EntryCell {
  const column = resolveEntryColumn(label);
  return BOOKKEEPING_FIELDS.has(column.field)
    ? createCustomCell(label, value, isHidden)
    : { column, value, isHidden };
}

/** Omits empty values. */
export function createCells<Field>(columns: Column<Field>[], values: string[]): Cell<Field>[] {
  return columns
    .map((column, index) => ({ column, value: values[index] ?? "" }))
    .filter(({ value }) => value);
}

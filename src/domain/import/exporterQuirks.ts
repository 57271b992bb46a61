import {
  createCustomCell,
  createEntryCell,
  createUserLabeledCell,
  type EntryCell,
  type EntryField,
  normalizeLabel,
  resolveEntryColumn,
} from "./columns";
import type { CsvRow } from "./csvRows";
import { type CsvTable, hasLabels } from "./csvTable";
import { parseLabeledLines } from "./embeddedCells";
import type { EntryRow, RowWarning } from "./importResult";
import { formatJsonValue, isJsonObject, parseJson } from "./jsonValue";

/** What an exporter needs beyond the table of header aliases. */
export interface ExporterQuirk {
  /** Fields of the labels, normalized, that mean something else in this exporter's files. */
  fieldOverrides?: Record<string, EntryField | null>;
  /** Reads the cells beyond the header. Without it, such cells make the row malformed. */
  readExtraCells?: (values: string[]) => EntryCell[];
  /** Returns null for a row that describes a folder. */
  rewriteCells?: (cells: EntryCell[], row: CsvRow) => EntryCell[] | null;
  findWarning?: (row: EntryRow) => RowWarning | null;
}

function findValue(cells: EntryCell[], field: EntryField): string {
  return cells.find((cell) => cell.column.field === field)?.value ?? "";
}

function mapValues(
  cells: EntryCell[],
  fields: (EntryField | null)[],
  mapValue: (value: string) => string,
): EntryCell[] {
  return cells.map((cell) =>
    fields.includes(cell.column.field) ? { ...cell, value: mapValue(cell.value) } : cell,
  );
}

function createValueGetter({ header }: CsvTable, label: string): (row: CsvRow) => string {
  const columnIndex = header.map(normalizeLabel).indexOf(label);
  return (row) => row.cells[columnIndex] ?? "";
}

/** Entries refer to the rows that define their groups. */
function createButtercupQuirk(table: CsvTable): ExporterQuirk {
  const getGroupId = createValueGetter(table, "groupid");
  const getGroupName = createValueGetter(table, "groupname");
  const groupNames = new Map(
    table.rows.filter(getGroupName).map((row) => [getGroupId(row), getGroupName(row)]),
  );
  return {
    fieldOverrides: { groupname: "metadata" },
    rewriteCells: (cells, row) =>
      findValue(cells, "type").trim() === "group"
        ? null
        : [...cells, createEntryCell("Group", groupNames.get(getGroupId(row)) ?? "")],
  };
}

/** Older files have no `type`: a folder is then a row with only a name, which other rows repeat in `folder`. */
function createNordPassQuirk(table: CsvTable): ExporterQuirk {
  const folderNames = new Set(table.rows.map(createValueGetter(table, "folder")));
  return {
    rewriteCells(cells) {
      const title = findValue(cells, "title");
      const isUntypedFolder = cells.length === 1 && title !== "" && folderNames.has(title);
      return isUntypedFolder || findValue(cells, "type").trim() === "folder" ? null : cells;
    },
  };
}

/** `Group` starts with the root group, whatever its name. */
const KEEPASSXC_QUIRK: ExporterQuirk = {
  rewriteCells(cells) {
    const isRecycled = /^[^/]*\/(?:Recycle Bin|Papierkorb|Corbeille|Papelera)(?:\/|$)/.test(
      findValue(cells, "category"),
    );
    if (isRecycled) return [createEntryCell("deleted", "true")];
    return mapValues(cells, ["category"], (path) => path.split("/").slice(1).join("/"));
  },
};

/** KeePassX has the six columns that anyone might choose, so it is told apart by its common root group. */
function createKeePassXQuirk(table: CsvTable): ExporterQuirk {
  const paths = table.rows.map(createValueGetter(table, "group")).filter(Boolean);
  return paths.every((path) => /^Root(?:\/|$)/.test(path.trim())) ? KEEPASSXC_QUIRK : {};
}

/** The fields of every type but logins, notes and aliases are JSON in `note`. */
const PROTON_PASS_QUIRK: ExporterQuirk = {
  rewriteCells(cells) {
    if (/^(?:login|note|alias)$/.test(findValue(cells, "type"))) return cells;
    const content = parseJson(findValue(cells, "notes"));
    if (!isJsonObject(content)) return cells;
    const contentCells = Object.entries(content)
      .map(([key, value]) => createEntryCell(key, formatJsonValue(value)))
      .filter(({ column, value }) => column.label !== "cardType" && value !== "[]");
    return [...cells.filter((cell) => cell.column.field !== "notes"), ...contentCells];
  },
};

/** A form field is `name,id,caption,type,value`, or `name:type:value` in older files. */
function readRoboFormField(text: string): EntryCell {
  const match =
    /^([^,]*),[^,]*,[^,]*,([a-z]{3}),([^]*)$/.exec(text) ?? /^([^:]*):([a-z]{3}):([^]*)$/.exec(text);
  const [, name = "", type, value = text] = match ?? [];
  const label = name.replace(/\$$/, "");
  if (!/^(?:User ID|Password|TOTP KEY)\$$/.test(name)) return createCustomCell(label, value, type === "pwd");
  // The rank lets the `Login` and `Pwd` columns win, which these fields usually repeat.
  return { column: { ...resolveEntryColumn(label), rank: Number.MAX_SAFE_INTEGER }, value };
}

const ROBOFORM_QUIRK: ExporterQuirk = {
  readExtraCells: (values) => values.map(readRoboFormField),
  rewriteCells: (cells) =>
    mapValues(cells, ["username", "password"], (value) => value.replace(/^'(?=['@=+-])/, "")).flatMap(
      (cell) =>
        normalizeLabel(cell.column.label).startsWith("rffields") ? readRoboFormField(cell.value) : cell,
    ),
};

/** The credentials are `label:value` lines in `SecretData`. */
const ZOHO_QUIRK: ExporterQuirk = {
  fieldOverrides: { classification: "metadata" },
  rewriteCells: (cells) =>
    cells.flatMap((cell) =>
      normalizeLabel(cell.column.label) === "secretdata"
        ? parseLabeledLines(cell.value, ":").map(([label, value]) => createUserLabeledCell(label, value))
        : cell,
    ),
};

/** Some exports encoded these characters and others did not, and the file does not say which it is. */
const LASTPASS_QUIRK: ExporterQuirk = {
  rewriteCells: (cells) =>
    findValue(cells, "url") === "http://group"
      ? null
      : mapValues(cells, ["category"], (path) => (path === "(none)" ? "" : path)),
  findWarning: ({ values }) => (/&(?:amp|lt|gt);/.test(values.password) ? "encodedPassword" : null),
};

/** Every row is an identity. `type` names the document or the fragment, and "card" is an identity card. */
function createDashlaneIdentityQuirk(fieldOverrides: ExporterQuirk["fieldOverrides"]): ExporterQuirk {
  return {
    fieldOverrides: { type: null, ...fieldOverrides },
    rewriteCells: (cells) => [...cells, createEntryCell("type", "identity")],
  };
}

/** Each exporter is recognized by normalized labels that its header contains. The first match applies. */
const QUIRKS: [labels: string[], createQuirk: (table: CsvTable) => ExporterQuirk][] = [
  [["groupid", "groupname"], createButtercupQuirk],
  [["cardholdername", "zipcode", "folder"], createNordPassQuirk],
  [["group", "title", "icon", "lastmodified"], () => KEEPASSXC_QUIRK],
  [["group", "title", "username", "password", "url", "notes"], createKeePassXQuirk],
  [["type", "note", "createtime"], () => PROTON_PASS_QUIRK],
  [["login", "pwd", "rffieldsv2"], () => ROBOFORM_QUIRK],
  [["login", "pwd", "rffields"], () => ROBOFORM_QUIRK],
  [["login", "pwd", "matchurl"], () => ROBOFORM_QUIRK],
  [["secretdata"], () => ZOHO_QUIRK],
  [["extra", "grouping"], () => LASTPASS_QUIRK],
  [["ccnumber", "accountname"], () => ({ fieldOverrides: { accountname: "cardholderName" } })],
  [["number", "placeofissue"], () => createDashlaneIdentityQuirk({ name: "fullName", state: null })],
  [["itemname", "placeofbirth"], () => createDashlaneIdentityQuirk({ title: null })],
];

export function findExporterQuirk(table: CsvTable): ExporterQuirk | undefined {
  return QUIRKS.find(([labels]) => hasLabels(table.header, labels))?.[1](table);
}

import { foldText } from "../foldText";
import type { Entry } from "./entry";
import { getFieldValue, isSecretField, listTextFieldNames } from "./entryFields";

/** What a query word adds to an entry's rank, by where it first occurs. A lower rank is a better match. */
const RANKS = { titleStart: 0, titleWordStart: 1, title: 2, details: 3, notes: 4 };

/** The folded title, details and notes as one string, so that a word costs one `indexOf`. */
interface IndexedText {
  text: string;
  detailsOffset: number;
  notesOffset: number;
}

/** Entries are immutable, so an edited entry is a new key and its old text is collected. */
let searchIndex = new WeakMap<Entry, IndexedText>();

/** Secret and hidden fields are never searched. */
function listDetails(entry: Entry): string[] {
  const fieldValues =
    entry.type === "login"
      ? [entry.username]
      : listTextFieldNames(entry)
          .filter((name) => !isSecretField(name))
          .map((name) => getFieldValue(entry, name));
  const customValues = entry.customFields.filter((field) => !field.isHidden).map((field) => field.value);
  return fieldValues.concat(entry.urls, customValues);
}

function getIndexedText(entry: Entry): IndexedText {
  const cachedText = searchIndex.get(entry);
  if (cachedText) return cachedText;
  const title = foldText(entry.title);
  const details = foldText(listDetails(entry).join("\n"));
  const indexedText = {
    text: [title, details, foldText(entry.notes)].join("\n"),
    detailsOffset: title.length + 1,
    notesOffset: title.length + details.length + 2,
  };
  searchIndex.set(entry, indexedText);
  return indexedText;
}

/** Folds `entries` ahead of the first search, which otherwise does it. */
export function indexEntries(entries: Entry[]): void {
  for (const entry of entries) getIndexedText(entry);
}

export function clearSearchIndex(): void {
  searchIndex = new WeakMap();
}

function rankWord({ text, detailsOffset, notesOffset }: IndexedText, word: string): number | null {
  const offset = text.indexOf(word);
  if (offset === -1) return null;
  if (offset === 0) return RANKS.titleStart;
  if (offset >= notesOffset) return RANKS.notes;
  if (offset >= detailsOffset) return RANKS.details;
  return text.lastIndexOf(` ${word}`, detailsOffset - 1) === -1 ? RANKS.title : RANKS.titleWordStart;
}

function rankEntry(entry: Entry, words: string[]): number | null {
  const indexedText = getIndexedText(entry);
  let entryRank = 0;
  for (const word of words) {
    const wordRank = rankWord(indexedText, word);
    if (wordRank === null) return null;
    entryRank += wordRank;
  }
  return entryRank;
}

/**
 * Returns the entries that contain every word of `query`, ignoring case and accents, best match first.
 * Entries of equal rank keep their order. A blank `query` returns `entries` itself.
 */
export function searchEntries(entries: Entry[], query: string): Entry[] {
  const words = foldText(query).match(/\S+/g);
  if (!words) return entries;
  // A bucket for each rank keeps the search linear in the entry count.
  const entriesByRank: Entry[][] = [];
  for (const entry of entries) {
    const rank = rankEntry(entry, words);
    if (rank !== null) (entriesByRank[rank] ??= []).push(entry);
  }
  return entriesByRank.flat();
}

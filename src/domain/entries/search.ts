import { foldText } from "../foldText";
import type { Entry } from "./entry";
import { getFieldValue, isSecretField, listTextFieldNames } from "./entryFields";

// What a query word adds to an entry's rank, by where it first occurs. A lower rank is a better match.
const TITLE_START_RANK = 0;
const TITLE_WORD_START_RANK = 1;
const TITLE_RANK = 2;
const DETAILS_RANK = 3;
const NOTES_RANK = 4;

interface IndexedEntry {
  entry: Entry;
  /** The folded title, details and notes as one string, so that a word costs one `indexOf`. */
  text: string;
  detailsOffset: number;
  notesOffset: number;
}

// Entries and their lists are immutable, so an edit makes a new key and the old value is collected.
let indexedEntries = new WeakMap<Entry, IndexedEntry>();
/** Spares each keystroke a lookup per entry. */
let indexedLists = new WeakMap<Entry[], IndexedEntry[]>();

/** The values of secret and hidden fields are never searched. */
function listDetails(entry: Entry): string[] {
  const details = [entry.username].concat(entry.urls);
  for (const { name, value, isHidden } of entry.customFields) {
    details.push(name);
    if (!isHidden) details.push(value);
  }
  if (entry.type === "login") return details;
  const visibleNames = listTextFieldNames(entry).filter((name) => !isSecretField(name));
  return details.concat(visibleNames.map((name) => getFieldValue(entry, name)));
}

function getIndexedEntry(entry: Entry): IndexedEntry {
  const cachedEntry = indexedEntries.get(entry);
  if (cachedEntry) return cachedEntry;
  const title = foldText(entry.title);
  const details = foldText(listDetails(entry).join("\n"));
  const indexedEntry = {
    entry,
    text: [title, details, foldText(entry.notes)].join("\n"),
    detailsOffset: title.length + 1,
    notesOffset: title.length + details.length + 2,
  };
  indexedEntries.set(entry, indexedEntry);
  return indexedEntry;
}

function getIndexedList(entries: Entry[]): IndexedEntry[] {
  const indexedList = indexedLists.get(entries) ?? entries.map(getIndexedEntry);
  indexedLists.set(entries, indexedList);
  return indexedList;
}

/** Folds `entries` ahead of the first search, which otherwise does it. */
export function indexEntries(entries: Entry[]): void {
  for (const entry of entries) getIndexedEntry(entry);
}

export function clearSearchIndex(): void {
  indexedEntries = new WeakMap();
  indexedLists = new WeakMap();
}

/** Returns null unless every one of `words` occurs. */
function rankEntry({ text, detailsOffset, notesOffset }: IndexedEntry, words: string[]): number | null {
  let rank = 0;
  // Without a JIT, `for...of` would allocate an iterator for every entry.
  for (let wordIndex = 0; wordIndex < words.length; wordIndex += 1) {
    const word = words[wordIndex] as string;
    const offset = text.indexOf(word);
    if (offset === -1) return null;
    if (offset === 0) rank += TITLE_START_RANK;
    else if (offset >= notesOffset) rank += NOTES_RANK;
    else if (offset >= detailsOffset) rank += DETAILS_RANK;
    else rank += text.slice(0, detailsOffset).includes(` ${word}`) ? TITLE_WORD_START_RANK : TITLE_RANK;
  }
  return rank;
}

/**
 * Returns the entries that contain every word of `query`, ignoring case and accents, best match first.
 * Entries of equal rank keep their order. A blank `query` returns `entries` itself.
 */
export function searchEntries(entries: Entry[], query: string): Entry[] {
  const words = foldText(query).match(/\S+/g);
  if (!words) return entries;
  // A bucket for each rank keeps the search linear in the entry count.
  const entriesByRank = Array.from({ length: words.length * NOTES_RANK + 1 }, (): Entry[] => []);
  getIndexedList(entries).forEach((indexedEntry) => {
    const rank = rankEntry(indexedEntry, words);
    if (rank !== null) entriesByRank[rank]?.push(indexedEntry.entry);
  });
  // `flat` would load every entry to test whether it is an array.
  return ([] as Entry[]).concat(...entriesByRank);
}

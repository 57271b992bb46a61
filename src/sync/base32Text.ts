/** Crockford's alphabet, which omits I, L, O and U. */
const BASE32_PATTERN = /^[0-9A-HJKMNP-TV-Z]*$/;
/** White space, hyphens, and the dashes that keyboards substitute for them. */
const SEPARATOR_PATTERN = /[\s\u2010-\u2015-]/g;

export function removeSeparators(text: string): string {
  return text.normalize("NFKC").replace(SEPARATOR_PATTERN, "").toUpperCase();
}

/** Returns typed `text` as canonical Crockford base32, or null unless it has exactly `length` such characters. */
export function normalizeBase32(text: string, length: number): string | null {
  const characters = removeSeparators(text).replace(/O/g, "0").replace(/[IL]/g, "1");
  return characters.length === length && BASE32_PATTERN.test(characters) ? characters : null;
}

export function formatInGroups(text: string, groupLength: number): string {
  return text.match(new RegExp(`.{1,${groupLength}}`, "g"))?.join("-") ?? "";
}

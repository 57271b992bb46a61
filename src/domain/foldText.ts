const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ς: "σ",
};
const UNDECOMPOSED_LETTER_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join("")}]`, "g");

/** Removes case, accents and character width, for searching, sorting and comparing names. */
export function foldText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(COMBINING_ACCENT_PATTERN, "")
    .replace(UNDECOMPOSED_LETTER_PATTERN, (letter) => BASE_LETTERS[letter] ?? letter);
}

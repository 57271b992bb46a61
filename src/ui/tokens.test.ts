import { hex as getContrastRatio } from "wcag-contrast";

import { PAGE_COLORS, SHEET_COLORS, TONE_COLORS } from "./tokens";

const PALETTES = [
  ["light", PAGE_COLORS.light],
  ["dark", PAGE_COLORS.dark],
  ["light sheet", SHEET_COLORS.light],
  ["dark sheet", SHEET_COLORS.dark],
];

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) => backgrounds.map((background) => ({ foreground, background })));
}

function listPairsBelow(minRatio, pairs, colors) {
  return pairs.filter(
    ({ foreground, background }) => getContrastRatio(colors[foreground], colors[background]) < minRatio,
  );
}

const tones = Object.values(TONE_COLORS);
const TEXT_PAIRS = [
  ...listPairs(
    ["text", "bodyText", "secondaryText"],
    ["page", "card", ...tones.map((tone) => tone.background)],
  ),
  ...listPairs(
    tones.map((tone) => tone.foreground),
    ["page", "card"],
  ),
  ...tones,
  { foreground: "onPrimary", background: "primary" },
];
const CONTROL_PAIRS = listPairs(["control", "primary", "success"], ["page", "card"]);

test.each(PALETTES)("%s text has a contrast of 4.5:1", (_name, colors) => {
  expect(listPairsBelow(4.5, TEXT_PAIRS, colors)).toEqual([]);
});

test.each(PALETTES)("%s controls have a contrast of 3:1", (_name, colors) => {
  expect(listPairsBelow(3, CONTROL_PAIRS, colors)).toEqual([]);
});

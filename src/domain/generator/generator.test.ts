import { createCipheriv } from "node:crypto";

import fc from "fast-check";

import { loadWordLists } from "../audit/wordLists";
import { DEFAULT_PASSPHRASE_OPTIONS, generatePassphrase } from "./passphrase";
import { CHARACTER_CLASSES, DEFAULT_PASSWORD_OPTIONS, generatePassword } from "./password";
import { pickRandomElement } from "./randomChoice";

const CLASS_PATTERNS = { uppercase: /[A-Z]/, lowercase: /[a-z]/, digits: /\d/, symbols: /[^A-Za-z\d]/ };

function createSeededRandomBytes() {
  const cipher = createCipheriv("aes-128-ctr", Buffer.alloc(16, 1), Buffer.alloc(16));
  return (length) => cipher.update(Buffer.alloc(length));
}

test("over all 16-bit samples, each element is picked equally often", () => {
  let sample = 0x1_00_00;
  const getDescendingBytes = () => {
    sample -= 1;
    return Uint8Array.of(sample >> 8, sample & 0xff);
  };
  const pickCounts = { a: 0, b: 0, c: 0 };

  while (sample > 0) pickCounts[pickRandomElement(["a", "b", "c"] as const, getDescendingBytes)] += 1;

  expect(pickCounts).toEqual({ a: 21_845, b: 21_845, c: 21_845 });
});

test("the default password has 20 characters", () => {
  expect(generatePassword(DEFAULT_PASSWORD_OPTIONS, createSeededRandomBytes())).toHaveLength(20);
});

test("a password has its length, every selected class and no other", () => {
  const getRandomBytes = createSeededRandomBytes();
  const anyOptions = fc.record({
    length: fc.integer({ min: 8, max: 64 }),
    characterClasses: fc.subarray([...CHARACTER_CLASSES], { minLength: 1 }),
    shouldExcludeLookAlikes: fc.boolean(),
  });

  fc.assert(
    fc.property(anyOptions, (options) => {
      const password = generatePassword(options, getRandomBytes);

      expect(password).toHaveLength(options.length);
      expect(CHARACTER_CLASSES.filter((name) => CLASS_PATTERNS[name].test(password))).toEqual(
        options.characterClasses,
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("excluding look-alikes removes exactly 0, 1, I, O, l and o", () => {
  const getRandomBytes = createSeededRandomBytes();
  const generateText = (shouldExcludeLookAlikes) =>
    Array.from({ length: 100 }, () =>
      generatePassword({ ...DEFAULT_PASSWORD_OPTIONS, shouldExcludeLookAlikes }, getRandomBytes),
    ).join("");
  const remainingText = generateText(true);

  const removedCharacters = [...new Set(generateText(false))].filter(
    (character) => !remainingText.includes(character),
  );

  expect(removedCharacters.sort().join("")).toBe("01IOlo");
});

test.each([{ characterClasses: [] }, { length: 3 }])("the impossible options %j throw", (changes) => {
  expect(() =>
    generatePassword({ ...DEFAULT_PASSWORD_OPTIONS, ...changes }, createSeededRandomBytes()),
  ).toThrow(RangeError);
});

test("the word list has 7,776 distinct lowercase words", () => {
  const words = loadWordLists().dictionary["diceware-common"];

  expect(new Set(words.filter((word) => /^[a-z]+$/.test(word))).size).toBe(7776);
});

test("the default passphrase is six words with hyphens", () => {
  expect(generatePassphrase(DEFAULT_PASSPHRASE_OPTIONS, createSeededRandomBytes())).toMatch(
    /^[a-z]+(-[a-z]+){5}$/,
  );
});

test("a passphrase can have capitals, another separator and a final digit", () => {
  const options = { wordCount: 4, separator: ".", shouldCapitalize: true, shouldAppendDigit: true };

  expect(generatePassphrase(options, () => Uint8Array.of(0, 3))).toBe("Abide.Abide.Abide.Abide3");
});

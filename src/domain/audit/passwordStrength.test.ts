import { scorePassword } from "./passwordStrength";

test.each([
  ["password", 0],
  ["P@ssw0rd123", 1],
  ["Michael1234!", 2],
  ["wF3#hZc8-jD5nYs2Gq6u", 4],
  ["maple-orbit-cactus-lantern", 4],
])("%s scores %i", (password, expectedScore) => {
  expect(scorePassword(password)).toBe(expectedScore);
});

test("a random password is weak at 7 characters and not at 8", () => {
  expect(["wF3#hZc", "wF3#hZc8"].map(scorePassword)).toEqual([1, 2]);
});

test("an emoji counts as one character", () => {
  expect(scorePassword("kT7#v🦊🌵")).toBe(1);
});

test("a 10,000-character password is scored by its first 64 characters", () => {
  expect(scorePassword("a".repeat(64).padEnd(10_000, "wF3#hZc8-jD5nYs2Gq6u"))).toBe(0);
});

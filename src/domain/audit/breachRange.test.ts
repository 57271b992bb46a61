import { isRecentResult, parseBreachRange, splitHash } from "./breachRange";

const SUFFIX = "1E4C9B93F3F0682250B6CF8331B7EE68FD8";
const OTHER_SUFFIX = "0018A45C4D1DEF81644B54AB7F969B88D65";
const DAY_MS = 86_400_000;

test("a hash splits into 5 and 35 uppercase characters", () => {
  expect(splitHash("5baa61e4c9b93f3f0682250b6cf8331b7ee68fd8")).toEqual({ prefix: "5BAA6", suffix: SUFFIX });
});

test.each(["\r\n", "\n"])("rows can end with %j", (lineEnding) => {
  const breachCounts = parseBreachRange(`${OTHER_SUFFIX}:3${lineEnding}${SUFFIX}:42${lineEnding}`);

  expect(Object.fromEntries(breachCounts)).toEqual({ [OTHER_SUFFIX]: 3, [SUFFIX]: 42 });
});

test("padding rows are ignored", () => {
  expect(Object.fromEntries(parseBreachRange(`${SUFFIX}:7\n${SUFFIX}:0\n${OTHER_SUFFIX}:0`))).toEqual({
    [SUFFIX]: 7,
  });
});

test.each(["", "<html>Sign in to Wi-Fi</html>", `${SUFFIX}:1\n0018A45C`])(
  "the body %j is rejected",
  (body) => {
    expect(() => parseBreachRange(body)).toThrow("not SUFFIX:COUNT");
  },
);

test.each([
  [6, true],
  [7, false],
  [-1, false],
])("a result that is %i days old is recent: %s", (ageInDays, isExpectedRecent) => {
  expect(isRecentResult({ breachCount: 0, checkedAt: 0 }, ageInDays * DAY_MS)).toBe(isExpectedRecent);
});

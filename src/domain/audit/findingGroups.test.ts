import { buildEntry } from "@tests/support/builders";

import { groupFindingEntries } from "./findingGroups";

/** The first letter of each title is its password. */
function groupTitles(finding, titles, billedTitle) {
  const entries = titles.map((title) => buildEntry({ title, password: title[0] }));
  const groups = groupFindingEntries(finding, entries, (entry) => entry.title === billedTitle);
  return groups.map((group) => group.map((entry) => entry.title));
}

test("a billed login comes first", () => {
  expect(groupTitles("weak", ["a", "b", "c"], "c")).toEqual([["c", "a", "b"]]);
});

test("reused entries are grouped by password, the largest group first", () => {
  expect(groupTitles("reused", ["a1", "b1", "a2", "b2", "b3"], null)).toEqual([
    ["b1", "b2", "b3"],
    ["a1", "a2"],
  ]);
});

test("the group of a billed login comes before a larger one", () => {
  expect(groupTitles("reused", ["a1", "a2", "a3", "b1", "b2"], "b2")).toEqual([
    ["b2", "b1"],
    ["a1", "a2", "a3"],
  ]);
});

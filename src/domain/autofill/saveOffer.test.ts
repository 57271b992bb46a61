import { buildEntry } from "@tests/support/builders";

import { getSaveOffer } from "./saveOffer";

const site = { kind: "site", name: "example.com", url: "https://example.com/", isHttps: true };
const entry = buildEntry({ username: "alex", password: "old", urls: ["https://example.com"] });

test("the username is compared without case and surrounding spaces", () => {
  expect(getSaveOffer([entry], site, { username: " Alex ", password: "old" })).toEqual({
    kind: "alreadySaved",
    entry,
  });
});

test("a password that differs only in case is an update", () => {
  expect(getSaveOffer([entry], site, { username: "alex", password: "OLD" })).toEqual({
    kind: "update",
    entries: [entry],
  });
});

test("another username is a new login", () => {
  expect(getSaveOffer([entry], site, { username: "sam", password: "old" })).toEqual({ kind: "create" });
});

test("the same credentials on another site are a new login", () => {
  expect(getSaveOffer([entry], { ...site, url: "https://other.net/" }, entry)).toEqual({ kind: "create" });
});

describe("an unverified target", () => {
  const target = { kind: "unverified", name: "Shop", url: null, packageName: "com.example.shop" };

  test("does not duplicate a login", () => {
    expect(getSaveOffer([entry], target, entry)).toEqual({ kind: "alreadySaved", entry });
  });

  test("cannot update a login", () => {
    expect(getSaveOffer([entry], target, { username: "alex", password: "new" })).toEqual({ kind: "create" });
  });
});

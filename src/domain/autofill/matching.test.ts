import { buildEntry } from "@tests/support/builders";
import fc from "fast-check";

import { parseSiteUrl } from "../siteUrl";
import { findAppEntries, findMatchingEntries } from "./matching";

const SHOP_APP_URL = "android://QUJDRA==@com.example.shop/";

function isMatch(savedUrl, requestUrl) {
  return findMatchingEntries([buildEntry({ urls: [savedUrl] })], requestUrl).length > 0;
}

// tests/vectors/matchRules.json has the cases that the iOS extension shares.
describe("findMatchingEntries", () => {
  test("lists exact hosts before the rest of the domain", () => {
    const entries = [
      buildEntry({ title: "Shop", urls: ["https://shop.example.com"] }),
      buildEntry({ title: "Mail", urls: ["https://other.net", "https://mail.example.com"] }),
    ];

    const matches = findMatchingEntries(entries, "https://mail.example.com");

    expect(matches.map((entry) => entry.title)).toEqual(["Mail", "Shop"]);
  });

  test("never lists a trashed login", () => {
    const entry = buildEntry({ urls: ["https://example.com"], deletedAt: 1 });

    expect(findMatchingEntries([entry], "https://example.com")).toEqual([]);
  });

  test("lists only logins", () => {
    const entry = buildEntry({ type: "wifi", urls: ["https://example.com"] });

    expect(findMatchingEntries([entry], "https://example.com")).toEqual([]);
  });

  test.each([
    ["https://xn--bcher-kva.de", "https://www.bücher.de"],
    ["HTTPS://EXAMPLE.COM", "https://example.com"],
  ])("%s matches %s", (savedUrl, requestUrl) => {
    expect(isMatch(savedUrl, requestUrl)).toBe(true);
  });

  test.each([
    ["example.com", "http://example.com"],
    ["https://apple.com", "https://\u0430pple.com"],
    ["https://other.net/?next=example.com", "https://example.com"],
    ["https://example.com@other.net", "https://example.com"],
    ["", ""],
    [SHOP_APP_URL, SHOP_APP_URL],
  ])("%s does not match %s", (savedUrl, requestUrl) => {
    expect(isMatch(savedUrl, requestUrl)).toBe(false);
  });

  test("two different hosts match only within one registrable domain", () => {
    const host = fc
      .tuple(
        fc.array(fc.constantFrom("a", "b", "s3", "compute", "core", "blob"), { maxLength: 3 }),
        fc.constantFrom("com", "co.uk", "github.io", "amazonaws.com", "windows.net"),
      )
      .map(([labels, suffix]) => [...labels, suffix].join("."));
    fc.assert(
      fc.property(host, host, (savedHost, requestHost) => {
        const { domain } = parseSiteUrl(savedHost);
        fc.pre(savedHost !== requestHost && (domain === null || domain !== parseSiteUrl(requestHost).domain));

        expect(isMatch(`https://${savedHost}`, `https://${requestHost}`)).toBe(false);
      }),
      { seed: 1, numRuns: 3000 },
    );
  });
});

describe("findAppEntries", () => {
  const entry = buildEntry({ urls: [SHOP_APP_URL] });

  test("matches a certificate that the app has since rotated", () => {
    expect(findAppEntries([entry], "com.example.shop", ["TkVX", "QUJDRA=="])).toEqual([entry]);
  });

  test.each(["com.example.shop2", "com.example"])("does not match the package %s", (packageName) => {
    expect(findAppEntries([entry], packageName, ["QUJDRA=="])).toEqual([]);
  });

  test("does not match the same package under another certificate", () => {
    expect(findAppEntries([entry], "com.example.shop", ["T1RIRVI="])).toEqual([]);
  });

  test.each(["androidapp://com.example.shop", "https://com.example.shop"])(
    "does not match %s, which has no certificate",
    (url) => {
      expect(findAppEntries([buildEntry({ urls: [url] })], "com.example.shop", ["QUJDRA=="])).toEqual([]);
    },
  );

  test("never lists a trashed login", () => {
    expect(findAppEntries([{ ...entry, deletedAt: 1 }], "com.example.shop", ["QUJDRA=="])).toEqual([]);
  });
});

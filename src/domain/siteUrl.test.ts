import { URL } from "node:url";

import fc from "fast-check";

import { getDisplayHost, parseSiteUrl } from "./siteUrl";

test.each([
  ["https://Login.Example.COM/path", "login.example.com"],
  ["  example.com  ", "example.com"],
  ["example.com:8443/login", "example.com"],
  ["https://example.com./", "example.com"],
  ["https://example.com@other.net", "other.net"],
  ["https://example.com:pass@word@other.net", "other.net"],
  ["https://other.net\\@example.com", "other.net"],
  ["https://other.net?@example.com", "other.net"],
  ["https://other.net#@example.com", "other.net"],
  ["https://Bücher.de", "xn--bcher-kva.de"],
  ["https://bu\u0308cher.de", "xn--bcher-kva.de"],
  ["https://ｅｘａｍｐｌｅ。com", "example.com"],
  ["http://[2001:DB8::1]:8080", "2001:db8::1"],
])("the host of %s is %s", (text, expectedHost) => {
  expect(parseSiteUrl(text).host).toBe(expectedHost);
});

test.each([
  ["https://shop.example.co.uk", "example.co.uk"],
  ["https://docs.alex.github.io", "alex.github.io"],
  ["https://github.io", null],
  ["http://192.0.2.10", null],
  ["http://localhost:3000", null],
])("the registrable domain of %s is %s", (text, expectedDomain) => {
  expect(parseSiteUrl(text).domain).toBe(expectedDomain);
});

test.each([
  ["example.com", true],
  ["alex.github.io", true],
  ["192.0.2.10", false],
  ["0x7f.1", false],
  ["localhost", false],
  ["nas.local", false],
  ["wiki.corp.internal", false],
  ["router.home.arpa", false],
  ["abcdef.onion", false],
])("isPublic of %s is %s", (text, expectedIsPublic) => {
  expect(parseSiteUrl(text).isPublic).toBe(expectedIsPublic);
});

test.each([
  ["example.com", "https://example.com/"],
  ["192.168.1.1:8080", "http://192.168.1.1:8080/"],
  ["HTTP://alex:secret@example.com/a?b#c", "http://example.com/a?b#c"],
  ["https://other.net\\@example.com", "https://other.net/@example.com"],
  ["http://[::1]:8080/", "http://[::1]:8080/"],
])("%s opens as %s", (text, expectedHref) => {
  expect(parseSiteUrl(text).href).toBe(expectedHref);
});

test.each([
  "",
  "https://",
  "my bank",
  "alex@example.com",
  "javascript:alert(1)",
  "file:///etc/hosts",
  "ftp://example.com",
  "android://QUJDRA==@com.example.shop/",
  "https://example..com",
  "https://example.com:65536",
  "https://example%2ecom",
  "https://other.net／.example.com",
  "http://[abc.de]",
  `https://${"ü".repeat(300)}.com`,
])("%j is not a site", (text) => {
  expect(parseSiteUrl(text)).toBeNull();
});

test("an accepted URL has the host that a browser would load", () => {
  const urlPart = fc.constantFrom("example.com", "other.net", "ü", "@", ":", "/", "\\", "?", "#", ".", ":80");
  fc.assert(
    fc.property(fc.array(urlPart, { maxLength: 7 }), (parts) => {
      const text = `https://${parts.join("")}`;
      const site = parseSiteUrl(text);
      fc.pre(site !== null);

      expect(site.host).toBe(new URL(text).hostname.replace(/\.$/, ""));
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test.each([
  ["https://www.example.com", "example.com"],
  ["https://www.com", "www.com"],
])("%s is displayed as %s", (text, expectedHost) => {
  expect(getDisplayHost(parseSiteUrl(text))).toBe(expectedHost);
});

import { parseReleaseApiUrl } from "./releaseApiUrl";

test("a release refuses an HTTP server address", () => {
  expect(() => parseReleaseApiUrl("http://sync.example.com")).toThrow("must start with https://");
});

test("a trailing slash is removed", () => {
  expect(parseReleaseApiUrl("https://sync.example.com/")).toBe("https://sync.example.com");
});

test("a release without an address has no server", () => {
  expect(parseReleaseApiUrl(undefined)).toBeNull();
});

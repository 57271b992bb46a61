import { buildEntry, buildSubscription } from "@tests/support/builders";

import { KNOWN_SERVICE_HOSTS } from "./knownServices";
import { findServiceName, listSuggestions } from "./suggestions";

const login = buildEntry({ urls: ["https://www.netflix.com/login"] });
const secondLogin = buildEntry({ urls: ["netflix.com"] });

test.each([
  ["https://accounts.spotify.com/en/login", "Spotify"],
  ["music.apple.com", "Apple Music"],
  ["https://developer.apple.com", undefined],
  ["https://mynetflix.com", undefined],
  ["https://netflix.com.example.net", undefined],
])("%s is the service %s", (url, expectedName) => {
  expect(findServiceName(buildEntry({ urls: [url] }))).toBe(expectedName);
});

test("every bundled host resolves to its own service", () => {
  for (const [serviceName, hosts] of Object.entries(KNOWN_SERVICE_HOSTS)) {
    for (const host of hosts) expect(findServiceName(buildEntry({ urls: [host] }))).toBe(serviceName);
  }
});

test("a service with two logins is suggested once", () => {
  expect(listSuggestions([login, secondLogin], [], [])).toEqual([{ serviceName: "Netflix", login }]);
});

test("a service is not suggested when any of its logins is linked", () => {
  expect(
    listSuggestions([login, secondLogin], [buildSubscription({ linkedEntryId: secondLogin.id })], []),
  ).toEqual([]);
});

test("a service is not suggested when a subscription is named after it", () => {
  expect(listSuggestions([login], [buildSubscription({ name: "NETFLIX (family)" })], [])).toEqual([]);
});

test("a service's name inside another word does not hide it", () => {
  const subscriptions = [buildSubscription({ name: "Perplexity" })];

  expect(listSuggestions([buildEntry({ urls: ["plex.tv"] })], subscriptions, [])).toHaveLength(1);
});

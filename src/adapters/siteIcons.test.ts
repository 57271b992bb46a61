import { http, HttpResponse } from "msw";
import { setupServer } from "msw/node";

import { siteIcons } from "./siteIcons";

const ICON_URL = "https://example.com/favicon.ico";
const ICO_BYTES = new Uint8Array([0, 0, 1, 0, 1, 0]);
const ICO_DATA_URI = "data:image/x-icon;base64,AAABAAEA";

// Every request is answered here, so that none can reach the network, even if a guard fails.
const server = setupServer(http.all("*", () => HttpResponse.error()));
const requests: Request[] = [];
server.events.on("request:start", ({ request }) => requests.push(request));

beforeAll(() => server.listen({ onUnhandledRequest: "error" }));
afterEach(() => {
  jest.useRealTimers();
  server.resetHandlers();
  requests.length = 0;
});
afterAll(() => server.close());

function fetchIcon(host = "example.com", signal = new AbortController().signal) {
  return siteIcons.fetchIcon(host, signal);
}

function serveResponse(url, body, init?) {
  server.use(http.get(url, () => new HttpResponse(body, init)));
}

function serveRedirect(location) {
  serveResponse(ICON_URL, null, { status: 302, headers: { Location: location } });
}

/** Resolves when the request arrives. */
function serveNoResponse() {
  return new Promise((resolve) =>
    server.use(http.get(ICON_URL, () => new Promise(() => resolve(undefined)))),
  );
}

test("an icon is identified by its bytes, whatever its Content-Type", async () => {
  serveResponse(ICON_URL, ICO_BYTES, { headers: { "Content-Type": "text/plain" } });

  expect(await fetchIcon()).toBe(ICO_DATA_URI);
});

test("the only request is for /favicon.ico, without cookies", async () => {
  serveResponse(ICON_URL, ICO_BYTES);

  await fetchIcon();

  expect(requests.map(({ url, credentials }) => [url, credentials])).toEqual([[ICON_URL, "omit"]]);
});

test.each(["<!doctype html>", "<svg/>", ""])("the body %j is not an icon", async (body) => {
  serveResponse(ICON_URL, body, { headers: { "Content-Type": "image/x-icon" } });

  expect(await fetchIcon()).toBeNull();
});

test("status 404 means that the site has no icon", async () => {
  serveResponse(ICON_URL, ICO_BYTES, { status: 404 });

  expect(await fetchIcon()).toBeNull();
});

test("status 503 is a temporary failure", async () => {
  serveResponse(ICON_URL, null, { status: 503 });

  await expect(fetchIcon()).rejects.toThrow("icon request failed with status 503");
});

test("an icon above 128 KiB is refused", async () => {
  const bytes = new Uint8Array(128 * 1024 + 1);
  bytes.set(ICO_BYTES);
  serveResponse(ICON_URL, bytes);

  expect(await fetchIcon()).toBeNull();
});

test.each([
  ["/static/icon.ico", "https://example.com/static/icon.ico"],
  ["https://www.example.com/favicon.ico", "https://www.example.com/favicon.ico"],
])("a redirect within the site to %s is followed", async (location, url) => {
  serveRedirect(location);
  serveResponse(url, ICO_BYTES);

  expect(await fetchIcon()).toBe(ICO_DATA_URI);
});

test.each([
  "https://example.org/favicon.ico",
  "https://example.com.example.org/favicon.ico",
  "http://example.com/favicon.ico",
  "https://example.com:8443/favicon.ico",
])("a redirect to %s is not followed", async (location) => {
  serveRedirect(location);

  expect(await fetchIcon()).toBeNull();
  expect(requests).toHaveLength(1);
});

test("a redirect loop ends after three redirects", async () => {
  serveRedirect(ICON_URL);

  expect(await fetchIcon()).toBeNull();
  expect(requests).toHaveLength(4);
});

test("a host that is not public is never requested", async () => {
  expect(await fetchIcon("router.invalid")).toBeNull();
  expect(requests).toEqual([]);
});

test("a request is aborted after 8 seconds", async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
  const requestArrival = serveNoResponse();
  const result = fetchIcon();
  await requestArrival;

  jest.advanceTimersByTime(8_000);

  await expect(result).rejects.toMatchObject({ name: "AbortError" });
});

test("the caller's signal aborts a request", async () => {
  const controller = new AbortController();
  const requestArrival = serveNoResponse();
  const result = fetchIcon("example.com", controller.signal);
  await requestArrival;

  controller.abort();

  await expect(result).rejects.toMatchObject({ name: "AbortError" });
});

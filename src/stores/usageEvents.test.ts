import { readdirSync, readFileSync } from "node:fs";

import { createTestVault } from "@tests/support/testVault";
import { http, HttpResponse } from "msw";
import { setupServer } from "msw/node";

import { createAnalytics } from "@/adapters/analytics";

const API_URL = "https://api.example.test";

const server = setupServer(http.all("*", () => new HttpResponse(null, { status: 204 })));
const requests: Request[] = [];
server.events.on("request:start", ({ request }) => requests.push(request.clone()));

beforeAll(() => server.listen({ onUnhandledRequest: "error" }));
afterEach(() => {
  server.resetHandlers();
  requests.length = 0;
});
afterAll(() => server.close());

async function createConsentingApp(apiUrl = API_URL) {
  const app = await createTestVault({ services: { analytics: createAnalytics(apiUrl) } });
  await app.stores.settings.updateSettings({ analyticsConsent: true });
  return app;
}

/** Resolves when the request, if there is one, has settled. */
async function recordEvent({ services, stores }, name) {
  const sendEvent = jest.spyOn(services.analytics, "sendEvent");
  stores.usageEvents.recordEvent(name);
  await Promise.allSettled(sendEvent.mock.results.map(({ value }) => value));
}

function readRequestBodies() {
  return Promise.all(requests.map((request) => request.text()));
}

function listRecordedEventNames() {
  return readdirSync("src", { recursive: true, encoding: "utf8" })
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
    .flatMap((path) => [...readFileSync(`src/${path}`, "utf8").matchAll(/recordEvent\("(\w+)"\)/g)])
    .map(([, name]) => name);
}

test("an event is its name, without an identifier, token or cookie", async () => {
  await recordEvent(await createConsentingApp(), "entry_created");

  expect(await readRequestBodies()).toEqual(['{"name":"entry_created"}']);
  expect(`${requests[0].method} ${requests[0].url}`).toBe("POST https://api.example.test/events");
  expect([...requests[0].headers]).toEqual([["content-type", "application/json"]]);
  expect(requests[0].credentials).toBe("omit");
});

test("nothing is sent after consent is withdrawn", async () => {
  const app = await createConsentingApp();
  await app.stores.settings.updateSettings({ analyticsConsent: false });

  await recordEvent(app, "entry_created");

  expect(requests).toEqual([]);
});

test("a build without a server sends nothing", async () => {
  await recordEvent(await createConsentingApp(null), "entry_created");

  expect(requests).toEqual([]);
});

test("an event that fails is not sent again", async () => {
  const app = await createConsentingApp();
  server.use(http.all("*", () => HttpResponse.error(), { once: true }));

  await recordEvent(app, "entry_created");
  await recordEvent(app, "backup_created");

  expect(await readRequestBodies()).toEqual(['{"name":"entry_created"}', '{"name":"backup_created"}']);
});

test("the app records exactly the event names that the server accepts", () => {
  const { schemas } = JSON.parse(readFileSync("server/openapi.json", "utf8")).components;

  expect(new Set(listRecordedEventNames())).toEqual(new Set(schemas.Event.properties.name.enum));
});
